import { getStroke } from 'perfect-freehand';

/** A position in the pad's fixed logical coordinate space. */
export interface StrokePoint {
  x: number;
  y: number;
  timestampMs: number;
}

export type Stroke = StrokePoint[];

/** Returns the stroke's filled SVG outline in absolute coordinates. */
export function createStrokePath(points: StrokePoint[]): string {
  const outline = getStroke(points, { size: 6, simulatePressure: false, last: true });
  if (outline.length === 0) return '';
  return `M${outline.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}
