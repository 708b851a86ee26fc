import path from 'node:path';

import { array, number, object, tuple, type InferType } from 'yup';

import { getParkPageUrl, type Park } from '@/domain/park';
import { REQUEST_TYPES } from '@/domain/request';

import { readAreas } from './areas';
import { PARK_CORRECTIONS } from './corrections';
import { latitudeField, longitudeField, parkIdField, textField } from './fields';
import {
  indexRows,
  readFeatureRows,
  readJsonRows,
  SourceError,
  validateRow,
  type SourceRow,
} from './sourceFile';
import { SOURCE_FILES } from './sources';
import { correctAddress, correctName, parseAmenities } from './spelling';

// An unknown type is an error, because it could be a park that would be dropped unnoticed.
const facilitySchema = object({
  properties: object({
    TYPE: textField.required().lowercase().oneOf(['park', 'community centre', 'civic centre']),
  }),
});

const parkSchema = object({
  properties: object({
    LOCATIONID: parkIdField,
    ADDRESS: textField.required(),
    AMENITIES: textField.defined(),
    URL: textField
      .required()
      .matches(/^https:\/\/www\.toronto\.ca\//, '${path} must be on toronto.ca; found "${value}"'),
  }),
  geometry: object({
    coordinates: array(tuple([longitudeField, latitudeField]).required())
      .required()
      .length(1),
  }),
});

const locationSchema = object({ 'Location ID': parkIdField, 'Location Name': textField.defined() });

const JOINED_FIELDS = [
  ['name', SOURCE_FILES.locations],
  ['district', SOURCE_FILES.districts],
  ['ward', SOURCE_FILES.wards],
  ['neighbourhood', SOURCE_FILES.neighbourhoods],
] as const;

type ParkRow = SourceRow<InferType<typeof parkSchema>>;

function readParkRows(filePath: string): ParkRow[] {
  // A community centre can have a park's location id, so the type is checked first.
  const rows = readFeatureRows(filePath)
    .filter((row) => validateRow(row, facilitySchema).properties.TYPE === 'park')
    .map((row) => ({ ...row, value: validateRow(row, parkSchema) }));
  if (rows.length === 0) throw new SourceError(`${filePath}: no row has the TYPE "Park"`);
  return [...indexRows(rows, ({ properties }) => properties.LOCATIONID).values()];
}

/** Throws when `park` has no value from one of the joined files and no correction in its place. */
function checkJoinedFields(park: Park, origin: string): void {
  for (const [field, fileName] of JOINED_FIELDS) {
    if (park[field] || field in (PARK_CORRECTIONS[park.id] ?? {})) continue;
    throw new SourceError(
      `${origin}: ${fileName} gives no ${field} for ${park.id}; check that file, or add the value to PARK_CORRECTIONS`,
    );
  }
}

/** Reads the City's parks, each eligible for every type, in the order of the park list. */
export function readCityParks(sourceDirectory: string): Park[] {
  const getPath = (source: keyof typeof SOURCE_FILES) =>
    path.join(sourceDirectory, SOURCE_FILES[source]);

  const parkRows = readParkRows(getPath('parks'));
  const locationsById = indexRows(
    readJsonRows(getPath('locations')).map((row) => ({
      ...row,
      value: validateRow(row, locationSchema),
    })),
    (location) => location['Location ID'],
  );
  const findCouncil = readAreas(getPath('districts'), 'AREA_NAME', textField.required());
  const findWard = readAreas(getPath('wards'), 'AREA_SHORT_CODE', number().required().integer());
  const findNeighbourhood = readAreas(getPath('neighbourhoods'), 'AREA_NAME', textField.required());

  return parkRows.map(({ value: { properties, geometry }, origin }) => {
    const id = properties.LOCATIONID;
    const [lon, lat] = geometry.coordinates[0]!;
    const neighbourhood = findNeighbourhood({ lat, lon });
    const park: Park = {
      id,
      name: correctName(locationsById.get(id)?.value['Location Name'] ?? ''),
      district: findCouncil({ lat, lon })?.replace(/ Community Council$/i, '') ?? '',
      address: correctAddress(properties.ADDRESS),
      neighbourhood: neighbourhood && correctName(neighbourhood),
      ward: findWard({ lat, lon }),
      lat,
      lon,
      amenities: parseAmenities(properties.AMENITIES),
      eligibleTypes: [...REQUEST_TYPES],
      notes: null,
      ...(properties.URL !== getParkPageUrl({ id }) && { pageUrl: properties.URL }),
      ...PARK_CORRECTIONS[id],
    };
    checkJoinedFields(park, origin);
    return park;
  });
}
