import * as fc from 'fast-check';

import { countPlaqueLines, trimPlaqueLines, validatePlaqueLines, wrapPlaqueText } from './plaque';

describe('validatePlaqueLines', () => {
  test.each([
    'Clara O’Sample (née Martel)',
    '1931 – 2022',
    'Inês Maria da Conceição',
    '✝ MARY SAMPLE',
    'ANN & LEO <3',
    '♥ ✡ ☪ © #1 *',
    'می\u200Cخواهم',
    'ශ්\u200Dරී',
    '𠮷田',
    'x'.repeat(30),
  ])('accepts %s', (line) => expect(validatePlaqueLines([line])).toEqual([]));

  test.each([
    ['Always 🌳', '🌳'],
    ['Mum ❤️', '❤️'],
    ['Peace 🕊', '🕊'],
    ['Number 1️⃣', '1️⃣'],
    ['Home 🇨🇦', '🇨🇦'],
  ])('refuses %s and names the emoji', (line, character) => {
    expect(validatePlaqueLines(['', line])).toEqual([{ kind: 'emoji', lineIndex: 1, character }]);
  });

  test.each(['\u0007', '\u202E', '\u2066'])('refuses the control character %j', (character) => {
    expect(validatePlaqueLines([`a${character}b`])).toEqual([
      { kind: 'controlCharacter', lineIndex: 0, character },
    ]);
  });

  test('reports the length of a 31-character line', () => {
    expect(validatePlaqueLines(['x'.repeat(31)])).toEqual([
      { kind: 'tooLong', lineIndex: 0, characterCount: 31 },
    ]);
  });

  test('counts a decomposed é once', () => {
    expect(validatePlaqueLines(['e\u0301'.repeat(30)])).toEqual([]);
  });

  test('refuses a fifth line', () => {
    expect(validatePlaqueLines(['a', 'b', 'c', 'd', 'e'])).toEqual([
      { kind: 'tooManyLines', lineIndex: 4 },
    ]);
  });

  test('reports a line of a million characters as oversized', () => {
    expect(validatePlaqueLines(['x'.repeat(1e6)])).toEqual([{ kind: 'oversized', lineIndex: 0 }]);
  });
});

test('a line of zero-width spaces is blank', () => {
  expect(countPlaqueLines(['\u200B\u200B', ' ', 'Nan'])).toBe(1);
});

test('trimPlaqueLines keeps a blank line inside the wording', () => {
  expect(trimPlaqueLines(['', 'Nan', '', '1938', ''])).toEqual(['Nan', '', '1938']);
});

describe('wrapPlaqueText', () => {
  test('evens the lengths of the wrapped lines', () => {
    expect(wrapPlaqueText('Sit a while and watch the stars')).toEqual([
      'Sit a while and',
      'watch the stars',
    ]);
  });

  test('keeps the line breaks of text that fits', () => {
    expect(wrapPlaqueText('Nan\r\n1938 – 2025')).toEqual(['Nan', '1938 – 2025']);
  });

  test('joins lines when keeping their breaks would need more than four', () => {
    expect(wrapPlaqueText('We\nmiss\nyou\nevery\nday')).toEqual(['We miss you every day']);
  });

  test('keeps an overlong word whole', () => {
    expect(wrapPlaqueText(`For ${'x'.repeat(31)}`)).toEqual(['For', 'x'.repeat(31)]);
  });

  test('breaks overlong Chinese text after its punctuation', () => {
    const clause = '永遠懷念我們最親愛的母親和祖母，';
    expect(wrapPlaqueText(clause + clause)).toEqual([clause, clause]);
  });

  test('never leaves an overlong line when every word fits one', () => {
    const words = fc.array(fc.stringMatching(/^[a-z]{1,30}$/), { maxLength: 40 });
    const property = fc.property(words, (list) =>
      wrapPlaqueText(list.join(' ')).every((line) => line.length <= 30),
    );

    expect(fc.check(property, { seed: 1, numRuns: 300 }).counterexample).toBeNull();
  });
});
