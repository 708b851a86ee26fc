/** @jest-environment node */
import path from 'node:path';

import {
  createFacility,
  createLocation,
  RESTRICTIONS_FILE,
  RESTRICTIONS_HEADER,
  writeParkSources,
} from '../../test/support/parkSources';
import { createParkData } from './parkData';

function importData(overrides) {
  const directory = writeParkSources(overrides);
  return createParkData(directory, path.join(directory, RESTRICTIONS_FILE));
}

function importWalnutPark(overrides) {
  return importData(overrides).parks.find(({ id }) => id === 'p-7001');
}

function withFacilities(...features) {
  return { parks: { features } };
}

function withRestrictions(...rows) {
  return { restrictions: [RESTRICTIONS_HEADER, ...rows].join('\n') };
}

test('a park joins its name, district, ward and neighbourhood, and nothing else', () => {
  expect(importWalnutPark()).toEqual({
    id: 'p-7001',
    name: 'Walnut Park',
    district: 'North York',
    address: '1 Example Rd',
    neighbourhood: 'St. Example',
    ward: 7,
    lat: 43.70001,
    lon: -79.4,
    amenities: [],
    eligibleTypes: ['tree', 'bench', 'bench_plaque'],
    notes: null,
  });
});

test('parks are sorted by name', () => {
  expect(importData().parks.map(({ name }) => name)).toEqual(['Alder Park', 'Walnut Park']);
});

test('a community centre that shares the id of a park is ignored', () => {
  const centre = createFacility('7001', { TYPE: 'Community Centre', ADDRESS: 'None' });

  expect(importData(withFacilities(centre, createFacility('7001'))).parks).toHaveLength(1);
});

test.each([
  [{ ADDRESS: " KING  O'EXAMPLE'S DR " }, { address: "King O'Example's Dr" }],
  [{ ADDRESS: '5 Mcexample Ave' }, { address: '5 McExample Ave' }],
  [{ AMENITIES: 'Ball Diamond, Beach' }, { amenities: ['Ball diamond', 'Beach'] }],
  [{ URL: 'https://www.toronto.ca/example/' }, { pageUrl: 'https://www.toronto.ca/example/' }],
])('the properties %j give %j', (properties, expectedFields) => {
  const park = importWalnutPark(withFacilities(createFacility('7001', properties)));

  expect(park).toMatchObject(expectedFields);
});

test('a correction replaces the value of a source', () => {
  const { parks } = importData({
    ...withFacilities(createFacility('306')),
    locations: [createLocation(306, 'A name to correct')],
  });

  expect(parks).toMatchObject([{ id: 'p-0306', name: 'Withrow Park' }]);
});

test.each([
  ['p-7001,tree', ['bench', 'bench_plaque']],
  ['7001,All', []],
  [' P-07001 ,"Tree, Bench plaque"', ['bench']],
  ['7001,bench; bench_plaque', ['tree']],
])('the restriction %s leaves %j', (row, eligibleTypes) => {
  const park = importWalnutPark(withRestrictions(`${row},It is full.,City list`));

  expect(park).toMatchObject({ eligibleTypes, notes: 'It is full.' });
});

test('two restrictions of one park both apply', () => {
  const park = importWalnutPark(
    withRestrictions('7001,tree,No trees.,City list', '7001,bench,No benches.,City list'),
  );

  expect(park).toMatchObject({ eligibleTypes: ['bench_plaque'], notes: 'No trees. No benches.' });
});

test('a restrictions file saved by a spreadsheet gives the same result', () => {
  const restrictions =
    '\ufeffPark ID,Excluded types,Reason,Source\r\n7001,tree,Full.,List\r\n,,,\r\n';

  expect(importData({ restrictions })).toEqual(
    importData(withRestrictions('7001,tree,Full.,List')),
  );
});

test('a restriction changes the version', () => {
  expect(importData(withRestrictions('7001,tree,Full.,List')).version).not.toBe(
    importData().version,
  );
});

test.each([
  ['an unknown id', withRestrictions('', '42,all,Full.,List'), /restrictions.csv, row 3: .*p-0042/],
  ['an unknown type', withRestrictions('7001,trees,Full.,List'), /csv, row 2: .*"trees"/],
  ['no source', withRestrictions('7001,all,Full.,'), /csv, row 2: source is a required/],
  ['a control character', withRestrictions('7001,all,Full\0,List'), /row 2: reason .* control/],
  ['semicolons', { restrictions: 'park_id;excluded_types;reason;source' }, /comma-separated/],
  ['an empty file', { restrictions: '' }, /restrictions.csv: the file is empty/],
  ['invalid UTF-8', { restrictions: Buffer.from('café', 'latin1') }, /csv: .*utf-8/],
  ['truncated JSON', { parks: '{"features": [' }, /facilities.geojson: .*JSON/],
  ['no rows', { wards: { features: [] } }, /wards-25.geojson: the file has no rows/],
  [
    'an unknown facility type',
    withFacilities(createFacility('7001'), createFacility('7002', { TYPE: 'Parkette' })),
    /geojson, row 2: properties.TYPE must be one of/,
  ],
  [
    'a repeated id',
    withFacilities(createFacility('7001'), createFacility('7001')),
    /row 2: p-7001 repeats .*row 1/,
  ],
  [
    'projected coordinates',
    withFacilities(createFacility('7001', {}, [313_000, 4_840_000])),
    /geojson, row 1: .*WGS84/,
  ],
  [
    'a point outside every district',
    withFacilities(createFacility('7001', {}, [-79.2, 43.7])),
    /row 1: toronto-community-councils.geojson gives no district for p-7001/,
  ],
  [
    'a park without a name',
    withFacilities(createFacility('7003')),
    /row 1: toronto-recreation-locations.json gives no name for p-7003/,
  ],
])('%s fails with a message that locates it', (_, overrides, expectedMessage) => {
  expect(() => importData(overrides)).toThrow(expectedMessage);
});
