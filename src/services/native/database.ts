import { openDatabaseAsync } from 'expo-sqlite';

import type { Services, SqlConnection } from '../types';
import { detectStorageFull } from './storageFull';

async function openConnection(): Promise<SqlConnection> {
  const database = await detectStorageFull(() => openDatabaseAsync('heartwood.db'));
  // SQLite reports a plain I/O error when a full disk prevents it from creating its WAL index.
  return {
    execAsync: (sql) => detectStorageFull(() => database.execAsync(sql)),
    runAsync: (sql, parameters) => detectStorageFull(() => database.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) =>
      detectStorageFull(() => database.getAllAsync(sql, parameters)),
  };
}

/** Opens once: Android shares one handle and closes it when any wrapper is garbage-collected. */
export function createDatabaseOpener(): Services['openDatabase'] {
  let connection: Promise<SqlConnection> | undefined;
  return () =>
    (connection ??= openConnection().catch((error: unknown) => {
      connection = undefined;
      throw error;
    }));
}
