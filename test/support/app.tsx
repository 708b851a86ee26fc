import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { openAppStore } from '@/store/appStore';
import { AUTOSAVE_DELAY_MS } from '@/store/autosave';

import { seedRequests } from '../../dev/samples/seedRequests';
import { createFakeServices } from '../fakes/services';

// Importing this module switches the test file to fake timers.
jest.useFakeTimers();

/** Advances the clock and settles every promise and render that it releases. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function waitForAutosave() {
  return advanceTime(AUTOSAVE_DELAY_MS);
}

/** Renders the whole app on real SQLite, after storing `seeds`. */
export async function launchApp({ seeds = [], services = createFakeServices() } = {}) {
  if (seeds.length > 0) await seedRequests(services, seeds);
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Discards everything in memory without saving, as a killed process does, and launches again. */
export async function restartApp(services) {
  screen.unmount();
  await launchApp({ services });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function blurInput(label) {
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime();
}

/** Launches the app with one request and opens its Overview. */
export async function openRequest(seed, services) {
  const launchedServices = await launchApp({ seeds: [seed], services });
  await pressButton(/of 8 done/);
  return launchedServices;
}

/** `section` is the title of a row on the Overview. */
export function pressSection(section) {
  return pressButton(new RegExp(`^${section},`));
}

export async function openSection(section, seed, services) {
  const launchedServices = await openRequest(seed, services);
  await pressSection(section);
  return launchedServices;
}

/** Reads the newest request from the database, so it reflects only what was saved. */
export async function readSavedRequest(services) {
  const { requests, requestIds } = (await openAppStore(services)).getState();
  return requests[requestIds[0]];
}

/** Uses the card's accessibility action, which leads to the same confirmation as the swipe. */
export async function requestCardDeletion(name) {
  const event = { nativeEvent: { actionName: 'delete' } };
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', event);
  await advanceTime();
}
