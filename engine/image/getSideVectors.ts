import { getCrossProduct, type Quadrilateral } from '../../src/core/geometry/quadrilateral';
import type { Point } from '../../src/core/geometry/shapes';

export interface Vector extends Point {
  z: number;
}

/**
 * Returns the sides of the parallelogram in space that projects onto `corners` and starts at
 * `(topLeft.x, topLeft.y, 1)`. With that corner they are the homography from the unit square.
 */
export function getSideVectors(corners: Quadrilateral): { top: Vector; left: Vector } {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;

  // In space the diagonals bisect each other, which fixes the depth of each corner.
  function getSideVector(end: Point, opposite: Point): Vector {
    const depth =
      getCrossProduct(opposite, bottomRight, topLeft) / getCrossProduct(opposite, bottomRight, end);
    return { x: depth * end.x - topLeft.x, y: depth * end.y - topLeft.y, z: depth - 1 };
  }
  return { top: getSideVector(topRight, bottomLeft), left: getSideVector(bottomLeft, topRight) };
}
