/** A cost is a weighted distance in points between printed text (`box`) and a widget (`rect`). */
import { isOnSameRow } from '../../../../src/core/forms/sortInReadingOrder';
import { getRectCenter } from '../../../../src/core/geometry/rectOverlap';
import type { Rect } from '../../../../src/core/geometry/shapes';

export const MAX_LEFT_COST = 9;
const LEFT_WEIGHT = 0.15;
const RIGHT_WEIGHT = 0.25;
const MISALIGNMENT_WEIGHT = 0.05;
const MAX_RIGHT_GAP_PT = 36;
const MAX_BELOW_GAP_PT = 8;

/** Leaders and table rows put a label far to the left, so this cost only nears MAX_LEFT_COST. */
export function getLeftCost(box: Rect, rect: Rect): number {
  if (box.x >= rect.x || !isOnSameRow(box, rect)) {
    return Infinity;
  }
  const weightedGap = Math.max(0, rect.x - (box.x + box.width)) * LEFT_WEIGHT;
  return (MAX_LEFT_COST * weightedGap) / (MAX_LEFT_COST + weightedGap);
}

export function getRightCost(box: Rect, rect: Rect): number {
  const gap = box.x - (rect.x + rect.width);
  const isBeside = box.x >= rect.x && gap <= MAX_RIGHT_GAP_PT && isOnSameRow(box, rect);
  return isBeside ? Math.max(0, gap) * RIGHT_WEIGHT : Infinity;
}

/** Includes a caption that is printed inside the upper half of the widget. */
export function getAboveCost(box: Rect, rect: Rect): number {
  const isAbove = getRectCenter(box).y < getRectCenter(rect).y;
  const gap = Math.max(0, rect.y - (box.y + box.height));
  return isAbove ? gap + getMisalignmentCost(box, rect) : Infinity;
}

export function getBelowCost(box: Rect, rect: Rect): number {
  const isBelow = getRectCenter(box).y >= getRectCenter(rect).y;
  const gap = Math.max(0, box.y - (rect.y + rect.height));
  return isBelow && gap <= MAX_BELOW_GAP_PT ? gap + getMisalignmentCost(box, rect) : Infinity;
}

/** A caption shares the widget's left edge or its centre. */
function getMisalignmentCost(box: Rect, rect: Rect): number {
  if (box.x >= rect.x + rect.width || box.x + box.width <= rect.x) {
    return Infinity;
  }
  const edgeOffset = Math.abs(box.x - rect.x);
  const centerOffset = Math.abs(getRectCenter(box).x - getRectCenter(rect).x);
  return Math.min(edgeOffset, centerOffset) * MISALIGNMENT_WEIGHT;
}
