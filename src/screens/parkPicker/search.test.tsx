import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { pressButton, pressControl, typeText } from '../../../test/support/app';
import { getRowLabels, getRowNames, getSlot, openPicker } from '../../../test/support/parks';

async function selectDistrict(district) {
  await pressButton(/^District:/);
  await pressControl('radio', district);
}

test('the list opens in order of name, under a heading', async () => {
  await openPicker();

  expect(screen.getByRole('heading', { name: '0–9' })).toBeOnTheScreen();
  expect(getRowNames().slice(0, 2)).toEqual([
    '20 Castlefield Avenue Park',
    '24 Dewhurst Blvd Park',
  ]);
});

test('the picker says that the City confirms whether a park has room', async () => {
  await openPicker();

  expect(screen.getByText(/The City confirms whether a park has room/)).toBeOnTheScreen();
});

test('a misspelt name finds a row with the name, district and eligible types', async () => {
  await openPicker();

  await typeText('Search parks', 'trinty belwoods');

  expect(getRowLabels()).toContain(
    'Trinity Bellwoods Park, Toronto and East York, Tree · Bench · Bench plaque',
  );
});

test('a park found by its street shows that street', async () => {
  await openPicker();

  await typeText('Search parks', 'logan');

  expect(screen.getByRole('heading', { name: 'By street or neighbourhood' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Withrow Park,/ })).toHaveTextContent(/725 Logan Ave/);
});

test('a golf course is never listed', async () => {
  await openPicker();

  await typeText('Search parks', 'Don Valley Golf Course');

  expect(screen.getByText('No eligible parks match')).toBeOnTheScreen();
});

test('the district filter lists only the parks of that district', async () => {
  await openPicker();

  await selectDistrict('Scarborough');

  expect(new Set(getRowLabels().map((label) => label.split(', ')[1]))).toEqual(
    new Set(['Scarborough']),
  );
});

test('the empty state clears the query and the district', async () => {
  await openPicker();
  await selectDistrict('Scarborough');
  await typeText('Search parks', 'withrow');

  await pressButton('Clear search and filters');

  expect(screen.getByLabelText('Search parks')).toHaveDisplayValue('');
  expect(getRowNames()).toContain('20 Castlefield Avenue Park');
});

test('the clear button empties the query', async () => {
  await openPicker();
  await typeText('Search parks', 'withrow');

  await pressButton('Clear search');

  expect(screen.getByLabelText('Search parks')).toHaveDisplayValue('');
});

test('an oversized query gets a message that names the limit', async () => {
  await openPicker();

  await typeText('Search parks', 'park '.repeat(1000));

  expect(screen.getByText('Use 100 characters or fewer')).toBeOnTheScreen();
});

describe('with a keyboard that covers most of the screen', () => {
  const defaultImplementation = useKeyboardState.getMockImplementation();
  beforeEach(() =>
    useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 1000 })),
  );
  afterEach(() => useKeyboardState.mockImplementation(defaultImplementation));

  test('the filters give way to the choices and the results', async () => {
    await openPicker();

    await typeText('Search parks', 'withrow');

    expect(screen.queryByRole('button', { name: 'Sort by distance' })).toBeNull();
    expect(getSlot('1st')).toBeOnTheScreen();
    expect(getRowNames()).toContain('Withrow Park');
  });
});
