import { useDeferredValue, useMemo } from 'react';

import { getParkMatcher } from '@/data/parkMatcher';
import { PARK_DATA } from '@/data/parks';
import {
  getBrowseSections,
  getSearchSections,
  type ParkListOptions,
  type ParkSection,
} from '@/domain/parkList';
import { isBlank } from '@/domain/text';

/** The query is deferred, so a keystroke reaches the input before the list renders again. */
export function useParkSections(query: string, options: ParkListOptions): ParkSection[] {
  const { type, district, origin } = options;
  const deferredQuery = useDeferredValue(query);
  return useMemo(
    () =>
      isBlank(deferredQuery)
        ? getBrowseSections(PARK_DATA.parks, { type, district, origin })
        : getSearchSections(getParkMatcher()(deferredQuery), { type, district, origin }),
    [deferredQuery, type, district, origin],
  );
}
