import { median } from 'es-toolkit';

import {
  getCenter,
  interpolatePoints,
  type Quadrilateral,
} from '../../../src/core/geometry/quadrilateral';
import type { PlanarImage } from '../../image/downsampleWithoutPrint';

const SIDE_FRACTIONS = [0.1, 0.25, 0.4, 0.6, 0.75, 0.9];
// Fractions of the way from the outline to its centre.
const MARGIN_INSET = 0.06;
const INTERIOR_INSET = 0.7;

/**
 * Returns the luma of the margin relative to the interior's, at most 1. A page's margin is as light
 * as anything on it, whereas a table or a clipboard is darker than the page that lies on it.
 */
export function measureMarginLightness(corners: Quadrilateral, image: PlanarImage): number {
  const marginLuma = getRingLuma(corners, MARGIN_INSET, image);
  const interiorLuma = getRingLuma(corners, INTERIOR_INSET, image);
  return marginLuma < interiorLuma ? marginLuma / interiorLuma : 1;
}

function getRingLuma(corners: Quadrilateral, inset: number, image: PlanarImage): number {
  const center = getCenter(corners);
  const ring = corners.map((corner) => interpolatePoints(corner, center, inset));
  const samples = ring
    .flatMap((start, index) =>
      SIDE_FRACTIONS.map((fraction) => interpolatePoints(start, ring[(index + 1) % 4], fraction)),
    )
    .filter(({ x, y }) => x >= 0 && y >= 0 && x < image.width && y < image.height)
    .map(({ x, y }) => image.luma[Math.floor(y) * image.width + Math.floor(x)]);
  return median(samples);
}
