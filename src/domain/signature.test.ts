import * as fc from 'fast-check';

import { createLine, measureExtent, parseOutline } from '../../test/support/strokes';
import { createStrokePath } from './signature';

/** Measures the middle of a horizontal stroke from `createLine`. */
function measurePenWidth(stroke) {
  const outline = parseOutline(createStrokePath(stroke));
  return measureExtent(outline.filter(({ x }) => x > 110 && x < 190)).height;
}

test('a faster stroke is thinner', () => {
  const [slow, medium, fast] = [0.1, 0.6, 2.5].map((speed) =>
    measurePenWidth(createLine({ speed })),
  );

  expect(slow).toBeGreaterThan(medium + 1);
  expect(medium).toBeGreaterThan(fast + 1);
});

test('the fastest stroke is still visible', () => {
  expect(measurePenWidth(createLine({ speed: 12, intervalMs: 4 }))).toBeGreaterThanOrEqual(2);
});

test.each([0.2, 0.6, 2])('at speed %d the width is the same at 60 Hz and 120 Hz', (speed) => {
  const widthAt60Hz = measurePenWidth(createLine({ speed, intervalMs: 16 }));

  expect(measurePenWidth(createLine({ speed, intervalMs: 8 }))).toBeCloseTo(widthAt60Hz, 1);
});

test('events that arrive in bursts give nearly the same width as evenly timed ones', () => {
  const stroke = createLine();
  const bursts = stroke.map((point, index) => ({ ...point, timestampMs: (index >> 1) * 16 }));

  expect(Math.abs(measurePenWidth(bursts) - measurePenWidth(stroke))).toBeLessThan(0.5);
});

test('a stroke has a round cap around its first and its last point', () => {
  const outline = parseOutline(createStrokePath(createLine()));
  const radius = measurePenWidth(createLine()) / 2;
  const capDistances = outline
    .filter(({ x }) => x < 50 || x > 250)
    .map(({ x, y }) => Math.hypot(x - (x < 50 ? 50 : 250), y - 100));

  expect(measureExtent(outline).width).toBeCloseTo(200 + 2 * radius, 0);
  capDistances.forEach((distance) => expect(distance).toBeCloseTo(radius, 0));
});

test('a single point is a round dot centred on it', () => {
  const outline = parseOutline(createStrokePath([{ x: 40, y: 70, timestampMs: 0 }]));

  expect(outline.length).toBeGreaterThanOrEqual(8);
  outline.forEach(({ x, y }) => expect(Math.hypot(x - 40, y - 70)).toBeCloseTo(3.7, 0));
});

test('the tremor of a slow finger is smoothed away', () => {
  const stroke = createLine({ speed: 0.25 });
  const trembling = stroke.map((point, index) => ({ ...point, y: index % 4 < 2 ? 99 : 101 }));

  expect(measurePenWidth(trembling)).toBeLessThan(measurePenWidth(stroke) + 0.5);
});

test('the corner between the sparse points of a fast stroke is rounded', () => {
  const corner = [
    { x: 100, y: 100, timestampMs: 0 },
    { x: 160, y: 100, timestampMs: 16 },
    { x: 160, y: 160, timestampMs: 32 },
  ];

  const distances = parseOutline(createStrokePath(corner)).map(({ x, y }) =>
    Math.hypot(x - 160, y - 100),
  );

  expect(Math.min(...distances)).toBeGreaterThan(5);
});

test('no points give an empty path', () => {
  expect(createStrokePath([])).toBe('');
});

test('a point that is not finite is skipped', () => {
  const stroke = createLine();

  const path = createStrokePath([{ x: NaN, y: Infinity, timestampMs: 0 }, ...stroke]);

  expect(path).toBe(createStrokePath(stroke));
});

test('any points, repeated or out of time order, give path data that Android can parse', () => {
  const coordinate = fc.oneof(fc.integer({ min: 0, max: 4 }), fc.integer({ min: 0, max: 600 }));
  const point = fc.record({ x: coordinate, y: coordinate, timestampMs: fc.nat(200) });
  const pair = '-?\\d+(\\.\\d)? -?\\d+(\\.\\d)?';

  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      expect(createStrokePath(points)).toMatch(new RegExp(`^M${pair}(Q${pair} ${pair})+Z$`));
    }),
    { numRuns: 500 },
  );
});
