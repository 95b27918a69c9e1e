import { getCrossProduct, type Quadrilateral } from '../../../src/core/geometry/quadrilateral';
import type { Point } from '../../../src/core/geometry/shapes';
import type { PlanarImage } from '../../image/downsampleWithoutPrint';

const SAMPLE_SPACING_PX = 6;
const LUMA_BIN_WIDTH = 16;
const CHROMA_BIN_WIDTH = 8;
const CHROMA_BIN_COUNT = 512 / CHROMA_BIN_WIDTH;

/** Samples `image` on a grid and returns the sample positions, grouped by colour. */
export function groupSamplesByColor(image: PlanarImage): Point[][] {
  const groups = new Map<number, Point[]>();
  for (let y = SAMPLE_SPACING_PX / 2; y < image.height; y += SAMPLE_SPACING_PX) {
    for (let x = SAMPLE_SPACING_PX / 2; x < image.width; x += SAMPLE_SPACING_PX) {
      const index = y * image.width + x;
      const lumaBin = Math.round(image.luma[index] / LUMA_BIN_WIDTH);
      const redBin = Math.round(image.redDifference[index] / CHROMA_BIN_WIDTH);
      const blueBin = Math.round(image.blueDifference[index] / CHROMA_BIN_WIDTH);
      const bin = (lumaBin * CHROMA_BIN_COUNT + redBin) * CHROMA_BIN_COUNT + blueBin;
      const group = groups.get(bin) ?? [];
      group.push({ x, y });
      groups.set(bin, group);
    }
  }
  return [...groups.values()];
}

/**
 * Returns the share of the variance of "inside `corners`" that colour explains: 0 when inside and
 * outside have the same colours, and 1 when they share none.
 */
export function measureContrast(corners: Quadrilateral, colorGroups: Point[][]): number {
  let sampleCount = 0;
  let insideCount = 0;
  let residualVariance = 0;
  for (const group of colorGroups) {
    const groupInsideCount = countPointsInside(corners, group);
    residualVariance += groupInsideCount * (1 - groupInsideCount / group.length);
    insideCount += groupInsideCount;
    sampleCount += group.length;
  }
  const totalVariance = insideCount * (1 - insideCount / sampleCount);
  return totalVariance > 0 ? 1 - residualVariance / totalVariance : 0;
}

function countPointsInside([first, second, third, fourth]: Quadrilateral, points: Point[]): number {
  let insideCount = 0;
  for (const point of points) {
    if (
      getCrossProduct(first, second, point) > 0 &&
      getCrossProduct(second, third, point) > 0 &&
      getCrossProduct(third, fourth, point) > 0 &&
      getCrossProduct(fourth, first, point) > 0
    ) {
      insideCount += 1;
    }
  }
  return insideCount;
}
