import { StorageFullError } from '@/services/errors';

/** Converts SQLITE_FULL, matched by its message because Android misformats the numeric code. */
export function mapDiskFullError(error: unknown): unknown {
  const isDiskFull = String(error).includes('database or disk is full');
  return isDiskFull ? new StorageFullError({ cause: error }) : error;
}
