import { TREE_CONTENT } from '../../dev/samples/contents';
import {
  limitDatabaseSize,
  loadSavedState,
  openStoreWithRequest,
  removeDatabaseSizeLimit,
} from '../../test/support/store';
import { RETRY_DELAY_MS } from './autosave';

/** Needs more than one database page. */
const LARGE_LABEL = 'x'.repeat(20_000);

let services;
let store;
let requestId;

jest.useFakeTimers();

beforeEach(async () => {
  ({ services, store, requestId } = await openStoreWithRequest());
});

afterEach(() => jest.clearAllTimers());

async function readSavedLabel(id = requestId) {
  return (await loadSavedState(services)).requests[id]?.label;
}

function getSaveState(id = requestId) {
  return store.getState().saveStates[id];
}

async function editWithFullDatabase() {
  await limitDatabaseSize(services.connection);
  store.editRequest(requestId, { label: LARGE_LABEL });
  await jest.advanceTimersByTimeAsync(800);
}

test('an edit is pending until 800 ms have passed, and is then saved', async () => {
  store.editRequest(requestId, { label: 'Mum' });

  await jest.advanceTimersByTimeAsync(799);
  expect([getSaveState().status, await readSavedLabel()]).toEqual(['pending', 'Nan']);

  await jest.advanceTimersByTimeAsync(1);
  expect([getSaveState().status, await readSavedLabel()]).toEqual(['saved', 'Mum']);
});

test('edits less than 800 ms apart are written in one transaction', async () => {
  const execSpy = jest.spyOn(services.connection, 'execAsync');

  for (const label of ['M', 'Mu', 'Mum']) {
    store.editRequest(requestId, { label });
    await jest.advanceTimersByTimeAsync(700);
  }
  await jest.advanceTimersByTimeAsync(100);

  expect(execSpy.mock.calls).toEqual([['BEGIN IMMEDIATE'], ['COMMIT']]);
});

test('an edit that changes no value schedules no write', () => {
  store.editRequest(requestId, { label: 'Nan' });

  expect([getSaveState().status, jest.getTimerCount()]).toEqual(['saved', 0]);
});

test('edits to two requests within 800 ms are both saved', async () => {
  const otherId = await store.createRequest(TREE_CONTENT);

  store.editRequest(requestId, { label: 'Mum' });
  store.editRequest(otherId, { label: 'Dad' });
  await jest.advanceTimersByTimeAsync(800);

  expect([await readSavedLabel(), await readSavedLabel(otherId)]).toEqual(['Mum', 'Dad']);
});

test('an edit made during a write stays pending until its own write', async () => {
  jest.spyOn(services.connection, 'runAsync').mockImplementationOnce(async (sql, parameters) => {
    store.editRequest(requestId, { label: 'Second' });
    return services.connection.runAsync(sql, parameters);
  });
  store.editRequest(requestId, { label: 'First' });

  await store.flushEdits();
  expect(getSaveState().status).toBe('pending');

  await jest.advanceTimersByTimeAsync(800);
  expect(await readSavedLabel()).toBe('Second');
});

test('a full database keeps the edit in memory and reports the cause', async () => {
  await editWithFullDatabase();

  expect(getSaveState()).toEqual({ status: 'failed', cause: 'storageFull' });
  expect(store.getState().requests[requestId].label).toBe(LARGE_LABEL);
  expect(await readSavedLabel()).toBe('Nan');
});

test('a failed save is retried until it succeeds', async () => {
  await editWithFullDatabase();
  await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);

  await removeDatabaseSizeLimit(services.connection);
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect([getSaveState().status, await readSavedLabel()]).toEqual(['saved', LARGE_LABEL]);
});

test('a failure stays visible while the user keeps editing', async () => {
  await editWithFullDatabase();

  store.editRequest(requestId, { type: 'tree' });

  expect(getSaveState().status).toBe('failed');
});

test('a failed save of one request does not prevent the save of another', async () => {
  const newerId = await store.createRequest(TREE_CONTENT);
  await limitDatabaseSize(services.connection);

  store.editRequest(newerId, { label: LARGE_LABEL });
  store.editRequest(requestId, { label: 'Mum' });
  await store.flushEdits();

  expect([getSaveState(newerId).status, await readSavedLabel()]).toEqual(['failed', 'Mum']);
});

test('a save that fails at its last table writes no other table', async () => {
  await limitDatabaseSize(services.connection);

  store.editRequest(requestId, {
    label: 'Mum',
    dedication: { ...TREE_CONTENT.dedication, notes: LARGE_LABEL },
  });
  await store.flushEdits();

  expect(await readSavedLabel()).toBe('Nan');
});

test.each(['deleteRequest', 'deleteAllData'])(
  'a save queued behind %s does not restore the request',
  async (operationName) => {
    store.editRequest(requestId, { label: 'Mum' });

    await Promise.all([store[operationName](requestId), store.flushEdits()]);

    expect((await loadSavedState(services)).requestIds).toEqual([]);
  },
);

test('an edit after deletion does not restore the request', async () => {
  await store.deleteRequest(requestId);

  store.editRequest(requestId, { label: 'Mum' });
  await jest.advanceTimersByTimeAsync(800);

  expect(store.getState().requests).toEqual({});
  expect((await loadSavedState(services)).requestIds).toEqual([]);
});
