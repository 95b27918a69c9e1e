import type { Margins } from '../../core/geometry/cropArea';
import type { Point, Rect } from '../../core/geometry/shapes';

/** Keeps opposite handles apart. A typed size can be smaller. */
const MIN_DRAGGED_LENGTH = 24;

export type Edge = keyof Margins;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(value, max));
}

/** Moves the given edges of `frame` within `limits` or, without edges, all of it. */
export function dragFrame(frame: Rect, edges: Edge[], translation: Point, limits: Rect): Rect {
  'worklet';
  const minX = limits.x - frame.x;
  const minY = limits.y - frame.y;
  const maxX = minX + limits.width - frame.width;
  const maxY = minY + limits.height - frame.height;
  if (edges.length === 0) {
    const x = frame.x + clampValue(translation.x, minX, maxX);
    return { ...frame, x, y: frame.y + clampValue(translation.y, minY, maxY) };
  }
  const spareWidth = Math.max(0, frame.width - MIN_DRAGGED_LENGTH);
  const spareHeight = Math.max(0, frame.height - MIN_DRAGGED_LENGTH);
  const left = edges.includes('left') ? clampValue(translation.x, minX, spareWidth) : 0;
  const top = edges.includes('top') ? clampValue(translation.y, minY, spareHeight) : 0;
  const right = edges.includes('right') ? clampValue(translation.x, -spareWidth, maxX) : 0;
  const bottom = edges.includes('bottom') ? clampValue(translation.y, -spareHeight, maxY) : 0;
  return {
    x: frame.x + left,
    y: frame.y + top,
    width: frame.width - left + right,
    height: frame.height - top + bottom,
  };
}
