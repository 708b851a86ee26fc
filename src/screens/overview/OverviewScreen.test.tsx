import { screen } from '@testing-library/react-native';

import { BENCH_CONTENT, RIVERDALE_CHOICE } from '../../../dev/samples/contents';
import {
  advanceTime,
  openRequest,
  pressButton,
  readSavedRequest,
  typeText,
  waitForAutosave,
} from '../../../test/support/app';

async function pressMenuItem(name) {
  await pressButton('Request options');
  await pressButton(name);
}

test('each section has a state and a summary', async () => {
  await openRequest({ content: BENCH_CONTENT });

  const rows = screen.getAllByRole('button', { name: /complete,/ });
  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Type, complete, Bench',
    'Parks, complete, Riverdale Park East, then Withrow Park',
    'Applicant, complete, Ana Reyes',
    'Honoree and wording, complete, 4 lines',
    'Signature, incomplete, Not signed yet',
    'Checklist, incomplete, 4/8 done',
    'Export, incomplete, 1 section to finish first',
  ]);
});

test.each([
  ['Parks', { content: { type: 'bench' } }],
  ['Applicant', { content: { ...BENCH_CONTENT, applicant: undefined } }],
  ['Signature', { content: BENCH_CONTENT }],
  ['Export', { content: BENCH_CONTENT, stage: 'signed' }],
])('Continue leads to %s when it is the next step', async (section, seed) => {
  await openRequest(seed);

  expect(screen.getByRole('button', { name: `Continue: ${section}` })).toBeOnTheScreen();
});

test('a park that the data no longer lists is flagged', async () => {
  const first = { ...RIVERDALE_CHOICE, parkId: 'p-9999' };
  await openRequest({ content: { ...BENCH_CONTENT, parkChoices: { first, second: null } } });

  expect(
    screen.getByRole('button', { name: /^Parks,.*Riverdale Park East: No longer listed/ }),
  ).toBeOnTheScreen();
});

test('Saved shows the time of the last write', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 9, 0));
  await openRequest({ content: BENCH_CONTENT });

  await advanceTime(5 * 60_000);
  await pressMenuItem(/^Rename/);
  await typeText('Label (optional)', 'Grandma');
  await pressButton('Done');
  expect(screen.getByText('Saving…')).toBeOnTheScreen();

  await waitForAutosave();
  expect(screen.getByText('Saved 9:05 a.m.')).toBeOnTheScreen();
});

test('Rename saves the trimmed label', async () => {
  const services = await openRequest({ content: BENCH_CONTENT });

  await pressMenuItem(/^Rename/);
  await typeText('Label (optional)', ' Grandma ');
  await waitForAutosave();

  expect((await readSavedRequest(services)).label).toBe('Grandma');
});

test('Duplicate opens an unsigned copy beside the original', async () => {
  await openRequest({ content: BENCH_CONTENT, stage: 'exported' });

  await pressMenuItem(/^Duplicate/);
  expect(screen.getByText('Not signed yet')).toBeOnTheScreen();

  await pressButton('Back');
  expect(screen.getByRole('button', { name: /^Margaret Reyes.*Draft/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Margaret Reyes.*Exported/ })).toBeOnTheScreen();
});

test('Delete returns to the list without the request', async () => {
  await openRequest({ content: BENCH_CONTENT });

  await pressMenuItem('Delete');
  await pressButton('Delete');

  expect(screen.getByText('No requests yet')).toBeOnTheScreen();
});
