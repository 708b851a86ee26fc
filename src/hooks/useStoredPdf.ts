import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RootNavigation } from '@/navigation/routes';

import { useAppStore } from './useAppStore';
import { useFeedback } from './useFeedback';

interface StoredPdf {
  /** Resolves with the PDF's URI, or opens Export and resolves with null when it is missing. */
  locatePdf: () => Promise<string | null>;
  /** As `locatePdf`, but asks first when the PDF is outdated, and resolves with null on refusal. */
  locatePdfToSend: (confirmLabel: string) => Promise<string | null>;
}

export function useStoredPdf(requestId: string): StoredPdf {
  const navigation = useNavigation<RootNavigation>();
  const store = useAppStore();
  const { requestConfirmation } = useFeedback();

  const locatePdf = useCallback(async () => {
    // A rejection also means that the file is unusable: it is unreadable, or its loss was not saved.
    const uri = await store.locatePdf(requestId).catch(() => null);
    if (!uri && navigation.isFocused())
      navigation.popTo('Export', { requestId, isPdfMissing: true });
    return uri;
  }, [navigation, requestId, store]);

  async function locatePdfToSend(confirmLabel: string): Promise<string | null> {
    const uri = await locatePdf();
    if (!uri || !store.getState().requests[requestId]?.isPdfOutdated) return uri;

    const isConfirmed = await requestConfirmation({
      title: 'This PDF is outdated',
      message: 'It doesn’t have your latest changes. To include them, create a new PDF first.',
      confirmLabel,
    });
    return isConfirmed ? uri : null;
  }

  return { locatePdf, locatePdfToSend };
}
