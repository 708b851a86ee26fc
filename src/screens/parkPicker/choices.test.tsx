import { fireEvent, screen } from '@testing-library/react-native';

import { RIVERDALE_CHOICE, WITHROW_CHOICE } from '../../../dev/samples/contents';
import {
  advanceTime,
  pressButton,
  readSavedRequest,
  typeText,
  waitForAutosave,
} from '../../../test/support/app';
import {
  choosePark,
  getRowLabels,
  getSlot,
  openChoice,
  openPark,
  openPicker,
} from '../../../test/support/parks';

const FIRST_ONLY = { parkChoices: { first: RIVERDALE_CHOICE, second: null } };
const BOTH_CHOSEN = { parkChoices: { first: RIVERDALE_CHOICE, second: WITHROW_CHOICE } };

function expectSlots(firstText, secondText) {
  expect(getSlot('1st')).toHaveTextContent(firstText, { exact: false });
  expect(getSlot('2nd')).toHaveTextContent(secondText, { exact: false });
}

function getSuggestions() {
  return screen.queryAllByRole('button', { name: /km from Riverdale Park East$/ });
}

test('both choices are saved with their names and addresses', async () => {
  const services = await openPicker();

  await choosePark('Riverdale Park East', '1st');
  await choosePark('Withrow Park', '2nd');
  await waitForAutosave();

  expect((await readSavedRequest(services)).parkChoices).toEqual(BOTH_CHOSEN.parkChoices);
});

test('setting a choice returns to the same query, with a badge on the park', async () => {
  await openPicker();

  await choosePark('Withrow Park', '1st');

  expect(screen.getByLabelText('Search parks')).toHaveDisplayValue('Withrow Park');
  expect(getRowLabels()[0]).toMatch(/^Withrow Park, your 1st choice,/);
});

test('setting a choice plays a haptic', async () => {
  const { haptics } = await openPicker();

  await choosePark('Withrow Park', '1st');

  expect(haptics.playConfirmation).toHaveBeenCalledTimes(1);
});

test('a double tap on Set does not remove the new choice', async () => {
  await openPicker();
  await openPark('Withrow Park');
  const button = screen.getByRole('button', { name: 'Set as 1st choice' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expectSlots('Withrow Park', 'Optional');
});

test('a second choice without a first becomes the first, with an explanation', async () => {
  await openPicker();

  await choosePark('Withrow Park', '2nd');

  expectSlots('Withrow Park', 'Optional');
  expect(screen.getByText(/is your 1st choice, as you didn’t have one yet/)).toBeOnTheScreen();
});

test('replacing a choice names both parks', async () => {
  await openPicker(BOTH_CHOSEN);

  await choosePark('Kew Gardens', '1st');

  expectSlots('Kew Gardens', 'Withrow Park');
  expect(screen.getByText(/^Kew Gardens replaces Riverdale Park East/)).toBeOnTheScreen();
});

test('Undo restores a replaced choice with its preferred spot', async () => {
  const first = { ...RIVERDALE_CHOICE, preferredLocation: 'On the hill' };
  const services = await openPicker({ parkChoices: { first, second: null } });
  await choosePark('Kew Gardens', '1st');

  await pressButton('Undo');
  await waitForAutosave();

  expect((await readSavedRequest(services)).parkChoices.first).toEqual(first);
});

test('removing the first choice promotes the second, and says so', async () => {
  await openPicker(BOTH_CHOSEN);

  await openChoice('1st');
  await pressButton('Remove 1st choice');

  expectSlots('Withrow Park', 'Optional');
  expect(screen.getByText(/Withrow Park is now your 1st choice/)).toBeOnTheScreen();
});

test('Undo restores a removed choice to its rank', async () => {
  await openPicker(BOTH_CHOSEN);
  await openChoice('1st');
  await pressButton('Remove 1st choice');

  await pressButton('Undo');

  expectSlots('Riverdale Park East', 'Withrow Park');
});

test('a later edit withdraws Undo', async () => {
  await openPicker(BOTH_CHOSEN);
  await choosePark('Kew Gardens', '1st');

  await pressButton('Swap your choices');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('the swap button exchanges the choices', async () => {
  await openPicker(BOTH_CHOSEN);

  await pressButton('Swap your choices');

  expectSlots('Withrow Park', 'Riverdale Park East');
});

test('the swap button is disabled without a second choice', async () => {
  await openPicker(FIRST_ONLY);

  expect(screen.getByRole('button', { name: 'Swap your choices' })).toBeDisabled();
});

test('the second choice is refused as the first, with an offer to swap', async () => {
  await openPicker(BOTH_CHOSEN);
  await openChoice('2nd');

  await pressButton('Set as 1st choice');
  expect(screen.getByText('Already your second choice')).toBeOnTheScreen();
  await pressButton('Swap');
  await pressButton('Back');

  expectSlots('Withrow Park', 'Riverdale Park East');
});

test('setting the first choice suggests three parks with their distance from it', async () => {
  await openPicker();

  await choosePark('Riverdale Park East', '1st');

  expect(getSuggestions()).toHaveLength(3);
  expect(getSuggestions()[0]).toHaveTextContent(/0\.\d km/);
});

test('choosing a suggestion as the second choice ends the suggestions', async () => {
  await openPicker(FIRST_ONLY);

  fireEvent.press(getSuggestions()[0]);
  await advanceTime();
  await pressButton('Set as 2nd choice');

  expect(getSlot('2nd')).not.toHaveTextContent(/Optional/);
  expect(getSuggestions()).toEqual([]);
});

test('a new query replaces the suggestions', async () => {
  await openPicker(FIRST_ONLY);

  await typeText('Search parks', 'kew');

  expect(getSuggestions()).toEqual([]);
});

test('the empty second slot brings the suggestions back', async () => {
  await openPicker(FIRST_ONLY);
  await typeText('Search parks', 'kew');

  await openChoice('2nd');

  expect(getSuggestions()).toHaveLength(3);
});

test('a park that is no longer listed stays chosen and is flagged', async () => {
  const first = { ...RIVERDALE_CHOICE, parkId: 'p-9999', parkName: 'Example Parkette' };

  await openPicker({ parkChoices: { first, second: null } });

  expect(getSlot('1st')).toHaveAccessibleName('1st choice, Example Parkette, No longer listed');
  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
});

test('a park that new data excludes for the type stays chosen and is flagged', async () => {
  const first = { ...RIVERDALE_CHOICE, parkId: 'p-1406', parkName: 'Wexford Hydro' };

  await openPicker({ type: 'tree', parkChoices: { first, second: null } });

  expect(getSlot('1st')).toHaveTextContent(/Wexford Hydro/);
  expect(screen.getByText('Not offered for a tree')).toBeOnTheScreen();
});

test('a park that new data renames keeps its stored name on the request', async () => {
  const first = { ...RIVERDALE_CHOICE, parkName: 'Former Name Park' };

  await openPicker({ parkChoices: { first, second: null } });

  expectSlots('Former Name Park', 'Optional');
});
