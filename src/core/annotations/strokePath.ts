/** The one definition of a stroke's curve, for the screen and for the PDF. */
import { chunk } from 'es-toolkit';

export const HIGHLIGHT_OPACITY = 0.5;

export type StrokePoint = [x: number, y: number];

export interface PathCommand {
  name: string;
  points: StrokePoint[];
}

function interpolate(from: StrokePoint, to: StrokePoint, fraction: number): string {
  'worklet';
  const x = from[0] + (to[0] - from[0]) * fraction;
  const y = from[1] + (to[1] - from[1]) * fraction;
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Returns the commands that continue a stroke up to the midpoint before `points[index]`. */
export function getPathSegment(points: StrokePoint[], index: number): string {
  'worklet';
  if (index === 0) {
    return `M${interpolate(points[0], points[0], 0)}`;
  }
  const end = interpolate(points[index - 1], points[index], 1 / 2);
  if (index === 1) {
    return `L${end}`;
  }
  // The cubic form, which PDF requires, of a quadratic curve between two midpoints.
  const firstControl = interpolate(points[index - 1], points[index - 2], 1 / 6);
  const secondControl = interpolate(points[index - 1], points[index], 1 / 6);
  return `C${firstControl} ${secondControl} ${end}`;
}

/** Returns the command that ends a stroke at `point`. */
export function getPathEnd(point: StrokePoint): string {
  'worklet';
  return `L${interpolate(point, point, 0)}`;
}

/** Returns the SVG path of a smooth curve along `points`. */
export function createStrokePath(points: StrokePoint[]): string {
  const [x, y] = points[points.length - 1];
  // Some renderers skip a line of length 0, so a dot is a very short line.
  const end: StrokePoint = points.length === 1 ? [x + 0.05, y] : [x, y];
  return points.map((_point, index) => getPathSegment(points, index)).join('') + getPathEnd(end);
}

/** Parses absolute M, L and C commands. It skips one with the wrong number of coordinates. */
export function parseSvgPath(svgPath: string): PathCommand[] {
  const commands: PathCommand[] = [];
  for (const text of svgPath.match(/[MLC][^MLC]*/g) ?? []) {
    const name = text[0];
    const coordinates = (text.match(/-?\d*\.?\d+/g) ?? []).map(Number);
    if (coordinates.length === (name === 'C' ? 6 : 2)) {
      commands.push({ name, points: chunk(coordinates, 2).map(([x, y]) => [x, y]) });
    }
  }
  return commands;
}
