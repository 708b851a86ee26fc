import { getParkPageUrl } from '@/domain/park';
import { bundledPostalAreaLookup } from '@/services/postalAreaLookup';

import * as sampleContents from '../../dev/samples/contents';
import { findPark, PARK_DATA } from './parks';

const { parks } = PARK_DATA;

test.each(['id', 'name'])('no two bundled parks have the same %s', (field) => {
  expect(new Set(parks.map((park) => park[field])).size).toBe(parks.length);
});

test('every park with an excluded type has a note that says why', () => {
  expect(parks.filter((park) => park.eligibleTypes.length < 3 && !park.notes)).toEqual([]);
});

test('a park page is addressed by the unpadded location id', () => {
  expect(getParkPageUrl(findPark('p-0343'))).toMatch(/^https:\/\/www\.toronto\.ca\/.*\?id=343$/);
});

test('the sample requests use the bundled names and addresses', () => {
  const choices = Object.values(sampleContents)
    .flatMap((content) => Object.values(content.parkChoices ?? {}))
    .filter(Boolean);

  expect(choices.map(({ parkId }) => findPark(parkId))).toMatchObject(
    choices.map(({ parkName, parkAddress }) => ({ name: parkName, address: parkAddress })),
  );
});

test.each(['M1A', 'M7Y', 'K1A'])('the bundled lookup does not know %s', async (prefix) => {
  await expect(bundledPostalAreaLookup.getCentre(prefix)).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});
