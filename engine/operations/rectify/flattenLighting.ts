import { clamp } from 'es-toolkit';

import type { PlanarImage } from '../../image/downsampleWithoutPrint';
import type { RgbaImage } from '../../runtime/ImageCodec';
import { estimatePaperColor } from './estimatePaperColor';

// A lamp tints white paper by less than this. Paper beyond it is coloured, and stays so.
const MAX_WHITE_BALANCE_RATIO = 1.6;
const MIN_PAPER_LEVEL = 16;

/** Divides each pixel by the paper's colour there, which removes shadows and colour casts. */
export function flattenLighting(page: RgbaImage): void {
  const { data, width, height } = page;
  const paper = estimatePaperColor(page);
  const gains = getGains(paper);
  const rowLength = 3 * paper.width;
  // The spare cell lets the last column interpolate like the others, with a weight of 0.
  const rowGains = new Float32Array(rowLength + 3);
  const cellColumns = getCellCoordinates(width, paper.width);

  for (const [y, cellRow] of getCellCoordinates(height, paper.height).entries()) {
    const upperOffset = Math.floor(cellRow) * rowLength;
    const lowerOffset = Math.ceil(cellRow) * rowLength;
    const rowWeight = cellRow - Math.floor(cellRow);
    for (let index = 0; index < rowLength; index += 1) {
      rowGains[index] = interpolate(
        gains[upperOffset + index],
        gains[lowerOffset + index],
        rowWeight,
      );
    }
    multiplyRow(data.subarray(4 * y * width, 4 * (y + 1) * width), rowGains, cellColumns);
  }
}

function multiplyRow(row: Uint8ClampedArray, gains: Float32Array, cellColumns: Float32Array): void {
  for (let x = 0; x < cellColumns.length; x += 1) {
    const cell = cellColumns[x] | 0;
    const weight = cellColumns[x] - cell;
    row[4 * x] *= interpolate(gains[3 * cell], gains[3 * cell + 3], weight);
    row[4 * x + 1] *= interpolate(gains[3 * cell + 1], gains[3 * cell + 4], weight);
    row[4 * x + 2] *= interpolate(gains[3 * cell + 2], gains[3 * cell + 5], weight);
  }
}

/** Returns the red, green and blue factors that turn each cell white. */
function getGains({ luma, redDifference, blueDifference }: PlanarImage): Float32Array {
  const gains = new Float32Array(3 * luma.length);
  for (let index = 0; index < luma.length; index += 1) {
    const green = luma[index] - (redDifference[index] + blueDifference[index]) / 4;
    const red = green + redDifference[index];
    const blue = green + blueDifference[index];
    const minLevel = Math.max(
      MIN_PAPER_LEVEL,
      Math.max(red, green, blue) / MAX_WHITE_BALANCE_RATIO,
    );
    gains[3 * index] = 255 / Math.max(red, minLevel);
    gains[3 * index + 1] = 255 / Math.max(green, minLevel);
    gains[3 * index + 2] = 255 / Math.max(blue, minLevel);
  }
  return gains;
}

function getCellCoordinates(pixelCount: number, cellCount: number): Float32Array {
  return new Float32Array(pixelCount).map((_coordinate, index) =>
    clamp(((index + 0.5) * cellCount) / pixelCount - 0.5, 0, cellCount - 1),
  );
}

function interpolate(first: number, second: number, weight: number): number {
  return first + weight * (second - first);
}
