import debounce from 'debounce';

import { applyChanges, type RequestChanges } from '@/domain/edits';

import { commitRequest } from './commitRequest';
import { getRequest, getTimestamp, putRequest, type StoreContext } from './context';
import { selectSaveFailure, selectUnsavedRequestIds } from './state';
import { getWriteFailure } from './writeFailure';

export const AUTOSAVE_DELAY_MS = 800;
export const RETRY_DELAY_MS = 5000;

export interface Autosave {
  /** Applies `changes` in memory and schedules the write. Ignores a deleted request. */
  editRequest(requestId: string, changes: RequestChanges): void;
  /** Writes every pending edit now. Never rejects: a failure is recorded in `saveStates`. */
  flushEdits(): Promise<void>;
  cancelTimers(): void;
}

async function savePendingEdits(context: StoreContext): Promise<void> {
  // The ids are read while the queue is held, so a deleted request is never written back.
  for (const requestId of selectUnsavedRequestIds(context.state.getState())) {
    try {
      await commitRequest(context, requestId);
    } catch (error) {
      const cause = getWriteFailure(error);
      putRequest(context, getRequest(context, requestId), { status: 'failed', cause });
    }
  }
}

export function createAutosave(context: StoreContext): Autosave {
  const scheduleSave = debounce(flushEdits, AUTOSAVE_DELAY_MS);
  const scheduleRetry = debounce(flushEdits, RETRY_DELAY_MS);

  function cancelTimers(): void {
    scheduleSave.clear();
    scheduleRetry.clear();
  }

  async function flushEdits(): Promise<void> {
    cancelTimers();
    await context.queue.runExclusive(() => savePendingEdits(context));
    if (selectSaveFailure(context.state.getState())) void scheduleRetry();
  }

  function editRequest(requestId: string, changes: RequestChanges): void {
    const { requests, saveStates } = context.state.getState();
    const request = requests[requestId];
    if (!request) return;

    const editedRequest = applyChanges(request, changes, getTimestamp());
    if (editedRequest === request) return;

    // A failure stays visible until a write succeeds.
    const saveState = saveStates[requestId];
    const hasFailed = saveState?.status === 'failed';
    putRequest(context, editedRequest, hasFailed ? saveState : { status: 'pending' });
    void scheduleSave();
  }

  return { editRequest, flushEdits, cancelTimers };
}
