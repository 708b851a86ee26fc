import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { PdfPrinter } from '../types';
import { detectStorageFull } from './storageFull';

const PDF_HEADER = '%PDF';
const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

async function printValidatedPdf(html: string): Promise<string> {
  // Without `textZoom`, Android scales the PDF's text by the system font size.
  const { uri } = await printToFileAsync({ html, textZoom: 100 });
  // One failure path on iOS resolves with an exception object instead of rejecting.
  if (!uri) throw new Error('printToFileAsync resolved without a uri');

  const headerBytes = (await new File(uri).bytes()).subarray(0, PDF_HEADER.length);
  if (String.fromCharCode(...headerBytes) !== PDF_HEADER) {
    throw new Error(`The printed file does not start with ${PDF_HEADER}`);
  }
  return uri;
}

export const pdfPrinter: PdfPrinter = {
  printToFile: (html) => detectStorageFull(() => printValidatedPdf(html)),
  openSystemPreview: (uri) =>
    printAsync({ uri }).catch((error: { code?: string }) => {
      if (error.code !== IOS_CANCELLATION_CODE) throw error;
    }),
};
