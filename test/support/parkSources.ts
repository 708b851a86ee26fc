import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getParkPageUrl } from '@/domain/park';

import { SOURCE_FILES } from '../../scripts/parks/sources';

// Invented data in the shape of the City's and GeoNames' files.

export const RESTRICTIONS_FILE = 'restrictions.csv';
export const RESTRICTIONS_HEADER = 'park_id,excluded_types,reason,source';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'heartwood-parks-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createFacility(locationId, properties = {}, point = [-79.4000049, 43.7000051]) {
  return {
    properties: {
      LOCATIONID: locationId,
      TYPE: 'Park',
      ADDRESS: '1 Example Rd',
      AMENITIES: 'None',
      URL: getParkPageUrl({ id: `p-${locationId}` }),
      ...properties,
    },
    geometry: { type: 'MultiPoint', coordinates: [point] },
  };
}

export function createLocation(locationId, name) {
  return { 'Location ID': locationId, 'Location Name': name, Description: 'Not imported' };
}

function createAreas(properties) {
  // prettier-ignore
  const ring = [[-79.5, 43.6], [-79.3, 43.6], [-79.3, 43.8], [-79.5, 43.8], [-79.5, 43.6]];
  return { features: [{ properties, geometry: { type: 'MultiPolygon', coordinates: [[ring]] } }] };
}

/** Writes a valid set of sources, with `overrides` by source name, and returns its directory. */
export function writeParkSources(overrides = {}) {
  const sources = {
    parks: { features: [createFacility('7001'), createFacility('7002')] },
    locations: [createLocation(7001, 'Walnut Park'), createLocation(7002, 'Alder Park')],
    districts: createAreas({ AREA_NAME: 'North York Community Council' }),
    wards: createAreas({ AREA_SHORT_CODE: '07' }),
    neighbourhoods: createAreas({ AREA_NAME: 'St.Example' }),
    postalAreas: 'zipcode,latitude,longitude\nK1A,45.4,-75.7\nM4K,43.68,-79.35\nM7Y,43.7,-79.3\n',
    restrictions: RESTRICTIONS_HEADER,
    ...overrides,
  };
  const directory = mkdtempSync(path.join(rootDirectory, 'sources-'));
  for (const [source, content] of Object.entries(sources)) {
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    const filePath = path.join(directory, SOURCE_FILES[source] ?? RESTRICTIONS_FILE);
    writeFileSync(filePath, isRaw ? content : JSON.stringify(content));
  }
  return directory;
}
