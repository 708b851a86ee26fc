import { openDatabaseAsync } from 'expo-sqlite';

import { setFreeBytes } from '../../../test/support/nativeDevice';
import { StorageFullError } from '../errors';
import { createDatabaseOpener } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const database = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };

beforeEach(() => openDatabaseAsync.mockResolvedValue(database));

test('concurrent calls open the database once', async () => {
  const openDatabase = createDatabaseOpener();

  const [firstConnection, secondConnection] = await Promise.all([openDatabase(), openDatabase()]);

  expect(secondConnection).toBe(firstConnection);
  expect(openDatabaseAsync.mock.calls).toEqual([['heartwood.db']]);
});

test('a call after a failed open tries again', async () => {
  const openDatabase = createDatabaseOpener();
  openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));

  await expect(openDatabase()).rejects.toThrow('unable to open database file');
  await expect(openDatabase()).resolves.toBeDefined();
});

test.each(['runAsync', 'getAllAsync'])('%s forwards SQL and parameters', async (method) => {
  const connection = await createDatabaseOpener()();
  database[method].mockResolvedValueOnce('result');

  expect(await connection[method]('SELECT ?', [1])).toBe('result');
  expect(database[method]).toHaveBeenCalledWith('SELECT ?', [1]);
});

test.each(Object.keys(database))('%s reports an I/O error on a full disk', async (method) => {
  const connection = await createDatabaseOpener()();
  database[method].mockRejectedValueOnce(new Error('disk I/O error'));
  setFreeBytes(0);

  await expect(connection[method]('PRAGMA user_version', [])).rejects.toThrow(StorageFullError);
});
