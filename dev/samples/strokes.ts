import type { Stroke } from '@/domain/signature';

const FRAME_MS = 16;

function createLoopStroke(startX: number): Stroke {
  return Array.from({ length: 80 }, (_, index) => ({
    x: startX + index * 2.6 + 18 * Math.cos(index / 3),
    y: 190 + 40 * Math.sin(index / 3),
    timestampMs: index * FRAME_MS,
  }));
}

export const SAMPLE_STROKES: Stroke[] = [createLoopStroke(70), createLoopStroke(330)];
