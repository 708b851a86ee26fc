import { createHash } from 'node:crypto';

import type { ParkData } from '@/domain/park';

import { readCityParks } from './cityParks';
import { applyRestrictions } from './restrictions';
import { SOURCE_DATE } from './sources';

const VERSION_HASH_LENGTH = 7;

const nameCollator = new Intl.Collator('en-CA', { numeric: true });

/** The version ends in a hash of the parks, so a new restriction or correction also changes it. */
export function createParkData(sourceDirectory: string, restrictionsPath: string): ParkData {
  const parks = applyRestrictions(readCityParks(sourceDirectory), restrictionsPath).sort((a, b) =>
    nameCollator.compare(a.name, b.name),
  );
  const hash = createHash('sha256').update(JSON.stringify(parks)).digest('hex');
  const version = `${SOURCE_DATE.replaceAll('-', '.')}-${hash.slice(0, VERSION_HASH_LENGTH)}`;
  return { version, sourceDate: SOURCE_DATE, parks };
}

/** Writes one park on each line, so that the diff of an update shows which parks changed. */
export function formatParkData({ version, sourceDate, parks }: ParkData): string {
  const lines = parks.map((park) => JSON.stringify(park)).join(',\n');
  return `{"version":"${version}","sourceDate":"${sourceDate}","parks":[\n${lines}\n]}\n`;
}
