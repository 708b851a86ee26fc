import { screen } from '@testing-library/react-native';

import { openSection, pressButton, typeText } from './app';

export function openPicker(content = {}, services) {
  return openSection('Parks', { content: { type: 'bench', ...content } }, services);
}

/** Returns the accessible names of the rendered park rows, from the top of the list. */
export function getRowLabels() {
  return screen
    .queryAllByRole('button', { name: /, (Tree|Bench)( · Bench)*( plaque)?$/ })
    .map((row) => row.props['aria-label'] ?? row.props.accessibilityLabel);
}

export function getRowNames() {
  return getRowLabels().map((label) => label.split(',')[0]);
}

export async function openPark(parkName) {
  await typeText('Search parks', parkName);
  await pressButton(new RegExp(`^${parkName},.*Bench`));
}

/** `ordinal` is `1st` or `2nd`. */
export async function choosePark(parkName, ordinal) {
  await openPark(parkName);
  await pressButton(`Set as ${ordinal} choice`);
}

export function getSlot(ordinal) {
  return screen.getByRole('button', { name: new RegExp(`^${ordinal} choice,`) });
}

export function openChoice(ordinal) {
  return pressButton(new RegExp(`^${ordinal} choice,`));
}

export async function sortByDistance(postalCode) {
  await pressButton(/^(Sort by distance|Nearest to)/);
  await typeText('Postal code', postalCode);
  await pressButton('Show nearest first');
}
