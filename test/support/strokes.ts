/** The smallest drawing that can be saved. */
export const SHORT_STROKES = [
  [
    { x: 100, y: 250 },
    { x: 102, y: 248 },
    { x: 150, y: 120 },
    { x: 200, y: 250 },
  ],
  [
    { x: 110, y: 200 },
    { x: 220, y: 190 },
  ],
];

/** A horizontal stroke at `speed` logical units a millisecond, with a point every `intervalMs`. */
export function createLine({ y = 100, length = 200, speed = 0.5, intervalMs = 8 } = {}) {
  const pointCount = Math.round(length / speed / intervalMs) + 1;
  return Array.from({ length: pointCount }, (_, index) => ({
    x: 50 + index * speed * intervalMs,
    y,
    timestampMs: index * intervalMs,
  }));
}

/** A stroke that circles the middle of the pad for `pointCount` points. */
export function createLoops(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => ({
    x: 300 + 120 * Math.cos(index / 20),
    y: 180 + 90 * Math.sin(index / 20),
    timestampMs: index * 8,
  }));
}

/** Returns the points that lie on the outline `path`, leaving out its control points. */
export function parseOutline(path) {
  return [...path.matchAll(/Q\S+ \S+ (\S+) ([-\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));
}

export function measureExtent(positions) {
  const xValues = positions.map(({ x }) => x);
  const yValues = positions.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  return { left, right, top, bottom, width: right - left, height: bottom - top };
}
