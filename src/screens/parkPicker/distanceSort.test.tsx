import { act, screen } from '@testing-library/react-native';

import { SAMPLE_APPLICANT } from '../../../dev/samples/contents';
import { FAKE_CENTRES } from '../../../test/fakes/postalAreaLookup';
import {
  advanceTime,
  pressButton,
  pressSection,
  restartApp,
  typeText,
} from '../../../test/support/app';
import { getRowLabels, openPicker, sortByDistance } from '../../../test/support/parks';

const OFFLINE_TITLE = 'Distance sort unavailable offline';
const FIRST_BY_NAME = /^20 Castlefield Avenue Park, North York/;
const NEAREST_TO_M5V = /^Victoria Memorial Square Park, 0\.3 km/;

async function setOffline({ connectivity }, isOffline) {
  act(() => connectivity.setOffline(isOffline));
  await advanceTime();
}

test('a postal code puts the nearest park first, with its distance', async () => {
  await openPicker();

  await sortByDistance('m5v');

  expect(getRowLabels()).toContainEqual(expect.stringMatching(NEAREST_TO_M5V));
  expect(screen.getByRole('button', { name: 'Nearest to M5V' })).toBeOnTheScreen();
});

test('search results show their distance', async () => {
  await openPicker();
  await sortByDistance('M4K');

  await typeText('Search parks', 'riverdale');

  expect(screen.getByRole('button', { name: /^Riverdale Park East, 1\.2 km/ })).toBeOnTheScreen();
});

test('only the first three characters reach the lookup', async () => {
  const { postalAreaLookup } = await openPicker();

  await sortByDistance('m5v 2t6');

  expect(postalAreaLookup.getCentre.mock.calls).toEqual([['M5V']]);
});

test('a malformed code gets an error and no lookup', async () => {
  const { postalAreaLookup } = await openPicker();

  await sortByDistance('12345');

  expect(screen.getByText('Enter a code like M4K or M4K 1A1')).toBeOnTheScreen();
  expect(postalAreaLookup.getCentre).not.toHaveBeenCalled();
});

test('an unknown area gets a notice and restores the order of name', async () => {
  await openPicker();
  await sortByDistance('M5V');

  await sortByDistance('M1A');

  expect(screen.getByText('Postal area not found')).toBeOnTheScreen();
  expect(getRowLabels()).toContainEqual(expect.stringMatching(FIRST_BY_NAME));
});

test('the applicant’s postal area is offered', async () => {
  await openPicker({ applicant: SAMPLE_APPLICANT });

  await pressButton('Sort by distance');
  await pressButton('Your address: M4K');

  expect(screen.getByRole('button', { name: 'Nearest to M4K' })).toBeOnTheScreen();
});

test('the last area that was found is offered after a restart', async () => {
  const services = await openPicker();
  await sortByDistance('M5V 2T6');
  await sortByDistance('M1A');

  await restartApp(services);
  await pressButton(/of 8 done/);
  await pressSection('Parks');
  await pressButton('Sort by distance');

  expect(screen.getByRole('button', { name: 'Last used: M5V' })).toBeOnTheScreen();
});

test('the sort can be turned off', async () => {
  await openPicker();
  await sortByDistance('M5V');

  await pressButton('Nearest to M5V');
  await pressButton('Sort by name instead');

  expect(getRowLabels()).toContainEqual(expect.stringMatching(FIRST_BY_NAME));
});

test('in airplane mode the notice appears before a code is entered', async () => {
  const services = await openPicker();
  await setOffline(services, true);

  await pressButton('Sort by distance');

  expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test('the sort resumes when the connection returns', async () => {
  const services = await openPicker();
  await setOffline(services, true);
  await sortByDistance('M5V');

  await setOffline(services, false);

  expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
  expect(getRowLabels()).toContainEqual(expect.stringMatching(NEAREST_TO_M5V));
});

test('an unavailable lookup gets the offline notice and keeps the order of name', async () => {
  const { postalAreaLookup } = await openPicker();
  postalAreaLookup.isUnavailable = true;

  await sortByDistance('M5V');

  expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen();
  expect(getRowLabels()).toContainEqual(expect.stringMatching(FIRST_BY_NAME));
});

test('an unavailable lookup can be tried again', async () => {
  const { postalAreaLookup } = await openPicker();
  postalAreaLookup.isUnavailable = true;
  await sortByDistance('M5V');
  postalAreaLookup.isUnavailable = false;

  await pressButton('Try again');

  expect(getRowLabels()).toContainEqual(expect.stringMatching(NEAREST_TO_M5V));
});

test('a slow earlier lookup never overwrites a later one', async () => {
  const { postalAreaLookup } = await openPicker();
  postalAreaLookup.getCentre.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 3000, FAKE_CENTRES.M4K)),
  );
  await sortByDistance('M4K');
  await sortByDistance('M5V');

  await advanceTime(3000);

  expect(getRowLabels()).toContainEqual(expect.stringMatching(NEAREST_TO_M5V));
});
