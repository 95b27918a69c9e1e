import { meanBy, minBy, range, sum } from 'es-toolkit';

import type { Point } from './shapes';

/** Clockwise on a screen, where y points down. */
export type Quadrilateral = [Point, Point, Point, Point];

/** `Array.map` that keeps the length in the type. */
export function mapCorners<Input, Output>(
  corners: readonly [Input, Input, Input, Input],
  convert: (corner: Input, index: number) => Output,
): [Output, Output, Output, Output] {
  const [first, second, third, fourth] = corners;
  return [convert(first, 0), convert(second, 1), convert(third, 2), convert(fourth, 3)];
}

export function getDistance(start: Point, end: Point): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getCenter(points: Point[]): Point {
  return { x: meanBy(points, ({ x }) => x), y: meanBy(points, ({ y }) => y) };
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}

/** Positive when `point` lies on the inner side of a clockwise polygon's edge. */
export function getCrossProduct(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Positive for a clockwise polygon. */
export function getPolygonArea(points: Point[]): number {
  const doubledAreas = points.map((point, index) =>
    getCrossProduct(points[0], point, points[(index + 1) % points.length]),
  );
  return sum(doubledAreas) / 2;
}

export function isConvexAndClockwise(corners: Quadrilateral): boolean {
  return corners.every(
    (corner, index) =>
      getCrossProduct(corner, corners[(index + 1) % 4], corners[(index + 2) % 4]) > 0,
  );
}

/** Renumbers the corners so that the first and third sides are the most horizontal pair. */
export function startAtTopLeft(corners: Quadrilateral): Quadrilateral {
  const getCorner = (index: number): Point => corners[index % 4];
  const getTilt = (index: number): number => {
    const [first, second, third, fourth] = range(index, index + 4).map(getCorner);
    const x = second.x - first.x + third.x - fourth.x;
    const y = second.y - first.y + third.y - fourth.y;
    return Math.abs(Math.atan2(y, x));
  };
  const startIndex = minBy([0, 1, 2, 3], getTilt);
  return mapCorners(corners, (_corner, index) => getCorner(startIndex + index));
}
