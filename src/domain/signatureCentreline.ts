import type { Stroke } from './signature';
import { getDistance, type Position } from './signaturePad';

/** A position on the pen's track. `pressure` is the fraction of the pen's full width. */
export interface PenSample extends Position {
  pressure: number;
}

/** The indexes of the points to draw. Points outside the range only shape the curve's ends. */
export interface PointRange {
  startIndex?: number;
  /** Exclusive. */
  endIndex?: number;
}

const MIN_PRESSURE = 0.32;
/** The speed, in logical units per millisecond, at which the pen has lost half of its range. */
const HALF_PRESSURE_SPEED = 0.75;
/** Gesture events have no time of their own and arrive in bursts, so speed is an average. */
const SPEED_WINDOW_RADIUS_MS = 24;

/** Points this close together, in logical units, come from a slow finger and carry its tremor. */
const JITTER_RADIUS = 7;
const MAX_JITTER_NEIGHBOURS = 3;

const SAMPLE_SPACING = 3;
/** Bounds the work for one touch event, however far the finger moved. */
const MAX_SAMPLES_PER_CURVE = 6;

/** Averages each point with its close neighbours, in pairs so that both ends stay in position. */
function removeJitter(stroke: Stroke): Stroke {
  return stroke.map((point, index) => {
    let { x, y } = point;
    let count = 1;
    for (let offset = 1; offset <= MAX_JITTER_NEIGHBOURS; offset += 1) {
      const before = stroke[index - offset];
      const after = stroke[index + offset];
      if (!before || !after) break;
      if (Math.max(getDistance(before, point), getDistance(point, after)) > JITTER_RADIUS) break;
      x += before.x + after.x;
      y += before.y + after.y;
      count += 2;
    }
    return { x: x / count, y: y / count, timestampMs: point.timestampMs };
  });
}

/** Adds to each point a pressure derived from the mean speed in a time window around it. */
function addPressure(stroke: Stroke): PenSample[] {
  let totalLength = 0;
  const lengths = stroke.map((point, index) => {
    totalLength += getDistance(stroke[index - 1] ?? point, point);
    return totalLength;
  });
  const getLength = (index: number): number => lengths[index] ?? 0;
  const getTime = (index: number): number => stroke[index]?.timestampMs ?? 0;

  let start = 0;
  let end = 0;
  return stroke.map(({ x, y, timestampMs }, index) => {
    while (start < index && getTime(start + 1) <= timestampMs - SPEED_WINDOW_RADIUS_MS) start += 1;
    while (end < stroke.length - 1 && getTime(end) < timestampMs + SPEED_WINDOW_RADIUS_MS) end += 1;
    const durationMs = Math.max(getTime(end) - getTime(start), SPEED_WINDOW_RADIUS_MS);
    const speed = Math.abs(getLength(end) - getLength(start)) / durationMs;
    return {
      x,
      y,
      pressure: MIN_PRESSURE + (1 - MIN_PRESSURE) / (1 + speed / HALF_PRESSURE_SPEED),
    };
  });
}

function interpolateSample(from: PenSample, to: PenSample, fraction: number): PenSample {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    pressure: from.pressure + (to.pressure - from.pressure) * fraction,
  };
}

/**
 * Samples a quadratic B-spline over `stroke`, from its first point to its last. The spline rounds
 * the corners between the sparse points of a fast finger, and never leaves the points' bounds.
 */
export function createCentreline(stroke: Stroke, range: PointRange): PenSample[] {
  const { startIndex = 0, endIndex = stroke.length } = range;
  const controls = addPressure(removeJitter(stroke));
  const centreline: PenSample[] = [];
  controls.forEach((control, index) => {
    if (index < startIndex || index >= endIndex) return;
    const start = interpolateSample(controls[index - 1] ?? control, control, 0.5);
    const end = interpolateSample(control, controls[index + 1] ?? control, 0.5);
    if (index === startIndex) centreline.push(start);
    const length = getDistance(start, control) + getDistance(control, end);
    const sampleCount = Math.min(Math.ceil(length / SAMPLE_SPACING), MAX_SAMPLES_PER_CURVE);
    for (let step = 1; step <= sampleCount; step += 1) {
      const fraction = step / sampleCount;
      const from = interpolateSample(start, control, fraction);
      const to = interpolateSample(control, end, fraction);
      centreline.push(interpolateSample(from, to, fraction));
    }
  });
  return centreline;
}
