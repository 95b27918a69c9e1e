import type { BoxAnnotation } from '../entities/Annotation';
import { getRectCenter } from '../geometry/rectOverlap';
import { normalizeDegrees, placeBox, type RotatedBox } from '../geometry/rotatedBox';
import type { Point, Rect, Size } from '../geometry/shapes';

const MIN_BOX_LENGTH = 12;
const SNAP_ANGLE_DEG = 4;
const LETTER_WIDTH = 612;

export interface BoxChange {
  offset?: Point;
  scale?: number;
  angleDeg?: number;
}

/** Moves, scales and rotates a box. Its centre stays on the page, and its size within reach. */
export function changeBox(box: RotatedBox, change: BoxChange, pageSize: Size): RotatedBox {
  'worklet';
  const { offset = { x: 0, y: 0 }, scale = 1, angleDeg = 0 } = change;
  const { x, y } = getRectCenter(box);
  const center = {
    x: Math.min(Math.max(x + offset.x, 0), pageSize.width),
    y: Math.min(Math.max(y + offset.y, 0), pageSize.height),
  };
  const length = Math.max(box.width, box.height);
  const minScale = Math.min(1, MIN_BOX_LENGTH / length);
  const maxScale = Math.max(1, Math.max(pageSize.width, pageSize.height) / length);
  return {
    ...placeBox(box, center, Math.min(Math.max(scale, minScale), maxScale)),
    rotationDeg: normalizeDegrees(box.rotationDeg + angleDeg),
  };
}

/** Straightens a box that is nearly at a right angle, as a pinch to resize leaves it. */
export function snapRotation(box: RotatedBox): RotatedBox {
  'worklet';
  const rightAngleDeg = Math.round(box.rotationDeg / 90) * 90;
  const isNear = Math.abs(box.rotationDeg - rightAngleDeg) <= SNAP_ANGLE_DEG;
  return isNear ? { ...box, rotationDeg: normalizeDegrees(rightAngleDeg) } : box;
}

/** Gives an annotation a new box. A text's size follows the box's. */
export function applyBox(annotation: BoxAnnotation, box: RotatedBox): BoxAnnotation {
  if (annotation.kind === 'signature') {
    return { ...annotation, ...box };
  }
  return { ...annotation, ...box, fontSize: annotation.fontSize * (box.width / annotation.width) };
}

/** Shifts a rectangle until it lies on the page, or at least its top-left corner does. */
export function shiftOntoPage(rect: Rect, pageSize: Size): Rect {
  return {
    ...rect,
    x: Math.max(0, Math.min(rect.x, pageSize.width - rect.width)),
    y: Math.max(0, Math.min(rect.y, pageSize.height - rect.height)),
  };
}

/** Returns the factor for pen and text sizes that keeps them visible on a poster or a photo. */
export function getPageScale({ width, height }: Size): number {
  return Math.max(1, Math.floor(Math.min(width, height) / LETTER_WIDTH));
}
