import { sortByDistance } from './distance';
import { isParkEligible, type Coordinates, type Park } from './park';
import type { ParkMatches } from './parkSearch';
import type { RequestType } from './request';

export interface ParkListOptions {
  type: RequestType;
  district: string | null;
  /** Orders each section by distance from this point. */
  origin: Coordinates | null;
}

export interface ParkSection {
  heading: string | null;
  parks: Park[];
  /** True when the parks matched by location, which their names do not show. */
  isLocationMatch?: boolean;
}

const LOCATION_HEADING = 'By street or neighbourhood';
const DIGITS_HEADING = '0–9';

function selectParks(parks: Park[], { type, district, origin }: ParkListOptions): Park[] {
  const offeredParks = parks.filter(
    (park) => isParkEligible(park, type) && (district === null || park.district === district),
  );
  return origin ? sortByDistance(offeredParks, origin) : offeredParks;
}

function getInitial({ name }: Park): string {
  const initial = name.charAt(0).normalize('NFD').charAt(0).toUpperCase();
  return initial >= 'A' ? initial : DIGITS_HEADING;
}

function groupByInitial(parks: Park[]): ParkSection[] {
  const sections: ParkSection[] = [];
  for (const park of parks) {
    const heading = getInitial(park);
    const section = sections.at(-1);
    if (section?.heading === heading) section.parks.push(park);
    else sections.push({ heading, parks: [park] });
  }
  return sections;
}

function omitEmptySections(sections: ParkSection[]): ParkSection[] {
  return sections.filter(({ parks }) => parks.length > 0);
}

/** Lists `parks`, which are sorted by name: under letter headings, or by distance. */
export function getBrowseSections(parks: Park[], options: ParkListOptions): ParkSection[] {
  const selectedParks = selectParks(parks, options);
  if (!options.origin) return groupByInitial(selectedParks);
  return omitEmptySections([{ heading: null, parks: selectedParks }]);
}

/** Lists matches by name before matches by location, also when sorted by distance. */
export function getSearchSections(matches: ParkMatches, options: ParkListOptions): ParkSection[] {
  return omitEmptySections([
    { heading: null, parks: selectParks(matches.byName, options) },
    {
      heading: LOCATION_HEADING,
      parks: selectParks(matches.byLocation, options),
      isLocationMatch: true,
    },
  ]);
}

export function listDistricts(parks: Park[]): string[] {
  return [...new Set(parks.map(({ district }) => district))].sort();
}
