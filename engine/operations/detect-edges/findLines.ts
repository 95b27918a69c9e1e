import type { Point } from '../../../src/core/geometry/shapes';
import type { EdgeMap } from './findEdges';
import { fitLine, getDistanceToLine, getTurnSine, type Line } from './Line';

const MAX_LINE_COUNT = 48;
const MIN_SEGMENT_PIXEL_COUNT = 10;
const MIN_SEGMENT_ALIGNMENT = Math.cos((15 * Math.PI) / 180);
const MAX_MERGE_SINE = Math.sin((8 * Math.PI) / 180);
const MAX_MERGE_DISTANCE_PX = 2.5;

interface Segment {
  points: Point[];
  line: Line;
}

/** Returns the lines on which the most edge pixels lie. A line may be interrupted. */
export function findLines(edges: EdgeMap): Line[] {
  return sortByLength(mergeCollinearSegments(sortByLength(findSegments(edges))))
    .slice(0, MAX_LINE_COUNT)
    .map((segment) => segment.line);
}

function sortByLength(segments: Segment[]): Segment[] {
  return segments.sort((first, second) => second.points.length - first.points.length);
}

function findSegments(edges: EdgeMap): Segment[] {
  const isVisited = new Uint8Array(edges.strength.length);
  const segments: Segment[] = [];
  for (let index = 0; index < isVisited.length; index += 1) {
    if (edges.strength[index] > 0 && !isVisited[index]) {
      const points = growSegment(edges, index, isVisited);
      if (points.length >= MIN_SEGMENT_PIXEL_COUNT) {
        segments.push({ points, line: fitLine(points) });
      }
    }
  }
  return segments;
}

/** Collects the connected edge pixels that face the same way as their running mean. */
function growSegment(edges: EdgeMap, seedIndex: number, isVisited: Uint8Array): Point[] {
  const { width, strength, normalX, normalY } = edges;
  const points = [{ x: seedIndex % width, y: Math.floor(seedIndex / width) }];
  let sumX = normalX[seedIndex];
  let sumY = normalY[seedIndex];
  isVisited[seedIndex] = 1;
  for (const point of points) {
    const minProjection = MIN_SEGMENT_ALIGNMENT * Math.sqrt(sumX * sumX + sumY * sumY);
    for (let y = point.y - 1; y <= point.y + 1; y += 1) {
      for (let x = point.x - 1; x <= point.x + 1; x += 1) {
        const index = y * width + x;
        const isCandidate = strength[index] > 0 && !isVisited[index];
        if (isCandidate && normalX[index] * sumX + normalY[index] * sumY >= minProjection) {
          isVisited[index] = 1;
          sumX += normalX[index];
          sumY += normalY[index];
          points.push({ x, y });
        }
      }
    }
  }
  return points;
}

/** Joins each segment to the first longer one that it continues, across fingers and clutter. */
function mergeCollinearSegments(segments: Segment[]): Segment[] {
  const groups: Segment[] = [];
  for (const segment of segments) {
    const group = groups.find(
      ({ line }) =>
        getDistanceToLine(line, segment.line.origin) < MAX_MERGE_DISTANCE_PX &&
        Math.abs(getTurnSine(line, segment.line)) < MAX_MERGE_SINE,
    );
    if (group) {
      group.points = group.points.concat(segment.points);
      group.line = fitLine(group.points);
    } else {
      groups.push(segment);
    }
  }
  return groups;
}
