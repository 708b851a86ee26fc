import type { CommemorativeRequest, Settings, Timestamp } from '@/domain/request';

import type { WriteFailure } from './writeFailure';

export type SaveState =
  | { status: 'saved'; savedAt: Timestamp }
  | { status: 'pending' }
  | { status: 'failed'; cause: WriteFailure };

export interface AppState {
  /** Newest first. */
  requestIds: string[];
  /** Includes edits that are not yet saved. */
  requests: Record<string, CommemorativeRequest>;
  saveStates: Record<string, SaveState>;
  unreadableRequestIds: string[];
  settings: Settings;
}

export function selectUnsavedRequestIds(state: AppState): string[] {
  return state.requestIds.filter((id) => state.saveStates[id]?.status !== 'saved');
}

export function selectSaveFailure(state: AppState): WriteFailure | null {
  const failedSave = Object.values(state.saveStates).find((save) => save.status === 'failed');
  return failedSave?.cause ?? null;
}
