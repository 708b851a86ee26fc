import type { Park, ParkData } from '@/domain/park';

import parkData from './parks.json';

export const PARK_DATA = parkData as ParkData;

/** Returns undefined for a park that the bundled data no longer lists. */
export function findPark(parkId: string): Park | undefined {
  return PARK_DATA.parks.find(({ id }) => id === parkId);
}
