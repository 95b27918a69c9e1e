import * as z from 'zod';

import { isConvexAndClockwise, mapCorners, type Quadrilateral } from '../geometry/quadrilateral';
import type { Size } from '../geometry/shapes';

const cornerSchema = z.tuple([z.number(), z.number()]);

/** Four `[x, y]` in fractions of an image's width and height, clockwise from the top-left. */
export const cornersSchema = z.tuple([cornerSchema, cornerSchema, cornerSchema, cornerSchema]);

export type Corner = z.infer<typeof cornerSchema>;
export type Corners = z.infer<typeof cornersSchema>;

export const FULL_FRAME_CORNERS: Corners = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

export function toQuadrilateral(
  corners: Corners,
  { width, height }: Size = { width: 1, height: 1 },
): Quadrilateral {
  return mapCorners(corners, ([x, y]) => ({ x: x * width, y: y * height }));
}

export function toCorners(quadrilateral: Quadrilateral, { width, height }: Size): Corners {
  return mapCorners(quadrilateral, ({ x, y }) => [x / width, y / height]);
}

export function clampCorner([x, y]: Corner): Corner {
  'worklet';
  return [Math.min(Math.max(x, 0), 1), Math.min(Math.max(y, 0), 1)];
}

/** Whether `corners` can be the image of a rectangle that is not mirrored. */
export function isValidOutline(corners: Corners): boolean {
  return isConvexAndClockwise(toQuadrilateral(corners));
}
