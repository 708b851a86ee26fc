import type { EditTarget } from './blockers';
import { formatLongDate } from './dates';
import { CONTACT_METHOD_LABELS, OCCASION_LABELS, REQUEST_TYPE_LABELS } from './labels';
import { trimPlaqueLines } from './plaque';
import { getPrintedContent, type PrintedContent } from './printedContent';
import type { CommemorativeRequest, ParkChoice } from './request';
import { isBlank, joinPresent } from './text';

export interface Answer {
  label: string;
  /** Empty when the user gave no answer. Lines are separated by `\n`. */
  value: string;
  /** The answer's width relative to the others in its row. Defaults to 1. */
  widthRatio?: number;
  isPlaqueWording?: boolean;
}

export interface AnswerSection {
  section: EditTarget['section'];
  /** Each row holds the answers that are read side by side. */
  rows: Answer[][];
}

function formatPark(choice: ParkChoice | null): string {
  return joinPresent([choice?.parkName, choice?.parkAddress], ', ');
}

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** Keeps one blank line of each run, so that pasted line breaks cannot fill a page. */
function collapseBlankLines(text: string): string {
  return text
    .split(/\r\n|[\n\r\v\f\u2028\u2029]/)
    .filter((line, index, lines) => !isBlank(line) || !isBlank(lines[index - 1] ?? ''))
    .join('\n');
}

function getParkRows({ type, parkChoices: { first, second } }: PrintedContent): Answer[][] {
  const locationLabel = type === 'bench_plaque' ? 'Which bench' : 'Preferred spot';
  return [
    [
      { label: 'First choice', value: formatPark(first) },
      { label: `${locationLabel}, first choice`, value: first?.preferredLocation ?? '' },
    ],
    [
      { label: 'Second choice', value: formatPark(second) },
      { label: `${locationLabel}, second choice`, value: second?.preferredLocation ?? '' },
    ],
  ];
}

function getApplicantRows({ applicant }: PrintedContent): Answer[][] {
  return [
    [
      { label: 'First name', value: applicant.firstName, widthRatio: 3 },
      { label: 'Last name', value: applicant.lastName, widthRatio: 3 },
      { label: 'Relationship to honoree', value: applicant.relationship, widthRatio: 2 },
    ],
    [
      { label: 'Street', value: applicant.street, widthRatio: 3 },
      { label: 'Unit', value: applicant.unit },
      { label: 'City', value: applicant.city, widthRatio: 2 },
      { label: 'Province', value: applicant.province, widthRatio: 0.85 },
      { label: 'Postal code', value: applicant.postalCode, widthRatio: 1.15 },
    ],
    [
      { label: 'E-mail', value: applicant.email, widthRatio: 2 },
      { label: 'Phone', value: applicant.phone },
      { label: 'Preferred contact', value: CONTACT_METHOD_LABELS[applicant.contactMethod] },
    ],
  ];
}

function getDedicationRows({ type, dedication }: PrintedContent): Answer[][] {
  const { occasion, plaqueLines, isCertificateRequested, isTaxReceiptRequested } = dedication;
  const wording = trimPlaqueLines(plaqueLines).join('\n');
  return [
    [
      { label: 'Honoree', value: dedication.honoreeName },
      { label: 'Occasion', value: occasion ? OCCASION_LABELS[occasion] : '' },
    ],
    [{ label: 'Plaque wording', value: wording, isPlaqueWording: true }],
    [
      ...(type === 'tree'
        ? [{ label: 'Preferred species', value: dedication.treeSpecies, widthRatio: 2 }]
        : []),
      { label: 'Mailed certificate', value: formatBoolean(isCertificateRequested) },
      { label: 'Tax receipt', value: formatBoolean(isTaxReceiptRequested) },
    ],
    [{ label: 'Notes for City staff', value: collapseBlankLines(dedication.notes) }],
  ];
}

/** Lists what the PDF prints, in order. "Check your answers" and "Copy your answers" show the same. */
export function getAnswerSections(request: CommemorativeRequest): AnswerSection[] {
  const content = getPrintedContent(request);
  const type = { label: 'Request type', value: REQUEST_TYPE_LABELS[content.type] };
  const signedAt = content.signature ? formatLongDate(content.signature.signedAt) : '';
  return [
    { section: 'type', rows: [[type]] },
    { section: 'parks', rows: getParkRows(content) },
    { section: 'applicant', rows: getApplicantRows(content) },
    { section: 'dedication', rows: getDedicationRows(content) },
    { section: 'signature', rows: [[{ label: 'Date signed', value: signedAt }]] },
  ];
}

export function getGivenAnswers({ rows }: AnswerSection): Answer[] {
  return rows.flat().filter(({ value }) => value !== '');
}

/** Returns the given answers as plain text, with a blank line between sections. */
export function formatAnswers(sections: AnswerSection[]): string {
  const formatAnswer = ({ label, value }: Answer): string =>
    `${label}:${value.includes('\n') ? '\n' : ' '}${value}`;
  const blocks = sections.map((section) => getGivenAnswers(section).map(formatAnswer).join('\n'));
  return joinPresent(blocks, '\n\n');
}
