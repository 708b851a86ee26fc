import { SAMPLE_STROKES } from '../../dev/samples/strokes';
import { createLine, measureExtent, parseOutline } from '../../test/support/strokes';
import { createStrokePath } from './signature';
import { createSignatureSvg, getCaptureSizes, getSignatureBounds } from './signatureImage';

test.each([
  ['a cursive signature', SAMPLE_STROKES],
  ['a dot', [createLine({ length: 0 })]],
])('the crop of %s leaves a narrow margin on every side of the strokes', (_, strokes) => {
  const { x, y, width, height } = getSignatureBounds(strokes);
  const extent = measureExtent(strokes.flatMap((stroke) => parseOutline(createStrokePath(stroke))));

  const margins = [
    extent.left - x,
    extent.top - y,
    x + width - extent.right,
    y + height - extent.bottom,
  ];

  expect(Math.min(...margins)).toBeGreaterThan(2);
  expect(Math.max(...margins)).toBeLessThan(10);
});

test.each([
  [
    { width: 500, height: 100 },
    { width: 1200, height: 240 },
  ],
  [
    { width: 100, height: 200 },
    { width: 240, height: 480 },
  ],
])('the PNG of a %o signature keeps its proportions', (bounds, expected) => {
  expect(getCaptureSizes(bounds, 3).pixelSize).toEqual(expected);
});

test('the PNG has exactly the pixels of a view of whole points', () => {
  expect(getCaptureSizes({ width: 500, height: 101 }, 3)).toEqual({
    viewSize: { width: 400, height: 81 },
    pixelSize: { width: 1200, height: 243 },
  });
});

test('the SVG is cropped to the strokes', () => {
  expect(createSignatureSvg([createLine()])).toContain('viewBox="43 93 214 14"');
});

test('the SVG has the outline of each stroke', () => {
  const paths = [...createSignatureSvg(SAMPLE_STROKES).matchAll(/ d="(.*?)"/g)];

  expect(paths.map(([, path]) => path)).toEqual(
    SAMPLE_STROKES.map((stroke) => createStrokePath(stroke)),
  );
});
