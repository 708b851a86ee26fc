import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfViewerProps } from '../types';
import { deleteIfPresent, ensureDirectory, getViewerDirectory } from './directories';

const FIT_WIDTH_POLICY = 0;

async function createAnonymousCopy(uri: string): Promise<File> {
  const copy = new File(getViewerDirectory(), `${randomUUID()}.pdf`);
  ensureDirectory(copy.parentDirectory);
  await new File(uri).copy(copy);
  return copy;
}

/**
 * Displays a temporary copy with a random name, because react-native-pdf writes the path to
 * Android's log, in release builds too, and the stored file's name contains the honoree's name.
 */
export function PdfViewer(props: PdfViewerProps): ReactNode {
  const { uri, width, height, backgroundColor, onLoad, onPageChange, onError } = props;
  const [copyUri, setCopyUri] = useState<string | null>(null);
  const reportError = useEffectEvent(() => onError());

  useEffect(() => {
    const pendingCopy = createAnonymousCopy(uri);
    pendingCopy.then((copy) => setCopyUri(copy.uri), reportError);
    // A copy that cannot be deleted here is removed by `clearTemporaryFiles`.
    return () => void pendingCopy.then(deleteIfPresent).catch(() => undefined);
  }, [uri]);

  if (!copyUri) return null;
  return (
    <Pdf
      source={{ uri: copyUri }}
      style={{ width, height, backgroundColor }}
      fitPolicy={FIT_WIDTH_POLICY}
      // The default indicator is a download percentage; the screen has its own loading state.
      renderActivityIndicator={() => <></>}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={() => onError()}
    />
  );
}
