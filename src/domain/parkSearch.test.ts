import * as fc from 'fast-check';

import { PARK_DATA } from '@/data/parks';

import { createParkMatcher, createParkSearch } from './parkSearch';

const { parks } = PARK_DATA;
const search = createParkSearch(parks);

function searchNames(query) {
  return search(query).map(({ name }) => name);
}

test.each([
  ['upper case', 'WITHROW PARK', 'Withrow Park'],
  ['stray spaces', '  withrow\u00a0 park ', 'Withrow Park'],
  ['another word order', 'park high', 'High Park'],
  ['accents', 'étienne brûlé', 'Etienne Brule Park'],
  ['decomposed accents', 'étienne brûlé'.normalize('NFD'), 'Etienne Brule Park'],
  ['no full stops', 'et seton', 'E.T. Seton Park'],
  ['spaced initials', 'e t seton', 'E.T. Seton Park'],
  ['a full stop without a space', 'st.james park', 'St. James Park'],
  ['no apostrophe', 'lamoreaux north', "L'Amoreaux North Park"],
  ['a curly apostrophe', 'queen’s park', "Queen's Park"],
  ['Saint for St', 'saint james', 'St. James Park'],
  ['Ave for Avenue', 'logan ave parkette', 'Logan Avenue Parkette'],
  ['Avenue for Ave', 'soudan avenue', '174 Soudan Ave Park'],
  ['"and" for an ampersand', 'long branch park and cenotaph', 'Long Branch Park & Cenotaph'],
  ['an ampersand for "and"', 'guild park & gardens', 'Guild Park and Gardens'],
  ['an ampersand for a dash', 'bathurst & wilson', 'Bathurst - Wilson Parkette'],
  ['a split word', 'river dale', 'Riverdale Park East'],
  ['joined words', 'highpark', 'High Park'],
  ['joined words with a typo', 'trinitybelwoods', 'Trinity Bellwoods Park'],
  ['part of a long name', 'anne marie', "Santa Chiara Parkette - Anne Marie D'Amico Square"],
  ['a "Park" that the name lacks', 'kew gardens park', 'Kew Gardens'],
  ['a typo in each word', 'trinty belwoods', 'Trinity Bellwoods Park'],
  ['a wrong first letter', 'qithrow', 'Withrow Park'],
  ['a missing first letter', 'ithrow', 'Withrow Park'],
  ['an extra first letter', 'swithrow', 'Withrow Park'],
  ['transposed first letters', 'iwthrow', 'Withrow Park'],
  ['a typo in a short word', 'kwe gardens', 'Kew Gardens'],
  ['a typo in an unfinished word', 'trinity belwo', 'Trinity Bellwoods Park'],
])('a query with %s ranks the park first', (_, query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test('every park ranks first for its own name', () => {
  expect(parks.filter((park) => search(park.name)[0] !== park)).toEqual([]);
});

test('a name that begins with the query ranks before a name that only contains it', () => {
  const names = searchNames('trinity');

  expect(names.slice(0, 3)).toEqual([
    'Trinity Bellwoods Park',
    'Trinity Square',
    'Little Trinity Church Lands',
  ]);
});

test('an exact word ranks before a word with a typo', () => {
  const names = searchNames('thompson park');

  expect(names.indexOf('Thomson Memorial Park')).toBeGreaterThan(
    names.indexOf('Tommy Thompson Park'),
  );
});

test('a street finds its parks after the parks that are named for it', () => {
  expect(searchNames('logan')).toEqual([
    'Logan Avenue Parkette',
    'Logan Green Field',
    'Withrow Park',
  ]);
});

test('a neighbourhood finds every park in it', () => {
  const expectedParks = parks.filter(({ neighbourhood }) => neighbourhood === 'North Riverdale');

  expect(search('north riverdale')).toEqual(expect.arrayContaining(expectedParks));
});

test('a number is never treated as a typo of another number', () => {
  expect(searchNames('176 soudan')).toEqual([]);
});

test.each(['', '  ', '. ,'])('the query "%s" matches every park in order', (query) => {
  expect(search(query)).toEqual(parks);
});

test.each(['zzzz', '公园', 'constructor', 'park '.repeat(10_000)])(
  'a query that names no park matches none (%#)',
  (query) => {
    expect(search(query)).toEqual([]);
  },
);

test('a query gives the same result whether it is typed or pasted', () => {
  const queryArbitrary = fc
    .tuple(fc.constantFrom(...parks), fc.nat(12), fc.nat(2), fc.stringMatching(/^[a-z ]?$/))
    .map(([{ name }, index, removedCount, insertion]) =>
      [name.slice(0, index), insertion, name.slice(index + removedCount)].join(''),
    );
  const matchTyped = createParkMatcher(parks);
  const matchPasted = createParkMatcher(parks);

  fc.assert(
    fc.property(queryArbitrary, (query) => {
      for (let length = 1; length < query.length; length += 1) matchTyped(query.slice(0, length));
      expect(matchTyped(query)).toEqual(matchPasted(query));
    }),
    { seed: 1, numRuns: 300 },
  );
});
