import { clamp } from 'es-toolkit';

import type { Size } from '../../src/core/geometry/shapes';
import type { RgbaImage } from '../runtime/ImageCodec';
import { closeImage } from './closeImage';

/** Luma between 0 and 255 and two colour differences around 0, row by row. */
export interface PlanarImage extends Size {
  luma: Float32Array;
  redDifference: Float32Array;
  blueDifference: Float32Array;
}

const MAX_SAMPLES_PER_AXIS = 4;
const CHANNEL_BITS = 10;
const CHANNEL_MASK = 2 ** CHANNEL_BITS - 1;

/**
 * Scales `image` to about `pixelCount` pixels, then fills dark marks that are at most `2 * radius`
 * pixels wide with the colour around them.
 */
export function downsampleWithoutPrint(
  image: RgbaImage,
  pixelCount: number,
  radius: number,
): PlanarImage {
  const scale = Math.sqrt(pixelCount / (image.width * image.height));
  const size = { width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) };
  const pixels = downsampleAndPack(image, size);
  closeImage(pixels, size, radius);
  return unpackPixels(pixels, size);
}

function unpackPixels(pixels: Int32Array, { width, height }: Size): PlanarImage {
  const luma = new Float32Array(pixels.length);
  const redDifference = new Float32Array(pixels.length);
  const blueDifference = new Float32Array(pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    luma[index] = (pixels[index] >> (2 * CHANNEL_BITS)) / 4;
    redDifference[index] = ((pixels[index] >> CHANNEL_BITS) & CHANNEL_MASK) / 2 - 255;
    blueDifference[index] = (pixels[index] & CHANNEL_MASK) / 2 - 255;
  }
  return { width, height, luma, redDifference, blueDifference };
}

/** Luma takes the highest bits, so the maximum of two pixels is the brighter one with its colour. */
function downsampleAndPack({ data, width, height }: RgbaImage, size: Size): Int32Array {
  const samplesPerAxis = clamp(Math.round(width / size.width), 1, MAX_SAMPLES_PER_AXIS);
  const columnOffsets = getSampleOffsets(width, size.width * samplesPerAxis, 1);
  const rowOffsets = getSampleOffsets(height, size.height * samplesPerAxis, width);
  const sampleWeight = 1 / samplesPerAxis ** 2;
  const source = new Int32Array(data.buffer);
  const pixels = new Int32Array(size.width * size.height);
  let pixelIndex = 0;
  for (let top = 0; top < rowOffsets.length; top += samplesPerAxis) {
    for (let left = 0; left < columnOffsets.length; left += samplesPerAxis) {
      // The sums of red and blue take 16 bits each.
      let redAndBlue = 0;
      let green = 0;
      for (let row = top; row < top + samplesPerAxis; row += 1) {
        for (let column = left; column < left + samplesPerAxis; column += 1) {
          const sample = source[rowOffsets[row] + columnOffsets[column]];
          redAndBlue += sample & 0xff_00_ff;
          green += (sample >> 8) & 255;
        }
      }
      const red = redAndBlue & 0xff_ff;
      const blue = redAndBlue >> 16;
      const luma = (red + 2 * green + blue) * sampleWeight;
      const redDifference = 2 * ((red - green) * sampleWeight + 255);
      const blueDifference = 2 * ((blue - green) * sampleWeight + 255);
      pixels[pixelIndex] =
        (luma << (2 * CHANNEL_BITS)) | (redDifference << CHANNEL_BITS) | blueDifference;
      pixelIndex += 1;
    }
  }
  return pixels;
}

function getSampleOffsets(sourceLength: number, sampleCount: number, stride: number): Int32Array {
  return new Int32Array(sampleCount).map(
    (_offset, index) => Math.floor(((index + 0.5) * sourceLength) / sampleCount) * stride,
  );
}
