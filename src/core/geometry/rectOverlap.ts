import type { Point, Rect } from './shapes';

// Coordinates in PDF files are rounded.
const TOLERANCE = 0.01;

export type Overlap = 'inside' | 'outside' | 'crossing';

/** Tells where `rect` lies in relation to `box`. */
export function getOverlap(rect: Rect, box: Rect): Overlap {
  const left = rect.x - box.x;
  const top = rect.y - box.y;
  const right = box.width - left - rect.width;
  const bottom = box.height - top - rect.height;
  if (Math.min(left, top, right, bottom) > -TOLERANCE) {
    return 'inside';
  }
  const overlapWidth = Math.min(left, right) + rect.width;
  const overlapHeight = Math.min(top, bottom) + rect.height;
  return Math.min(overlapWidth, overlapHeight) < TOLERANCE ? 'outside' : 'crossing';
}

/** The result has no area where the rectangles do not meet. */
export function intersectRects(first: Rect, second: Rect): Rect {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return { x, y, width: Math.max(0, right - x), height: Math.max(0, bottom - y) };
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}
