import { zlibSync } from 'fflate';

import { releaseBytes } from '../runtime/releaseBytes';
import { getBytesPerRow, type Raster } from './Raster';

const UP_FILTER = 2;
// Filtered rows have few long matches, so a thorough search or a large hash table gains little.
export const DEFLATE_OPTIONS = { level: 1, mem: 0 } as const;

/** Returns data that is valid both as a PNG's IDAT and as a Flate stream with a PNG predictor. */
export function deflateRaster(raster: Raster): Uint8Array<ArrayBuffer> {
  const rows = filterRows(raster, 0, raster.height);
  const data = zlibSync(rows, DEFLATE_OPTIONS);
  releaseBytes(rows);
  return data;
}

/** Returns each row as its filter type, followed by its difference from the row above. */
export function filterRows(
  raster: Raster,
  startRow: number,
  endRow: number,
): Uint8Array<ArrayBuffer> {
  const { samples } = raster;
  const bytesPerRow = getBytesPerRow(raster);
  const rows = new Uint8Array((bytesPerRow + 1) * (endRow - startRow));
  if (startRow === 0) {
    // The first row stays unfiltered, which is type 0.
    rows.set(samples.subarray(0, bytesPerRow), 1);
  }
  for (let rowIndex = Math.max(1, startRow); rowIndex < endRow; rowIndex += 1) {
    const start = rowIndex * bytesPerRow;
    let target = (rowIndex - startRow) * (bytesPerRow + 1);
    rows[target] = UP_FILTER;
    for (let offset = start; offset < start + bytesPerRow; offset += 1) {
      target += 1;
      rows[target] = samples[offset] - samples[offset - bytesPerRow];
    }
  }
  return rows;
}
