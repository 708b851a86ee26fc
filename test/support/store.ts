import { openAppStore } from '@/store/appStore';

import { BENCH_CONTENT } from '../../dev/samples/contents';
import { SAMPLE_STROKES } from '../../dev/samples/strokes';
import { createFakeServices, FAKE_PNG_BASE64 } from '../fakes/services';

/** Opens a store on real SQLite that holds one unsigned request. */
export async function openStoreWithRequest(services = createFakeServices()) {
  const store = await openAppStore(services);
  const requestId = await store.createRequest(BENCH_CONTENT);
  return { services, store, requestId };
}

/** Creates a request with a signature image and a PDF, and returns its id. */
export async function createExportedRequest(store, content = BENCH_CONTENT) {
  const requestId = await store.createRequest(content);
  await store.saveSignature(requestId, SAMPLE_STROKES, FAKE_PNG_BASE64);
  await store.createPdf(requestId);
  return requestId;
}

/** Returns the state that the next launch would load. */
export async function loadSavedState(services) {
  return (await openAppStore(services)).getState();
}

export function listFileUris(services) {
  return [...services.fileEntries.keys()].sort();
}

/** Makes SQLite itself fail with SQLITE_FULL on any write that needs another page. */
export function limitDatabaseSize(connection) {
  // SQLite raises this limit to the current page count.
  return connection.execAsync('PRAGMA max_page_count = 1');
}

export function removeDatabaseSizeLimit(connection) {
  return connection.execAsync('PRAGMA max_page_count = 1000000');
}
