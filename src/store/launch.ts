import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';

import { mapDiskFullError } from '@/database/diskFull';
import { truncateWriteAheadLog } from '@/database/maintenance';
import { NewerDatabaseError, prepareDatabase } from '@/database/prepareDatabase';
import { selectRequests } from '@/database/requestRepository';
import { selectSettings } from '@/database/settingsRepository';
import type { Services } from '@/services/types';

import type { StoreContext } from './context';
import type { AppState } from './state';
import { removeOrphanFiles, removeTemporaryCopies } from './storedFiles';
import { getWriteFailure, type WriteFailure } from './writeFailure';

export type LaunchFailure = WriteFailure | 'newerVersion';

export function getLaunchFailure(error: unknown): LaunchFailure {
  if (error instanceof NewerDatabaseError) return 'newerVersion';
  return getWriteFailure(mapDiskFullError(error));
}

export async function loadStoreContext(services: Services): Promise<StoreContext> {
  const connection = await services.openDatabase();
  await prepareDatabase(connection);
  const { requests, unreadableRequestIds } = await selectRequests(connection);
  const settings = await selectSettings(connection);

  const state = createStore<AppState>(() => ({
    requestIds: requests.map(({ id }) => id),
    requests: Object.fromEntries(requests.map((request) => [request.id, request])),
    saveStates: Object.fromEntries(
      requests.map(({ id, updatedAt }) => [id, { status: 'saved', savedAt: updatedAt }]),
    ),
    unreadableRequestIds,
    settings,
  }));
  return { services, connection, queue: new Mutex(), state };
}

/** Finishes what an interrupted save or deletion left. A failed step is retried at the next launch. */
export async function cleanUpStorage(context: StoreContext): Promise<void> {
  const { connection, queue, services } = context;
  await Promise.allSettled([
    queue.runExclusive(() => removeTemporaryCopies(services.files)),
    queue.runExclusive(() => truncateWriteAheadLog(connection)),
    removeOrphanFiles(context),
  ]);
}
