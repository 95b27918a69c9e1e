import type { RgbaImage } from '../runtime/ImageCodec';

export const BYTES_PER_PIXEL = 4;
export const CHANNEL = { red: 0, green: 1, blue: 2, alpha: 3 };
export const COLOR_CHANNELS = [CHANNEL.red, CHANNEL.green, CHANNEL.blue];

// Opaque pixels as the items of an Int32Array.
export const WHITE_PIXEL = 0xff_ff_ff_ff | 0;
const BLACK_PIXEL = 0xff_00_00_00 | 0;

export function isGray({ data }: RgbaImage): boolean {
  for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
    if (data[offset] !== data[offset + 1] || data[offset] !== data[offset + 2]) {
      return false;
    }
  }
  return true;
}

export function isOpaque(image: RgbaImage): boolean {
  return hasUniformAlpha(image, 255);
}

/** Whether no pixel is visible. */
export function isTransparent(image: RgbaImage): boolean {
  return hasUniformAlpha(image, 0);
}

/** Whether every pixel is opaque black or opaque white. */
export function isBilevel({ data }: RgbaImage): boolean {
  const pixels = new Int32Array(data.buffer);
  for (let index = 0; index < pixels.length; index += 1) {
    if (pixels[index] !== WHITE_PIXEL && pixels[index] !== BLACK_PIXEL) {
      return false;
    }
  }
  return true;
}

function hasUniformAlpha({ data }: RgbaImage, alpha: number): boolean {
  for (let offset = CHANNEL.alpha; offset < data.length; offset += BYTES_PER_PIXEL) {
    if (data[offset] !== alpha) {
      return false;
    }
  }
  return true;
}
