import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon, Polygon } from 'geojson';
import { mixed, object, type Schema } from 'yup';

import type { Coordinates } from '@/domain/park';

import { readFeatureRows, readFrom, validateRow } from './sourceFile';

/** Returns the value of the area that contains the point, or null when none does. */
export type AreaLookup<Value> = (point: Coordinates) => Value | null;

const geometrySchema = mixed<Polygon | MultiPolygon>()
  .required()
  .test('polygon', '${path} must be a Polygon or MultiPolygon', (geometry) =>
    ['Polygon', 'MultiPolygon'].includes(geometry?.type),
  );

export function readAreas<Value>(
  filePath: string,
  propertyName: string,
  valueSchema: Schema<Value>,
): AreaLookup<Value> {
  const propertySchema: Schema = valueSchema;
  const schema = object({
    properties: object({ [propertyName]: propertySchema }),
    geometry: geometrySchema,
  });
  const areas = readFeatureRows(filePath).map((row) => {
    const { properties, geometry } = validateRow(row, schema);
    return { value: properties[propertyName] as Value, geometry, origin: row.origin };
  });

  return ({ lat, lon }) =>
    areas.find(({ geometry, origin }) =>
      readFrom(origin, () => booleanPointInPolygon([lon, lat], geometry)),
    )?.value ?? null;
}
