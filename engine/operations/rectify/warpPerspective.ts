import type { Quadrilateral } from '../../../src/core/geometry/quadrilateral';
import type { Size } from '../../../src/core/geometry/shapes';
import { getSideVectors } from '../../image/getSideVectors';
import { WHITE_PIXEL } from '../../image/rgbaPixels';
import type { RgbaImage } from '../../runtime/ImageCodec';

const EVEN_BYTES = 0x00_ff_00_ff;

/** Resamples the area inside `corners` to a rectangle. What lies outside `source` is white. */
export function warpPerspective(source: RgbaImage, corners: Quadrilateral, size: Size): RgbaImage {
  const { width, height } = size;
  const [origin] = corners;
  const { top, left } = getSideVectors(corners);
  const sourcePixels = new Int32Array(source.data.buffer);
  const pixels = new Int32Array(width * height).fill(WHITE_PIXEL);
  for (let row = 0; row < height; row += 1) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column += 1) {
      const u = (column + 0.5) / width;
      const inverseDepth = 1 / (1 + u * top.z + v * left.z);
      const x = (origin.x + u * top.x + v * left.x) * inverseDepth;
      const y = (origin.y + u * top.y + v * left.y) * inverseDepth;
      if (x >= 0 && y >= 0 && x < source.width && y < source.height) {
        pixels[row * width + column] = sampleBilinear(sourcePixels, source, x, y);
      }
    }
  }
  return { data: new Uint8ClampedArray(pixels.buffer), width, height };
}

function sampleBilinear(pixels: Int32Array, { width, height }: Size, x: number, y: number): number {
  // Fixed point with 8 fractional bits, measured from the centre of the first pixel.
  const fixedX = Math.max(0, (x * 256 - 127.5) | 0);
  const fixedY = Math.max(0, (y * 256 - 127.5) | 0);
  const upperIndex = (fixedY >> 8) * width + (fixedX >> 8);
  const lowerIndex = (fixedY >> 8) + 1 < height ? upperIndex + width : upperIndex;
  const step = (fixedX >> 8) + 1 < width ? 1 : 0;
  return mixPixels(
    mixPixels(pixels[upperIndex], pixels[upperIndex + step], fixedX & 255),
    mixPixels(pixels[lowerIndex], pixels[lowerIndex + step], fixedX & 255),
    fixedY & 255,
  );
}

/** `weight` is the share of `second` in 256ths. Each multiplication handles two channels. */
function mixPixels(first: number, second: number, weight: number): number {
  const even = Math.imul(first & EVEN_BYTES, 256 - weight) + Math.imul(second & EVEN_BYTES, weight);
  const odd =
    Math.imul((first >> 8) & EVEN_BYTES, 256 - weight) +
    Math.imul((second >> 8) & EVEN_BYTES, weight);
  return ((even >> 8) & EVEN_BYTES) | (odd & ~EVEN_BYTES);
}
