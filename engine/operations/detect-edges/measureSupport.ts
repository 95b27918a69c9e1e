import { range } from 'es-toolkit';

import type { Size } from '../../../src/core/geometry/shapes';
import { FULL_FRAME_CORNERS, toQuadrilateral } from '../../../src/core/scan/corners';
import type { EdgeMap } from './findEdges';
import { createLine, getLinePoint, type Line } from './Line';

// Paper curls, so its edge strays from a straight line.
export const MAX_OFFSET_PX = 2;
const MIN_ALIGNMENT = Math.cos((20 * Math.PI) / 180);
/** The edge strength that gives half of the full support. */
const HALF_SUPPORT_STRENGTH = 3;
// Documents are mostly lighter than their ground, and pictures printed on them darker.
const DARK_INSIDE_WEIGHT = 0.75;
/** Just enough to count as a side, so that any real edge wins over a border. */
const FRAME_BORDER_SUPPORT = 0.21;

/** A candidate side of a document that lies to the right of the line. */
export interface SupportedLine extends Line {
  /** The position along the line at which it enters the frame. */
  startPosition: number;
  /** Prefix sums of the support per pixel, which is between 0 and 1, from `startPosition` on. */
  cumulativeSupport: number[];
  isFrameBorder?: boolean;
}

/** Measures how well edges back `line`, once for a document on each of its sides. */
export function measureSupport(line: Line, edges: EdgeMap): SupportedLine[] {
  const [startPosition, endPosition] = clipToFrame(line, edges);
  const steps: number[] = [];
  for (let position = startPosition; position < endPosition; position += 1) {
    steps.push(findSignedStep(line, position, edges, MAX_OFFSET_PX));
  }
  const { origin, direction } = line;
  return [
    { origin, direction, startPosition, cumulativeSupport: accumulateSupport(steps) },
    {
      origin,
      direction: { x: -direction.x, y: -direction.y },
      startPosition: -endPosition,
      cumulativeSupport: accumulateSupport(steps.map((step) => -step).reverse()),
    },
  ];
}

/** Returns the four borders of the frame, which stand in for a side that is out of view. */
export function createFrameBorders({ width, height }: Size): SupportedLine[] {
  const corners = toQuadrilateral(FULL_FRAME_CORNERS, { width: width - 1, height: height - 1 });
  const cumulativeSupport = range(Math.max(width, height)).map(
    (index) => index * FRAME_BORDER_SUPPORT,
  );
  return corners.map((corner, index) => ({
    ...createLine(corner, corners[(index + 1) % 4]),
    startPosition: 0,
    cumulativeSupport,
    isFrameBorder: true,
  }));
}

/** Returns the supported length between two positions along `line`. */
export function getSupport(line: SupportedLine, start: number, end: number): number {
  return getSupportBefore(line, end) - getSupportBefore(line, start);
}

function getSupportBefore(
  { cumulativeSupport, startPosition }: SupportedLine,
  position: number,
): number {
  const index = Math.max(0, (position - startPosition + 0.5) | 0);
  return cumulativeSupport[Math.min(index, cumulativeSupport.length - 1)];
}

/** Returns the positions between which `line` is at least MAX_OFFSET_PX inside the frame. */
function clipToFrame({ origin, direction }: Line, { width, height }: Size): [number, number] {
  const xLimits = [MAX_OFFSET_PX, width - 1 - MAX_OFFSET_PX].map(
    (x) => (x - origin.x) / direction.x,
  );
  const yLimits = [MAX_OFFSET_PX, height - 1 - MAX_OFFSET_PX].map(
    (y) => (y - origin.y) / direction.y,
  );
  return [
    Math.max(Math.min(...xLimits), Math.min(...yLimits)),
    Math.min(Math.max(...xLimits), Math.max(...yLimits)),
  ];
}

/** Returns the strongest parallel edge near `position`: positive when its right side is lighter. */
export function findSignedStep(
  line: Line,
  position: number,
  edges: EdgeMap,
  radius: number,
): number {
  const { width, strength, normalX, normalY } = edges;
  const { direction } = line;
  const { x, y } = getLinePoint(line, position);
  let step = 0;
  for (let offset = -radius; offset <= radius; offset += 1) {
    const row = (y + offset * direction.x + 0.5) | 0;
    const index = row * width + ((x - offset * direction.y + 0.5) | 0);
    if (strength[index] > Math.abs(step)) {
      const alignment = normalY[index] * direction.x - normalX[index] * direction.y;
      if (Math.abs(alignment) >= MIN_ALIGNMENT) {
        step = Math.sign(alignment) * strength[index];
      }
    }
  }
  return step;
}

function accumulateSupport(steps: number[]): number[] {
  const sums = [0];
  let sum = 0;
  for (const step of steps) {
    const weight = step > 0 ? 1 : DARK_INSIDE_WEIGHT;
    sum += (weight * Math.abs(step)) / (Math.abs(step) + HALF_SUPPORT_STRENGTH);
    sums.push(sum);
  }
  return sums;
}
