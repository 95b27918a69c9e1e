import { range } from 'es-toolkit';

import {
  getDistance,
  mapCorners,
  type Quadrilateral,
} from '../../../src/core/geometry/quadrilateral';
import type { Point } from '../../../src/core/geometry/shapes';
import type { EdgeMap } from './findEdges';
import { createLine, getLinePoint, intersectSides, type Line } from './Line';
import { findSignedStep, MAX_OFFSET_PX } from './measureSupport';

const MAX_GAP_PX = 3;
/** A trace that ends this near a corner, as a fraction of the side, has followed the page. */
const CORNER_ZONE = 0.06;

/** Moves the ends of each side out to where a curled edge ends, so that the crop cuts no print. */
export function encloseCurledSides(corners: Quadrilateral, edges: EdgeMap): Quadrilateral {
  return intersectSides(
    mapCorners(corners, (start, index) => encloseSide(start, corners[(index + 1) % 4], edges)),
  );
}

function encloseSide(start: Point, end: Point, edges: EdgeMap): Line {
  const side = createLine(start, end);
  const length = Math.round(getDistance(start, end));
  const middle = Math.round(length / 2);
  const margin = Math.round(CORNER_ZONE * length);
  const [startOffset, endOffset] = [range(middle, margin, -1), range(middle, length - margin)]
    .map((positions) => traceEdge(side, positions, edges))
    .map((offset) => (offset < -MAX_OFFSET_PX ? offset : 0));
  return createLine(
    getLinePoint(side, margin, startOffset),
    getLinePoint(side, length - margin, endOffset),
  );
}

/** Returns the edge's offset from `side` at the last of `positions`, or 0 if it breaks off. */
function traceEdge(side: Line, positions: number[], edges: EdgeMap): number {
  let offset = 0;
  let gapLength = 1;
  for (const position of positions) {
    let bestStrength = 0;
    for (const candidate of range(offset - 1 - gapLength, offset + 2 + gapLength)) {
      const probe = { origin: getLinePoint(side, position, candidate), direction: side.direction };
      const strength = Math.abs(findSignedStep(probe, 0, edges, 0));
      if (strength > bestStrength) {
        bestStrength = strength;
        offset = candidate;
      }
    }
    gapLength = bestStrength > 0 ? 0 : gapLength + 1;
    if (gapLength > MAX_GAP_PX) {
      return 0;
    }
  }
  return offset;
}
