import { maxBy, meanBy, sumBy } from 'es-toolkit';

import type { PlanarImage } from '../../image/downsampleWithoutPrint';

// Light changes gradually across a page, whereas print starts abruptly.
const MAX_RELATIVE_LUMA_STEP = 0.035;
/** The largest change of colour difference over luma that uneven light causes. */
const MAX_TINT_SHIFT = 0.22;
const MIN_SHADOW_LUMA_RATIO = 0.3;
const MIN_SHADOW_AREA_FRACTION = 0.005;
/** A shadow falls on a page from outside, so it covers this many cells of the page's border. */
const MIN_SHADOW_BORDER_CELL_COUNT = 12;

/** Returns the indexes of the cells that show bare paper, lit or in shadow. */
export function findPaperCells(image: PlanarImage): number[] {
  const { luma, redDifference, blueDifference } = image;
  const regions = findSmoothRegions(image);
  const mainRegion = maxBy(regions, (region) => sumBy(region, (index) => luma[index] ** 3)) ?? [];

  const getRedTint = (index: number): number => redDifference[index] / (luma[index] + 1);
  const getBlueTint = (index: number): number => blueDifference[index] / (luma[index] + 1);
  const paperLuma = meanBy(mainRegion, (index) => luma[index]);
  const paperRedTint = meanBy(mainRegion, getRedTint);
  const paperBlueTint = meanBy(mainRegion, getBlueTint);
  const hasPaperColor = (index: number): boolean =>
    luma[index] > MIN_SHADOW_LUMA_RATIO * paperLuma &&
    Math.hypot(getRedTint(index) - paperRedTint, getBlueTint(index) - paperBlueTint) <
      MAX_TINT_SHIFT;

  return regions
    .filter((region) => region === mainRegion || isShadow(region, image))
    .flatMap((region) => region.filter(hasPaperColor));
}

function isShadow(region: number[], { width, height }: PlanarImage): boolean {
  if (region.length < MIN_SHADOW_AREA_FRACTION * width * height) {
    return false;
  }
  const borderCells = region.filter((index) => {
    const x = index % width;
    const y = Math.floor(index / width);
    return Math.min(x, y, width - 1 - x, height - 1 - y) === 0;
  });
  return borderCells.length >= MIN_SHADOW_BORDER_CELL_COUNT;
}

/** Splits the image into connected regions with no abrupt change of colour inside. */
function findSmoothRegions(image: PlanarImage): number[][] {
  const { width, luma } = image;
  const isVisited = new Uint8Array(luma.length);
  const regions: number[][] = [];
  for (let seedIndex = 0; seedIndex < luma.length; seedIndex += 1) {
    if (isVisited[seedIndex]) {
      continue;
    }
    const region = [seedIndex];
    isVisited[seedIndex] = 1;
    for (const index of region) {
      for (const neighbor of getNeighbors(index, width, luma.length)) {
        if (!isVisited[neighbor] && isSmoothStep(image, index, neighbor)) {
          isVisited[neighbor] = 1;
          region.push(neighbor);
        }
      }
    }
    regions.push(region);
  }
  return regions;
}

function isSmoothStep(image: PlanarImage, index: number, neighbor: number): boolean {
  const { luma, redDifference, blueDifference } = image;
  const step = Math.max(
    Math.abs(luma[index] - luma[neighbor]),
    Math.abs(redDifference[index] - redDifference[neighbor]),
    Math.abs(blueDifference[index] - blueDifference[neighbor]),
  );
  return step <= MAX_RELATIVE_LUMA_STEP * luma[index];
}

/** Returns the four adjacent cells. At a border the cell stands in for its missing neighbour. */
export function getNeighbors(index: number, width: number, cellCount: number): number[] {
  const x = index % width;
  return [
    x > 0 ? index - 1 : index,
    x < width - 1 ? index + 1 : index,
    index >= width ? index - width : index,
    index + width < cellCount ? index + width : index,
  ];
}
