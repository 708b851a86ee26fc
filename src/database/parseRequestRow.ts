import {
  CONTACT_METHODS,
  OCCASIONS,
  REQUEST_TYPES,
  STALE_REASONS,
  type Applicant,
  type CommemorativeRequest,
  type Dedication,
  type ParkChoice,
  type Signature,
} from '@/domain/request';

import { readDate, readEnum, readNullable, readText, readTextArray, type Row } from './columns';

function parseParkChoice(row: Row, rank: 'first' | 'second'): ParkChoice | null {
  if (row[`${rank}_park_id`] === null) return null;
  return {
    parkId: readText(row, `${rank}_park_id`),
    parkName: readText(row, `${rank}_park_name`),
    parkAddress: readText(row, `${rank}_park_address`),
    preferredLocation: readText(row, `${rank}_preferred_location`),
  };
}

function parseApplicant(row: Row): Applicant {
  return {
    firstName: readText(row, 'first_name'),
    lastName: readText(row, 'last_name'),
    street: readText(row, 'street'),
    unit: readText(row, 'unit'),
    city: readText(row, 'city'),
    province: readText(row, 'province'),
    postalCode: readText(row, 'postal_code'),
    phone: readText(row, 'phone'),
    email: readText(row, 'email'),
    relationship: readText(row, 'relationship'),
    contactMethod: readEnum(row, 'contact_method', CONTACT_METHODS),
  };
}

function parseDedication(row: Row): Dedication {
  return {
    honoreeName: readText(row, 'honoree_name'),
    occasion: row.occasion === null ? null : readEnum(row, 'occasion', OCCASIONS),
    plaqueLines: readTextArray(row, 'plaque_lines_json'),
    notes: readText(row, 'notes'),
    treeSpecies: readText(row, 'tree_species'),
    isCertificateRequested: row.is_certificate_requested === 1,
    isTaxReceiptRequested: row.is_tax_receipt_requested === 1,
  };
}

function parseSignature(row: Row): Signature | null {
  if (row.signed_at === null) return null;
  const isCurrent = row.signature_stale_reason === null;
  return {
    pngPath: readNullable(row, 'png_path', readText),
    signedAt: readDate(row, 'signed_at'),
    staleReason: isCurrent ? null : readEnum(row, 'signature_stale_reason', STALE_REASONS),
  };
}

function parseManualItems(row: Row): CommemorativeRequest['manualItems'] {
  const doneTimes: Row = JSON.parse(readText(row, 'manual_items_json'));
  return Object.fromEntries(Object.keys(doneTimes).map((key) => [key, readDate(doneTimes, key)]));
}

/** `row` joins a request with its child tables. Throws when a value is missing or malformed. */
export function parseRequestRow(row: Row): CommemorativeRequest {
  return {
    id: readText(row, 'id'),
    label: readText(row, 'label'),
    type: readEnum(row, 'type', REQUEST_TYPES),
    parkChoices: { first: parseParkChoice(row, 'first'), second: parseParkChoice(row, 'second') },
    applicant: parseApplicant(row),
    dedication: parseDedication(row),
    signature: parseSignature(row),
    manualItems: parseManualItems(row),
    createdAt: readDate(row, 'created_at'),
    updatedAt: readDate(row, 'updated_at'),
    exportedAt: readNullable(row, 'exported_at', readDate),
    pdfPath: readNullable(row, 'pdf_path', readText),
    isPdfOutdated: row.is_pdf_outdated === 1,
    submittedAt: readNullable(row, 'submitted_at', readDate),
  };
}
