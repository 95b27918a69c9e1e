import type { Size } from '../../src/core/geometry/shapes';

export interface RasterLayout extends Size {
  /** In a PNG, 1 is grey or a palette index, 2 grey and alpha, 3 RGB and 4 RGBA. */
  channelCount: number;
  bitsPerComponent: number;
}

/** Interleaved samples as both PDF and PNG store them: big-endian, in rows of whole bytes. */
export interface Raster extends RasterLayout {
  samples: Uint8Array<ArrayBuffer>;
}

export function getBytesPerRow({ width, channelCount, bitsPerComponent }: RasterLayout): number {
  return Math.ceil((width * channelCount * bitsPerComponent) / 8);
}
