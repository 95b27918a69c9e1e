import type { PDFStream } from '@cantoo/pdf-lib';

import {
  invertMatrix,
  multiplyMatrices,
  transformRect,
  type Matrix,
} from '../../../src/core/geometry/matrix';
import type { Rect } from '../../../src/core/geometry/shapes';
import { lookupRect } from '../../pdf/getPageGeometry';
import { lookupNumber } from '../../pdf/lookups';

/** A tile that reaches into the box by less than this share of its size does not count. */
const MIN_OVERLAP_RATIO = 0.001;

/** Returns the transform of a tiling pattern's tile in `box`, unless `box` shows several tiles. */
export function findOnlyTileMatrix(
  { dict }: PDFStream,
  patternMatrix: Matrix,
  box: Rect,
): Matrix | undefined {
  const cell = lookupRect(dict, 'BBox');
  if (!cell) {
    return undefined;
  }
  const area = transformRect(invertMatrix(patternMatrix), box);
  const x = findOnlyOffset(area.x - cell.x, area.width, cell.width, lookupNumber(dict, 'XStep'));
  const y = findOnlyOffset(area.y - cell.y, area.height, cell.height, lookupNumber(dict, 'YStep'));
  return x === undefined || y === undefined
    ? undefined
    : multiplyMatrices([1, 0, 0, 1, x, y], patternMatrix);
}

function findOnlyOffset(
  areaStart: number,
  areaLength: number,
  cellLength: number,
  signedStep = 0,
): number | undefined {
  const step = Math.abs(signedStep) || cellLength;
  const minOverlap = MIN_OVERLAP_RATIO * cellLength;
  const firstIndex = Math.ceil((areaStart - cellLength + minOverlap) / step);
  const lastIndex = Math.floor((areaStart + areaLength - minOverlap) / step);
  return lastIndex <= firstIndex ? firstIndex * step : undefined;
}
