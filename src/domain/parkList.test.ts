import { createPark } from '../../test/fakes/parks';
import { getBrowseSections, getSearchSections } from './parkList';

const numbered = createPark('20 Example Park', { lat: 43.74 });
const acorn = createPark('Acorn', { lat: 43.73, district: 'Scarborough' });
const ash = createPark('Ash', { lat: 43.72, eligibleTypes: ['bench'] });
const elm = createPark('Élm', { lat: 43.71 });
const parks = [numbered, acorn, ash, elm];

const OPTIONS = { type: 'bench', district: null, origin: null };
const ORIGIN = { lat: 43.7, lon: -79.4 };

test('the alphabetical list has a heading for digits and for each unaccented letter', () => {
  expect(getBrowseSections(parks, OPTIONS)).toEqual([
    { heading: '0–9', parks: [numbered] },
    { heading: 'A', parks: [acorn, ash] },
    { heading: 'E', parks: [elm] },
  ]);
});

test('the list by distance has no headings', () => {
  expect(getBrowseSections(parks, { ...OPTIONS, origin: ORIGIN })).toEqual([
    { heading: null, parks: [elm, ash, acorn, numbered] },
  ]);
});

test('the list omits parks that exclude the type', () => {
  const sections = getBrowseSections(parks, { ...OPTIONS, type: 'tree' });

  expect(sections.flatMap((section) => section.parks)).toEqual([numbered, acorn, elm]);
});

test('the list omits parks in other districts', () => {
  expect(getBrowseSections(parks, { ...OPTIONS, district: 'Scarborough' })).toEqual([
    { heading: 'A', parks: [acorn] },
  ]);
});

test('a search sorted by distance keeps matches by name before nearer matches by location', () => {
  const matches = { byName: [numbered, acorn], byLocation: [ash, elm] };

  const sections = getSearchSections(matches, { ...OPTIONS, origin: ORIGIN });

  expect(sections.map((section) => section.parks)).toEqual([
    [acorn, numbered],
    [elm, ash],
  ]);
});

test('a search whose matches are all filtered out has no sections', () => {
  const matches = { byName: [ash], byLocation: [ash] };

  expect(getSearchSections(matches, { ...OPTIONS, type: 'tree' })).toEqual([]);
});
