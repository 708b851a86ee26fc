import { StorageFullError } from '@/services/errors';

import { openSqlite } from '../../test/fakes/sqlite';
import { limitDatabaseSize } from '../../test/support/store';
import { runTransaction } from './transaction';

let connection;

beforeEach(async () => {
  connection = openSqlite();
  await connection.execAsync('CREATE TABLE notes (text TEXT)');
});

function insertNote(text) {
  return connection.runAsync('INSERT INTO notes VALUES (?)', [text]);
}

function selectNotes() {
  return connection.getAllAsync('SELECT text FROM notes');
}

test('an error rolls back the earlier writes and is rethrown', async () => {
  const error = new Error('Second write failed');

  const transaction = runTransaction(connection, async () => {
    await insertNote('first');
    throw error;
  });

  await expect(transaction).rejects.toBe(error);
  expect(await selectNotes()).toEqual([]);
});

test('a full database rejects with StorageFullError, not with the error of ROLLBACK', async () => {
  await limitDatabaseSize(connection);

  const transaction = runTransaction(connection, () => insertNote('x'.repeat(20_000)));

  await expect(transaction).rejects.toThrow(StorageFullError);
});

test('the connection commits again after a failed transaction', async () => {
  await limitDatabaseSize(connection);
  await runTransaction(connection, () => insertNote('x'.repeat(20_000))).catch(() => undefined);

  await runTransaction(connection, () => insertNote('short'));

  expect(await selectNotes()).toEqual([{ text: 'short' }]);
});
