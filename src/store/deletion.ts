import { eraseDeletedContent } from '@/database/maintenance';
import { deleteAllRows, deleteRequestRows } from '@/database/requestRepository';
import { runTransaction } from '@/database/transaction';
import { DEFAULT_SETTINGS } from '@/domain/drafts';

import type { StoreContext } from './context';
import { getRequestDirectory, removeTemporaryCopies, REQUESTS_DIRECTORY } from './storedFiles';

/** `cleanupPending`: the rows are deleted, and the next launch removes what remains. */
export type DeletionResult = 'complete' | 'cleanupPending';

async function removeRemnants(context: StoreContext, directory: string): Promise<DeletionResult> {
  const { files } = context.services;
  const results = await Promise.allSettled([
    files.remove(directory),
    removeTemporaryCopies(files),
    eraseDeletedContent(context.connection),
  ]);
  return results.every(({ status }) => status === 'fulfilled') ? 'complete' : 'cleanupPending';
}

function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

export function deleteRequest(context: StoreContext, requestId: string): Promise<DeletionResult> {
  const { connection, queue, state } = context;
  return queue.runExclusive(async () => {
    await runTransaction(connection, () => deleteRequestRows(connection, requestId));
    state.setState(({ requestIds, requests, saveStates, unreadableRequestIds }) => ({
      requestIds: requestIds.filter((id) => id !== requestId),
      requests: omitKey(requests, requestId),
      saveStates: omitKey(saveStates, requestId),
      unreadableRequestIds: unreadableRequestIds.filter((id) => id !== requestId),
    }));
    return removeRemnants(context, getRequestDirectory(requestId));
  });
}

export function deleteAllData(context: StoreContext): Promise<DeletionResult> {
  const { connection, queue, state } = context;
  return queue.runExclusive(async () => {
    await runTransaction(connection, () => deleteAllRows(connection));
    state.setState({
      requestIds: [],
      requests: {},
      saveStates: {},
      unreadableRequestIds: [],
      settings: DEFAULT_SETTINGS,
    });
    return removeRemnants(context, REQUESTS_DIRECTORY);
  });
}
