import { screen } from '@testing-library/react-native';

import { BENCH_CONTENT, TREE_CONTENT } from '../../../dev/samples/contents';
import { launchApp, pressButton, readSavedRequest } from '../../../test/support/app';

async function openAbout() {
  const seeds = [
    { content: BENCH_CONTENT, stage: 'exported' },
    { content: TREE_CONTENT, stage: 'signed' },
  ];
  const services = await launchApp({ seeds });
  await pressButton('About Heartwood');
  return services;
}

test('the data sources are credited with the source date', async () => {
  await openAbout();

  expect(screen.getByText(/December 2, 2026/)).toBeOnTheScreen();
  expect(screen.getByText(/Open Government Licence – Toronto/)).toBeOnTheScreen();
  expect(screen.getByText(/GeoNames.*CC BY 4\.0/)).toBeOnTheScreen();
});

test('Delete all data counts what it will remove', async () => {
  await openAbout();

  await pressButton('Delete all data');

  expect(screen.getByText(/2 requests, 2 signatures, 1 PDF/)).toBeOnTheScreen();
});

test('confirming Delete all data returns to the empty list', async () => {
  const services = await openAbout();

  await pressButton('Delete all data');
  await pressButton('Delete all');

  expect(screen.getByText('No requests yet')).toBeOnTheScreen();
  expect(services.fileEntries.size).toBe(0);
});

test('cancelling Delete all data keeps the requests', async () => {
  const services = await openAbout();

  await pressButton('Delete all data');
  await pressButton('Cancel');

  expect(await readSavedRequest(services)).toMatchObject({ type: 'tree' });
});
