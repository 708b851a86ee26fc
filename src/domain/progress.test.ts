import { BENCH_CONTENT, RIVERDALE_CHOICE, SAMPLE_APPLICANT } from '../../dev/samples/contents';
import {
  createExportedRequest,
  createSignedRequest,
  createUnsignedRequest,
  NOW,
} from '../../test/support/requests';
import { EMPTY_DEDICATION } from './drafts';
import { getProgress } from './progress';

function getBlockerTitles(overrides) {
  return getProgress(createSignedRequest(overrides)).blockers.map(({ title }) => title);
}

test.each([
  ['an unsigned request', 'draft', createUnsignedRequest()],
  ['a signed request', 'ready', createSignedRequest()],
  ['a request with a current PDF', 'exported', createExportedRequest()],
  ['a request with an outdated PDF', 'ready', { ...createExportedRequest(), isPdfOutdated: true }],
])('%s is %s', (_name, expectedStatus, request) => {
  expect(getProgress(request).status).toBe(expectedStatus);
});

test('progress counts five automatic and three manual items', () => {
  const request = { ...createSignedRequest(), manualItems: { feesUnderstood: NOW } };

  expect(getProgress(request)).toMatchObject({ doneCount: 6, itemCount: 8 });
});

test('a bench needs an honoree, an occasion and wording', () => {
  expect(getBlockerTitles({ dedication: EMPTY_DEDICATION })).toEqual([
    'Enter the honoree’s name',
    'Choose an occasion',
    'Write the plaque wording',
  ]);
});

test('a tree needs no dedication', () => {
  expect(getBlockerTitles({ type: 'tree', dedication: EMPTY_DEDICATION })).toEqual([]);
});

test('wording entered for a tree must be valid', () => {
  const dedication = { ...EMPTY_DEDICATION, plaqueLines: ['', 'Always 🌳', '', ''] };

  expect(getBlockerTitles({ type: 'tree', dedication })).toEqual(['Remove 🌳 from line 2']);
});

test('an overlong species does not block a bench, which does not print it', () => {
  const dedication = { ...BENCH_CONTENT.dedication, treeSpecies: 'x'.repeat(101) };

  expect(getBlockerTitles({ dedication })).toEqual([]);
});

test('a name of 100 characters is accepted in any script', () => {
  expect(
    getBlockerTitles({ applicant: { ...SAMPLE_APPLICANT, lastName: 'கி'.repeat(100) } }),
  ).toEqual([]);
});

test('a name of 101 characters blocks export', () => {
  const applicant = { ...SAMPLE_APPLICANT, lastName: 'x'.repeat(101) };

  expect(getBlockerTitles({ applicant })).toEqual(['Use 100 characters or fewer']);
});

test('notes of 501 characters block export', () => {
  const dedication = { ...BENCH_CONTENT.dedication, notes: 'x'.repeat(501) };

  expect(getBlockerTitles({ dedication })).toEqual(['Use 500 characters or fewer']);
});

test('an overlong preferred spot blocks export', () => {
  const first = { ...RIVERDALE_CHOICE, preferredLocation: 'x'.repeat(101) };

  expect(getBlockerTitles({ parkChoices: { first, second: null } })).toEqual([
    'Shorten your spot in Riverdale Park East',
  ]);
});
