import { mergeUint8Arrays, typedArrayFor } from '@cantoo/pdf-lib';
import CRC32 from 'crc-32';
import { zlibSync } from 'fflate';

import { releaseBytes } from '../runtime/releaseBytes';
import { deflateRaster } from './deflateRaster';
import type { Raster, RasterLayout } from './Raster';

const SIGNATURE = typedArrayFor('\x89PNG\r\n\x1A\n');
// The profile's name, its terminator and the compression method.
const ICC_CHUNK_PREFIX = typedArrayFor('ICC profile\0\0');
const COLOR_TYPES_BY_CHANNEL_COUNT: Record<number, number> = { 1: 0, 2: 4, 3: 2, 4: 6 };
const PALETTE_COLOR_TYPE = 3;

export interface PngColors {
  /** Red, green and blue of each index. */
  palette?: Uint8Array;
  paletteAlphas?: Uint8Array;
  iccProfile?: Uint8Array;
}

/** Releases the samples of `raster`. */
export function encodePng(raster: Raster, colors?: PngColors): Uint8Array {
  const imageData = deflateRaster(raster);
  releaseBytes(raster.samples);
  const png = createPngFile(raster, imageData, colors);
  releaseBytes(imageData);
  return png;
}

/** Puts the PNG container around `imageData`: filtered rows that are deflated already. */
export function createPngFile(
  { width, height, channelCount, bitsPerComponent }: RasterLayout,
  imageData: Uint8Array,
  { palette, paletteAlphas, iccProfile }: PngColors = {},
): Uint8Array {
  const colorType = palette ? PALETTE_COLOR_TYPE : COLOR_TYPES_BY_CHANNEL_COUNT[channelCount];
  // The zeros select the only compression and filter methods, and no interlacing.
  const format = Uint8Array.of(bitsPerComponent, colorType, 0, 0, 0);
  return mergeUint8Arrays([
    SIGNATURE,
    ...createChunk('IHDR', mergeUint8Arrays([encodeUint32(width), encodeUint32(height), format])),
    ...createChunk(
      'iCCP',
      iccProfile && mergeUint8Arrays([ICC_CHUNK_PREFIX, zlibSync(iccProfile)]),
    ),
    ...createChunk('PLTE', palette),
    ...createChunk('tRNS', paletteAlphas),
    ...createChunk('IDAT', imageData),
    ...createChunk('IEND', new Uint8Array()),
  ]);
}

/** Returns the chunk's parts, and none without `data`. */
export function createChunk(type: string, data: Uint8Array | undefined): Uint8Array[] {
  if (!data) {
    return [];
  }
  const checksum = CRC32.buf(data, CRC32.bstr(type));
  return [encodeUint32(data.length), typedArrayFor(type), data, encodeUint32(checksum)];
}

export function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}
