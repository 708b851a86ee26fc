import type { SqlValue } from '@/services/types';

export type Row = Record<string, SqlValue>;

// These messages name the column and omit its value, which may be personal data.

export function readText(row: Row, column: string): string {
  const value = row[column];
  if (typeof value !== 'string') throw new TypeError(`Column ${column} is not text`);
  return value;
}

export function readEnum<Value extends string>(
  row: Row,
  column: string,
  allowedValues: readonly Value[],
): Value {
  const value = allowedValues.find((allowedValue) => allowedValue === row[column]);
  if (!value) throw new TypeError(`Column ${column} is not one of ${allowedValues.join(', ')}`);
  return value;
}

export function readDate(row: Row, column: string): string {
  const value = readText(row, column);
  if (!/^\d{4}-/.test(value) || Number.isNaN(Date.parse(value))) {
    throw new TypeError(`Column ${column} is not an ISO 8601 date`);
  }
  return value;
}

export function readTextArray(row: Row, column: string): string[] {
  const value: unknown = JSON.parse(readText(row, column));
  if (!Array.isArray(value) || !value.every((item) => typeof item === 'string')) {
    throw new TypeError(`Column ${column} is not a JSON array of strings`);
  }
  return value;
}

export function readNullable<Value>(
  row: Row,
  column: string,
  readValue: (row: Row, column: string) => Value,
): Value | null {
  return row[column] === null ? null : readValue(row, column);
}
