import { getStroke } from 'perfect-freehand';

import { createCentreline, type PenSample, type PointRange } from './signatureCentreline';
import type { Position } from './signaturePad';

/** A position in the pad's fixed logical coordinate space, and the time of the touch. */
export interface StrokePoint extends Position {
  timestampMs: number;
}

export type Stroke = StrokePoint[];

/** The pen's width at rest, in logical units. */
export const MAX_PEN_WIDTH = 6.4;
/** Larger than the pen, so that a tap is clearly visible. */
const DOT_RADIUS = 3.8;
const DOT_VERTEX_COUNT = 12;

// With `thinning` 1 the outline's radius is `size` × pressure. The library's own pressure and
// streamline work per event, so they would change the stroke with the screen's refresh rate.
const OUTLINE_OPTIONS = {
  size: MAX_PEN_WIDTH / 2,
  thinning: 1,
  smoothing: 0.4,
  streamline: 0,
  simulatePressure: false,
  last: true,
};

/** True when every point of `stroke` is within `radius` of its first point. */
export function isWithinRadius(stroke: Position[], radius: number): boolean {
  const [first] = stroke;
  return !first || stroke.every(({ x, y }) => Math.hypot(x - first.x, y - first.y) <= radius);
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function createDotOutline({ x, y }: PenSample): number[][] {
  return Array.from({ length: DOT_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DOT_VERTEX_COUNT;
    return [x + DOT_RADIUS * Math.cos(angle), y + DOT_RADIUS * Math.sin(angle)];
  });
}

/** Rounds a polygon: each vertex is the control point of a curve between two edge midpoints. */
function formatOutline(outline: number[][]): string {
  let curves = '';
  let midpoint = '';
  outline.forEach(([x = 0, y = 0], index) => {
    const [nextX = 0, nextY = 0] = outline[(index + 1) % outline.length] ?? [];
    midpoint = `${roundCoordinate((x + nextX) / 2)} ${roundCoordinate((y + nextY) / 2)}`;
    curves += `Q${roundCoordinate(x)} ${roundCoordinate(y)} ${midpoint}`;
  });
  return `M${midpoint}${curves}Z`;
}

/** Returns the stroke's filled SVG outline in absolute coordinates; empty without a valid point. */
export function createStrokePath(points: StrokePoint[], range: PointRange = {}): string {
  // Path data that contains NaN throws in Android's native parser.
  const finitePoints = points.filter(({ x, y, timestampMs }) =>
    Number.isFinite(x + y + timestampMs),
  );
  const centreline = createCentreline(finitePoints, range);
  const [firstSample] = centreline;
  if (!firstSample) return '';
  return formatOutline(
    isWithinRadius(centreline, DOT_RADIUS / 2)
      ? createDotOutline(firstSample)
      : getStroke(centreline, OUTLINE_OPTIONS),
  );
}
