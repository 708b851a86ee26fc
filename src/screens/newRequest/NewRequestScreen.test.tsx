import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  typeText,
} from '../../../test/support/app';

async function openNewRequest(seeds) {
  const services = await launchApp({ seeds });
  await pressButton('New request');
  return services;
}

function selectRequestRows(services) {
  return services.connection.getAllAsync('SELECT type, label FROM requests');
}

test('creating without a type asks for one', async () => {
  await openNewRequest();

  await pressButton('Create request');

  expect(screen.getByText('Choose a tree, a bench or a bench plaque')).toBeOnTheScreen();
});

test('a double tap creates one request', async () => {
  const services = await openNewRequest();
  await pressControl('radio', /^Tree/);

  const button = screen.getByRole('button', { name: 'Create request' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(await selectRequestRows(services)).toEqual([{ type: 'tree', label: '' }]);
});

test('an overlong label is refused with its limit', async () => {
  const services = await openNewRequest();

  await pressControl('radio', /^Tree/);
  await typeText('Label (optional)', 'x'.repeat(101));
  await pressButton('Create request');

  expect(screen.getByText('Use 100 characters or fewer')).toBeOnTheScreen();
  expect(await selectRequestRows(services)).toEqual([]);
});

test('a full disk is named as the reason that no request was created', async () => {
  const services = await openNewRequest();
  services.connection.runAsync = jest.fn().mockRejectedValue(new Error('database or disk is full'));

  await pressControl('radio', /^Tree/);
  await pressButton('Create request');

  expect(screen.getByText(/wasn’t created.*storage is full/)).toBeOnTheScreen();
});

test.each([
  ['before the first request', [], 1],
  ['after the first request', [{ content: { type: 'tree' } }], 0],
])('the full disclaimer shows only when due: %s', async (_name, seeds, expectedCount) => {
  await openNewRequest(seeds);

  expect(screen.queryAllByText(/City staff make every final decision/)).toHaveLength(expectedCount);
});
