import type { Stroke } from '@/domain/signature';

type ControlPoint = [x: number, heightAboveBaseline: number];

const ORIGIN = { x: 52, y: 254 };
const SLANT = 0.3;
const SAMPLE_INTERVAL_MS = 8;
const SAMPLES_PER_SPAN = 5;

/** “Ana Reyes”, upright. Each span takes the same time, so the pen is fastest on the long ones. */
// prettier-ignore
const CONTROL_POINTS: ControlPoint[][] = [
  // A
  [[-4, 2], [2, 0], [14, 30], [29, 98], [39, 136], [44, 128], [48, 68], [54, 12], [60, -2]],
  [[0, 46], [8, 48], [38, 54], [66, 62]],
  // na
  [
    [73, 35], [82, 45], [84, 24], [83, 1], [89, 25], [101, 44], [109, 35], [110, 11], [118, 1],
    [130, 15], [142, 37], [157, 45], [144, 40], [135, 20], [139, 2], [152, 14], [161, 42],
    [161, 16], [168, 1], [186, 14],
  ],
  // R
  [[228, 124], [228, 114], [227, 56], [225, -3]],
  [
    [206, 98], [208, 112], [230, 132], [256, 130], [264, 105], [249, 77], [230, 67], [246, 56],
    [263, 18], [279, 1],
    // e
    [298, 12], [313, 33], [309, 46], [299, 35], [300, 11], [314, 1], [329, 18],
    // y
    [338, 44], [338, 18], [344, 2], [357, 14], [365, 44], [367, 4], [366, -46], [354, -72],
    [343, -58], [354, -26], [378, 1],
    // e
    [397, 21], [404, 39], [396, 45], [388, 28], [393, 6], [407, 2], [422, 21],
    // s
    [432, 49], [437, 32], [447, 14], [441, 1], [427, 5], [440, 1], [462, 7], [494, 28],
  ],
];

/** Evaluates the Catmull-Rom spline through `values` at the fractional index `position`. */
function interpolateSpline(values: number[], position: number): number {
  const index = Math.floor(position);
  const t = position - index;
  const [a = 0, b = 0, c = 0, d = 0] = [-1, 0, 1, 2].map(
    (offset) => values[Math.max(0, Math.min(values.length - 1, index + offset))],
  );
  return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
}

function createStroke(controlPoints: ControlPoint[]): Stroke {
  const xValues = controlPoints.map(([x, height]) => ORIGIN.x + x + SLANT * height);
  const yValues = controlPoints.map(([, height]) => ORIGIN.y - height);
  const length = (controlPoints.length - 1) * SAMPLES_PER_SPAN + 1;
  return Array.from({ length }, (_, index) => ({
    x: Number(interpolateSpline(xValues, index / SAMPLES_PER_SPAN).toFixed(1)),
    y: Number(interpolateSpline(yValues, index / SAMPLES_PER_SPAN).toFixed(1)),
    timestampMs: index * SAMPLE_INTERVAL_MS,
  }));
}

export const SAMPLE_STROKES: Stroke[] = CONTROL_POINTS.map(createStroke);
