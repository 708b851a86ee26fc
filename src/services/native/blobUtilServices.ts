import { isRunningInExpoGo } from 'expo';
import { useEffect, type ComponentType } from 'react';

import type { PdfViewerProps } from '../types';

interface BlobUtilServices {
  PdfViewer: ComponentType<PdfViewerProps>;
  excludeDataFromBackup: () => Promise<void>;
}

function UnavailablePdfViewer({ onError }: PdfViewerProps): null {
  useEffect(() => {
    onError();
  }, [onError]);
  return null;
}

/**
 * Loads the modules that import react-native-blob-util, directly or through react-native-pdf.
 * That import throws in Expo Go, which lacks the native module, so it must not be static.
 */
export function loadBlobUtilServices(): BlobUtilServices {
  if (isRunningInExpoGo()) {
    return { PdfViewer: UnavailablePdfViewer, excludeDataFromBackup: async () => undefined };
  }
  /* eslint-disable @typescript-eslint/no-require-imports */
  const { PdfViewer }: typeof import('./PdfViewer') = require('./PdfViewer');
  const {
    excludeDataFromBackup,
  }: typeof import('./backupExclusion') = require('./backupExclusion');
  /* eslint-enable @typescript-eslint/no-require-imports */
  return { PdfViewer, excludeDataFromBackup };
}
