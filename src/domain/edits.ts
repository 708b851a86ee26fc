import { dequal } from 'dequal';

import { normalizeApplicant } from './applicant';
import { normalizeDedication } from './dedication';
import { getPrintedContent } from './printedContent';
import type { CommemorativeRequest, Signature, StaleReason, Timestamp } from './request';

export type RequestChanges = Partial<
  Pick<
    CommemorativeRequest,
    'label' | 'type' | 'parkChoices' | 'applicant' | 'dedication' | 'manualItems' | 'submittedAt'
  >
>;

function getStaleReason(
  before: CommemorativeRequest,
  after: CommemorativeRequest,
  previousReason: StaleReason | null,
): StaleReason | null {
  if (previousReason === 'both') return 'both';
  const hasApplicantChanged =
    previousReason === 'applicant' ||
    !dequal(normalizeApplicant(before.applicant), normalizeApplicant(after.applicant));
  const hasDedicationChanged =
    previousReason === 'dedication' ||
    !dequal(normalizeDedication(before.dedication), normalizeDedication(after.dedication));

  if (hasApplicantChanged) return hasDedicationChanged ? 'both' : 'applicant';
  return hasDedicationChanged ? 'dedication' : null;
}

function hasPrintedChange(before: CommemorativeRequest, after: CommemorativeRequest): boolean {
  return !dequal(getPrintedContent(before), getPrintedContent(after));
}

/** Returns `request` itself when `changes` alter no value. */
export function applyChanges(
  request: CommemorativeRequest,
  changes: RequestChanges,
  now: Timestamp,
): CommemorativeRequest {
  const edited = { ...request, ...changes };
  if (dequal(edited, request)) return request;

  const { signature, pdfPath, isPdfOutdated } = request;
  return {
    ...edited,
    signature: signature && {
      ...signature,
      staleReason: getStaleReason(request, edited, signature.staleReason),
    },
    isPdfOutdated: pdfPath !== null && (isPdfOutdated || hasPrintedChange(request, edited)),
    updatedAt: now,
  };
}

/** `signedRequest` is the version that the user signed; an edit since then makes it stale. */
export function attachSignature(
  request: CommemorativeRequest,
  signedRequest: CommemorativeRequest,
  signature: Omit<Signature, 'staleReason'>,
  now: Timestamp,
): CommemorativeRequest {
  return {
    ...request,
    signature: { ...signature, staleReason: getStaleReason(signedRequest, request, null) },
    isPdfOutdated: request.pdfPath !== null,
    updatedAt: now,
  };
}

/** `printedRequest` is the version in the PDF; an edit since then makes the PDF outdated. */
export function attachPdf(
  request: CommemorativeRequest,
  printedRequest: CommemorativeRequest,
  pdfPath: string,
  now: Timestamp,
): CommemorativeRequest {
  const isPdfOutdated = hasPrintedChange(printedRequest, request);
  return { ...request, pdfPath, isPdfOutdated, exportedAt: now, updatedAt: now };
}

export function detachPdf(request: CommemorativeRequest, now: Timestamp): CommemorativeRequest {
  return { ...request, pdfPath: null, isPdfOutdated: false, exportedAt: null, updatedAt: now };
}
