import { createDraft, type DraftContent } from '@/domain/drafts';
import type { CommemorativeRequest } from '@/domain/request';

/** Returns a request with a fixed signing date, without a database. */
export function createSignedRequest(content: DraftContent): CommemorativeRequest {
  return {
    ...createDraft('sample', content, '2027-01-10T17:00:00.000Z'),
    signature: { pngPath: null, signedAt: '2027-01-10', staleReason: null },
  };
}
