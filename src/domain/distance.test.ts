import { findPark, PARK_DATA } from '@/data/parks';
import postalAreas from '@/data/postalAreas.json';

import { formatDistance, getDistanceKm, sortByDistance } from './distance';

test('one degree of latitude is 111.2 km', () => {
  expect(getDistanceKm({ lat: 43, lon: -79 }, { lat: 44, lon: -79 })).toBeCloseTo(111.2, 1);
});

test('Riverdale Park East is 1.2 km from M4K', () => {
  expect(formatDistance(getDistanceKm(postalAreas.M4K, findPark('p-0343')))).toBe('1.2 km');
});

test('the park nearest to M5V is Victoria Memorial Square Park, at 0.3 km', () => {
  const [nearestPark] = sortByDistance(PARK_DATA.parks, postalAreas.M5V);

  expect(nearestPark.name).toBe('Victoria Memorial Square Park');
  expect(formatDistance(getDistanceKm(postalAreas.M5V, nearestPark))).toBe('0.3 km');
});

test('two points that round to one distance are sorted on the unrounded distance', () => {
  const fartherPoint = { lat: 43.7093, lon: -79.4 };
  const nearerPoint = { lat: 43.7091, lon: -79.4 };

  expect(sortByDistance([fartherPoint, nearerPoint], { lat: 43.7, lon: -79.4 })).toEqual([
    nearerPoint,
    fartherPoint,
  ]);
});
