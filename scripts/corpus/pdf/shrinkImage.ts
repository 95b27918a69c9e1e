import type { Rect } from '../../../src/core/geometry/shapes';
import type { PageImage } from './poppler';

const BLOCK_SIZE = 8;

/** Averages an area of an image in blocks, which evens out anti-aliasing and resampling. */
export function shrinkImage(image: PageImage, area: Rect = { x: 0, y: 0, ...image }): PageImage {
  const width = Math.floor(area.width / BLOCK_SIZE);
  const height = Math.floor(area.height / BLOCK_SIZE);
  const sums = new Float32Array(width * height * 3);
  for (let y = 0; y < height * BLOCK_SIZE; y += 1) {
    for (let x = 0; x < width * BLOCK_SIZE; x += 1) {
      const source = ((area.y + y) * image.width + area.x + x) * 3;
      const target = (Math.floor(y / BLOCK_SIZE) * width + Math.floor(x / BLOCK_SIZE)) * 3;
      for (let channel = 0; channel < 3; channel += 1) {
        sums[target + channel] += image.pixels[source + channel] / BLOCK_SIZE ** 2;
      }
    }
  }
  return { width, height, pixels: Buffer.from(Uint8Array.from(sums)) };
}
