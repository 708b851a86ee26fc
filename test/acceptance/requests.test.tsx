import { screen } from '@testing-library/react-native';

import { MOTION_DURATION_MS } from '@/constants/theme';

import { BENCH_CONTENT } from '../../dev/samples/contents';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  requestCardDeletion,
  typeText,
} from '../support/app';

test('check 1: a fresh install shows the empty state, a create button and the disclaimer', async () => {
  await launchApp();

  expect(screen.getByText('No requests yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New request' })).toBeOnTheScreen();
  expect(screen.getByText(/not affiliated with or endorsed by the City/)).toBeOnTheScreen();
});

test('check 2: a new Bench request appears as a draft card with its progress', async () => {
  await launchApp();

  await pressButton('New request');
  await pressControl('radio', /^Bench,/);
  await typeText('Label (optional)', 'Nan');
  await pressButton('Create request');
  await pressButton('Back');

  const card = screen.getByRole('button', { name: /^Nan, Bench/ });
  expect(card).toHaveTextContent(/Draft/);
  expect(card).toHaveTextContent(/1\/8/);
});

test('check 12: deleting a request with a PDF removes its card and its files', async () => {
  const services = await launchApp({ seeds: [{ content: BENCH_CONTENT, stage: 'exported' }] });
  expect(services.fileEntries.size).toBeGreaterThan(0);

  await requestCardDeletion(/^Margaret Reyes/);
  await pressButton('Delete');
  await advanceTime(MOTION_DURATION_MS);

  expect(screen.getByText('No requests yet')).toBeOnTheScreen();
  expect(services.fileEntries.size).toBe(0);
});
