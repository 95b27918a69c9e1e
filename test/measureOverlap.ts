import {
  getCrossProduct,
  getPolygonArea,
  interpolatePoints,
} from '../src/core/geometry/quadrilateral';
import type { Point } from '../src/core/geometry/shapes';
import { FULL_FRAME_CORNERS, toQuadrilateral, type Corners } from '../src/core/scan/corners';

/** Returns the intersection over union of the parts of two outlines that lie in the frame. */
export function measureOverlap(actual: Corners, expected: Corners): number {
  const frame = toQuadrilateral(FULL_FRAME_CORNERS);
  const expectedOutline = toQuadrilateral(expected);
  const actualPolygon = clipPolygon(toQuadrilateral(actual), frame);
  const expectedArea = getPolygonArea(clipPolygon(expectedOutline, frame));
  const intersectionArea = getPolygonArea(clipPolygon(actualPolygon, expectedOutline));
  return intersectionArea / (getPolygonArea(actualPolygon) + expectedArea - intersectionArea);
}

/** Sutherland-Hodgman clipping. `bounds` is convex and clockwise. */
function clipPolygon(polygon: Point[], bounds: Point[]): Point[] {
  let clipped = polygon;
  for (const [index, start] of bounds.entries()) {
    clipped = clipToHalfPlane(clipped, start, bounds[(index + 1) % bounds.length]);
  }
  return clipped;
}

function clipToHalfPlane(polygon: Point[], start: Point, end: Point): Point[] {
  const clipped: Point[] = [];
  for (const [index, point] of polygon.entries()) {
    const next = polygon[(index + 1) % polygon.length];
    const depth = getCrossProduct(start, end, point);
    const nextDepth = getCrossProduct(start, end, next);
    if (depth >= 0) {
      clipped.push(point);
    }
    if (depth * nextDepth < 0) {
      clipped.push(interpolatePoints(point, next, depth / (depth - nextDepth)));
    }
  }
  return clipped;
}
