import type { ReactNode } from 'react';

import { findPark } from '@/data/parks';
import { CHOICE_RANKS, getChoiceProblem } from '@/domain/parkChoices';
import { describeProblem, getProblemLabel } from '@/domain/parkMessages';
import type { CommemorativeRequest } from '@/domain/request';

import { Notice } from './ui/Notice';

interface ParkChoiceNoticesProps {
  request: Pick<CommemorativeRequest, 'type' | 'parkChoices'>;
}

/** Warns of each chosen park that new park data has dropped or made ineligible. */
export function ParkChoiceNotices({ request }: ParkChoiceNoticesProps): ReactNode {
  const { type, parkChoices } = request;
  return CHOICE_RANKS.map((rank) => {
    const choice = parkChoices[rank];
    const problem = choice && getChoiceProblem(findPark(choice.parkId), type);
    return (
      problem && (
        <Notice
          key={rank}
          tone="warning"
          title={getProblemLabel(problem, type)}
          message={describeProblem(problem, choice.parkName)}
        />
      )
    );
  });
}
