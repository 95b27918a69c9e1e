import { clamp } from 'es-toolkit';

import { mapCorners, type Quadrilateral } from '../../src/core/geometry/quadrilateral';
import type { Size } from '../../src/core/geometry/shapes';
import { getSideVectors, type Vector } from './getSideVectors';

// Focal lengths in image diagonals. A phone's main camera is a 26 mm lens on a 43 mm diagonal.
const TYPICAL_FOCAL_LENGTH = 0.65;
const MIN_FOCAL_LENGTH = 0.5;
const MAX_FOCAL_LENGTH = 1.3;
/** The product of the two sides' depth changes at which measurement and prior weigh the same. */
const FOCAL_LENGTH_PRIOR_WEIGHT = 0.02;

interface PageShape {
  /** The first side's true length divided by the second side's. */
  aspectRatio: number;
  /** The absolute cosine of the true corner angle: 0 for a rectangle. */
  skew: number;
}

/**
 * Returns the shape of the parallelogram in space that a pinhole camera projects onto `corners`.
 * The focal length is the one that makes the corner square. It is undetermined where two sides are
 * parallel in the image, so the estimate falls back smoothly on a typical lens.
 */
export function estimatePageShape(corners: Quadrilateral, { width, height }: Size): PageShape {
  const diagonal = Math.hypot(width, height);
  const { top, left } = getSideVectors(
    mapCorners(corners, ({ x, y }) => ({
      x: (x - width / 2) / diagonal,
      y: (y - height / 2) / diagonal,
    })),
  );

  const planarProduct = top.x * left.x + top.y * left.y;
  const depthProduct = top.z * left.z;
  const squaredFocalLength = clamp(
    ((FOCAL_LENGTH_PRIOR_WEIGHT * TYPICAL_FOCAL_LENGTH) ** 2 - planarProduct * depthProduct) /
      (FOCAL_LENGTH_PRIOR_WEIGHT ** 2 + depthProduct ** 2),
    MIN_FOCAL_LENGTH ** 2,
    MAX_FOCAL_LENGTH ** 2,
  );
  const getLength = ({ x, y, z }: Vector): number =>
    Math.sqrt(x * x + y * y + squaredFocalLength * z * z);
  const dotProduct = planarProduct + squaredFocalLength * depthProduct;
  return {
    aspectRatio: getLength(top) / getLength(left),
    skew: Math.abs(dotProduct) / (getLength(top) * getLength(left)),
  };
}
