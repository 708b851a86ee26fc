import { randomUUID } from 'node:crypto';
import { useEffect } from 'react';
import { Text, View } from 'react-native';

import { CACHE_URI, createFileStorage } from '../../dev/services/fileStorage';
import { createFakePostalAreaLookup } from './postalAreaLookup';
import { openSqlite } from './sqlite';

export const FAKE_PNG_BASE64 = Buffer.from('fake PNG').toString('base64');

function createFakeConnectivity() {
  const listeners = new Set();
  let isOffline = false;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOffline);
      return () => listeners.delete(listener);
    },
    setOffline(value) {
      isOffline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** The fake's "PDF" holds the HTML that it was given, so a test can read what was printed. */
function createFakePdfPrinter(fileEntries) {
  return {
    printToFile: jest.fn(async (html) => {
      const uri = `${CACHE_URI}/${randomUUID()}.pdf`;
      fileEntries.set(uri, Buffer.from(html).toString('base64'));
      return uri;
    }),
    openSystemPreview: jest.fn(async () => undefined),
  };
}

function createFakePdfViewer(fileEntries) {
  return function FakePdfViewer({ uri, onLoad }) {
    useEffect(() => onLoad(1), [onLoad]);
    const content = Buffer.from(fileEntries.get(uri) ?? '', 'base64').toString();
    return <Text testID="pdf-viewer">{content}</Text>;
  };
}

/** Fakes every device service. `connection` and `fileEntries` are exposed for assertions. */
export function createFakeServices({ connection = openSqlite(), fileEntries = new Map() } = {}) {
  return {
    connection,
    fileEntries,
    openDatabase: jest.fn(async () => connection),
    createId: () => randomUUID(),
    hideSplashScreen: jest.fn(),
    files: createFileStorage(fileEntries),
    pdfPrinter: createFakePdfPrinter(fileEntries),
    PdfViewer: createFakePdfViewer(fileEntries),
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    sharing: { shareFile: jest.fn(async () => undefined) },
    imageCapture: { capturePng: jest.fn(async () => FAKE_PNG_BASE64) },
    connectivity: createFakeConnectivity(),
    postalAreaLookup: createFakePostalAreaLookup(),
    mail: { composeMessage: jest.fn(async () => 'opened') },
    clipboard: { copyText: jest.fn(async () => undefined) },
    haptics: { playConfirmation: jest.fn() },
    links: { openUrl: jest.fn(async () => undefined) },
  };
}
