import { BENCH_CONTENT, WITHROW_CHOICE } from '../../dev/samples/contents';
import { advanceTime } from './app';

const TRANSITION_DURATION_MS = 1000;

export const SIGNED_SEED = { content: BENCH_CONTENT, stage: 'signed' };
export const EXPORTED_SEED = { content: BENCH_CONTENT, stage: 'exported' };
/** A park change outdates the PDF and keeps the signature current. */
export const OUTDATED_SEED = {
  ...EXPORTED_SEED,
  laterChanges: { parkChoices: { first: WITHROW_CHOICE, second: null } },
};

export function waitForTransition() {
  return advanceTime(TRANSITION_DURATION_MS);
}

export function listPdfUris({ fileEntries }) {
  return [...fileEntries.keys()].filter((uri) => uri.endsWith('.pdf'));
}

export function deletePdfFiles(services) {
  for (const uri of listPdfUris(services)) services.fileEntries.delete(uri);
}

/** Makes the next print job wait. Returns the function that lets it finish. */
export function pauseNextPrint({ pdfPrinter: { printToFile } }) {
  const printHtml = printToFile.getMockImplementation();
  let resumePrint;
  const resumption = new Promise((resolve) => (resumePrint = resolve));
  printToFile.mockImplementationOnce((html) => resumption.then(() => printHtml(html)));
  return () => {
    resumePrint();
    return advanceTime();
  };
}
