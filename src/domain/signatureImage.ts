import { createStrokePath, type Stroke } from './signature';

const CROP_MARGIN = 12;

export interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns the rectangle around `strokes`, with a margin that covers the pen's width. */
export function getSignatureBounds(strokes: Stroke[]): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of strokes.flat()) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return {
    x: left - CROP_MARGIN,
    y: top - CROP_MARGIN,
    width: right - left + 2 * CROP_MARGIN,
    height: bottom - top + 2 * CROP_MARGIN,
  };
}

/** Returns SVG markup cropped to `strokes` and filled with the current text colour. */
export function createSignatureSvg(strokes: Stroke[]): string {
  const { x, y, width, height } = getSignatureBounds(strokes);
  const paths = strokes.map((stroke) => `<path d="${createStrokePath(stroke)}"/>`).join('');
  return `<svg viewBox="${x} ${y} ${width} ${height}" preserveAspectRatio="xMinYMid meet" fill="currentColor">${paths}</svg>`;
}
