import { StorageFullError } from '@/services/errors';

import { TREE_CONTENT } from '../../dev/samples/contents';
import {
  createExportedRequest,
  limitDatabaseSize,
  loadSavedState,
  openStoreWithRequest,
} from '../../test/support/store';

test('a request that does not fit in the database is neither listed nor saved', async () => {
  const { services, store, requestId } = await openStoreWithRequest();
  await limitDatabaseSize(services.connection);

  const creation = store.createRequest({ ...TREE_CONTENT, label: 'x'.repeat(20_000) });

  await expect(creation).rejects.toThrow(StorageFullError);
  expect(store.getState().requestIds).toEqual([requestId]);
  expect((await loadSavedState(services)).requestIds).toEqual([requestId]);
});

test('a copy refers to none of the files of its original', async () => {
  const { store } = await openStoreWithRequest();
  const originalId = await createExportedRequest(store);

  const copyId = await store.createRequest(store.getState().requests[originalId]);

  expect(store.getState().requests[copyId]).toMatchObject({ signature: null, pdfPath: null });
});
