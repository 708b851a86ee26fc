import type { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand';

import type { CommemorativeRequest, Timestamp } from '@/domain/request';
import type { Services, SqlConnection } from '@/services/types';

import type { AppState, SaveState } from './state';

/** What the store's operations share. */
export interface StoreContext {
  services: Services;
  connection: SqlConnection;
  /** Serializes every use of `connection` and every change to stored files. Not re-entrant. */
  queue: Mutex;
  state: StoreApi<AppState>;
}

export function getTimestamp(): Timestamp {
  return new Date().toISOString();
}

export function getRequest(context: StoreContext, requestId: string): CommemorativeRequest {
  const request = context.state.getState().requests[requestId];
  if (!request) throw new Error(`No request has id ${requestId}`);
  return request;
}

export function putRequest(
  context: StoreContext,
  request: CommemorativeRequest,
  saveState: SaveState,
): void {
  context.state.setState(({ requests, saveStates }) => ({
    requests: { ...requests, [request.id]: request },
    saveStates: { ...saveStates, [request.id]: saveState },
  }));
}
