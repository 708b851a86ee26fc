import * as fc from 'fast-check';

import { fitPlaqueLines, insertPlaqueLines, toPlaqueFields } from './plaqueEditing';

function getWords(lines) {
  return lines.join(' ').split(/\s+/).filter(Boolean);
}

test('rewrapping never loses or reorders a word', () => {
  const word = fc.stringMatching(/^[a-zA-Z0-9éñ’,.&-]{1,36}$/);
  const line = fc.array(word, { maxLength: 12 }).map((words) => words.join(' '));
  const wording = fc.array(line, { minLength: 4, maxLength: 4 });

  fc.assert(
    fc.property(wording, (lines) => {
      expect(getWords(fitPlaqueLines(lines))).toEqual(getWords(lines));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('surplus lines are appended to the last field', () => {
  expect(toPlaqueFields(['a', 'b', 'c', 'd', 'e'])).toEqual(['a', 'b', 'c', 'd e']);
});

test('inserted lines move later wording down', () => {
  expect(insertPlaqueLines(['a', '', 'z', ''], 1, 'b\nc')).toEqual(['a', 'b', 'c', 'z']);
});

test('inserted text loses its blank lines, tabs and Windows line endings', () => {
  expect(insertPlaqueLines(['', '', '', ''], 0, ' a\tb\r\n\r\nc\r\n')).toEqual(['a b', 'c']);
});
