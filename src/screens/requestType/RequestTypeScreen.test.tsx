import { screen } from '@testing-library/react-native';

import { WITHROW_CHOICE } from '../../../dev/samples/contents';
import {
  openSection,
  pressButton,
  pressControl,
  pressSection,
  readSavedRequest,
  waitForAutosave,
} from '../../../test/support/app';
import { openChoice, openPicker } from '../../../test/support/parks';

const WEXFORD_CHOICE = { ...WITHROW_CHOICE, parkId: 'p-1406', parkName: 'Wexford Hydro' };
const LAMOREAUX_CHOICE = { ...WITHROW_CHOICE, parkId: 'p-3769', parkName: "L'Amoreaux Hydro" };

async function changeBenchToTree(first, second = null) {
  const content = { type: 'bench', parkChoices: { first, second } };
  const services = await openSection('Type', { content });
  await pressControl('radio', /^Tree,/);
  return services;
}

async function readAfterAutosave(services) {
  await waitForAutosave();
  return readSavedRequest(services);
}

test('a type change keeps an eligible park', async () => {
  const services = await changeBenchToTree(WITHROW_CHOICE);

  expect(screen.queryByText(/removed/)).toBeNull();
  expect(await readAfterAutosave(services)).toMatchObject({
    type: 'tree',
    parkChoices: { first: WITHROW_CHOICE },
  });
});

test('a type change clears an ineligible park and names it in a notice', async () => {
  const services = await changeBenchToTree(WEXFORD_CHOICE);

  expect(screen.getByText('Wexford Hydro was removed')).toBeOnTheScreen();
  expect((await readAfterAutosave(services)).parkChoices.first).toBeNull();
});

test('the notice names the park that is promoted', async () => {
  await changeBenchToTree(WEXFORD_CHOICE, WITHROW_CHOICE);

  expect(screen.getByText(/Withrow Park is your 1st choice/)).toBeOnTheScreen();
});

test('the notice names both parks when both are cleared', async () => {
  await changeBenchToTree(WEXFORD_CHOICE, LAMOREAUX_CHOICE);

  expect(screen.getByText("Wexford Hydro and L'Amoreaux Hydro were removed")).toBeOnTheScreen();
});

test('Undo restores the type and the cleared park', async () => {
  const services = await changeBenchToTree(WEXFORD_CHOICE, WITHROW_CHOICE);

  await pressButton('Undo');

  expect(await readAfterAutosave(services)).toMatchObject({
    type: 'bench',
    parkChoices: { first: WEXFORD_CHOICE, second: WITHROW_CHOICE },
  });
});

test('selecting a type that the cleared park takes restores it', async () => {
  const services = await changeBenchToTree(WEXFORD_CHOICE);

  await pressControl('radio', /^Bench plaque,/);

  expect((await readAfterAutosave(services)).parkChoices.first).toEqual(WEXFORD_CHOICE);
});

test('continuing without a park opens the picker', async () => {
  await changeBenchToTree(WEXFORD_CHOICE);

  await pressButton('Save and continue');

  expect(screen.getByLabelText('Search parks')).toBeOnTheScreen();
});

test('a type change withdraws an Undo that would restore an ineligible park', async () => {
  await openPicker({ parkChoices: { first: WEXFORD_CHOICE, second: null } });
  await openChoice('1st');
  await pressButton('Remove 1st choice');
  await pressButton('Back');
  await pressSection('Type');

  await pressControl('radio', /^Tree,/);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
