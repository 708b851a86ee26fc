import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openAppStore } from '@/store/appStore';

import { BENCH_CONTENT, TREE_CONTENT } from '../../dev/samples/contents';
import { CACHE_URI } from '../../dev/services/fileStorage';
import { createFakeServices } from '../fakes/services';
import { openSqlite } from '../fakes/sqlite';
import { createExportedRequest } from '../support/store';

const SURNAME = 'Zyxwenthorpe';
const CONTENT = {
  ...BENCH_CONTENT,
  label: SURNAME,
  applicant: { ...BENCH_CONTENT.applicant, lastName: SURNAME },
  dedication: { ...BENCH_CONTENT.dedication, honoreeName: SURNAME, plaqueLines: [SURNAME] },
};

let databaseDirectory;
let services;
let store;
let requestId;

/** Returns the name of every database file and stored file whose name or bytes contain `text`. */
function findFilesContaining(text) {
  const databaseFiles = readdirSync(databaseDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => [name, readFileSync(path.join(databaseDirectory, name))]);
  const storedFiles = [...services.fileEntries].map(([uri, data]) => [
    uri,
    Buffer.from(data, 'base64'),
  ]);
  return [...databaseFiles, ...storedFiles]
    .filter(([name, bytes]) => name.includes(text) || bytes.includes(text))
    .map(([name]) => path.basename(name));
}

function failStatementOnce(failingSql) {
  const { execAsync } = services.connection;
  services.connection.execAsync = async (sql) => {
    if (!sql.includes(failingSql)) return execAsync(sql);
    services.connection.execAsync = execAsync;
    throw new Error('database or disk is full');
  };
}

beforeEach(async () => {
  databaseDirectory = mkdtempSync(path.join(tmpdir(), 'heartwood-'));
  services = createFakeServices({ connection: openSqlite(path.join(databaseDirectory, 'app.db')) });
  store = await openAppStore(services);
  await createExportedRequest(store, TREE_CONTENT);
  requestId = await createExportedRequest(store, CONTENT);

  // The checkpoint puts the surname in the main file; the later edit puts it in the log too.
  await store.cleanUpStorage();
  store.editRequest(requestId, { label: `${SURNAME} family` });
  await store.flushEdits();
  await store.sharePlaqueImage(btoa(SURNAME));
  services.fileEntries.set(`${CACHE_URI}/leftover.pdf`, btoa(SURNAME));
});

afterEach(() => {
  services.connection.close();
  rmSync(databaseDirectory, { recursive: true });
});

test('before any deletion, the search finds the surname in every kind of file', () => {
  expect(findFilesContaining(SURNAME)).toEqual([
    'app.db',
    'app.db-wal',
    expect.stringMatching(/\.pdf$/),
    expect.stringMatching(/\.png$/),
    'leftover.pdf',
  ]);
});

test('deleting a request leaves its surname in no file', async () => {
  await store.deleteRequest(requestId);

  expect(findFilesContaining(SURNAME)).toEqual([]);
});

test('deleting an unreadable request leaves its surname in no file', async () => {
  await services.connection.runAsync("UPDATE requests SET type = 'fountain' WHERE id = ?", [
    requestId,
  ]);

  await (await openAppStore(services)).deleteRequest(requestId);

  expect(findFilesContaining(SURNAME)).toEqual([]);
});

test('deleting all data leaves the surname in no file', async () => {
  await store.deleteAllData();

  expect(findFilesContaining(SURNAME)).toEqual([]);
});

test('deleting all data leaves the last postal prefix in no file', async () => {
  await store.updateSettings({ lastPostalCode: 'M9W' });

  await store.deleteAllData();

  expect(findFilesContaining('M9W')).toEqual([]);
});

test('a deletion with no disk space for VACUUM still leaves the surname in no file', async () => {
  failStatementOnce('VACUUM');

  await store.deleteRequest(requestId);

  expect(findFilesContaining(SURNAME)).toEqual([]);
});

test('the next launch finishes a deletion whose checkpoint failed', async () => {
  failStatementOnce('wal_checkpoint');
  expect(await store.deleteRequest(requestId)).toBe('cleanupPending');

  await (await openAppStore(services)).cleanUpStorage();

  expect(findFilesContaining(SURNAME)).toEqual([]);
});
