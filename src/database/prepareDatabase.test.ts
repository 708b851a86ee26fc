import { StorageFullError } from '@/services/errors';

import { openSqlite } from '../../test/fakes/sqlite';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError, prepareDatabase } from './prepareDatabase';

let connection;

beforeEach(() => {
  connection = openSqlite();
});

async function readPragma(name) {
  const [row] = await connection.getAllAsync(`PRAGMA ${name}`);
  return row[name];
}

function selectSchema() {
  return connection.getAllAsync('SELECT name FROM sqlite_schema');
}

test('a new database is migrated to the current version', async () => {
  await prepareDatabase(connection);

  expect(await readPragma('user_version')).toBe(MIGRATIONS.length);
});

test.each(['foreign_keys', 'secure_delete'])('%s is enabled', async (pragmaName) => {
  await connection.execAsync(`PRAGMA ${pragmaName} = OFF`);

  await prepareDatabase(connection);

  expect(await readPragma(pragmaName)).toBe(1);
});

test('a migration that runs out of space part-way leaves no table', async () => {
  await connection.execAsync('PRAGMA max_page_count = 5');

  await expect(prepareDatabase(connection)).rejects.toThrow(StorageFullError);

  expect([await readPragma('user_version'), await selectSchema()]).toEqual([0, []]);
});

test('a database from a newer version is refused without a write', async () => {
  await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const execSpy = jest.spyOn(connection, 'execAsync');

  await expect(prepareDatabase(connection)).rejects.toThrow(NewerDatabaseError);

  expect(execSpy).not.toHaveBeenCalled();
});
