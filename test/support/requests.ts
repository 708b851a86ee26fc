import { createDraft } from '@/domain/drafts';
import { attachPdf, attachSignature } from '@/domain/edits';

import { BENCH_CONTENT } from '../../dev/samples/contents';

export const NOW = '2027-01-10T15:00:00.000Z';

export function createUnsignedRequest(overrides = {}) {
  return createDraft('request-1', { ...BENCH_CONTENT, ...overrides }, NOW);
}

export function createSignedRequest(overrides) {
  const request = createUnsignedRequest(overrides);
  return attachSignature(request, request, { pngPath: null, signedAt: '2027-01-10' }, NOW);
}

export function createExportedRequest(overrides) {
  const request = createSignedRequest(overrides);
  return attachPdf(request, request, 'requests/request-1/1/request.pdf', NOW);
}
