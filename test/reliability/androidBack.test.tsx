import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { BENCH_CONTENT } from '../../dev/samples/contents';
import { advanceTime, openRequest, pressButton, readSavedRequest } from '../support/app';

const backListeners = new Set();
let services;

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  services = await openRequest({ content: BENCH_CONTENT });
  await pressButton('Request options');
});

/** Android calls the newest listener first and stops at the first that returns true. */
async function pressHardwareBack() {
  act(() => void [...backListeners].reverse().some((listener) => listener()));
  await advanceTime();
}

test('the back button closes a sheet and stays on its screen', async () => {
  await pressHardwareBack();

  expect(screen.queryByRole('button', { name: /^Rename/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Request options' })).toBeOnTheScreen();
});

test('the back button cancels a confirmation dialog', async () => {
  await pressButton('Delete');

  await pressHardwareBack();

  expect(screen.queryByText('Delete this request?')).toBeNull();
  expect(await readSavedRequest(services)).toBeDefined();
});

test('the back button leaves the screen once the sheet is closed', async () => {
  await pressHardwareBack();

  await pressHardwareBack();

  expect(screen.getByRole('button', { name: 'New request' })).toBeOnTheScreen();
});
