import { memoize } from 'es-toolkit';

import {
  getPolygonArea,
  mapCorners,
  type Quadrilateral,
} from '../../../src/core/geometry/quadrilateral';
import type { Point, Size } from '../../../src/core/geometry/shapes';
import { estimatePageShape } from '../../image/estimatePageShape';
import { getIntersectionPosition, getLinePoint, getTurnSine, type Sides } from './Line';
import { getSupport, type SupportedLine } from './measureSupport';

const MIN_CORNER_SINE = Math.sin(Math.PI / 4);
/** How far a corner may lie outside the frame, as a fraction of the frame. */
const MAX_CORNER_OVERHANG = 0.2;
const MIN_SIDE_LENGTH_PX = 24;
const MIN_SIDE_SUPPORT = 0.2;
const MIN_MEAN_SUPPORT = 0.42;
const MIN_MEAN_SUPPORT_WHEN_CUT = 0.6;
const MIN_AREA_FRACTION = 0.04;
const MAX_SKEW = 0.25;
/** A side adds to the score where its support per pixel exceeds this. */
const BREAK_EVEN_SUPPORT = 0.4;
// A document's edge ends at its corner, whereas a table's or a tile's edge runs on.
const OVERSHOOT_LENGTH_PX = 16;

export interface Candidate {
  corners: Quadrilateral;
  sides: Sides<SupportedLine>;
  edgeScore: number;
  /** The mean support along the outline, from 0 to 1. */
  meanSupport: number;
}

/** A clockwise turn from one line onto another. */
interface Corner {
  point: Point;
  exitLineIndex: number;
  entryPosition: number;
  exitPosition: number;
  overshoot: number;
}

/** Returns every quadrilateral of `lines` that could be a photographed rectangle. */
export function findQuadrilaterals(lines: SupportedLine[], size: Size): Candidate[] {
  const cornerTable = lines.map((line) =>
    lines.map((exitLine, exitLineIndex) => createCorner(line, exitLine, exitLineIndex, size)),
  );
  const cornersByLine = cornerTable.map((row) => row.filter((corner) => corner !== undefined));

  function hasSide(start: Corner, end: Corner): boolean {
    const length = end.entryPosition - start.exitPosition;
    return (
      length >= MIN_SIDE_LENGTH_PX && getSideSupport(lines, start, end) >= MIN_SIDE_SUPPORT * length
    );
  }

  const getNextCorners = memoize((start: Corner) =>
    cornersByLine[start.exitLineIndex].filter((end) => hasSide(start, end)),
  );

  const candidates: Candidate[] = [];
  for (const [lastLineIndex, firstCorners] of cornersByLine.entries()) {
    // Each outline is visited once: when it ends on its line with the highest index.
    const precedesLastLine = (corner: Corner): boolean => corner.exitLineIndex < lastLineIndex;
    for (const first of firstCorners.filter(precedesLastLine)) {
      for (const second of getNextCorners(first).filter(precedesLastLine)) {
        for (const third of getNextCorners(second).filter(precedesLastLine)) {
          const fourth = cornerTable[third.exitLineIndex][lastLineIndex];
          if (fourth && hasSide(third, fourth) && hasSide(fourth, first)) {
            candidates.push(scoreOutline(lines, [first, second, third, fourth]));
          }
        }
      }
    }
  }
  return candidates.filter((candidate) => isPlausible(candidate, size));
}

function isPlausible({ corners, sides, meanSupport }: Candidate, size: Size): boolean {
  const borders = sides.filter((side) => side.isFrameBorder);
  // A long receipt can leave the frame at the top and the bottom. Two horizontal edges alone are
  // more often the header and the footer of a page that fills the frame.
  const isVerticalStrip = borders.every(
    ({ direction }) => Math.abs(direction.x) > Math.abs(direction.y),
  );
  // The frame cuts a page at any angle, so the visible sides have to be all the clearer.
  const isCut = borders.length > 0;
  return (
    (borders.length <= 1 || isVerticalStrip) &&
    meanSupport >= (isCut ? MIN_MEAN_SUPPORT_WHEN_CUT : MIN_MEAN_SUPPORT) &&
    getPolygonArea(corners) >= MIN_AREA_FRACTION * size.width * size.height &&
    (isCut || estimatePageShape(corners, size).skew <= MAX_SKEW)
  );
}

function createCorner(
  entryLine: SupportedLine,
  exitLine: SupportedLine,
  exitLineIndex: number,
  { width, height }: Size,
): Corner | undefined {
  if (getTurnSine(entryLine, exitLine) < MIN_CORNER_SINE) {
    return undefined;
  }
  const entryPosition = getIntersectionPosition(entryLine, exitLine);
  const point = getLinePoint(entryLine, entryPosition);
  const overhang =
    Math.max(Math.abs(point.x / width - 0.5), Math.abs(point.y / height - 0.5)) - 0.5;
  if (overhang > MAX_CORNER_OVERHANG) {
    return undefined;
  }
  const exitPosition = getIntersectionPosition(exitLine, entryLine);
  const overshoot =
    getSupport(entryLine, entryPosition, entryPosition + OVERSHOOT_LENGTH_PX) +
    getSupport(exitLine, exitPosition - OVERSHOOT_LENGTH_PX, exitPosition);
  return { point, exitLineIndex, entryPosition, exitPosition, overshoot };
}

function getSideSupport(lines: SupportedLine[], start: Corner, end: Corner): number {
  return getSupport(lines[start.exitLineIndex], start.exitPosition, end.entryPosition);
}

function scoreOutline(
  lines: SupportedLine[],
  corners: [Corner, Corner, Corner, Corner],
): Candidate {
  let support = 0;
  let perimeter = 0;
  let overshoot = 0;
  for (const [index, start] of corners.entries()) {
    const end = corners[(index + 1) % 4];
    support += getSideSupport(lines, start, end);
    perimeter += end.entryPosition - start.exitPosition;
    overshoot += start.overshoot;
  }
  return {
    corners: mapCorners(corners, (corner) => corner.point),
    sides: mapCorners(corners, (corner) => lines[corner.exitLineIndex]),
    edgeScore: support - BREAK_EVEN_SUPPORT * perimeter - overshoot,
    meanSupport: support / perimeter,
  };
}
