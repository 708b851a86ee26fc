import { screen } from '@testing-library/react-native';
import { useFonts } from 'expo-font';

import { MOTION_DURATION_MS } from '@/constants/theme';

import { BENCH_CONTENT, TREE_CONTENT } from '../../dev/samples/contents';
import { seedRequests } from '../../dev/samples/seedRequests';
import { createFakeServices, FAKE_PNG_BASE64 } from '../fakes/services';
import { advanceTime, launchApp, pressButton } from '../support/app';
import { listFileUris, loadSavedState } from '../support/store';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: jest.fn(),
  isLoaded: () => true,
}));

let services;

beforeEach(async () => {
  useFonts.mockReturnValue([true, null]);
  services = createFakeServices();
  await seedRequests(services, [{ content: BENCH_CONTENT }]);
});

function getRequestCard() {
  return screen.getByRole('button', { name: /Margaret Reyes/ });
}

async function launchWithUnreadableRequest() {
  const [requestId] = await seedRequests(services, [{ content: TREE_CONTENT }]);
  await services.connection.runAsync('DELETE FROM applicants WHERE request_id = ?', [requestId]);
  await launchApp({ services });
}

test('the splash screen stays while the data loads', async () => {
  services.openDatabase.mockReturnValueOnce(new Promise(() => undefined));

  await launchApp({ services });

  expect(services.hideSplashScreen).not.toHaveBeenCalled();
});

test('the splash screen stays while the fonts load', async () => {
  useFonts.mockReturnValue([false, null]);

  await launchApp({ services });

  expect(services.hideSplashScreen).not.toHaveBeenCalled();
});

test('the app starts when a font fails to load', async () => {
  useFonts.mockReturnValue([false, new Error('Font not found')]);

  await launchApp({ services });

  expect(services.hideSplashScreen).toHaveBeenCalled();
  expect(getRequestCard()).toBeOnTheScreen();
});

test.each([
  ['unable to open database file', 'Couldn’t open your requests'],
  ['database or disk is full', 'Your phone’s storage is full'],
])('the error "%s" replaces the splash screen with "%s"', async (errorMessage, expectedTitle) => {
  services = createFakeServices();
  jest.spyOn(services.connection, 'execAsync').mockRejectedValue(new Error(errorMessage));

  await launchApp({ services });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(services.hideSplashScreen).toHaveBeenCalled();
});

test('Retry opens the requests once the database opens', async () => {
  services.openDatabase
    .mockRejectedValueOnce(new Error('database is locked'))
    .mockRejectedValueOnce(new Error('database is locked'));
  await launchApp({ services });

  await pressButton('Retry');
  await pressButton('Retry');

  expect(getRequestCard()).toBeOnTheScreen();
});

test('a database from a newer version asks for an update and erases nothing', async () => {
  await services.files.writeBase64('requests/future/1/Bench.pdf', FAKE_PNG_BASE64);
  await services.connection.execAsync('PRAGMA user_version = 99');

  await launchApp({ services });

  expect(screen.getByRole('heading', { name: 'Heartwood needs an update' })).toBeOnTheScreen();
  expect(await services.connection.getAllAsync('SELECT id FROM requests')).toHaveLength(1);
  expect(listFileUris(services)).toHaveLength(1);
});

test('a launch removes a file that no row refers to', async () => {
  await services.files.writeBase64('requests/deleted/1/Bench.pdf', FAKE_PNG_BASE64);

  await launchApp({ services });

  expect(listFileUris(services)).toEqual([]);
});

test('an unreadable request has its own card and hides no other', async () => {
  await launchWithUnreadableRequest();

  expect(screen.getByText('Couldn’t open this request')).toBeOnTheScreen();
  expect(getRequestCard()).toBeOnTheScreen();
});

test('an unreadable request can be deleted', async () => {
  await launchWithUnreadableRequest();

  await pressButton('Delete the request that couldn’t be opened');
  await pressButton('Delete');
  await advanceTime(MOTION_DURATION_MS);

  expect(screen.queryByText('Couldn’t open this request')).toBeNull();
  expect((await loadSavedState(services)).unreadableRequestIds).toEqual([]);
});
