import { screen } from '@testing-library/react-native';

import { MOTION_DURATION_MS } from '@/constants/theme';

import { BENCH_CONTENT, TREE_CONTENT } from '../../../dev/samples/contents';
import {
  advanceTime,
  launchApp,
  pressButton,
  requestCardDeletion,
} from '../../../test/support/app';

function getCardLabels() {
  return screen
    .getAllByRole('button', { name: /of 8 done/ })
    .map((card) => card.props.accessibilityLabel);
}

test('cards are listed newest first with their details', async () => {
  await launchApp({
    seeds: [{ content: TREE_CONTENT, stage: 'signed' }, { content: BENCH_CONTENT }],
  });

  expect(getCardLabels()).toEqual([
    'Margaret Reyes, Bench · Nan, Riverdale Park East, Draft, 4 of 8 done',
    'Baby Imogen, Tree, Thomson Memorial Park, Ready, 5 of 8 done',
  ]);
});

test('a card without a name, label or park still reads well', async () => {
  await launchApp({ seeds: [{ content: { type: 'bench' } }] });

  expect(getCardLabels()).toEqual(['Bench request, Bench, No park chosen yet, Draft, 1 of 8 done']);
});

test('a card shows a stale signature and an outdated PDF', async () => {
  const laterChanges = { dedication: { ...BENCH_CONTENT.dedication, notes: 'Near the pond' } };
  await launchApp({ seeds: [{ content: BENCH_CONTENT, stage: 'exported', laterChanges }] });

  expect(screen.getByText('Needs re-sign')).toBeOnTheScreen();
  expect(screen.getByText('PDF outdated')).toBeOnTheScreen();
});

test('a card shows the sent date', async () => {
  const laterChanges = { submittedAt: '2027-01-08' };
  await launchApp({ seeds: [{ content: BENCH_CONTENT, stage: 'exported', laterChanges }] });

  expect(screen.getByText('Sent January 8, 2027')).toBeOnTheScreen();
});

test('the deletion question names the request', async () => {
  await launchApp({ seeds: [{ content: TREE_CONTENT }, { content: BENCH_CONTENT }] });

  await requestCardDeletion(/^Margaret Reyes/);

  expect(screen.getByText(/bench request for Margaret Reyes \(“Nan”\)/)).toBeOnTheScreen();
});

test('cancelling the deletion keeps the card', async () => {
  await launchApp({ seeds: [{ content: BENCH_CONTENT }] });

  await requestCardDeletion(/^Margaret Reyes/);
  await pressButton('Cancel');

  expect(getCardLabels()).toHaveLength(1);
});

test('a failed deletion keeps the card and says so', async () => {
  const services = await launchApp({ seeds: [{ content: BENCH_CONTENT }] });
  services.connection.runAsync = jest.fn().mockRejectedValue(new Error('disk I/O error'));

  await requestCardDeletion(/^Margaret Reyes/);
  await pressButton('Delete');
  await advanceTime(MOTION_DURATION_MS);

  expect(screen.getByText(/Nothing was deleted/)).toBeOnTheScreen();
  expect(getCardLabels()).toHaveLength(1);
});
