import { meanBy } from 'es-toolkit';

import { downsampleWithoutPrint, type PlanarImage } from '../../image/downsampleWithoutPrint';
import type { RgbaImage } from '../../runtime/ImageCodec';
import { findPaperCells, getNeighbors } from './findPaperCells';

const CELL_COUNT = 30_000;
const PRINT_RADIUS_CELLS = 2;
/** A cover or a photograph shows less paper than this, too little to measure the light on it. */
const MIN_PAPER_FRACTION = 0.15;
const HIGHLIGHT_PERCENTILE = 0.98;
const MIN_HIGHLIGHT_LUMA = 160;

/** Returns a small image of how the page would look without any print on it. */
export function estimatePaperColor(page: RgbaImage): PlanarImage {
  const image = downsampleWithoutPrint(page, CELL_COUNT, PRINT_RADIUS_CELLS);
  const paperCells = findPaperCells(image);
  if (paperCells.length >= MIN_PAPER_FRACTION * image.luma.length) {
    extendPaperUnderPrint(image, paperCells);
    return image;
  }
  const highlightIndex = Math.floor(HIGHLIGHT_PERCENTILE * image.luma.length);
  image.luma.fill(Math.max(MIN_HIGHLIGHT_LUMA, image.luma.slice().sort()[highlightIndex]));
  image.redDifference.fill(0);
  image.blueDifference.fill(0);
  return image;
}

/** Fills pictures and coloured boxes from their edges inwards, so that they keep their colours. */
function extendPaperUnderPrint(image: PlanarImage, paperCells: number[]): void {
  const { width, luma, redDifference, blueDifference } = image;
  const filledCells = new Set(paperCells);
  const queuedCells = new Set(paperCells);
  for (const index of queuedCells) {
    const neighbors = getNeighbors(index, width, luma.length);
    if (!filledCells.has(index)) {
      const sources = neighbors.filter((neighbor) => filledCells.has(neighbor));
      for (const plane of [luma, redDifference, blueDifference]) {
        plane[index] = meanBy(sources, (source) => plane[source]);
      }
      filledCells.add(index);
    }
    for (const neighbor of neighbors) {
      queuedCells.add(neighbor);
    }
  }
}
