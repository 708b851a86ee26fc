import { screen } from '@testing-library/react-native';

import { CITY_PROGRAM_URL } from '@/constants/cityProgram';

import { RIVERDALE_CHOICE, WITHROW_CHOICE } from '../../../dev/samples/contents';
import {
  pressButton,
  pressControl,
  readSavedRequest,
  typeText,
  waitForAutosave,
} from '../../../test/support/app';
import { choosePark, getSlot, openChoice, openPark, openPicker } from '../../../test/support/parks';

const SPOT_LABEL = 'Preferred spot (optional)';
const UNLISTED_CHOICE = { ...RIVERDALE_CHOICE, parkId: 'p-9999', parkName: 'Example Parkette' };

async function openFirstChoice(first, content) {
  const services = await openPicker({ parkChoices: { first, second: WITHROW_CHOICE }, ...content });
  await openChoice('1st');
  return services;
}

test('the detail shows the facts of the park', async () => {
  await openPicker();

  await openPark('Wexford Hydro');

  for (const fact of [
    'Scarborough',
    '905 Pharmacy Ave',
    'Wexford/Maryvale · Ward 21',
    'Bench · Bench plaque',
    /no.* trees in hydro corridors\. The City confirms whether a park has room/,
    'Sports field',
  ]) {
    expect(screen.getByText(fact)).toBeOnTheScreen();
  }
});

test('a long list of amenities expands', async () => {
  await openFirstChoice(RIVERDALE_CHOICE);
  expect(screen.queryByText('Tennis court')).toBeNull();

  await pressButton('Show 8 more amenities');

  expect(screen.getByText('Tennis court')).toBeOnTheScreen();
});

test.each([
  ['See this park on toronto.ca', expect.stringMatching(/\?id=343$/)],
  [/^The City’s program page/, CITY_PROGRAM_URL],
])('the link %s opens its page', async (name, expectedUrl) => {
  const { links } = await openFirstChoice(RIVERDALE_CHOICE);

  await pressControl('link', name);

  expect(links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a park that is not chosen has no preferred spot', async () => {
  await openPicker();

  await openPark('Kew Gardens');

  expect(screen.queryByLabelText(SPOT_LABEL)).toBeNull();
});

test('a new choice offers to add a preferred spot', async () => {
  await openPicker();
  await choosePark('Kew Gardens', '1st');

  await pressButton('Add spot');

  expect(screen.getByLabelText(SPOT_LABEL)).toHaveProp('autoFocus', true);
});

test('Add spot opens its own park while the detail of the other choice is showing', async () => {
  const first = { ...RIVERDALE_CHOICE, preferredLocation: 'On the hill' };
  await openPicker({ parkChoices: { first, second: null } });
  await choosePark('Kew Gardens', '2nd');
  await openChoice('1st');

  await pressButton('Add spot');

  expect(screen.getByRole('heading', { name: 'Kew Gardens' })).toBeOnTheScreen();
  expect(screen.getByLabelText(SPOT_LABEL)).toHaveDisplayValue('');
});

test('a preferred spot is saved and follows its park through a swap', async () => {
  const services = await openFirstChoice(RIVERDALE_CHOICE);

  await typeText(SPOT_LABEL, 'On the hill');
  await pressButton('Back');
  await pressButton('Swap your choices');
  await waitForAutosave();

  expect((await readSavedRequest(services)).parkChoices).toEqual({
    first: WITHROW_CHOICE,
    second: { ...RIVERDALE_CHOICE, preferredLocation: 'On the hill' },
  });
});

test('an overlong preferred spot gets an error and is saved whole', async () => {
  const services = await openFirstChoice(RIVERDALE_CHOICE);

  await typeText(SPOT_LABEL, 'a'.repeat(101));
  await waitForAutosave();

  expect(screen.getByText('Use 100 characters or fewer')).toBeOnTheScreen();
  expect((await readSavedRequest(services)).parkChoices.first.preferredLocation).toHaveLength(101);
});

test('a Bench plaque request asks which bench', async () => {
  await openFirstChoice(RIVERDALE_CHOICE, { type: 'bench_plaque' });

  expect(screen.getByLabelText('Which bench? (optional)')).toBeOnTheScreen();
});

test('a park that is no longer listed opens with its stored name and address', async () => {
  await openFirstChoice(UNLISTED_CHOICE);

  expect(screen.getByRole('heading', { name: 'Example Parkette' })).toBeOnTheScreen();
  expect(screen.getByText('550 Broadview Ave')).toBeOnTheScreen();
  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
});

test('a park that is no longer listed can be removed', async () => {
  await openFirstChoice(UNLISTED_CHOICE);

  await pressButton('Remove 1st choice');

  expect(getSlot('1st')).toHaveTextContent(/Withrow Park/);
});

test('a chosen park that new data excludes for the type can only be removed', async () => {
  await openFirstChoice({ ...RIVERDALE_CHOICE, parkId: 'p-1406' }, { type: 'tree' });

  expect(screen.getByText('Not offered for a tree')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove 1st choice' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Set as/ })).toBeNull();
});
