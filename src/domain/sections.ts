import { getApplicantName } from './applicant';
import { formatLongDate } from './dates';
import { REQUEST_TYPE_LABELS } from './labels';
import { getChoiceProblem, type ParkFinder } from './parkChoices';
import { getProblemLabel } from './parkMessages';
import { countPlaqueLines } from './plaque';
import type { Progress } from './progress';
import type { CommemorativeRequest } from './request';
import { formatCount, isBlank, joinPresent } from './text';

export const SECTION_TITLES = {
  type: 'Type',
  parks: 'Parks',
  applicant: 'Applicant',
  dedication: 'Honoree and wording',
  signature: 'Signature',
  checklist: 'Checklist',
  export: 'Export',
};

export type Section = keyof typeof SECTION_TITLES;

export interface SectionSummary {
  section: Section;
  state: 'complete' | 'incomplete' | 'warning';
  summary: string;
}

type Summary = Omit<SectionSummary, 'section'>;

function createSummary(isComplete: boolean, summary: string): Summary {
  return { state: isComplete ? 'complete' : 'incomplete', summary };
}

/** Describes a form that blocks export: its only blocker, or how many there are. */
function summarizeBlockers({ blockers }: Progress, section: Section): Summary | null {
  const [blocker, ...others] = blockers.filter((candidate) => candidate.section === section);
  if (!blocker) return null;
  return createSummary(
    false,
    others.length > 0 ? `${others.length + 1} things to finish` : blocker.title,
  );
}

function summarizeParks(
  { parkChoices, type }: CommemorativeRequest,
  progress: Progress,
  findPark: ParkFinder,
): Summary {
  for (const choice of [parkChoices.first, parkChoices.second]) {
    const problem = choice && getChoiceProblem(findPark(choice.parkId), type);
    if (problem)
      return { state: 'warning', summary: `${choice.parkName}: ${getProblemLabel(problem, type)}` };
  }
  const names = joinPresent([parkChoices.first?.parkName, parkChoices.second?.parkName], ', then ');
  return summarizeBlockers(progress, 'parks') ?? createSummary(true, names);
}

function summarizeApplicant({ applicant }: CommemorativeRequest, progress: Progress): Summary {
  const name = getApplicantName(applicant);
  if (!name) return createSummary(false, 'Your name and how to reach you');
  return summarizeBlockers(progress, 'applicant') ?? createSummary(true, name);
}

function summarizeDedication({ dedication }: CommemorativeRequest, progress: Progress): Summary {
  const lineCount = countPlaqueLines(dedication.plaqueLines);
  const isValid = progress.autoItems.wordingValid;
  if (lineCount === 0 && isBlank(dedication.honoreeName)) {
    return createSummary(
      isValid,
      isValid ? 'Optional for a tree' : 'Who it’s for and what the plaque says',
    );
  }
  const wording = lineCount === 0 ? 'No plaque wording' : formatCount(lineCount, 'line');
  return summarizeBlockers(progress, 'dedication') ?? createSummary(true, wording);
}

function summarizeSignature({ signature }: CommemorativeRequest): Summary {
  if (!signature) return createSummary(false, 'Not signed yet');
  if (signature.staleReason) return { state: 'warning', summary: 'Needs re-sign' };
  return createSummary(true, `Signed ${formatLongDate(signature.signedAt)}`);
}

function summarizeExport(request: CommemorativeRequest, { status, blockers }: Progress): Summary {
  if (request.isPdfOutdated) return { state: 'warning', summary: 'PDF outdated' };
  if (status === 'exported' && request.exportedAt) {
    return createSummary(true, `PDF created ${formatLongDate(request.exportedAt)}`);
  }
  if (status === 'ready') return createSummary(false, 'Ready to create your PDF');
  const sectionCount = new Set(blockers.map(({ section }) => section)).size;
  return createSummary(false, `${formatCount(sectionCount, 'section')} to finish first`);
}

export function getSectionSummaries(
  request: CommemorativeRequest,
  progress: Progress,
  findPark: ParkFinder,
): SectionSummary[] {
  const { doneCount, itemCount } = progress;
  return [
    { section: 'type', ...createSummary(true, REQUEST_TYPE_LABELS[request.type]) },
    { section: 'parks', ...summarizeParks(request, progress, findPark) },
    { section: 'applicant', ...summarizeApplicant(request, progress) },
    { section: 'dedication', ...summarizeDedication(request, progress) },
    { section: 'signature', ...summarizeSignature(request) },
    {
      section: 'checklist',
      ...createSummary(doneCount === itemCount, `${doneCount}/${itemCount} done`),
    },
    { section: 'export', ...summarizeExport(request, progress) },
  ];
}
