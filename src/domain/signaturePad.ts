export interface Position {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The logical coordinate space of every stroke, whatever the pad's size on screen. */
export const PAD_SIZE: Size = { width: 600, height: 375 };

/** `sideways` is the pad turned a quarter turn clockwise on a screen that stays in portrait. */
export type PadOrientation = 'upright' | 'sideways';

export function getDistance(from: Position, to: Position): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns the largest size with the proportions of `size` that fits in `container`. */
export function fitSize(size: Size, container: Size): Size {
  const scale = Math.min(container.width / size.width, container.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export function orientSize(size: Size, orientation: PadOrientation): Size {
  return orientation === 'sideways' ? { width: size.height, height: size.width } : size;
}

/** Maps `touch`, relative to a pad view of `viewSize`, into the logical coordinate space. */
export function toPadPosition(
  touch: Position,
  viewSize: Size,
  orientation: PadOrientation,
): Position {
  const scale = PAD_SIZE.width / orientSize(viewSize, orientation).width;
  return orientation === 'sideways'
    ? { x: touch.y * scale, y: (viewSize.width - touch.x) * scale }
    : { x: touch.x * scale, y: touch.y * scale };
}

export function isOnPad({ x, y }: Position): boolean {
  return x >= 0 && x <= PAD_SIZE.width && y >= 0 && y <= PAD_SIZE.height;
}

/** Returns where the line from `inside` to `outside` crosses the pad's edge. */
export function findEdgeCrossing(inside: Position, outside: Position): Position {
  function getFraction(from: number, to: number, limit: number): number {
    const edge = Math.max(0, Math.min(limit, to));
    return edge === to ? 1 : (edge - from) / (to - from);
  }
  const fraction = Math.min(
    getFraction(inside.x, outside.x, PAD_SIZE.width),
    getFraction(inside.y, outside.y, PAD_SIZE.height),
  );
  return {
    x: inside.x + (outside.x - inside.x) * fraction,
    y: inside.y + (outside.y - inside.y) * fraction,
  };
}
