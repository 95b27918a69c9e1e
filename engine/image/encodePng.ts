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
const ADLER_MODULUS = 65_521;
// Up to this many bytes, the sums stay below 2^31.
const ADLER_BLOCK_BYTES = 2048;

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
  const checksum = computeAdler32(bands.map(({ rows }) => rows));
  const chunks: Uint8Array[] = [];
  for await (const bandChunks of runTasks(deflateBandTask, bands, context, threadCount)) {
    chunks.push(...bandChunks);
  }
  return createPngFile(raster, [ZLIB_HEADER, ...chunks, encodeUint32(checksum)], colors);
}

/** RFC 1950, 8.2. fflate computes it only for a stream that it deflates on one thread. */
function computeAdler32(chunks: Uint8Array[]): number {
  let byteSum = 1;
  let weightedSum = 0;
  for (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += ADLER_BLOCK_BYTES) {
      const end = Math.min(chunk.length, start + ADLER_BLOCK_BYTES);
      for (let offset = start; offset < end; offset += 1) {
        byteSum += chunk[offset];
        weightedSum += byteSum;
      }
      byteSum %= ADLER_MODULUS;
      weightedSum %= ADLER_MODULUS;
    }
  }
  return (weightedSum << 16) | byteSum;
}
