import type { Applicant, CommemorativeRequest, Dedication, Settings, Timestamp } from './request';

export const DEFAULT_SETTINGS: Settings = { lastPostalCode: null, disclaimerAcknowledged: false };

export const EMPTY_APPLICANT: Applicant = {
  firstName: '',
  lastName: '',
  street: '',
  unit: '',
  city: '',
  province: 'ON',
  postalCode: '',
  phone: '',
  email: '',
  relationship: '',
  contactMethod: 'email',
};

export const EMPTY_DEDICATION: Dedication = {
  honoreeName: '',
  occasion: null,
  plaqueLines: ['', '', '', ''],
  notes: '',
  treeSpecies: '',
  isCertificateRequested: false,
  isTaxReceiptRequested: false,
};

export type DraftContent = Pick<CommemorativeRequest, 'type'> &
  Partial<Pick<CommemorativeRequest, 'label' | 'parkChoices' | 'applicant' | 'dedication'>>;

/** Passing an existing request as `content` copies it without signature, PDF, ticks or sent date. */
export function createDraft(
  id: string,
  content: DraftContent,
  now: Timestamp,
): CommemorativeRequest {
  return {
    id,
    type: content.type,
    label: content.label ?? '',
    parkChoices: content.parkChoices ?? { first: null, second: null },
    applicant: content.applicant ?? EMPTY_APPLICANT,
    dedication: content.dedication ?? EMPTY_DEDICATION,
    signature: null,
    manualItems: {},
    createdAt: now,
    updatedAt: now,
    exportedAt: null,
    pdfPath: null,
    isPdfOutdated: false,
    submittedAt: null,
  };
}
