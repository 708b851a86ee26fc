import type { SqlConnection } from '@/services/types';

import { mapDiskFullError } from './diskFull';

/**
 * Runs `writeRows` in one transaction. The caller serializes access to `connection`.
 * expo-sqlite's own wrapper is not used because a failed ROLLBACK replaces the original error.
 */
export async function runTransaction(
  connection: SqlConnection,
  writeRows: () => Promise<void>,
): Promise<void> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    await writeRows();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as it can on a full disk.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw mapDiskFullError(error);
  }
}
