import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { RETRY_DELAY_MS } from '@/store/autosave';

import { BENCH_CONTENT } from '../../dev/samples/contents';
import {
  advanceTime,
  openRequest,
  pressButton,
  readSavedRequest,
  restartApp,
  typeText,
  waitForAutosave,
} from '../support/app';

let services;

/** Leaves one edit pending on the Overview screen. */
beforeEach(async () => {
  AppState.addEventListener.mockClear();
  services = await openRequest({ content: BENCH_CONTENT });
  await pressButton('Request options');
  await pressButton(/^Rename/);
  await typeText('Label (optional)', 'Mum');
  await pressButton('Done');
});

async function changeAppState(status) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(status)));
  await advanceTime();
}

async function failAutosave(errorMessage) {
  const runSpy = jest.spyOn(services.connection, 'runAsync');
  runSpy.mockRejectedValue(new Error(errorMessage));
  await waitForAutosave();
  return runSpy;
}

test('a pending edit is not shown as saved', () => {
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved/)).toBeNull();
});

test('an edit survives a kill 800 ms after the last keystroke', async () => {
  await waitForAutosave();

  await restartApp(services);

  expect(screen.getByRole('button', { name: /Mum/ })).toBeOnTheScreen();
});

test.each(['inactive', 'background'])('an edit is saved when the app is %s', async (status) => {
  await changeAppState(status);

  expect((await readSavedRequest(services)).label).toBe('Mum');
});

test('an edit is saved when its screen closes', async () => {
  await pressButton('Back');

  expect((await readSavedRequest(services)).label).toBe('Mum');
});

test.each([
  ['database or disk is full', /storage is full/],
  ['disk I/O error', /couldn’t write/],
])('the error "%s" shows "Not saved" with its cause', async (errorMessage, expectedCause) => {
  await failAutosave(errorMessage);

  expect(screen.getAllByText('Not saved')).not.toHaveLength(0);
  expect(screen.getByText(expectedCause)).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved/)).toBeNull();
});

test('a failed save stays visible after its screen closes', async () => {
  await failAutosave('database or disk is full');

  await pressButton('Back');

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
});

test('a successful retry replaces "Not saved" with "Saved"', async () => {
  const runSpy = await failAutosave('database or disk is full');

  runSpy.mockRestore();
  await advanceTime(RETRY_DELAY_MS);

  expect(screen.queryByText('Not saved')).toBeNull();
  expect(screen.getByText(/^Saved/)).toBeOnTheScreen();
  expect((await readSavedRequest(services)).label).toBe('Mum');
});
