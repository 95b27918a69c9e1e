import ADLER32 from 'adler-32';
import { range } from 'es-toolkit';

import type { OperationContext } from '../runtime/OperationContext';
import { releaseBytes } from '../runtime/releaseBytes';
import { runTasks } from '../runtime/tasks/runTasks';
import { createPngFile, encodeUint32, type PngColors } from './createPngFile';
import { deflateBandTask } from './deflateBandTask';
import { filterRows } from './deflateRaster';
import { getBytesPerRow, type Raster } from './Raster';

const BAND_BYTES = 500_000;
// About 0.1 s of deflating.
const BYTES_PER_THREAD = 2_000_000;
// RFC 1950, 2.2: DEFLATE with a 32 kB window, at the fastest level.
const ZLIB_HEADER = Uint8Array.of(0x78, 0x01);

/** Encodes a large image on several threads. Releases the samples of `raster`. */
export async function encodePng(
  raster: Raster,
  context: OperationContext,
  colors?: PngColors,
): Promise<Uint8Array> {
  const { height, samples } = raster;
  const threadCount = samples.length / BYTES_PER_THREAD;
  const bandHeight = Math.ceil(BAND_BYTES / getBytesPerRow(raster));
  const bands = range(0, height, bandHeight).map((startRow) => ({
    rows: filterRows(raster, startRow, Math.min(height, startRow + bandHeight)),
    isLast: startRow + bandHeight >= height,
  }));
  releaseBytes(samples);
  let checksum = ADLER32.buf([]);
  for (const { rows } of bands) {
    checksum = ADLER32.buf(rows, checksum);
  }
  const chunks: Uint8Array[] = [];
  for await (const bandChunks of runTasks(deflateBandTask, bands, context, threadCount)) {
    chunks.push(...bandChunks);
  }
  return createPngFile(raster, [ZLIB_HEADER, ...chunks, encodeUint32(checksum)], colors);
}
