import type { PDFStream } from '@cantoo/pdf-lib';
import { inRange, isEqual } from 'es-toolkit';

import { MAX_DECODED_STREAM_BYTES } from '../../../src/core/limits';
import { getBytesPerRow, type Raster } from '../../image/Raster';
import type { EnginePlatform } from '../../runtime/OperationContext';
import { releaseBytes } from '../../runtime/releaseBytes';
import { decodeStreamIfIntact, getFilterNames } from '../decodeStream';
import { lookupDicts } from '../lookups';
import { transformBytes } from '../transformBytes';
import { decodeBilevelImage } from './decodeBilevelImage';
import { describeImage } from './describeImage';

/** Whether the exact samples are available: the image needs no codec, or only a bilevel one. */
export function canReadRaster(image: PDFStream): boolean {
  const { codec, isStencil, channelCount, bitsPerComponent } = describeImage(image);
  const hasBilevelCodec = codec === 'ccitt' || codec === 'jbig2';
  return !codec || isStencil || (hasBilevelCodec && channelCount * bitsPerComponent === 1);
}

/**
 * Returns the unconverted samples of an image for which `canReadRaster` holds, or `undefined` when
 * some are missing. The caller owns them.
 */
export async function readRaster(
  image: PDFStream,
  platform: EnginePlatform,
): Promise<Raster | undefined> {
  const { width, height, channelCount, bitsPerComponent, codec } = describeImage(image);
  if (codec) {
    return decodeBilevelImage(image, platform);
  }
  const layout = { width, height, channelCount, bitsPerComponent };
  const byteCount = getBytesPerRow(layout) * layout.height;
  const samples =
    (await inflateWellFormed(image, byteCount)) ?? decodeStreamIfIntact(image)?.slice(0, byteCount);
  return samples?.length === byteCount ? { ...layout, samples } : undefined;
}

/** The browser inflates faster than `decodeStream`, but rejects a wrong checksum or extra data. */
async function inflateWellFormed(
  stream: PDFStream,
  maxByteCount: number,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const hasParameters = lookupDicts(stream.dict, 'DecodeParms').length > 0;
  if (
    !isEqual(getFilterNames(stream), ['FlateDecode']) ||
    hasParameters ||
    !inRange(maxByteCount, MAX_DECODED_STREAM_BYTES)
  ) {
    return undefined;
  }
  const bytes = new Uint8Array(maxByteCount);
  let byteCount = 0;
  return transformBytes(stream.getContents(), new DecompressionStream('deflate'), (chunk) => {
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
    releaseBytes(chunk);
  }).then(
    () => bytes.subarray(0, byteCount),
    () => undefined,
  );
}
