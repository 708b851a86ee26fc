import { openDatabaseAsync } from 'expo-sqlite';
import { del, get, keys, set } from 'idb-keyval';
import { captureRef } from 'react-native-view-shot';

import { bundledPostalAreaLookup } from '@/services/postalAreaLookup';
import type { Connectivity, PdfPrinter, Services, SqlConnection } from '@/services/types';

import { DatePicker } from './DatePicker';
import { CACHE_URI, createFileStorage, readEntry, type FileEntries } from './fileStorage';
import { createPdfViewer } from './PdfViewer';

const indexedDbEntries: FileEntries = { get, set, delete: del, keys: () => keys<string>() };

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(!navigator.onLine);
    addEventListener('online', reportState, { signal: controller.signal });
    addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

async function downloadFile(entries: FileEntries, uri: string, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:${mimeType};base64,${await readEntry(entries, uri)}`;
  link.download = uri.slice(uri.lastIndexOf('/') + 1);
  link.click();
}

function createPdfPrinter(entries: FileEntries): PdfPrinter {
  return {
    async printToFile(html) {
      const response = await fetch('/print', { method: 'POST', body: html });
      const body = await response.text();
      if (!response.ok) {
        alert(`The preview could not print. ${body}`);
        throw new Error(`POST /print returned ${response.status}: ${body}`);
      }
      const uri = `${CACHE_URI}/${crypto.randomUUID()}.pdf`;
      await entries.set(uri, body);
      return uri;
    },
    openSystemPreview: (uri) => downloadFile(entries, uri, 'application/pdf'),
  };
}

/** With `isPersistent` false, the database and the files last only until the next reload. */
export function createBrowserServices(isPersistent: boolean): Services {
  const entries = isPersistent ? indexedDbEntries : new Map<string, string>();
  let connection: SqlConnection | undefined;

  return {
    openDatabase: async () =>
      (connection ??= await openDatabaseAsync(isPersistent ? 'heartwood.db' : ':memory:')),
    createId: () => crypto.randomUUID(),
    hideSplashScreen: () => undefined,
    files: createFileStorage(entries),
    pdfPrinter: createPdfPrinter(entries),
    PdfViewer: createPdfViewer(entries),
    DatePicker,
    sharing: { shareFile: (uri, mimeType) => downloadFile(entries, uri, mimeType) },
    imageCapture: {
      capturePng: (viewRef, pixelSize) =>
        captureRef(viewRef, { format: 'png', result: 'base64', ...pixelSize }),
    },
    connectivity,
    postalAreaLookup: bundledPostalAreaLookup,
    // A browser cannot attach a file to a draft, so the preview has no mail app.
    mail: { composeMessage: async () => 'unavailable' },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    haptics: { playConfirmation: () => undefined },
    links: { openUrl: async (url) => void open(url, '_blank', 'noopener') },
  };
}
