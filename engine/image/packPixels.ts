import type { Size } from '../../src/core/geometry/shapes';
import type { RgbaImage } from '../runtime/ImageCodec';
import { getBytesPerRow, type Raster } from './Raster';
import { BYTES_PER_PIXEL, CHANNEL, COLOR_CHANNELS, isBilevel, isGray } from './rgbaPixels';

/** Returns the colours of `image` as bilevel, grey or RGB samples, whichever is the smallest. */
export function packColors(image: RgbaImage): Raster {
  if (isBilevel(image)) {
    return packBits(packChannels(image, [CHANNEL.red]).samples, image, image.width);
  }
  return packChannels(image, isGray(image) ? [CHANNEL.red] : COLOR_CHANNELS);
}

/** Returns grey or RGB samples, followed by alpha. The raster may share memory with `image`. */
export function packColorsAndAlpha(image: RgbaImage): Raster {
  return isGray(image) ? packChannels(image, [CHANNEL.red, CHANNEL.alpha]) : viewAsRaster(image);
}

/** The raster shares memory with `image`. */
export function viewAsRaster({ data, width, height }: RgbaImage): Raster {
  const samples = new Uint8Array(data.buffer);
  return { width, height, channelCount: BYTES_PER_PIXEL, bitsPerComponent: 8, samples };
}

/** Returns the given channels as 8-bit samples. */
export function packChannels({ data, width, height }: RgbaImage, channels: number[]): Raster {
  const channelCount = channels.length;
  const samples = new Uint8Array(width * height * channelCount);
  for (const [channelIndex, channel] of channels.entries()) {
    let target = channelIndex;
    for (let source = channel; source < data.length; source += BYTES_PER_PIXEL) {
      samples[target] = data[source];
      target += channelCount;
    }
  }
  return { width, height, channelCount, bitsPerComponent: 8, samples };
}

/** Keeps the highest bit of each level. The rows of `levels` start `stride` bytes apart. */
export function packBits(levels: Uint8Array, { width, height }: Size, stride: number): Raster {
  const layout = { width, height, channelCount: 1, bitsPerComponent: 1 };
  const bytesPerRow = getBytesPerRow(layout);
  const samples = new Uint8Array(bytesPerRow * height);
  for (let y = 0; y < height; y += 1) {
    packRowBits(levels.subarray(y * stride, y * stride + width), samples.subarray(y * bytesPerRow));
  }
  return { ...layout, samples };
}

function packRowBits(levels: Uint8Array, target: Uint8Array): void {
  for (let start = 0; start < levels.length; start += 8) {
    const end = Math.min(start + 8, levels.length);
    let byte = 0;
    for (let x = start; x < end; x += 1) {
      byte |= (levels[x] & 0x80) >> (x - start);
    }
    target[start >> 3] = byte;
  }
}
