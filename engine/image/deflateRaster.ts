import { zlibSync } from 'fflate';

import { releaseBytes } from '../runtime/releaseBytes';
import { getBytesPerRow, type Raster } from './Raster';

const UP_FILTER = 2;
// Filtered rows have few long matches, so a thorough search or a large hash table gains little.
const DEFLATE_OPTIONS = { level: 1, mem: 0 } as const;

/** Returns data that is valid both as a PNG's IDAT and as a Flate stream with a PNG predictor. */
export function deflateRaster(raster: Raster): Uint8Array<ArrayBuffer> {
  const { samples, height } = raster;
  const bytesPerRow = getBytesPerRow(raster);
  // Each row starts with its filter type. The first row stays unfiltered, which is type 0.
  const rows = new Uint8Array((bytesPerRow + 1) * height);
  rows.set(samples.subarray(0, bytesPerRow), 1);
  for (let rowIndex = 1; rowIndex < height; rowIndex += 1) {
    const start = rowIndex * bytesPerRow;
    let target = start + rowIndex;
    rows[target] = UP_FILTER;
    for (let offset = start; offset < start + bytesPerRow; offset += 1) {
      target += 1;
      rows[target] = samples[offset] - samples[offset - bytesPerRow];
    }
  }
  const data = zlibSync(rows, DEFLATE_OPTIONS);
  releaseBytes(rows);
  return data;
}
