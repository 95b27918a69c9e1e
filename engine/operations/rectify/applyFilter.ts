import { clamp } from 'es-toolkit';

import type { ScanFilter } from '../../../src/core/operations/rectifyImage';
import type { RgbaImage } from '../../runtime/ImageCodec';
import { flattenLighting } from './flattenLighting';

/** Sensor noise, paper grain and print that shows through from the back all lie above this. */
const WHITE_POINT = 232;
const MAX_BLACK_POINT = 80;
/** A pixel darker than this is print. */
const MAX_INK_LUMA = 200;
const BLACK_POINT_PERCENTILE = 0.05;
const GAMMA = 1.15;
/** Where black ends, from the ink's level to the white point. Above half, thin strokes survive. */
const THRESHOLD_POSITION = 0.72;

/** Filters `page` in place. */
export function applyFilter(page: RgbaImage, filter: Exclude<ScanFilter, 'original'>): void {
  const { data } = page;
  flattenLighting(page);
  const inkLuma = findInkLuma(data);
  const toneCurve =
    filter === 'blackAndWhite' ? createThresholdCurve(inkLuma) : createContrastCurve(inkLuma);
  const keepsColor = filter === 'auto';
  for (let offset = 0; offset < data.length; offset += 4) {
    const luma = getLuma(data, offset);
    data[offset] = toneCurve[keepsColor ? data[offset] : luma];
    data[offset + 1] = toneCurve[keepsColor ? data[offset + 1] : luma];
    data[offset + 2] = toneCurve[keepsColor ? data[offset + 2] : luma];
  }
}

function getLuma(data: Uint8ClampedArray, offset: number): number {
  return (data[offset] + 2 * data[offset + 1] + data[offset + 2]) >> 2;
}

/** Returns the luma of the darkest print, ignoring outliers, or 0 for a blank page. */
function findInkLuma(data: Uint8ClampedArray): number {
  const counts = new Uint32Array(256);
  for (let offset = 0; offset < data.length; offset += 4) {
    counts[getLuma(data, offset)] += 1;
  }
  for (let luma = 1; luma < counts.length; luma += 1) {
    counts[luma] += counts[luma - 1];
  }
  return counts.findIndex((count) => count >= BLACK_POINT_PERCENTILE * counts[MAX_INK_LUMA]);
}

function createContrastCurve(inkLuma: number): Uint8ClampedArray {
  const blackPoint = Math.min(inkLuma, MAX_BLACK_POINT);
  return new Uint8ClampedArray(256).map(
    (_output, level) =>
      255 * clamp((level - blackPoint) / (WHITE_POINT - blackPoint), 0, 1) ** GAMMA,
  );
}

function createThresholdCurve(inkLuma: number): Uint8ClampedArray {
  const threshold = inkLuma + THRESHOLD_POSITION * (WHITE_POINT - inkLuma);
  return new Uint8ClampedArray(256).fill(255, Math.round(threshold));
}
