import type { DraftContent } from '@/domain/drafts';
import type { RequestChanges } from '@/domain/edits';
import type { Services } from '@/services/types';
import { openAppStore } from '@/store/appStore';

import { SAMPLE_STROKES } from './strokes';

export interface RequestSeed {
  content: DraftContent;
  /** How far the request is taken; `exported` includes signing. */
  stage?: 'signed' | 'exported';
  /** Applied last, for example to make the signature stale. */
  laterChanges?: RequestChanges;
}

/** Stores `seeds` through the app's own operations and returns their ids in the same order. */
export async function seedRequests(services: Services, seeds: RequestSeed[]): Promise<string[]> {
  const store = await openAppStore(services);
  const requestIds: string[] = [];
  for (const { content, stage, laterChanges } of seeds) {
    const requestId = await store.createRequest(content);
    if (stage) await store.saveSignature(requestId, SAMPLE_STROKES, null);
    if (stage === 'exported') await store.createPdf(requestId);
    if (laterChanges) store.editRequest(requestId, laterChanges);
    requestIds.push(requestId);
  }
  await store.flushEdits();
  return requestIds;
}
