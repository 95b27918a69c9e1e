import type { Size } from '../../src/core/geometry/shapes';

/** Scales `size` down, never up, to whole pixels whose longer side is at most `maxSizePx`. */
export function limitSize({ width, height }: Size, maxSizePx: number): Size {
  const scale = Math.min(1, maxSizePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
