import { createParkMatcher, type ParkMatches } from '@/domain/parkSearch';

import { PARK_DATA } from './parks';

let matchParks: ((query: string) => ParkMatches) | undefined;

/** Builds the search index on the first call, so that launch does not pay for it. */
export function getParkMatcher(): (query: string) => ParkMatches {
  return (matchParks ??= createParkMatcher(PARK_DATA.parks));
}
