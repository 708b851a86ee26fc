import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import '../../index';
import { advanceTime, pressButton, pressControl } from '../support/app';

// react-native-pdf and blob-util are not mocked. Their native modules are absent, as in Expo Go.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: () => true,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => jest.requireActual('../fakes/sqlite').openSqlite(),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const [[RootComponent]] = registerRootComponent.mock.calls;

test('the entry point holds the splash screen until the first screen is ready', async () => {
  render(<RootComponent />);
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();

  await advanceTime();

  expect(hide).toHaveBeenCalledTimes(1);
});

test('the phone app creates a request in Expo Go', async () => {
  render(<RootComponent />);
  await advanceTime();

  await pressButton('New request');
  await pressControl('radio', /^Bench,/);
  await pressButton('Create request');

  expect(screen.getByText(/^Saved /)).toBeOnTheScreen();
});
