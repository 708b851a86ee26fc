import { TREE_CONTENT } from '../../dev/samples/contents';
import { CACHE_URI, createFileStorage } from '../../dev/services/fileStorage';
import { createFakeServices, FAKE_PNG_BASE64 } from '../../test/fakes/services';
import { createExportedRequest, listFileUris, loadSavedState } from '../../test/support/store';
import { openAppStore } from './appStore';

let services;
let store;
let requestId;

beforeEach(async () => {
  services = createFakeServices();
  store = await openAppStore(services);
  requestId = await createExportedRequest(store);
});

async function relaunchAndCleanUp() {
  await (await openAppStore(services)).cleanUpStorage();
}

test('a launch loads the requests newest first, and the settings', async () => {
  const newerId = await store.createRequest(TREE_CONTENT);
  await store.updateSettings({ lastPostalCode: 'M4K' });

  expect(await loadSavedState(services)).toMatchObject({
    requestIds: [newerId, requestId],
    requests: store.getState().requests,
    settings: { lastPostalCode: 'M4K', disclaimerAcknowledged: true },
  });
});

test('cleanup removes orphan and temporary files and keeps referenced ones', async () => {
  const referencedUris = listFileUris(services);
  await services.files.writeBase64('requests/deleted/1/Tree.pdf', FAKE_PNG_BASE64);
  await services.files.writeBase64(`requests/${requestId}/old/Bench.pdf`, FAKE_PNG_BASE64);
  await store.sharePlaqueImage(FAKE_PNG_BASE64);
  services.fileEntries.set(`${CACHE_URI}/leftover.pdf`, FAKE_PNG_BASE64);

  await relaunchAndCleanUp();

  expect(listFileUris(services)).toEqual(referencedUris);
});

test('cleanup removes no request file while a request is unreadable', async () => {
  await services.files.writeBase64('requests/deleted/1/Tree.pdf', FAKE_PNG_BASE64);
  await services.connection.execAsync('DELETE FROM applicants');
  const expectedUris = listFileUris(services);

  await relaunchAndCleanUp();

  expect(listFileUris(services)).toEqual(expectedUris);
});

test('cleanup resolves when a file call fails', async () => {
  jest.spyOn(services.files, 'listNames').mockRejectedValue(new Error('Permission denied'));

  await expect(store.cleanUpStorage()).resolves.toBeUndefined();
});

test('the PDF resolves after the document directory moves', async () => {
  const movedEntries = new Map(
    [...services.fileEntries].map(([uri, data]) => [uri.replace('/documents/', '/moved/'), data]),
  );
  const files = createFileStorage(movedEntries, 'file:///moved');
  const movedStore = await openAppStore({ ...services, files });
  await movedStore.cleanUpStorage();

  const pdfUri = await movedStore.locatePdf(requestId);

  expect(pdfUri).toMatch(/^file:\/\/\/moved\/requests\//);
  expect([...movedEntries.keys()]).toEqual([expect.stringMatching(/signature\.png$/), pdfUri]);
});
