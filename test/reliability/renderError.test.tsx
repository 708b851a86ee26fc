import { screen } from '@testing-library/react-native';

import * as saveIndicator from '@/screens/overview/SaveIndicator';

import { BENCH_CONTENT } from '../../dev/samples/contents';
import { openRequest, pressButton, readSavedRequest, typeText } from '../support/app';

let services;

/** Makes the Overview screen throw in the render that follows an edit. */
beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const indicatorSpy = jest.spyOn(saveIndicator, 'SaveIndicator').mockReturnValue(null);
  services = await openRequest({ content: BENCH_CONTENT });
  await pressButton('Request options');
  await pressButton(/^Rename/);

  indicatorSpy.mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await typeText('Label (optional)', 'Mum');
});

afterEach(() => jest.restoreAllMocks());

test('a render error shows the failure screen', () => {
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('a render error saves the pending edit at once', async () => {
  expect((await readSavedRequest(services)).label).toBe('Mum');
});

test('Retry returns to the list of requests', async () => {
  await pressButton('Retry');

  expect(screen.getByRole('button', { name: /Mum/ })).toBeOnTheScreen();
});
