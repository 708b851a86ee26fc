import type { Park, ParkData } from '@/domain/park';

function loadParkData(): ParkData {
  return require('./parks.json');
}

/** Evaluates parks.json when a field is first read, so that launch does not pay for it. */
export const PARK_DATA: ParkData = {
  get version() {
    return loadParkData().version;
  },
  get sourceDate() {
    return loadParkData().sourceDate;
  },
  get parks() {
    return loadParkData().parks;
  },
};

/** Returns undefined for a park that the bundled data no longer lists. */
export function findPark(parkId: string): Park | undefined {
  return PARK_DATA.parks.find(({ id }) => id === parkId);
}
