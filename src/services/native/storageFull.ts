import { Paths } from 'expo-file-system';

import { StorageFullError } from '../errors';

/** Larger than any file that the app writes, with a margin for the space that the system reserves. */
export const MIN_FREE_BYTES = 10 * 1024 * 1024;

function isStorageFull(error: unknown): boolean {
  // The declared type omits null, which iOS returns when it cannot read the volume's attributes.
  const freeBytes: number | null = Paths.availableDiskSpace;
  return String(error).includes('ENOSPC') || (freeBytes !== null && freeBytes < MIN_FREE_BYTES);
}

/** The libraries have no error code for a full disk, so a failure is classified afterwards. */
export async function detectStorageFull<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw isStorageFull(error) ? new StorageFullError({ cause: error }) : error;
  }
}
