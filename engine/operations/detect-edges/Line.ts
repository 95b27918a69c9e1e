import { mapCorners, type Quadrilateral } from '../../../src/core/geometry/quadrilateral';
import type { Point } from '../../../src/core/geometry/shapes';

export interface Line {
  origin: Point;
  /** A unit vector. The line's right side is where `(-direction.y, direction.x)` points. */
  direction: Point;
}

/** The sides of an outline, clockwise. Side `n` starts at corner `n`. */
export type Sides<Side extends Line = Line> = [Side, Side, Side, Side];

export function createLine(start: Point, end: Point): Line {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  return { origin: start, direction: { x: Math.cos(angle), y: Math.sin(angle) } };
}

/** Returns the total least squares fit. */
export function fitLine(points: Point[]): Line {
  const origin = { x: 0, y: 0 };
  for (const { x, y } of points) {
    origin.x += x / points.length;
    origin.y += y / points.length;
  }
  let covariance = 0;
  let varianceDifference = 0;
  for (const { x, y } of points) {
    covariance += (x - origin.x) * (y - origin.y);
    varianceDifference += (x - origin.x) ** 2 - (y - origin.y) ** 2;
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return { origin, direction: { x: Math.cos(angle), y: Math.sin(angle) } };
}

/** Returns the point at `position` along the line and `offset` to its right. */
export function getLinePoint({ origin, direction }: Line, position: number, offset = 0): Point {
  return {
    x: origin.x + position * direction.x - offset * direction.y,
    y: origin.y + position * direction.y + offset * direction.x,
  };
}

export function getDistanceToLine({ origin, direction }: Line, { x, y }: Point): number {
  return Math.abs((y - origin.y) * direction.x - (x - origin.x) * direction.y);
}

/** Returns the sine of the clockwise angle from `line` to `other`. */
export function getTurnSine(line: Line, other: Line): number {
  return line.direction.x * other.direction.y - line.direction.y * other.direction.x;
}

/** Returns the position along `line` at which `other` crosses it. */
export function getIntersectionPosition(line: Line, other: Line): number {
  const x = other.origin.x - line.origin.x;
  const y = other.origin.y - line.origin.y;
  return (x * other.direction.y - y * other.direction.x) / getTurnSine(line, other);
}

/** Returns the corners at which each side starts. */
export function intersectSides(sides: Sides): Quadrilateral {
  return mapCorners(sides, (side, index) =>
    getLinePoint(side, getIntersectionPosition(side, sides[(index + 3) % 4])),
  );
}
