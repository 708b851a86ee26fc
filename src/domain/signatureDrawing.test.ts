import { SAMPLE_STROKES } from '../../dev/samples/strokes';
import { createLine, createLoops, parseOutline } from '../../test/support/strokes';
import { createStrokePath } from './signature';
import {
  addPoint,
  clearDrawing,
  EMPTY_DRAWING,
  finishStroke,
  isDrawingFull,
  MAX_POINT_COUNT,
  SEGMENT_POINT_COUNT,
  undoLastAction,
} from './signatureDrawing';
import { getDistance } from './signaturePad';

function drawStroke(drawing, points) {
  return finishStroke(points.reduce(addPoint, drawing));
}

function getPoints({ strokes }) {
  return strokes.map(({ points }) => points);
}

test.each([1, 31, 32, 33, 56, 100])('a stroke of %d points keeps each once', (pointCount) => {
  const stroke = createLine({ length: (pointCount - 1) * 4 });

  expect(getPoints(drawStroke(EMPTY_DRAWING, stroke))).toEqual([stroke]);
});

test('the live segment of a long stroke stays within its fixed size', () => {
  let drawing = EMPTY_DRAWING;
  for (const point of createLoops(300)) {
    drawing = addPoint(drawing, point);

    expect(drawing.liveStroke.segment.points.length).toBeLessThanOrEqual(SEGMENT_POINT_COUNT);
  }
});

test('a stroke drawn in segments covers the outline that the export draws in one piece', () => {
  const [{ points, path }] = drawStroke(EMPTY_DRAWING, SAMPLE_STROKES.at(-1)).strokes;
  const segmentOutline = parseOutline(path);

  const deviations = parseOutline(createStrokePath(points)).map((position) =>
    Math.min(...segmentOutline.map((other) => getDistance(position, other))),
  );

  expect(path.match(/M/g).length).toBeGreaterThan(5);
  expect(Math.max(...deviations)).toBeLessThan(2.5);
});

test('a dot and a line wind the same way, so overlapping outlines leave no hole', () => {
  const [dotSign, lineSign] = [createLine({ length: 0 }), createLine()].map((stroke) => {
    const outline = parseOutline(createStrokePath(stroke));
    const terms = outline.map(({ x, y }, index) => {
      const previous = outline.at(index - 1);
      return previous.x * y - x * previous.y;
    });
    return Math.sign(terms.reduce((sum, term) => sum + term));
  });

  expect(dotSign).toBe(lineSign);
});

test('a resting finger adds no points', () => {
  const jitter = [0, 0.4, -0.3, 0.6].map((offset) => ({ x: 50 + offset, y: 50, timestampMs: 0 }));

  expect(drawStroke(EMPTY_DRAWING, jitter).pointCount).toBe(1);
});

test('a position that is not finite is ignored', () => {
  const drawing = createLine().reduce(addPoint, EMPTY_DRAWING);

  expect(addPoint(drawing, { x: NaN, y: 10, timestampMs: 0 })).toBe(drawing);
});

test('undo during a stroke removes that stroke', () => {
  const finished = drawStroke(EMPTY_DRAWING, createLine());

  const drawing = undoLastAction(createLine({ y: 200 }).reduce(addPoint, finished));

  expect(drawing).toEqual(finished);
});

test('undo goes back through a clear to the strokes before it', () => {
  const twoStrokes = [createLine(), createLine({ y: 200 })].reduce(drawStroke, EMPTY_DRAWING);

  const drawing = undoLastAction(undoLastAction(clearDrawing(twoStrokes)));

  expect(getPoints(drawing)).toEqual([createLine()]);
});

test('clearing an empty drawing adds nothing to undo', () => {
  expect(clearDrawing(EMPTY_DRAWING).undoStack).toEqual([]);
});

describe('at the point limit', () => {
  const nearlyFullDrawing = { ...EMPTY_DRAWING, pointCount: MAX_POINT_COUNT - 40 };
  const fullDrawing = drawStroke(nearlyFullDrawing, createLoops(50));

  test('the stroke so far is kept', () => {
    expect(getPoints(fullDrawing).map(({ length }) => length)).toEqual([40]);
  });

  test('no new stroke starts', () => {
    expect(drawStroke(fullDrawing, createLine())).toBe(fullDrawing);
  });

  test('undo makes room', () => {
    expect(isDrawingFull(undoLastAction(fullDrawing))).toBe(false);
  });
});
