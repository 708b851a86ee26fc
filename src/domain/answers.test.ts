import { BENCH_CONTENT, PLAQUE_CONTENT, TREE_CONTENT } from '../../dev/samples/contents';
import { createSignedRequest } from '../../dev/samples/signedRequest';
import { formatAnswers, getAnswerSections } from './answers';

function getValuesByLabel(content, dedicationChanges = {}) {
  const dedication = { ...content.dedication, ...dedicationChanges };
  const sections = getAnswerSections(createSignedRequest({ ...content, dedication }));
  const answers = sections.flatMap(({ rows }) => rows.flat());
  return Object.fromEntries(answers.map(({ label, value }) => [label, value]));
}

test('a tree lists its species', () => {
  expect(getValuesByLabel(TREE_CONTENT)['Preferred species']).toBe('Sugar Maple');
});

test('a bench omits a stored species', () => {
  const values = getValuesByLabel(BENCH_CONTENT, { treeSpecies: 'Red Oak' });

  expect(values).not.toHaveProperty(['Preferred species']);
});

test('a bench plaque asks which bench', () => {
  expect(getValuesByLabel(PLAQUE_CONTENT)).toHaveProperty(['Which bench, first choice']);
});

test('wording keeps its inner spacing and drops its outer blank lines', () => {
  const values = getValuesByLabel(BENCH_CONTENT, { plaqueLines: ['', 'Ann  Lee', '', '1938'] });

  expect(values['Plaque wording']).toBe('Ann  Lee\n\n1938');
});

test('a run of blank lines in the notes becomes one', () => {
  const values = getValuesByLabel(BENCH_CONTENT, { notes: `One${'\r\n'.repeat(200)}Two\nThree` });

  expect(values['Notes for City staff']).toBe('One\n\nTwo\nThree');
});

test('the plain text has every given answer and no empty one', () => {
  const text = formatAnswers(getAnswerSections(createSignedRequest(PLAQUE_CONTENT)));

  expect(text).toBe(`Request type: Bench plaque

First choice: Kew Gardens, 2075 Queen St E

First name: Ana
Last name: Reyes
Relationship to honoree: Friend
Street: 12 Example Ave
City: Toronto
Province: ON
Postal code: M4K 1A1
E-mail: ana@example.com
Phone: 416-555-0142
Preferred contact: E-mail

Honoree: Ada and Leo Sample
Occasion: In honour
Plaque wording:
Ada and Leo Sample
Fifty years of walks
by the lake
Mailed certificate: No
Tax receipt: No

Date signed: January 10, 2027`);
});
