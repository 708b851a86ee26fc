import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '@/services/types';

/** Opens real SQLite behind the `SqlConnection` interface, in memory unless `filePath` is given. */
export function openSqlite(filePath = ':memory:'): SqlConnection & { close(): void } {
  const database = new Database(filePath);
  // This driver has no shared memory, which WAL mode needs unless the lock is exclusive.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  // expo-sqlite starts with foreign keys off, so the app must be the one to enable them.
  database.exec('PRAGMA foreign_keys = OFF');
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters = []) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: SqlValue[] = []) =>
      database.all(sql, parameters) as Row[],
    close: () => database.close(),
  };
}
