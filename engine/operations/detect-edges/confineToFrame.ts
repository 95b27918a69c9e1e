import { maxBy } from 'es-toolkit';

import { getPolygonArea, mapCorners } from '../../../src/core/geometry/quadrilateral';
import {
  clampCorner,
  toQuadrilateral,
  type Corner,
  type Corners,
} from '../../../src/core/scan/corners';

/** Slides each corner that is out of view into it, along the side that keeps more of the page. */
export function confineToFrame(corners: Corners): Corners {
  return mapCorners(corners, (corner, index) => {
    const previous = corners[(index + 3) % 4];
    const next = corners[(index + 1) % 4];
    const opposite = corners[(index + 2) % 4];
    return maxBy([slideIntoFrame(corner, previous), slideIntoFrame(corner, next)], (candidate) =>
      getPolygonArea(toQuadrilateral([previous, candidate, next, opposite])),
    );
  });
}

function slideIntoFrame(corner: Corner, target: Corner): Corner {
  const fractions = clampCorner(corner).map((limit, axis) =>
    limit === corner[axis] ? 0 : (limit - corner[axis]) / (target[axis] - corner[axis]),
  );
  const fraction = Math.min(1, Math.max(0, ...fractions));
  const [x, y] = corner.map((value, axis) => value + fraction * (target[axis] - value));
  return clampCorner([x, y]);
}
