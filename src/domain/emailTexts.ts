import { getApplicantName, normalizeApplicant } from './applicant';
import { formatLongDate } from './dates';
import { getDocumentTitle } from './documentTitle';
import { getTypeNoun } from './labels';
import type { CalendarDate, CommemorativeRequest } from './request';
import { joinPresent, normalizeText } from './text';

export interface EmailText {
  subject: string;
  /** Plain text. */
  body: string;
}

/** Returns a phrase such as `a commemorative bench in Withrow Park, for Margaret Reyes`. */
function describeTribute({ type, parkChoices, dedication }: CommemorativeRequest): string {
  const item = `a commemorative ${getTypeNoun(type)}`;
  const honoreeName = normalizeText(dedication.honoreeName);
  const itemInPark = joinPresent([item, parkChoices.first?.parkName], ' in ');
  return joinPresent([itemInPark, honoreeName], ', for ');
}

/** Adds no second full stop after a name such as `Leo Sample Jr.`. */
function endSentence(text: string): string {
  return text.endsWith('.') ? text : `${text}.`;
}

function createBody({ applicant }: CommemorativeRequest, paragraphs: string[]): string {
  const { phone, email } = normalizeApplicant(applicant);
  const closing = joinPresent(['Thank you,', getApplicantName(applicant), phone, email], '\n');
  return ['Hello,', ...paragraphs, closing].join('\n\n');
}

export function createCoverEmail(request: CommemorativeRequest): EmailText {
  return {
    subject: getDocumentTitle(request),
    body: createBody(request, [
      endSentence(`I would like to request ${describeTribute(request)}`),
      'My signed request is attached. Please let me know if you need anything else, or if I should use the City’s own form.',
    ]),
  };
}

export function createFollowUpEmail(
  request: CommemorativeRequest,
  submittedAt: CalendarDate,
): EmailText {
  const sentDate = formatLongDate(submittedAt);
  return {
    subject: `Following up: ${getDocumentTitle(request)}`,
    body: createBody(request, [
      endSentence(`On ${sentDate}, I sent a request for ${describeTribute(request)}`),
      'Could you please confirm that you have it, and let me know where it stands?',
    ]),
  };
}
