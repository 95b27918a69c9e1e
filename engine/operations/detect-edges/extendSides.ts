import { maxBy } from 'es-toolkit';

import { mapCorners } from '../../../src/core/geometry/quadrilateral';
import { getIntersectionPosition, type Sides } from './Line';
import { getSupport, type SupportedLine } from './measureSupport';

/** As a fraction of the page's length. A narrower strip is its shadow or a sheet under it. */
const MIN_EXTENSION = 0.08;
const MIN_EDGE_SUPPORT = 0.5;
const MIN_PARALLEL_COSINE = Math.cos((12 * Math.PI) / 180);
/** The frame cuts a page at any angle. */
const MIN_BORDER_COSINE = Math.SQRT1_2;

/**
 * Moves each side that is only an edge within the page out to the one of `lines` where the page
 * ends. A banner, a magnetic stripe, a fold or a shadow can have a clearer edge than the page.
 */
export function extendSides(
  outline: Sides<SupportedLine>,
  lines: SupportedLine[],
): Sides<SupportedLine> {
  const sides: Sides<SupportedLine> = [...outline];
  for (const [index, side] of outline.entries()) {
    const rotatedSides = mapCorners(sides, (_side, offset) => sides[(index + offset) % 4]);
    const outerLines = lines.filter((line) => doesPageReach(line, rotatedSides));
    const previous = rotatedSides[3];
    sides[index] = maxBy(outerLines, (line) => getIntersectionPosition(previous, line)) ?? side;
  }
  return sides;
}

/** Whether `outerLine` is an edge, and both neighbours of the first of `sides` continue up to it. */
function doesPageReach(
  outerLine: SupportedLine,
  [side, next, opposite, previous]: Sides<SupportedLine>,
): boolean {
  const cosine =
    side.direction.x * outerLine.direction.x + side.direction.y * outerLine.direction.y;
  if (cosine < (outerLine.isFrameBorder ? MIN_BORDER_COSINE : MIN_PARALLEL_COSINE)) {
    return false;
  }
  const [start, end] = [previous, next].map((line) => getIntersectionPosition(outerLine, line));
  if (end <= start || !(outerLine.isFrameBorder || hasEdge(outerLine, start, end))) {
    return false;
  }
  return [previous, next].every((neighbor) => {
    const [oppositePosition, position, outerPosition] = [opposite, side, outerLine].map((line) =>
      getIntersectionPosition(neighbor, line),
    );
    const extension = (outerPosition - position) / (position - oppositePosition);
    return extension >= MIN_EXTENSION && hasEdge(neighbor, position, outerPosition);
  });
}

function hasEdge(line: SupportedLine, start: number, end: number): boolean {
  return getSupport(line, start, end) / (end - start) >= MIN_EDGE_SUPPORT;
}
