import { AppError } from '../../src/core/AppError';
import type { Size } from '../../src/core/geometry/shapes';
import { MAX_DECODED_IMAGE_PIXELS } from '../../src/core/limits';

const PIXELS_PER_MEGAPIXEL = 1_000_000;

/** Returns an error with `code` for an image that is too large to decode. */
export function findPixelLimitError(
  { width, height }: Size,
  code: 'imageTooLarge' | 'embeddedImageTooLarge',
): AppError | undefined {
  if (width * height <= MAX_DECODED_IMAGE_PIXELS) {
    return undefined;
  }
  const message = `pixelCount ${width * height} exceeds ${MAX_DECODED_IMAGE_PIXELS}`;
  return new AppError(code, message, { limit: MAX_DECODED_IMAGE_PIXELS / PIXELS_PER_MEGAPIXEL });
}
