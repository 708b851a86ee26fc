import { sortByDistance } from './distance';
import { isParkEligible, type Park } from './park';
import type { ParkChoice, ParkChoices, RequestType } from './request';

export const CHOICE_RANKS = ['first', 'second'] as const;
export type ChoiceRank = (typeof CHOICE_RANKS)[number];

/** Returns undefined for a park that the bundled data no longer lists. */
export type ParkFinder = (parkId: string) => Park | undefined;

/** What new park data can do to a stored choice. The choice stays until the user replaces it. */
export type ChoiceProblem = 'unlisted' | 'ineligible';

export type SetChoiceResult =
  | { outcome: 'set'; choices: ParkChoices; rank: ChoiceRank; replacedChoice: ParkChoice | null }
  | { outcome: 'duplicate'; rank: ChoiceRank }
  | { outcome: 'ineligible' };

const SUGGESTION_COUNT = 3;

export function getChoiceRank(choices: ParkChoices, parkId: string): ChoiceRank | undefined {
  return CHOICE_RANKS.find((rank) => choices[rank]?.parkId === parkId);
}

export function getChoiceProblem(park: Park | undefined, type: RequestType): ChoiceProblem | null {
  if (!park) return 'unlisted';
  return isParkEligible(park, type) ? null : 'ineligible';
}

/** Without a first choice, `park` becomes the first whatever `requestedRank` is. */
export function setChoice(
  choices: ParkChoices,
  requestedRank: ChoiceRank,
  park: Park,
  type: RequestType,
): SetChoiceResult {
  const currentRank = getChoiceRank(choices, park.id);
  if (currentRank) return { outcome: 'duplicate', rank: currentRank };
  if (!isParkEligible(park, type)) return { outcome: 'ineligible' };

  const rank = choices.first ? requestedRank : 'first';
  const choice = {
    parkId: park.id,
    parkName: park.name,
    parkAddress: park.address,
    preferredLocation: '',
  };
  return {
    outcome: 'set',
    choices: { ...choices, [rank]: choice },
    rank,
    replacedChoice: choices[rank],
  };
}

/** Removing the first choice promotes the second. */
export function removeChoice(choices: ParkChoices, parkId: string): ParkChoices {
  const [first = null, second = null] = [choices.first, choices.second].filter(
    (choice) => choice?.parkId !== parkId,
  );
  return { first, second };
}

export function swapChoices(choices: ParkChoices): ParkChoices {
  return choices.second ? { first: choices.second, second: choices.first } : choices;
}

export function setPreferredLocation(
  choices: ParkChoices,
  parkId: string,
  preferredLocation: string,
): ParkChoices {
  const rank = getChoiceRank(choices, parkId);
  return rank ? { ...choices, [rank]: { ...choices[rank], preferredLocation } } : choices;
}

/** Keeps an unlisted park, because its eligibility for `type` is unknown. */
export function removeIneligibleChoices(
  choices: ParkChoices,
  type: RequestType,
  findPark: ParkFinder,
): { choices: ParkChoices; removedChoices: ParkChoice[] } {
  const removedChoices = CHOICE_RANKS.flatMap((rank) => choices[rank] ?? []).filter(
    ({ parkId }) => getChoiceProblem(findPark(parkId), type) === 'ineligible',
  );
  return {
    choices: removedChoices.map(({ parkId }) => parkId).reduce(removeChoice, choices),
    removedChoices,
  };
}

/** Returns the eligible parks nearest to `firstPark`, nearest first. */
export function suggestSecondChoices(firstPark: Park, parks: Park[], type: RequestType): Park[] {
  const candidates = parks.filter((park) => park.id !== firstPark.id && isParkEligible(park, type));
  return sortByDistance(candidates, firstPark).slice(0, SUGGESTION_COUNT);
}
