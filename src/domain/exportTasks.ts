import { dequal } from 'dequal';

import { normalizeApplicant } from './applicant';
import { getBlockers, type Blocker } from './blockers';
import { normalizeDedication } from './dedication';
import { EMPTY_APPLICANT, EMPTY_DEDICATION } from './drafts';
import type { CommemorativeRequest } from './request';

export type ExportTask = Blocker & { isSectionEmpty: boolean };

const EMPTY_FORM_BLOCKERS: Blocker[] = [
  { section: 'applicant', title: 'Add your details', detail: 'Your name and how to reach you' },
  {
    section: 'dedication',
    title: 'Add the honoree and wording',
    detail: 'Who it’s for and what the plaque says',
  },
];

const COUNT_WORDS = ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven', 'Eight', 'Nine'];

function getEmptySections(request: CommemorativeRequest): Record<Blocker['section'], boolean> {
  return {
    type: false,
    parks: request.parkChoices.first === null,
    applicant: dequal(normalizeApplicant(request.applicant), EMPTY_APPLICANT),
    dedication: dequal(normalizeDedication(request.dedication), EMPTY_DEDICATION),
    signature: request.signature === null,
  };
}

/** Returns the blockers, with those of an empty form replaced by one task for the whole form. */
export function getExportTasks(request: CommemorativeRequest): ExportTask[] {
  const emptySections = getEmptySections(request);
  const blockers = getBlockers(request).map((blocker) => {
    const formBlocker = EMPTY_FORM_BLOCKERS.find(({ section }) => section === blocker.section);
    return formBlocker && emptySections[blocker.section] ? formBlocker : blocker;
  });
  return [...new Set(blockers)].map((blocker) => ({
    ...blocker,
    isSectionEmpty: emptySections[blocker.section],
  }));
}

export function describeTaskCount(taskCount: number): string {
  const noun = taskCount === 1 ? 'thing' : 'things';
  return `${COUNT_WORDS[taskCount - 1] ?? taskCount} ${noun} to finish`;
}
