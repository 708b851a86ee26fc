import { useMemo } from 'react';

import { getParkMatcher } from '@/data/parkMatcher';
import { PARK_DATA } from '@/data/parks';
import {
  getBrowseSections,
  getSearchSections,
  type ParkListOptions,
  type ParkSection,
} from '@/domain/parkList';
import { isBlank } from '@/domain/text';

export function useParkSections(query: string, options: ParkListOptions): ParkSection[] {
  const { type, district, origin } = options;
  return useMemo(
    () =>
      isBlank(query)
        ? getBrowseSections(PARK_DATA.parks, { type, district, origin })
        : getSearchSections(getParkMatcher()(query), { type, district, origin }),
    [query, type, district, origin],
  );
}
