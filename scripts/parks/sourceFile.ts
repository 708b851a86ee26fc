import { isUtf8 } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { parse, type Info } from 'csv-parse/sync';
import { array, object, type Schema } from 'yup';

/** A fault in the import's input; its message is complete without a stack trace. */
export class SourceError extends Error {}

export interface SourceRow<Value = unknown> {
  value: Value;
  /** The file and row, for error messages. */
  origin: string;
}

const rowsSchema = array().required().typeError('expected an array of rows');
const collectionSchema = object({ features: rowsSchema }).typeError('expected a FeatureCollection');

/** Runs `read`, and rethrows any error as a `SourceError` that names `origin`. */
export function readFrom<Value>(origin: string, read: () => Value): Value {
  try {
    return read();
  } catch (cause) {
    throw new SourceError(`${origin}: ${(cause as Error).message}`, { cause });
  }
}

function readText(filePath: string): string {
  const bytes = readFileSync(filePath);
  if (!isUtf8(bytes)) throw new Error('the file must be saved as utf-8');
  const text = new TextDecoder().decode(bytes);
  if (text.trim() === '') throw new Error('the file is empty');
  return text;
}

function toSourceRows(filePath: string, values: unknown[]): SourceRow[] {
  if (values.length === 0) throw new SourceError(`${filePath}: the file has no rows`);
  return values.map((value, index) => ({ value, origin: `${filePath}, row ${index + 1}` }));
}

export function readJsonRows(filePath: string): SourceRow[] {
  const rows = readFrom(filePath, () => rowsSchema.validateSync(JSON.parse(readText(filePath))));
  return toSourceRows(filePath, rows);
}

export function readFeatureRows(filePath: string): SourceRow[] {
  const { features } = readFrom(filePath, () =>
    collectionSchema.validateSync(JSON.parse(readText(filePath))),
  );
  return toSourceRows(filePath, features);
}

/** Header names are compared in snake case, so `Park ID` is the column `park_id`. */
export function readCsvRows(filePath: string, requiredColumns: string[]): SourceRow[] {
  function parseHeader(header: string[]): string[] {
    const columns = header.map((name) => name.toLowerCase().replace(/[\s-]+/g, '_'));
    if (requiredColumns.every((column) => columns.includes(column))) return columns;
    throw new Error(
      `the first row must name the comma-separated columns ${requiredColumns.join(', ')}; ` +
        `found "${header.join(',')}"`,
    );
  }

  const records = readFrom(filePath, () =>
    parse<{ record: unknown; info: Info }>(readText(filePath), {
      columns: parseHeader,
      info: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      trim: true,
    }),
  );
  return records.map(({ record, info }) => ({
    value: record,
    origin: `${filePath}, row ${info.lines}`,
  }));
}

export function validateRow<Value>(row: SourceRow, schema: Schema<Value>): Value {
  return readFrom(row.origin, () => schema.validateSync(row.value));
}

/** Indexes `rows` by `getKey`, and throws when two rows have one key. */
export function indexRows<Value>(
  rows: SourceRow<Value>[],
  getKey: (value: Value) => string,
): Map<string, SourceRow<Value>> {
  const rowsByKey = new Map<string, SourceRow<Value>>();
  for (const row of rows) {
    const key = getKey(row.value);
    const earlierRow = rowsByKey.get(key);
    if (earlierRow) throw new SourceError(`${row.origin}: ${key} repeats ${earlierRow.origin}`);
    rowsByKey.set(key, row);
  }
  return rowsByKey;
}
