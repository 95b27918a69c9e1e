import * as z from 'zod';

import { getRectCenter } from './rectOverlap';
import { pointSchema, type Point, type Rect } from './shapes';

/** A rectangle that is then rotated clockwise about its centre. */
export const rotatedBoxSchema = pointSchema.extend({
  width: z.number().positive(),
  height: z.number().positive(),
  rotationDeg: z.number().default(0),
});

export type RotatedBox = z.infer<typeof rotatedBoxSchema>;

/** Rotates about the origin: clockwise where y points down. */
export function rotatePoint({ x, y }: Point, rotationDeg: number): Point {
  'worklet';
  const radians = (rotationDeg * Math.PI) / 180;
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

/** Returns the position of `point` from the centre of `box`, along the box's own axes. */
export function toBoxPoint(box: RotatedBox, point: Point): Point {
  'worklet';
  const center = getRectCenter(box);
  return rotatePoint({ x: point.x - center.x, y: point.y - center.y }, -box.rotationDeg);
}

export function isPointInBox(box: RotatedBox, point: Point, margin: number): boolean {
  'worklet';
  const { x, y } = toBoxPoint(box, point);
  return Math.abs(x) <= box.width / 2 + margin && Math.abs(y) <= box.height / 2 + margin;
}

export function getBoundingRect(box: RotatedBox): Rect {
  const axis = rotatePoint({ x: 1, y: 0 }, box.rotationDeg);
  const width = Math.abs(box.width * axis.x) + Math.abs(box.height * axis.y);
  const height = Math.abs(box.width * axis.y) + Math.abs(box.height * axis.x);
  const center = getRectCenter(box);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Returns `box` with its size multiplied by `scale` and its centre at `center`. */
export function placeBox(box: RotatedBox, center: Point, scale: number): RotatedBox {
  'worklet';
  const width = box.width * scale;
  const height = box.height * scale;
  const { rotationDeg } = box;
  return { x: center.x - width / 2, y: center.y - height / 2, width, height, rotationDeg };
}

/** Maps any angle into the range from 0 up to 360. */
export function normalizeDegrees(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}
