/** An invented park that takes every type. */
export function createPark(name, overrides = {}) {
  return {
    id: `p-${name}`,
    name,
    district: 'North York',
    address: `1 ${name} Rd`,
    neighbourhood: null,
    ward: 1,
    lat: 43.7,
    lon: -79.4,
    amenities: [],
    eligibleTypes: ['tree', 'bench', 'bench_plaque'],
    notes: null,
    ...overrides,
  };
}
