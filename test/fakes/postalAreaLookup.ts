import { PostalLookupError } from '@/services/errors';

export const FAKE_CENTRES = {
  M4K: { lat: 43.6803, lon: -79.3538 },
  M5V: { lat: 43.6404, lon: -79.3995 },
};

/** Knows only `FAKE_CENTRES`. While `isUnavailable` is true, every lookup rejects. */
export function createFakePostalAreaLookup() {
  const lookup = {
    isUnavailable: false,
    getCentre: jest.fn(async (prefix) => {
      if (lookup.isUnavailable) throw new PostalLookupError('UNAVAILABLE');
      if (!(prefix in FAKE_CENTRES)) throw new PostalLookupError('NOT_FOUND');
      return FAKE_CENTRES[prefix];
    }),
  };
  return lookup;
}
