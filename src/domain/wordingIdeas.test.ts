import { validatePlaqueLines } from './plaque';
import { OCCASIONS } from './request';
import { getWordingIdeas } from './wordingIdeas';

describe.each(OCCASIONS)('for the occasion %s', (occasion) => {
  test('five ideas use the honoree’s name', () => {
    const ideas = getWordingIdeas(occasion, 'Margaret Reyes');

    expect(ideas.filter((lines) => lines.includes('Margaret Reyes'))).toHaveLength(5);
  });

  test('five ideas fit the plaque with a 60-character name', () => {
    const ideas = getWordingIdeas(
      occasion,
      'Wilhelmina Margarethe Featherstonehaugh-Vasconcelos de Sousa',
    );

    expect(ideas.map(validatePlaqueLines)).toEqual([[], [], [], [], []]);
  });
});

test('a name that needs two lines is kept whole', () => {
  expect(getWordingIdeas('memory', 'Maria Alexandrina da Conceição Sample')[0]).toEqual([
    'In loving memory of',
    'Maria Alexandrina',
    'da Conceição Sample',
    'Always with us',
  ]);
});
