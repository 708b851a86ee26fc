import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { pressButton, typeText } from '../support/app';
import {
  choosePark,
  getRowLabels,
  getRowNames,
  getSlot,
  openPark,
  openPicker,
  sortByDistance,
} from '../support/parks';

test('check 3: every park listed for a Tree request is eligible for a tree', async () => {
  await openPicker({ type: 'tree' });

  // The park list has a hydro corridor, which takes no tree, among its Wexford parks.
  await typeText('Search parks', 'wexford');

  expect(getRowNames()).toContain('Wexford Park');
  expect(getRowNames()).not.toContain('Wexford Hydro');
  expect(getRowLabels().filter((label) => !label.includes('Tree'))).toEqual([]);
});

test('check 4: the first choice is refused as the second choice', async () => {
  await openPicker();
  await choosePark('Riverdale Park East', '1st');

  await openPark('Riverdale Park East');
  await pressButton('Set as 2nd choice');

  expect(screen.getByText('Already your first choice')).toBeOnTheScreen();
  await pressButton('Back');
  expect(getSlot('2nd')).toHaveTextContent(/Optional/);
});

test('check 11: in airplane mode the distance sort shows a notice and keeps the order', async () => {
  const services = createFakeServices();
  services.connectivity.setOffline(true);
  await openPicker({}, services);
  const alphabeticalLabels = getRowLabels();

  await sortByDistance('M4K 1A1');

  expect(screen.getByText('Distance sort unavailable offline')).toBeOnTheScreen();
  expect(alphabeticalLabels[0]).toMatch(/^20 Castlefield Avenue Park,/);
  expect(getRowLabels()).toEqual(alphabeticalLabels);
});
