import { validateApplicant } from './applicant';
import { isDedicationRequired, validateDedication } from './dedication';
import { STALE_REASON_LABELS } from './labels';
import { countPlaqueLines, validatePlaqueLines } from './plaque';
import { describePlaqueError } from './plaqueMessages';
import type { Applicant, CommemorativeRequest, Dedication } from './request';
import { getLengthError } from './text';

export type DedicationField = keyof Dedication | `plaqueLines.${number}`;

/** A section of the request and, optionally, the input to open in it. */
export type EditTarget =
  | { section: 'type' }
  | { section: 'parks'; parkId?: string }
  | { section: 'applicant'; field?: keyof Applicant }
  | { section: 'dedication'; field?: DedicationField }
  | { section: 'signature' };

/** One thing that prevents export, in the user's words. */
export type Blocker = EditTarget & { title: string; detail: string };

const FIELD_NAMES: Partial<Record<keyof Applicant | keyof Dedication, string>> = {
  firstName: 'First name',
  lastName: 'Last name',
  street: 'Street',
  unit: 'Unit',
  city: 'City',
  province: 'Province',
  postalCode: 'Postal code',
  phone: 'Phone',
  email: 'E-mail',
  relationship: 'Relationship',
  honoreeName: 'Honoree’s name',
  occasion: 'Occasion',
  treeSpecies: 'Preferred species',
  notes: 'Notes for City staff',
};

function getParkBlockers({ parkChoices }: CommemorativeRequest): Blocker[] {
  if (!parkChoices.first) {
    return [{ section: 'parks', title: 'Choose a park', detail: 'You need a first choice' }];
  }
  return [parkChoices.first, parkChoices.second].flatMap((choice): Blocker[] => {
    const detail = choice && getLengthError(choice.preferredLocation);
    if (!detail) return [];
    const title = `Shorten your spot in ${choice.parkName}`;
    return [{ section: 'parks', parkId: choice.parkId, title, detail }];
  });
}

function getApplicantBlockers({ applicant }: CommemorativeRequest): Blocker[] {
  return validateApplicant(applicant).map(({ field, message }) => ({
    section: 'applicant',
    field,
    title: message,
    detail: `Applicant · ${FIELD_NAMES[field]}`,
  }));
}

function getDedicationBlockers({ dedication, type }: CommemorativeRequest): Blocker[] {
  const section = 'dedication';
  const blockers: Blocker[] = validateDedication(dedication, type).map(({ field, message }) => ({
    section,
    field,
    title: message,
    detail: `Honoree and wording · ${FIELD_NAMES[field]}`,
  }));
  if (isDedicationRequired(type) && countPlaqueLines(dedication.plaqueLines) === 0) {
    const title = 'Write the plaque wording';
    blockers.push({ section, field: 'plaqueLines.0', title, detail: 'At least one line' });
  }
  for (const error of validatePlaqueLines(dedication.plaqueLines)) {
    const field = `plaqueLines.${error.lineIndex}` as const;
    blockers.push({ section, field, ...describePlaqueError(error) });
  }
  return blockers;
}

function getSignatureBlockers({ signature }: CommemorativeRequest): Blocker[] {
  const section = 'signature';
  if (!signature) return [{ section, title: 'Sign your request', detail: 'Sign with your finger' }];
  if (!signature.staleReason) return [];
  const detail = `Needs re-sign. ${STALE_REASON_LABELS[signature.staleReason]}`;
  return [{ section, title: 'Sign again', detail }];
}

/** Returns everything that prevents export, in section order. */
export function getBlockers(request: CommemorativeRequest): Blocker[] {
  return [
    ...getParkBlockers(request),
    ...getApplicantBlockers(request),
    ...getDedicationBlockers(request),
    ...getSignatureBlockers(request),
  ];
}
