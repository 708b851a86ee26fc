import { getBlockers, type Blocker } from './blockers';
import { MANUAL_ITEM_KEYS, type CommemorativeRequest, type RequestStatus } from './request';

export interface AutoItems {
  typeChosen: boolean;
  firstParkChosen: boolean;
  applicantComplete: boolean;
  wordingValid: boolean;
  signedCurrent: boolean;
}

export interface Progress {
  status: RequestStatus;
  blockers: Blocker[];
  autoItems: AutoItems;
  doneCount: number;
  itemCount: number;
}

function getStatus(request: CommemorativeRequest, blockers: Blocker[]): RequestStatus {
  if (blockers.length > 0) return 'draft';
  return request.pdfPath && !request.isPdfOutdated ? 'exported' : 'ready';
}

/** Derives the status and the checklist from one list of blockers, so they cannot disagree. */
export function getProgress(request: CommemorativeRequest): Progress {
  const blockers = getBlockers(request);
  const blockedSections = new Set(blockers.map(({ section }) => section));
  const autoItems: AutoItems = {
    // A request cannot be created without a type.
    typeChosen: true,
    firstParkChosen: !blockedSections.has('parks'),
    applicantComplete: !blockedSections.has('applicant'),
    wordingValid: !blockedSections.has('dedication'),
    signedCurrent: !blockedSections.has('signature'),
  };
  const items = [
    ...Object.values(autoItems),
    ...MANUAL_ITEM_KEYS.map((key) => key in request.manualItems),
  ];
  return {
    status: getStatus(request, blockers),
    blockers,
    autoItems,
    doneCount: items.filter(Boolean).length,
    itemCount: items.length,
  };
}
