import { selectStrokes, upsertSignature } from '@/database/signatureRepository';
import { toCalendarDate } from '@/domain/dates';
import { attachSignature } from '@/domain/edits';
import type { Stroke } from '@/domain/signature';

import { commitRequest } from './commitRequest';
import { getRequest, getTimestamp, type StoreContext } from './context';
import { createFilePath, discardFile } from './storedFiles';

/** Returns null when the write fails: the strokes alone are a complete signature. */
async function writeSignaturePng(
  context: StoreContext,
  requestId: string,
  pngBase64: string,
): Promise<string | null> {
  const { files } = context.services;
  const path = createFilePath(context, requestId, 'signature.png');
  try {
    await files.writeBase64(path, pngBase64);
    return path;
  } catch {
    await discardFile(files, path);
    return null;
  }
}

export async function saveSignature(
  context: StoreContext,
  requestId: string,
  strokes: Stroke[],
  pngBase64: string | null,
): Promise<void> {
  const { connection, queue, services } = context;
  const signedRequest = getRequest(context, requestId);
  await queue.runExclusive(async () => {
    const previousPath = getRequest(context, requestId).signature?.pngPath ?? null;
    const pngPath = pngBase64 ? await writeSignaturePng(context, requestId, pngBase64) : null;
    const signature = { pngPath, signedAt: toCalendarDate(new Date()) };
    const now = getTimestamp();
    try {
      await commitRequest(context, requestId, {
        transformRequest: (request) => attachSignature(request, signedRequest, signature, now),
        writeRelatedRows: () => upsertSignature(connection, requestId, signature, strokes),
      });
    } catch (error) {
      await discardFile(services.files, pngPath);
      throw error;
    }
    await discardFile(services.files, previousPath);
  });
}

export function loadStrokes(context: StoreContext, requestId: string): Promise<Stroke[]> {
  return context.queue.runExclusive(() => selectStrokes(context.connection, requestId));
}
