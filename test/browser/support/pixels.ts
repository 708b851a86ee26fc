import { PNG } from 'pngjs';

const MAX_INK_CHANNEL = 80;

/** Describes a PNG of dark ink: its size, its colours by frequency, and the box around the ink. */
export function analyzePng(buffer) {
  const { width, height, data } = PNG.sync.read(buffer);
  const colorCounts = new Map();
  const ink = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

  for (let index = 0; index < width * height; index += 1) {
    const pixel = data.subarray(4 * index, 4 * index + 4);
    const color = `#${pixel.toString('hex').toUpperCase()}`;
    colorCounts.set(color, (colorCounts.get(color) ?? 0) + 1);
    if (Math.max(...pixel.subarray(0, 3)) > MAX_INK_CHANNEL) continue;
    const [x, y] = [index % width, Math.floor(index / width)];
    ink.left = Math.min(ink.left, x);
    ink.top = Math.min(ink.top, y);
    ink.right = Math.max(ink.right, x + 1);
    ink.bottom = Math.max(ink.bottom, y + 1);
  }

  const colors = [...colorCounts]
    .map(([color, count]) => ({ color, count }))
    .sort((a, b) => b.count - a.count);
  return { width, height, colors, ink };
}
