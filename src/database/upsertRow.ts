import type { SqlConnection, SqlValue } from '@/services/types';

/**
 * Inserts `row`, or updates the row with the same primary key. Unlike REPLACE, an upsert does not
 * trigger ON DELETE CASCADE. `tableName` and the keys of `row` must be source-code constants.
 */
export async function upsertRow(
  connection: SqlConnection,
  tableName: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  await connection.runAsync(
    `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})
     ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}
