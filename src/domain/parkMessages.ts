import { getTypeNoun, REQUEST_TYPE_LABELS } from './labels';
import type { Park } from './park';
import type { ChoiceProblem, ChoiceRank } from './parkChoices';
import type { ParkChoice, RequestType } from './request';

export const RANK_ORDINALS: Record<ChoiceRank, string> = { first: '1st', second: '2nd' };

/** Names a type inside a sentence, as `a bench plaque`. */
export function describeType(type: RequestType): string {
  return `a ${getTypeNoun(type)}`;
}

export function formatEligibleTypes({ eligibleTypes }: Park): string {
  const labels = eligibleTypes.map((type) => REQUEST_TYPE_LABELS[type]);
  return labels.join(' · ') || 'No trees, benches or plaques';
}

export function getProblemLabel(problem: ChoiceProblem, type: RequestType): string {
  return problem === 'unlisted' ? 'No longer listed' : `Not offered for ${describeType(type)}`;
}

export function describeProblem(problem: ChoiceProblem, parkName: string): string {
  const cause =
    problem === 'unlisted'
      ? `${parkName} is not in the latest park list.`
      : `The park list has changed since you chose ${parkName}.`;
  return `${cause} It stays on your request until you replace or remove it.`;
}

/** Explains what a change to `type` did to the park choices. */
export function describeClearedChoices(
  removedChoices: ParkChoice[],
  remainingChoice: ParkChoice | null,
  type: RequestType,
): { title: string; message: string } {
  const names = removedChoices.map(({ parkName }) => parkName).join(' and ');
  const isPlural = removedChoices.length > 1;
  const nextStep = remainingChoice
    ? `${remainingChoice.parkName} is your 1st choice.`
    : 'You will need to choose another park.';
  return {
    title: `${names} ${isPlural ? 'were' : 'was'} removed`,
    message: `${isPlural ? 'They aren’t' : 'It isn’t'} offered for ${describeType(type)}. ${nextStep}`,
  };
}
