import { createStrokePath, roundCoordinate, type Stroke, type StrokePoint } from './signature';
import { findEdgeCrossing, getDistance, isOnPad } from './signaturePad';

export const MAX_POINT_COUNT = 20_000;
/** A touch move recomputes the outline of at most this many points. */
export const SEGMENT_POINT_COUNT = 32;
/** Consecutive segments share this many points and meet in their middle, so no seam shows. */
const OVERLAP_POINT_COUNT = 8;
const SEAM_OFFSET = OVERLAP_POINT_COUNT / 2;
/** A shorter move, in logical units, is the jitter of a resting finger. */
const MIN_POINT_DISTANCE = 1.5;

export interface DrawnStroke {
  points: Stroke;
  path: string;
}

/** The stroke under the finger. Its points are `earlierPoints` followed by `segment.points`. */
interface LiveStroke {
  earlierPoints: Stroke;
  /** The outlines of the completed segments, which never change. */
  earlierPaths: string[];
  segment: DrawnStroke;
}

export interface Drawing {
  strokes: DrawnStroke[];
  liveStroke: LiveStroke | null;
  /** Includes the live stroke's points. */
  pointCount: number;
  /** The value of `strokes` before each stroke and each clear, oldest first. */
  undoStack: DrawnStroke[][];
}

export const EMPTY_DRAWING: Drawing = {
  strokes: [],
  liveStroke: null,
  pointCount: 0,
  undoStack: [],
};

const EMPTY_LIVE_STROKE: LiveStroke = {
  earlierPoints: [],
  earlierPaths: [],
  segment: { points: [], path: '' },
};

export function isDrawingFull(drawing: Drawing): boolean {
  return drawing.pointCount >= MAX_POINT_COUNT;
}

function extendLiveStroke(liveStroke: LiveStroke, point: StrokePoint): LiveStroke {
  const { earlierPoints, earlierPaths } = liveStroke;
  const points = [...liveStroke.segment.points, point];
  const startIndex = earlierPaths.length === 0 ? 0 : SEAM_OFFSET;
  if (points.length < SEGMENT_POINT_COUNT) {
    return { ...liveStroke, segment: { points, path: createStrokePath(points, { startIndex }) } };
  }

  const endIndex = points.length - SEAM_OFFSET;
  const overlap = points.slice(-OVERLAP_POINT_COUNT);
  return {
    earlierPoints: [...earlierPoints, ...points.slice(0, -OVERLAP_POINT_COUNT)],
    earlierPaths: [...earlierPaths, createStrokePath(points, { startIndex, endIndex })],
    segment: { points: overlap, path: createStrokePath(overlap, { startIndex: SEAM_OFFSET }) },
  };
}

function appendPoint(drawing: Drawing, { x, y, timestampMs }: StrokePoint): Drawing {
  const point = { x: roundCoordinate(x), y: roundCoordinate(y), timestampMs };
  const liveStroke = extendLiveStroke(drawing.liveStroke ?? EMPTY_LIVE_STROKE, point);
  return { ...drawing, liveStroke, pointCount: drawing.pointCount + 1 };
}

/**
 * Extends the live stroke, or starts one. As on paper, a stroke ends at the pad's edge, and another
 * starts where the finger returns. A full drawing takes no more points.
 */
export function addPoint(drawing: Drawing, point: StrokePoint): Drawing {
  if (isDrawingFull(drawing)) return finishStroke(drawing);
  if (!Number.isFinite(point.x + point.y)) return drawing;

  const lastPoint = drawing.liveStroke?.segment.points.at(-1);
  if (!lastPoint) return isOnPad(point) ? appendPoint(drawing, point) : drawing;
  if (!isOnPad(point)) {
    return finishStroke(appendPoint(drawing, { ...point, ...findEdgeCrossing(lastPoint, point) }));
  }
  return getDistance(lastPoint, point) < MIN_POINT_DISTANCE ? drawing : appendPoint(drawing, point);
}

/** Keeps the segments' outlines, so lifting the finger recomputes nothing and changes no outline. */
export function finishStroke(drawing: Drawing): Drawing {
  const { strokes, liveStroke, undoStack } = drawing;
  if (!liveStroke) return drawing;

  const { earlierPoints, earlierPaths, segment } = liveStroke;
  const stroke = {
    points: [...earlierPoints, ...segment.points],
    path: [...earlierPaths, segment.path].join(''),
  };
  return {
    ...drawing,
    strokes: [...strokes, stroke],
    liveStroke: null,
    undoStack: [...undoStack, strokes],
  };
}

export function clearDrawing(drawing: Drawing): Drawing {
  const { strokes, undoStack } = finishStroke(drawing);
  return strokes.length === 0 ? drawing : { ...EMPTY_DRAWING, undoStack: [...undoStack, strokes] };
}

/** Reverts the last stroke or the last clear. */
export function undoLastAction(drawing: Drawing): Drawing {
  const { undoStack } = finishStroke(drawing);
  const strokes = undoStack.at(-1);
  if (!strokes) return drawing;
  const pointCount = strokes.reduce((count, { points }) => count + points.length, 0);
  return { strokes, liveStroke: null, pointCount, undoStack: undoStack.slice(0, -1) };
}
