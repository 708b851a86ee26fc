import type { SqlConnection } from '@/services/types';

/** Deleted text stays in the write-ahead log until this checkpoint. Call outside a transaction. */
export async function truncateWriteAheadLog(connection: SqlConnection): Promise<void> {
  await connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Rebuilds the database file without its deleted content. Call outside a transaction. */
export async function eraseDeletedContent(connection: SqlConnection): Promise<void> {
  try {
    await connection.execAsync('VACUUM');
  } finally {
    // VACUUM needs free disk space; the checkpoint must run even without it.
    await truncateWriteAheadLog(connection);
  }
}
