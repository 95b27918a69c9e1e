import type { RgbaImage } from '../runtime/ImageCodec';
import { getBytesPerRow, type Raster } from './Raster';

const BYTES_PER_PIXEL = 4;
export const CHANNEL = { red: 0, green: 1, blue: 2, alpha: 3 };

/** Returns the channels that hold all colour of `image`: one if it is grey, otherwise three. */
export function findColorChannels({ data }: RgbaImage): number[] {
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    if (data[offset] !== data[offset + 1] || data[offset] !== data[offset + 2]) {
      return [CHANNEL.red, CHANNEL.green, CHANNEL.blue];
    }
  }
  return [CHANNEL.red];
}

export function isOpaque({ data }: RgbaImage): boolean {
  for (let offset = CHANNEL.alpha; offset < data.length; offset += BYTES_PER_PIXEL) {
    if (data[offset] !== 255) {
      return false;
    }
  }
  return true;
}

/** Keeps the given channels. A single channel of only black and white takes one bit per pixel. */
export function packPixels({ data, width, height }: RgbaImage, channels: number[]): Raster {
  const channelCount = channels.length;
  const samples = new Uint8Array(width * height * channelCount);
  for (const [channelIndex, channel] of channels.entries()) {
    let target = channelIndex;
    for (let source = channel; source < data.length; source += BYTES_PER_PIXEL) {
      samples[target] = data[source];
      target += channelCount;
    }
  }
  const raster = { width, height, channelCount, bitsPerComponent: 8, samples };
  return channelCount === 1 && isBilevel(samples) ? packBits(raster) : raster;
}

function isBilevel(samples: Uint8Array): boolean {
  for (let offset = 0; offset < samples.length; offset += 1) {
    if (samples[offset] !== 0 && samples[offset] !== 255) {
      return false;
    }
  }
  return true;
}

function packBits({ width, height, samples }: Raster): Raster {
  const layout = { width, height, channelCount: 1, bitsPerComponent: 1 };
  const bytesPerRow = getBytesPerRow(layout);
  const bits = new Uint8Array(bytesPerRow * height);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      bits[y * bytesPerRow + (x >> 3)] |= samples[y * width + x] & (0x80 >> (x & 7));
    }
  }
  return { ...layout, samples: bits };
}
