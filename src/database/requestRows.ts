import { getProgress } from '@/domain/progress';
import type { CommemorativeRequest } from '@/domain/request';

import type { Row } from './columns';

export function createRequestRow(request: CommemorativeRequest): Row {
  const { first, second } = request.parkChoices;
  return {
    id: request.id,
    label: request.label,
    type: request.type,
    status: getProgress(request).status,
    first_park_id: first?.parkId ?? null,
    first_park_name: first?.parkName ?? null,
    first_park_address: first?.parkAddress ?? null,
    first_preferred_location: first?.preferredLocation ?? null,
    second_park_id: second?.parkId ?? null,
    second_park_name: second?.parkName ?? null,
    second_park_address: second?.parkAddress ?? null,
    second_preferred_location: second?.preferredLocation ?? null,
    signature_stale_reason: request.signature?.staleReason ?? null,
    created_at: request.createdAt,
    updated_at: request.updatedAt,
    exported_at: request.exportedAt,
    pdf_path: request.pdfPath,
    is_pdf_outdated: Number(request.isPdfOutdated),
    submitted_at: request.submittedAt,
  };
}

export function createApplicantRow({ id, applicant }: CommemorativeRequest): Row {
  return {
    request_id: id,
    first_name: applicant.firstName,
    last_name: applicant.lastName,
    street: applicant.street,
    unit: applicant.unit,
    city: applicant.city,
    province: applicant.province,
    postal_code: applicant.postalCode,
    phone: applicant.phone,
    email: applicant.email,
    relationship: applicant.relationship,
    contact_method: applicant.contactMethod,
  };
}

export function createDedicationRow({ id, dedication }: CommemorativeRequest): Row {
  return {
    request_id: id,
    honoree_name: dedication.honoreeName,
    occasion: dedication.occasion,
    plaque_lines_json: JSON.stringify(dedication.plaqueLines),
    notes: dedication.notes,
    tree_species: dedication.treeSpecies,
    is_certificate_requested: Number(dedication.isCertificateRequested),
    is_tax_receipt_requested: Number(dedication.isTaxReceiptRequested),
  };
}
