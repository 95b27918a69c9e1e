import type { PDFStream } from '@cantoo/pdf-lib';
import { isEqual } from 'es-toolkit';

import { getBytesPerRow, type Raster, type RasterLayout } from '../../image/Raster';
import { decodeStreamIfIntact, getFilterNames } from '../decodeStream';
import { lookupDicts } from '../lookups';
import { transformBytes } from '../transformBytes';

/** Reads an image that needs no image codec. Returns `undefined` when samples are missing. */
export async function readRaster(
  image: PDFStream,
  layout: RasterLayout,
): Promise<Raster | undefined> {
  const byteCount = getBytesPerRow(layout) * layout.height;
  const samples = (await inflateWellFormed(image, byteCount)) ?? decodeStreamIfIntact(image);
  return samples && samples.length >= byteCount ? { ...layout, samples } : undefined;
}

/** The browser inflates faster than `decodeStream`, but rejects a wrong checksum or extra data. */
async function inflateWellFormed(
  stream: PDFStream,
  maxByteCount: number,
): Promise<Uint8Array | undefined> {
  const hasParameters = lookupDicts(stream.dict, 'DecodeParms').length > 0;
  if (!isEqual(getFilterNames(stream), ['FlateDecode']) || hasParameters) {
    return undefined;
  }
  const bytes = new Uint8Array(maxByteCount);
  let byteCount = 0;
  return transformBytes(stream.getContents(), new DecompressionStream('deflate'), (chunk) => {
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  }).then(
    () => bytes.subarray(0, byteCount),
    () => undefined,
  );
}
