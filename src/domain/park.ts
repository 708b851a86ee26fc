import type { CalendarDate, RequestType } from './request';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Park extends Coordinates {
  /** `p-` and the City's location id padded to four digits. */
  id: string;
  name: string;
  district: string;
  address: string;
  neighbourhood: string | null;
  ward: number | null;
  amenities: string[];
  eligibleTypes: RequestType[];
  notes: string | null;
  /** Present only when the park's page is not at the address that `getParkPageUrl` derives. */
  pageUrl?: string;
}

export interface ParkData {
  version: string;
  sourceDate: CalendarDate;
  /** Sorted by name. */
  parks: Park[];
}

export function isParkEligible(park: Park, type: RequestType): boolean {
  return park.eligibleTypes.includes(type);
}

const PARK_PAGE_URL =
  'https://www.toronto.ca/explore-enjoy/parks-recreation/places-spaces/parks-and-recreation-facilities/location/';

export function getParkPageUrl({ id, pageUrl }: Pick<Park, 'id' | 'pageUrl'>): string {
  return pageUrl ?? `${PARK_PAGE_URL}?id=${Number(id.slice('p-'.length))}`;
}
