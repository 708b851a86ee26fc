import type { DeletionResult } from '@/store/deletion';
import { describeWriteFailure } from '@/store/writeFailure';

import { useFeedback } from './useFeedback';

interface Deletion {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  deleteData: () => Promise<DeletionResult>;
}

const CLEANUP_PENDING_MESSAGE = 'Deleted. Some files will be cleared when you next open Heartwood.';

/** Returns a function that asks, deletes, reports the outcome, and resolves with true if deleted. */
export function useConfirmedDeletion(): (deletion: Deletion) => Promise<boolean> {
  const { requestConfirmation, showSnackbar } = useFeedback();
  return async ({ deleteData, successMessage, ...question }) => {
    if (!(await requestConfirmation({ ...question, isDestructive: true }))) return false;
    try {
      const result = await deleteData();
      showSnackbar({ message: result === 'complete' ? successMessage : CLEANUP_PENDING_MESSAGE });
      return true;
    } catch (error) {
      showSnackbar({ message: `Nothing was deleted. ${describeWriteFailure(error)}` });
      return false;
    }
  };
}
