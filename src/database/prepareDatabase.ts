import type { SqlConnection } from '@/services/types';

import { MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(`user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Configures `connection` and applies pending migrations. A newer database is left unmodified. */
export async function prepareDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new NewerDatabaseError(storedVersion);

  await connection.execAsync(
    'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON; PRAGMA journal_mode = WAL;',
  );
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(connection, () =>
      connection.execAsync(`${migration}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
