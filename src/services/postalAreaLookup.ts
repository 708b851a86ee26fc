import postalAreas from '@/data/postalAreas.json';
import type { Coordinates } from '@/domain/park';

import { PostalLookupError } from './errors';
import type { PostalAreaLookup } from './types';

const centresByPrefix = new Map<string, Coordinates>(Object.entries(postalAreas));

/** Reads the bundled table, so the prefix never leaves the device. */
export const bundledPostalAreaLookup: PostalAreaLookup = {
  async getCentre(prefix) {
    const centre = centresByPrefix.get(prefix);
    if (!centre) throw new PostalLookupError('NOT_FOUND');
    return centre;
  },
};
