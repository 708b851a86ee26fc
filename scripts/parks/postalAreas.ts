import path from 'node:path';

import { object } from 'yup';

import type { Coordinates } from '@/domain/park';

import { OMITTED_POSTAL_PREFIXES } from './corrections';
import { latitudeField, longitudeField, textField } from './fields';
import { indexRows, readCsvRows, SourceError, validateRow } from './sourceFile';
import { SOURCE_FILES } from './sources';

const prefixField = textField.required().uppercase();
const areaSchema = object({ zipcode: prefixField });
const torontoAreaSchema = object({
  zipcode: prefixField.matches(
    /^M\d[A-Z]$/,
    '${path} must be a prefix such as M4K; found "${value}"',
  ),
  latitude: latitudeField,
  longitude: longitudeField,
});

/** Returns the centres of Toronto's postal areas by prefix, in alphabetical order. */
export function readPostalAreas(sourceDirectory: string): Map<string, Coordinates> {
  const filePath = path.join(sourceDirectory, SOURCE_FILES.postalAreas);
  const rows = readCsvRows(filePath, Object.keys(torontoAreaSchema.fields))
    .filter((row) => validateRow(row, areaSchema).zipcode.startsWith('M'))
    .map((row) => ({ ...row, value: validateRow(row, torontoAreaSchema) }));
  if (rows.length === 0) throw new SourceError(`${filePath}: no zipcode begins with M`);

  return new Map(
    [...indexRows(rows, ({ zipcode }) => zipcode)]
      .filter(([prefix]) => !OMITTED_POSTAL_PREFIXES.includes(prefix))
      .sort(([a], [b]) => a.localeCompare(b))
      .map(([prefix, { value }]) => [prefix, { lat: value.latitude, lon: value.longitude }]),
  );
}

export function formatPostalAreas(centresByPrefix: Map<string, Coordinates>): string {
  const lines = [...centresByPrefix].map(
    ([prefix, centre]) => `"${prefix}":${JSON.stringify(centre)}`,
  );
  return `{\n${lines.join(',\n')}\n}\n`;
}
