import { createContext } from 'react';

import type { FeedbackStore } from '@/store/feedbackStore';

import { useRequiredContext } from './useRequiredContext';

export const FeedbackContext = createContext<FeedbackStore | null>(null);
FeedbackContext.displayName = 'FeedbackContext';

/** Returns the snackbar and dialog operations without subscribing to their state. */
export function useFeedback(): FeedbackStore {
  return useRequiredContext(FeedbackContext);
}
