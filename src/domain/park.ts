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
