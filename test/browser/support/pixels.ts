import { PNG } from 'pngjs';

const MAX_STROKE_CHANNEL = 80;

/** Describes a PNG of dark strokes: its size, its colours by frequency, and the box around them. */
export function analyzePng(buffer) {
  const { width, height, data } = PNG.sync.read(buffer);
  const colorCounts = new Map();
  const strokeBounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

  for (let index = 0; index < width * height; index += 1) {
    const pixel = data.subarray(4 * index, 4 * index + 4);
    const color = `#${pixel.toString('hex').toUpperCase()}`;
    colorCounts.set(color, (colorCounts.get(color) ?? 0) + 1);
    if (Math.max(...pixel.subarray(0, 3)) > MAX_STROKE_CHANNEL) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    strokeBounds.left = Math.min(strokeBounds.left, x);
    strokeBounds.top = Math.min(strokeBounds.top, y);
    strokeBounds.right = Math.max(strokeBounds.right, x + 1);
    strokeBounds.bottom = Math.max(strokeBounds.bottom, y + 1);
  }

  const colors = [...colorCounts]
    .map(([color, count]) => ({ color, count }))
    .sort((a, b) => b.count - a.count);
  return { width, height, colors, strokeBounds };
}
