import type { Size } from '../geometry/shapes';

export const SCALED_JPEG_QUALITY = 0.85;

const TRANSPARENT_FORMAT_PATTERN = /\.(png|webp|gif|avif|tiff?)$/i;

/** Android turns transparent pixels black in a JPEG, so such an image has to stay a PNG. */
export function canBeTransparent(fileName: string): boolean {
  return TRANSPARENT_FORMAT_PATTERN.test(fileName);
}

/** Returns `size`, scaled down to whole pixels where it has more than `maxPixelCount`. */
export function limitPixelCount({ width, height }: Size, maxPixelCount: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}
