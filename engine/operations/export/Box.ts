import type { Point, Rect } from '../../../src/core/geometry/shapes';

export interface Interval {
  left: number;
  right: number;
}

/** A rectangle by its edges, which is what layout analysis compares. `top` is less than `bottom`. */
export interface Box extends Interval {
  top: number;
  bottom: number;
}

export function toBox({ x, y, width, height }: Rect): Box {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

export function uniteBoxes(boxes: Box[]): Box {
  const union = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    union.left = Math.min(union.left, box.left);
    union.top = Math.min(union.top, box.top);
    union.right = Math.max(union.right, box.right);
    union.bottom = Math.max(union.bottom, box.bottom);
  }
  return union;
}

export function getWidth({ left, right }: Interval): number {
  return right - left;
}

export function getHeight({ top, bottom }: Box): number {
  return bottom - top;
}

export function getCenter({ left, top, right, bottom }: Box): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function containsCenter(outer: Box, inner: Box): boolean {
  const { x, y } = getCenter(inner);
  return x >= outer.left && x <= outer.right && y >= outer.top && y <= outer.bottom;
}

/** A negative result is the distance between the intervals. */
export function getHorizontalOverlap(first: Interval, second: Interval): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** A negative result is the distance between the boxes. */
export function getVerticalOverlap(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

/** Returns what `intervals` leave uncovered, from left to right. The first and last are unbounded. */
export function listGaps(intervals: Interval[]): Interval[] {
  const gaps: Interval[] = [];
  let left = -Infinity;
  for (const interval of [...intervals].sort((first, second) => first.left - second.left)) {
    if (interval.left > left) {
      gaps.push({ left, right: interval.left });
    }
    left = Math.max(left, interval.right);
  }
  return [...gaps, { left, right: Infinity }];
}
