import { useNavigation } from '@react-navigation/native';
import { TimeoutError } from 'p-timeout';
import { useState } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { getWriteFailure, WRITE_FAILURE_MESSAGES } from '@/store/writeFailure';

export const FAILURE_TITLE = 'The PDF wasn’t created';

interface PdfCreation {
  createPdf: () => void;
  isCreating: boolean;
  /** Why the last attempt failed, in the user's words. */
  failureMessage: string | null;
}

function describeFailure(error: unknown): string {
  if (getWriteFailure(error) === 'storageFull') return WRITE_FAILURE_MESSAGES.storageFull;
  const cause = error instanceof TimeoutError ? 'It took too long.' : 'Something went wrong.';
  return `${cause} Your answers haven’t changed. Please try again.`;
}

/** Opens the Preview on success. If the user has left Export, a snackbar reports the outcome. */
export function usePdfCreation(requestId: string): PdfCreation {
  const navigation = useNavigation<ScreenProps<'Export'>['navigation']>();
  const store = useAppStore();
  const { haptics } = useServices();
  const { showSnackbar } = useFeedback();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const { runAction: createPdf, isRunning: isCreating } = useAsyncAction(
    async () => {
      setFailureMessage(null);
      navigation.setParams({ isPdfMissing: false });
      await store.createPdf(requestId);
      haptics.playConfirmation();
      if (navigation.isFocused()) navigation.navigate('Preview', { requestId });
      else showSnackbar({ message: 'Your PDF was created' });
    },
    (error) => {
      const message = describeFailure(error);
      const isDeleted = !store.getState().requests[requestId];
      setFailureMessage(message);
      if (navigation.isFocused() || isDeleted) return;
      showSnackbar({ message: `${FAILURE_TITLE}. ${message}` });
    },
  );
  useAnnouncement(isCreating ? 'Creating your PDF' : null);

  return { createPdf, isCreating, failureMessage };
}
