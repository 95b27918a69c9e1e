import { clamp } from 'es-toolkit';

import { isStroke, type Annotation } from '../entities/Annotation';
import { isPointInBox } from '../geometry/rotatedBox';
import type { Point } from '../geometry/shapes';
import { getPointBounds } from './signaturePath';
import type { StrokePoint } from './strokePath';

/** Returns the strokes and texts within `radius` of the eraser's path. Signatures are exempt. */
export function findErasedIds(
  annotations: Annotation[],
  eraserPath: StrokePoint[],
  radius: number,
): string[] {
  const samples = samplePath(eraserPath, radius);
  return annotations.filter((item) => isErased(item, samples, radius)).map(({ id }) => id);
}

function isErased(annotation: Annotation, samples: Point[], radius: number): boolean {
  if (!isStroke(annotation)) {
    return (
      annotation.kind === 'text' && samples.some((point) => isPointInBox(annotation, point, 0))
    );
  }
  const { points, width } = annotation;
  const reach = radius + width / 2;
  const bounds = { ...getPointBounds(points, reach), rotationDeg: 0 };
  return samples.some(
    (sample) =>
      isPointInBox(bounds, sample, 0) &&
      points.some(
        (end, index) => getSegmentDistance(sample, points[index - 1] ?? end, end) <= reach,
      ),
  );
}

/** Fills the gaps that a fast finger leaves between touch events. */
function samplePath(path: StrokePoint[], spacing: number): Point[] {
  const samples: Point[] = [];
  for (const [index, [x, y]] of path.entries()) {
    const [nextX, nextY] = path[index + 1] ?? [x, y];
    const stepCount = Math.max(1, Math.ceil(Math.hypot(nextX - x, nextY - y) / spacing));
    for (let step = 0; step < stepCount; step += 1) {
      const fraction = step / stepCount;
      samples.push({ x: x + (nextX - x) * fraction, y: y + (nextY - y) * fraction });
    }
  }
  return samples;
}

function getSegmentDistance({ x, y }: Point, start: StrokePoint, end: StrokePoint): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const projection = (x - start[0]) * deltaX + (y - start[1]) * deltaY;
  const fraction = clamp(projection / (deltaX ** 2 + deltaY ** 2 || 1), 0, 1);
  return Math.hypot(start[0] + deltaX * fraction - x, start[1] + deltaY * fraction - y);
}
