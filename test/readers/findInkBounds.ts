import type { ImageData } from '@napi-rs/canvas';

// A screenshot is rounded outwards to whole pixels, and so includes some background.
const IGNORED_BORDER_PX = 4;

/** Returns `[left, top, right, bottom]` of what is not white, in fractions of the image. */
export function findInkBounds({ data, width, height }: ImageData): number[] {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = IGNORED_BORDER_PX; y < height - IGNORED_BORDER_PX; y += 1) {
    for (let x = IGNORED_BORDER_PX; x < width - IGNORED_BORDER_PX; x += 1) {
      if (data[4 * (y * width + x) + 1] < 220) {
        [left, top] = [Math.min(left, x), Math.min(top, y)];
        [right, bottom] = [Math.max(right, x + 1), Math.max(bottom, y + 1)];
      }
    }
  }
  if (right === 0) {
    throw new Error(`the ${width}x${height} image is blank`);
  }
  return [left / width, top / height, right / width, bottom / height];
}
