import { DEFAULT_SETTINGS } from '@/domain/drafts';

import { TREE_CONTENT } from '../../dev/samples/contents';
import { createFakeServices } from '../../test/fakes/services';
import { createExportedRequest, listFileUris, loadSavedState } from '../../test/support/store';
import { openAppStore } from './appStore';

let services;
let store;
let requestId;

beforeEach(async () => {
  services = createFakeServices();
  store = await openAppStore(services);
  requestId = await createExportedRequest(store);
  store.editRequest(requestId, { manualItems: { feesUnderstood: '2027-01-10T12:00:00.000Z' } });
  await store.flushEdits();
});

async function listNonEmptyTables() {
  const { getAllAsync } = services.connection;
  const tableNames = [];
  for (const { name } of await getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    if ((await getAllAsync(`SELECT 1 FROM ${name}`)).length > 0) tableNames.push(name);
  }
  return tableNames;
}

test('deleting a request removes its rows and files', async () => {
  expect(await store.deleteRequest(requestId)).toBe('complete');

  expect(await listNonEmptyTables()).toEqual(['settings']);
  expect(listFileUris(services)).toEqual([]);
});

test('deleting a request keeps the other requests and their files', async () => {
  const expectedUris = listFileUris(services);
  const otherId = await createExportedRequest(store, TREE_CONTENT);

  await store.deleteRequest(otherId);

  expect((await loadSavedState(services)).requestIds).toEqual([requestId]);
  expect(listFileUris(services)).toEqual(expectedUris);
});

test('deleting all data empties every table and directory and resets the settings', async () => {
  await store.updateSettings({ lastPostalCode: 'M4K' });

  expect(await store.deleteAllData()).toBe('complete');

  expect(await listNonEmptyTables()).toEqual([]);
  expect(listFileUris(services)).toEqual([]);
  expect(store.getState()).toMatchObject({ requestIds: [], settings: DEFAULT_SETTINGS });
});

test('a deletion whose transaction fails keeps the request and its files', async () => {
  jest.spyOn(services.connection, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(store.deleteRequest(requestId)).rejects.toThrow('disk I/O error');

  expect(store.getState().requestIds).toEqual([requestId]);
  expect(listFileUris(services)).toHaveLength(2);
});

test('files that could not be deleted are reported, and removed at the next launch', async () => {
  jest.spyOn(services.files, 'remove').mockRejectedValueOnce(new Error('Permission denied'));

  expect(await store.deleteRequest(requestId)).toBe('cleanupPending');
  await (await openAppStore(services)).cleanUpStorage();

  expect(listFileUris(services)).toEqual([]);
});

test('an export that finishes after its request was deleted leaves nothing', async () => {
  const { printToFile } = services.pdfPrinter;
  printToFile.mockImplementationOnce(async (html) => {
    await store.deleteRequest(requestId);
    return printToFile(html);
  });

  await expect(store.createPdf(requestId)).rejects.toThrow('No request has id');

  expect(await listNonEmptyTables()).toEqual(['settings']);
  expect(listFileUris(services)).toEqual([]);
});
