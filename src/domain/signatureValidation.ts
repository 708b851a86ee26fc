import { isWithinRadius, type Stroke } from './signature';

export type SignatureError = 'empty' | 'onlyDots' | 'oneStroke';

const MIN_STROKE_COUNT = 2;
/** A tap slides a little; a stroke that stays this close to its start is still a dot. */
const MAX_DOT_RADIUS = 12;

/** Returns why `strokes` cannot be saved as a signature, or null when they can. */
export function validateSignature(strokes: Stroke[]): SignatureError | null {
  if (strokes.length === 0) return 'empty';
  if (strokes.every((stroke) => isWithinRadius(stroke, MAX_DOT_RADIUS))) return 'onlyDots';
  return strokes.length < MIN_STROKE_COUNT ? 'oneStroke' : null;
}
