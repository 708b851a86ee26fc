import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { prepareDatabase } from '@/database/prepareDatabase';
import { openAppStore } from '@/store/appStore';

import { version as currentVersion } from '../../package.json';
import { createFakeServices } from '../fakes/services';
import { openSqlite } from '../fakes/sqlite';

const FIXTURE_DIRECTORY = 'test/fixtures/databases';
const releasedVersions = readdirSync(FIXTURE_DIRECTORY)
  .filter((name) => name.endsWith('.db'))
  .map((name) => path.basename(name, '.db'));

function selectSchema(connection) {
  return connection.getAllAsync('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

test('the current version has a database fixture', () => {
  expect(releasedVersions).toContain(currentVersion);
});

describe.each(releasedVersions)('a database written by release %s', (version) => {
  const fixturePath = path.join(FIXTURE_DIRECTORY, version);
  const expected = JSON.parse(readFileSync(`${fixturePath}.json`, 'utf8'));
  let copyDirectory;
  let connection;
  let store;

  beforeAll(async () => {
    copyDirectory = mkdtempSync(path.join(tmpdir(), 'heartwood-'));
    copyFileSync(`${fixturePath}.db`, path.join(copyDirectory, 'app.db'));
    connection = openSqlite(path.join(copyDirectory, 'app.db'));
    store = await openAppStore(createFakeServices({ connection }));
  });

  afterAll(() => {
    connection.close();
    rmSync(copyDirectory, { recursive: true });
  });

  test('opens with every request and setting', () => {
    const { requests, settings } = store.getState();

    expect(expected.requests.map(({ id }) => requests[id])).toMatchObject(expected.requests);
    expect(settings).toMatchObject(expected.settings);
  });

  test('opens with the strokes of a signature', async () => {
    expect(await store.loadStrokes('sent')).toEqual(expected.strokes);
  });

  test('migrates to the schema of a new installation', async () => {
    const newConnection = openSqlite();
    await prepareDatabase(newConnection);

    expect(await selectSchema(connection)).toEqual(await selectSchema(newConnection));
  });
});
