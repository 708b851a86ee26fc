import { BENCH_CONTENT } from '../../dev/samples/contents';
import { createSignedRequest } from '../../dev/samples/signedRequest';
import { createDraft, EMPTY_DEDICATION } from './drafts';
import { describeTaskCount, getExportTasks } from './exportTasks';

const NOW = '2027-01-10T17:00:00.000Z';

function getTaskTitles(request) {
  return getExportTasks(request).map(({ title }) => title);
}

test('a new bench request has one task for each section', () => {
  expect(getTaskTitles(createDraft('id', { type: 'bench' }, NOW))).toEqual([
    'Choose a park',
    'Add your details',
    'Add the honoree and wording',
    'Sign your request',
  ]);
});

test('a new tree request has no wording task', () => {
  expect(getTaskTitles(createDraft('id', { type: 'tree' }, NOW))).toEqual([
    'Choose a park',
    'Add your details',
    'Sign your request',
  ]);
});

test('a partly filled form has one task for each field', () => {
  const dedication = { ...EMPTY_DEDICATION, honoreeName: 'Margaret Reyes' };

  expect(getExportTasks(createSignedRequest({ ...BENCH_CONTENT, dedication }))).toMatchObject([
    { title: 'Choose an occasion', field: 'occasion' },
    { title: 'Write the plaque wording', field: 'plaqueLines.0' },
  ]);
});

test('a complete request has no task', () => {
  expect(getExportTasks(createSignedRequest(BENCH_CONTENT))).toEqual([]);
});

test.each([
  [1, 'One thing to finish'],
  [9, 'Nine things to finish'],
  [10, '10 things to finish'],
])('a task count of %i reads "%s"', (taskCount, expectedText) => {
  expect(describeTaskCount(taskCount)).toBe(expectedText);
});
