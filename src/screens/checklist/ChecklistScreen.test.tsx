import { screen } from '@testing-library/react-native';

import { CITY_PROGRAM_URL } from '@/constants/cityProgram';

import { BENCH_CONTENT, TREE_CONTENT } from '../../../dev/samples/contents';
import {
  openSection,
  pressButton,
  pressControl,
  pressSection,
  restartApp,
  waitForAutosave,
} from '../../../test/support/app';

test('an automatic item opens its section', async () => {
  await openSection('Checklist', { content: { type: 'bench' } });

  await pressButton('Applicant details complete, not done');

  expect(screen.getByRole('heading', { name: 'Applicant details' })).toBeOnTheScreen();
});

test('a manual tick survives a restart with its time', async () => {
  jest.setSystemTime(new Date(2027, 0, 8, 14, 41));
  const services = await openSection('Checklist', { content: BENCH_CONTENT });
  await pressControl('checkbox', /^Discussed with family/);
  await waitForAutosave();

  jest.setSystemTime(new Date(2027, 0, 10));
  await restartApp(services);
  await pressButton(/5 of 8 done/);
  await pressSection('Checklist');

  expect(
    screen.getByRole('checkbox', { name: 'Discussed with family, Ticked Jan 8, 2:41 p.m.' }),
  ).toBeChecked();
});

test('a second tap removes a tick', async () => {
  await openSection('Checklist', { content: BENCH_CONTENT });

  await pressControl('checkbox', /^Discussed with family/);
  await pressControl('checkbox', /^Discussed with family/);

  expect(screen.getByRole('checkbox', { name: /^Discussed with family/ })).not.toBeChecked();
});

test('the guidelines item links to the City’s page', async () => {
  const services = await openSection('Checklist', { content: BENCH_CONTENT });

  await pressButton(/^Read the guidelines/);

  expect(services.links.openUrl).toHaveBeenCalledWith(CITY_PROGRAM_URL);
});

test.each([
  ['no park', { type: 'tree' }, 0],
  ['one park', TREE_CONTENT, 1],
  ['two parks', BENCH_CONTENT, 0],
])(
  'with %s, the second-park suggestion shows only if it applies',
  async (_name, content, expectedCount) => {
    await openSection('Checklist', { content });

    expect(screen.queryAllByText(/Add a second park/)).toHaveLength(expectedCount);
  },
);
