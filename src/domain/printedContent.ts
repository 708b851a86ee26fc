import { normalizeApplicant } from './applicant';
import { normalizeDedication } from './dedication';
import type { CommemorativeRequest, ParkChoice } from './request';
import { normalizeText } from './text';

export type PrintedContent = Pick<
  CommemorativeRequest,
  'type' | 'parkChoices' | 'applicant' | 'dedication' | 'signature'
>;

function normalizeParkChoice(choice: ParkChoice | null): ParkChoice | null {
  return choice && { ...choice, preferredLocation: normalizeText(choice.preferredLocation) };
}

/** Returns the normalized values that the PDF shows. A change to any of them outdates the PDF. */
export function getPrintedContent(request: CommemorativeRequest): PrintedContent {
  const { type, parkChoices, applicant, dedication, signature } = request;
  const treeSpecies = type === 'tree' ? dedication.treeSpecies : '';
  return {
    type,
    parkChoices: {
      first: normalizeParkChoice(parkChoices.first),
      second: normalizeParkChoice(parkChoices.second),
    },
    applicant: normalizeApplicant(applicant),
    dedication: normalizeDedication({ ...dedication, treeSpecies }),
    signature,
  };
}
