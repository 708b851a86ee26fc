export const REQUEST_TYPES = ['tree', 'bench', 'bench_plaque'] as const;
export const OCCASIONS = ['memory', 'honour', 'celebration'] as const;
export const CONTACT_METHODS = ['email', 'phone'] as const;
export const STALE_REASONS = ['applicant', 'dedication', 'both'] as const;
export const MANUAL_ITEM_KEYS = [
  'guidelinesReviewed',
  'familyConsulted',
  'feesUnderstood',
] as const;

export type RequestType = (typeof REQUEST_TYPES)[number];
export type Occasion = (typeof OCCASIONS)[number];
export type ContactMethod = (typeof CONTACT_METHODS)[number];
export type ManualItemKey = (typeof MANUAL_ITEM_KEYS)[number];
export type RequestStatus = 'draft' | 'ready' | 'exported';

/** An ISO 8601 instant, such as `2027-01-10T19:41:00.000Z`. */
export type Timestamp = string;
/** A local calendar date, such as `2027-01-10`. */
export type CalendarDate = string;

/** Copies the park's name and address, so that new park data never rewrites a request. */
export interface ParkChoice {
  parkId: string;
  parkName: string;
  parkAddress: string;
  preferredLocation: string;
}

export interface ParkChoices {
  first: ParkChoice | null;
  second: ParkChoice | null;
}

export interface Applicant {
  firstName: string;
  lastName: string;
  street: string;
  unit: string;
  city: string;
  province: string;
  postalCode: string;
  phone: string;
  email: string;
  relationship: string;
  contactMethod: ContactMethod;
}

export interface Dedication {
  honoreeName: string;
  occasion: Occasion | null;
  plaqueLines: string[];
  notes: string;
  treeSpecies: string;
  isCertificateRequested: boolean;
  isTaxReceiptRequested: boolean;
}

/** The sections that changed after signing. */
export type StaleReason = (typeof STALE_REASONS)[number];

/** Excludes the strokes, which are large and are loaded on demand. */
export interface Signature {
  /** Relative path; null when image capture failed. */
  pngPath: string | null;
  signedAt: CalendarDate;
  staleReason: StaleReason | null;
}

/** Text fields hold input as typed, valid or not; an absent text value is the empty string. */
export interface CommemorativeRequest {
  id: string;
  label: string;
  type: RequestType;
  parkChoices: ParkChoices;
  applicant: Applicant;
  dedication: Dedication;
  signature: Signature | null;
  /** The time at which each ticked manual checklist item was ticked. */
  manualItems: Partial<Record<ManualItemKey, Timestamp>>;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  exportedAt: Timestamp | null;
  /** Relative path of the last PDF. */
  pdfPath: string | null;
  isPdfOutdated: boolean;
  submittedAt: CalendarDate | null;
}

export interface Settings {
  /** The three-character prefix last used for the distance sort. */
  lastPostalCode: string | null;
  disclaimerAcknowledged: boolean;
}
