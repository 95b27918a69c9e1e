import type { Size } from '../../src/core/geometry/shapes';

/**
 * Morphological closing, in place: fills dark features that are at most `2 * radius` pixels wide.
 * Values have at most 30 bits.
 */
export function closeImage(pixels: Int32Array, { width, height }: Size, radius: number): void {
  const paddedPixels = new Int32Array(pixels.length + 2 * width);
  function dilateAndInvert(): void {
    for (let iteration = 0; iteration < radius; iteration += 1) {
      // Repeating the first and the last row gives every row two neighbours.
      paddedPixels.set(pixels.subarray(0, width));
      paddedPixels.set(pixels, width);
      paddedPixels.set(pixels.subarray(-width), (height + 1) * width);
      dilatePixels(paddedPixels, pixels, width);
    }
    invertPixels(pixels);
  }
  // Erosion is the dilation of the inverted image.
  dilateAndInvert();
  dilateAndInvert();
}

/** Sets each pixel of `target` to the maximum of its 3x3 neighbourhood. */
function dilatePixels(paddedSource: Int32Array, target: Int32Array, width: number): void {
  for (let rowStart = 0; rowStart < target.length; rowStart += width) {
    const lastIndex = rowStart + width - 1;
    let column = getColumnMaximum(paddedSource, rowStart, width);
    let previousPair = column;
    for (let index = rowStart; index < lastIndex; index += 1) {
      const nextColumn = getColumnMaximum(paddedSource, index + 1, width);
      const pair = getMaximum(column, nextColumn);
      target[index] = getMaximum(previousPair, pair);
      column = nextColumn;
      previousPair = pair;
    }
    target[lastIndex] = previousPair;
  }
}

function getColumnMaximum(pixels: Int32Array, topIndex: number, width: number): number {
  const upperPair = getMaximum(pixels[topIndex], pixels[topIndex + width]);
  return getMaximum(upperPair, pixels[topIndex + 2 * width]);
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
