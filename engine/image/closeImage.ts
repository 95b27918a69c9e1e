import type { Size } from '../../src/core/geometry/shapes';

/**
 * Morphological closing, in place: fills dark features that are at most `2 * radius` pixels wide.
 * Values have at most 30 bits.
 */
export function closeImage(pixels: Int32Array, { width, height }: Size, radius: number): void {
  const transposed = new Int32Array(pixels.length);
  function dilateAndInvert(): void {
    for (let iteration = 0; iteration < radius; iteration += 1) {
      dilateRowsAndTranspose(pixels, transposed, width, height);
      dilateRowsAndTranspose(transposed, pixels, height, width);
    }
    invertPixels(pixels);
  }
  // Erosion is the dilation of the inverted image.
  dilateAndInvert();
  dilateAndInvert();
}

function dilateRowsAndTranspose(
  source: Int32Array,
  target: Int32Array,
  width: number,
  height: number,
): void {
  for (let y = 0; y < height; y += 1) {
    let previousPair = source[y * width];
    for (let x = 0; x < width - 1; x += 1) {
      const pair = getMaximum(source[y * width + x], source[y * width + x + 1]);
      target[x * height + y] = getMaximum(previousPair, pair);
      previousPair = pair;
    }
    target[(width - 1) * height + y] = previousPair;
  }
}

/** `Math.max` compiles to a branch, which sensor noise makes unpredictable. */
function getMaximum(first: number, second: number): number {
  const difference = (first - second) | 0;
  return (first - (difference & (difference >> 31))) | 0;
}

function invertPixels(pixels: Int32Array): void {
  for (let index = 0; index < pixels.length; index += 1) {
    pixels[index] = ~pixels[index];
  }
}
