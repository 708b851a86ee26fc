import pTimeout from 'p-timeout';

import { getBlockers } from '@/domain/blockers';
import { attachPdf, detachPdf } from '@/domain/edits';
import type { CommemorativeRequest } from '@/domain/request';
import { createRequestHtml, type SignatureImage } from '@/pdf/createRequestHtml';
import { getPdfFileName } from '@/pdf/fileName';

import { commitRequest } from './commitRequest';
import { getRequest, getTimestamp, type StoreContext } from './context';
import { loadStrokes } from './signing';
import { createFilePath, discardFile } from './storedFiles';

export const PRINT_TIMEOUT_MS = 30_000;

async function loadSignatureImage(
  context: StoreContext,
  request: CommemorativeRequest,
): Promise<SignatureImage> {
  const pngPath = request.signature?.pngPath;
  const pngBase64 = pngPath && (await context.services.files.readBase64(pngPath).catch(() => null));
  return pngBase64 ? { pngBase64 } : { strokes: await loadStrokes(context, request.id) };
}

async function printWithTimeout(context: StoreContext, html: string): Promise<string> {
  const { files, pdfPrinter } = context.services;
  const printJob = pdfPrinter.printToFile(html);
  try {
    return await pTimeout(printJob, { milliseconds: PRINT_TIMEOUT_MS });
  } catch (error) {
    // A job that timed out may still produce a file.
    printJob.then((lateUri) => files.removeTemporaryFile(lateUri)).catch(() => undefined);
    throw error;
  }
}

async function storePdf(
  context: StoreContext,
  printedRequest: CommemorativeRequest,
  temporaryUri: string,
): Promise<void> {
  const { files } = context.services;
  const previousPath = getRequest(context, printedRequest.id).pdfPath;
  const path = createFilePath(context, printedRequest.id, getPdfFileName(printedRequest));
  const now = getTimestamp();
  try {
    await files.moveTemporaryFile(temporaryUri, path);
    await commitRequest(context, printedRequest.id, {
      transformRequest: (request) => attachPdf(request, printedRequest, path, now),
    });
  } catch (error) {
    await discardFile(files, path);
    throw error;
  }
  await discardFile(files, previousPath);
}

/** The caller serializes exports, because concurrent print jobs can hang. */
export async function createPdf(context: StoreContext, requestId: string): Promise<void> {
  const request = getRequest(context, requestId);
  const blockerCount = getBlockers(request).length;
  if (blockerCount > 0) throw new Error(`Request ${requestId} has ${blockerCount} export blockers`);

  const html = createRequestHtml(request, await loadSignatureImage(context, request));
  try {
    const temporaryUri = await printWithTimeout(context, html);
    await context.queue.runExclusive(() => storePdf(context, request, temporaryUri));
  } finally {
    // On failure, the next launch clears the temporary files.
    await context.services.files.clearTemporaryFiles().catch(() => undefined);
  }
}

export function locatePdf(context: StoreContext, requestId: string): Promise<string | null> {
  const { files } = context.services;
  return context.queue.runExclusive(async () => {
    const { pdfPath } = getRequest(context, requestId);
    if (!pdfPath) return null;
    if (await files.exists(pdfPath)) return files.getUri(pdfPath);

    const now = getTimestamp();
    await commitRequest(context, requestId, {
      transformRequest: (request) => detachPdf(request, now),
    });
    return null;
  });
}
