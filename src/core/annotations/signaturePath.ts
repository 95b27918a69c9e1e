import type { Rect, Size } from '../geometry/shapes';
import { uniteRects } from '../geometry/uniteRects';
import { createStrokePath, parseSvgPath, type StrokePoint } from './strokePath';

/** In the units of a signature's path, which are those of the pad. */
export const SIGNATURE_STROKE_WIDTH = 3;

export function getPointBounds(points: StrokePoint[], margin: number): Rect {
  const size = { width: margin * 2, height: margin * 2 };
  return uniteRects(points.map(([x, y]) => ({ x: x - margin, y: y - margin, ...size })));
}

/** Joins the strokes of a pad into one path whose box starts at the origin. */
export function createSignaturePath(strokes: StrokePoint[][]): string {
  const bounds = getPointBounds(strokes.flat(), SIGNATURE_STROKE_WIDTH);
  return strokes
    .map((points) => createStrokePath(points.map(([x, y]) => [x - bounds.x, y - bounds.y])))
    .join('');
}

export function getSignatureSize(svgPath: string): Size {
  const points = parseSvgPath(svgPath).flatMap((command) => command.points);
  const { x, y, width, height } = getPointBounds([[0, 0], ...points], SIGNATURE_STROKE_WIDTH);
  return { width: x + width, height: y + height };
}
