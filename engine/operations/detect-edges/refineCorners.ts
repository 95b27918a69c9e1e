import { maxBy, range } from 'es-toolkit';

import {
  getCenter,
  mapCorners,
  type Quadrilateral,
} from '../../../src/core/geometry/quadrilateral';
import type { Point } from '../../../src/core/geometry/shapes';
import { findEdgePoints, PROBE_COUNT } from './findEdgePoints';
import { createLine, fitLine, getDistanceToLine, intersectSides, type Line } from './Line';

/** An edge point belongs to a line within this fraction of the search radius. */
const INLIER_TOLERANCE = 0.3;

/**
 * Moves each side onto the strongest straight colour step within `searchRadiusPx` of it. A side
 * that is out of view moves to just beyond all that is visible.
 */
export function refineCorners(
  photo: ImageBitmap,
  corners: Quadrilateral,
  searchRadiusPx: number,
  hiddenSideIndexes: number[],
): Quadrilateral {
  const pointsBySide = findEdgePoints(photo, corners, Math.ceil(searchRadiusPx));
  const sides = mapCorners(corners, (start, index) => {
    const end = corners[(index + 1) % 4];
    const line = fitConsensusLine(pointsBySide[index], INLIER_TOLERANCE * searchRadiusPx);
    // A line that misses a corner fits only the straight part of a curled side.
    const reachesCorners =
      line && [start, end].every((corner) => getDistanceToLine(line, corner) <= searchRadiusPx);
    return reachesCorners ? line : createLine(start, end);
  });
  const visibleCorners = intersectSides(sides);
  for (const index of hiddenSideIndexes) {
    const isOppositeHidden = hiddenSideIndexes.includes((index + 2) % 4);
    const direction = estimateDirection(visibleCorners, index, isOppositeHidden);
    const ends: [Point, Point] = [corners[index], corners[(index + 1) % 4]];
    // The page lies to the right of each side.
    const origin = maxBy(ends, ({ x, y }) => x * direction.y - y * direction.x);
    sides[index] = { origin, direction };
  }
  return intersectSides(sides);
}

/** A hidden side is parallel to the opposite one or, without that, square to the other two. */
function estimateDirection(
  corners: Quadrilateral,
  sideIndex: number,
  isOppositeHidden: boolean,
): Point {
  const [start, end, oppositeStart, oppositeEnd] = mapCorners(
    corners,
    (_corner, offset) => corners[(sideIndex + offset) % 4],
  );
  if (!isOppositeHidden) {
    return createLine(oppositeEnd, oppositeStart).direction;
  }
  const axis = createLine(getCenter([oppositeStart, oppositeEnd]), getCenter([start, end]));
  return { x: -axis.direction.y, y: axis.direction.x };
}

/** Ignores the outliers that fingers and print produce. Returns undefined without a majority. */
function fitConsensusLine(points: Point[], tolerancePx: number): Line | undefined {
  const halfCount = Math.floor(points.length / 2);
  const consensusSets = range(halfCount).map((index) => {
    const line = createLine(points[index], points[index + halfCount]);
    return points.filter((point) => getDistanceToLine(line, point) <= tolerancePx);
  });
  const inliers = maxBy(consensusSets, (consensusSet) => consensusSet.length) ?? [];
  return inliers.length >= PROBE_COUNT / 2 ? fitLine(inliers) : undefined;
}
