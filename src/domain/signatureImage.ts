import { createStrokePath, MAX_PEN_WIDTH, type Stroke } from './signature';
import { fitSize, type Position, type Size } from './signaturePad';

const CROP_MARGIN = Math.ceil(MAX_PEN_WIDTH);
/** More than 300 pixels an inch in the PDF's signature box. */
const MAX_PNG_SIZE: Size = { width: 1200, height: 480 };

export type Bounds = Position & Size;

interface CaptureSizes {
  viewSize: Size;
  pixelSize: Size;
}

/** Returns the whole-unit rectangle around `strokes`, with a margin that covers the pen's width. */
export function getSignatureBounds(strokes: Stroke[]): Bounds {
  const points = strokes.flat();
  const origin = points[0] ?? { x: 0, y: 0 };
  let [left, top, right, bottom] = [origin.x, origin.y, origin.x, origin.y];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return {
    x: Math.floor(left) - CROP_MARGIN,
    y: Math.floor(top) - CROP_MARGIN,
    width: Math.ceil(right) - Math.floor(left) + 2 * CROP_MARGIN,
    height: Math.ceil(bottom) - Math.floor(top) + 2 * CROP_MARGIN,
  };
}

/**
 * Returns the size of the view that is captured for a signature with `bounds`, and of its PNG.
 * The view has a whole number of points and the PNG has exactly its pixels, so none is resampled.
 */
export function getCaptureSizes(bounds: Bounds, pixelRatio: number): CaptureSizes {
  const fittedSize = fitSize(bounds, MAX_PNG_SIZE);
  const width = Math.round(fittedSize.width / pixelRatio);
  const height = Math.round(fittedSize.height / pixelRatio);
  return {
    viewSize: { width, height },
    pixelSize: { width: Math.round(width * pixelRatio), height: Math.round(height * pixelRatio) },
  };
}

export function formatViewBox({ x, y, width, height }: Bounds): string {
  return `${x} ${y} ${width} ${height}`;
}

/** Returns SVG markup cropped to `strokes` and filled with the current text colour. */
export function createSignatureSvg(strokes: Stroke[]): string {
  const viewBox = formatViewBox(getSignatureBounds(strokes));
  const paths = strokes.map((stroke) => `<path d="${createStrokePath(stroke)}"/>`).join('');
  return `<svg viewBox="${viewBox}" preserveAspectRatio="xMinYMid meet" fill="currentColor">${paths}</svg>`;
}
