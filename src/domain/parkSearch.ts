import type { Park } from './park';
import { splitWords } from './searchWords';
import { isLongerThan, joinPresent, MAX_FIELD_LENGTH } from './text';
import { createWordIndex, MATCH_COSTS, type Costs } from './wordIndex';

/** Each list has its best match first. */
export interface ParkMatches {
  byName: Park[];
  /** Parks that match only with their street, neighbourhood or district. */
  byLocation: Park[];
}

/** Typos are considered only when a query matches fewer parks than this as it is spelt. */
const TYPO_SEARCH_THRESHOLD = 5;
const IGNORED_WORDS = ['and', 'the', 'of'];
const MIN_LOCATION_QUERY_LENGTH = 3;
const MIN_JOINED_INFIX_LENGTH = 6;

const WHOLE_NAME_COST = -2;
const NAME_START_COST = -1;
/** Added for each term that matches a location; it exceeds the cost of any match by name. */
const LOCATION_COST = 1000;

function omitWords(words: string[], omittedWords: string[]): string[] {
  const remainingWords = words.filter((word) => !omittedWords.includes(word));
  return remainingWords.length > 0 ? remainingWords : words;
}

/** Returns the total cost of each park whose name or location matches every term. */
function sumTermCosts(termCosts: { name: Costs; location: Costs }[]): Costs {
  const [rarestTerm] = [...termCosts].sort(
    (a, b) => a.name.size + a.location.size - b.name.size - b.location.size,
  );
  const totals: Costs = new Map();
  for (const parkIndex of [...rarestTerm!.name.keys(), ...rarestTerm!.location.keys()]) {
    let total = 0;
    for (const { name, location } of termCosts) {
      total += name.get(parkIndex) ?? LOCATION_COST + (location.get(parkIndex) ?? Infinity);
    }
    if (total < Infinity) totals.set(parkIndex, total);
  }
  return totals;
}

/** Compares without spaces, which matches words that the query splits or joins. */
function getJoinedCost(joinedName: string, joinedQuery: string): number {
  if (joinedName === joinedQuery) return WHOLE_NAME_COST;
  if (joinedName.startsWith(joinedQuery)) return NAME_START_COST;
  return joinedQuery.length >= MIN_JOINED_INFIX_LENGTH ? MATCH_COSTS.infix : Infinity;
}

/** Indexes `parks`. A blank query matches all of them, in their order. */
export function createParkMatcher(parks: Park[]): (query: string) => ParkMatches {
  const nameWords = parks.map(({ name }) => splitWords(name));
  const joinedNames = nameWords.map((words) => words.join(''));
  const findInNames = createWordIndex(nameWords);
  const findInJoinedNames = createWordIndex(joinedNames.map((name) => [name]));
  const findInLocations = createWordIndex(
    parks.map(({ address, neighbourhood, district }) =>
      splitWords(joinPresent([address, neighbourhood, district], ' ')),
    ),
  );

  function findWords(words: string[], isTypoAllowed: boolean): Costs {
    const joinedQuery = words.join('');
    const isLocationSearched = joinedQuery.length >= MIN_LOCATION_QUERY_LENGTH;
    const costs = sumTermCosts(
      omitWords(words, IGNORED_WORDS).map((term) => ({
        name: findInNames(term, isTypoAllowed),
        location: isLocationSearched ? findInLocations(term, isTypoAllowed) : new Map(),
      })),
    );
    for (const parkIndex of findInJoinedNames(joinedQuery, false).keys()) {
      const cost = getJoinedCost(joinedNames[parkIndex]!, joinedQuery);
      if (cost < (costs.get(parkIndex) ?? Infinity)) costs.set(parkIndex, cost);
    }
    return costs;
  }

  function findQuery(words: string[]): Costs {
    let costs = findWords(words, false);
    if (costs.size < TYPO_SEARCH_THRESHOLD) costs = findWords(words, true);
    // People add "Park" to names that lack it, such as Kew Gardens.
    if (costs.size === 0) costs = findWords(omitWords(words, ['park']), true);
    if (costs.size === 0) costs = findInJoinedNames(words.join(''), true);
    return costs;
  }

  return (query) => {
    if (isLongerThan(query.trim(), MAX_FIELD_LENGTH)) return { byName: [], byLocation: [] };
    const words = splitWords(query);
    if (words.length === 0) return { byName: parks, byLocation: [] };

    const ranking = Array.from(findQuery(words), ([parkIndex, cost]) => ({
      parkIndex,
      cost,
      // Of the names that have every word of the query, the shortest is the closest.
      wordCount: cost === MATCH_COSTS.exact ? nameWords[parkIndex]!.length : 0,
    })).sort((a, b) => a.cost - b.cost || a.wordCount - b.wordCount || a.parkIndex - b.parkIndex);

    const matches: ParkMatches = { byName: [], byLocation: [] };
    for (const { parkIndex, cost } of ranking) {
      matches[cost < LOCATION_COST ? 'byName' : 'byLocation'].push(parks[parkIndex]!);
    }
    return matches;
  };
}

/** Returns a search that gives one list: matches by name, then matches by location. */
export function createParkSearch(parks: Park[]): (query: string) => Park[] {
  const matchParks = createParkMatcher(parks);
  return (query) => {
    const { byName, byLocation } = matchParks(query);
    return [...byName, ...byLocation];
  };
}
