import type { Size } from '../../core/geometry/shapes';
import type { Corners } from '../../core/scan/corners';

/** Returns the SVG path of `corners` in a view of `size`. */
export function toOutlinePath(corners: Corners, size: Size): string {
  'worklet';
  const points = corners.map(([x, y]) => `${x * size.width} ${y * size.height}`);
  return `M${points.join('L')}Z`;
}
