import type { PDFStream } from '@cantoo/pdf-lib';
import { sum } from 'es-toolkit';

import { isGray } from '../../image/rgbaPixels';
import { describeImage } from '../../pdf/images/describeImage';
import type { RgbaImage } from '../../runtime/ImageCodec';
import { deflateStream } from './deflateStream';

// A losslessly stored photo takes 0.5 to 2.5 bytes per pixel, and so does a scan with paper noise.
const MAX_BYTES_PER_PIXEL = { gray: 0.2, color: 0.6 };
const DOMINANT_COLOR_COUNT = 8;
const MIN_DOMINANT_SHARE = 0.5;
// A prime, so that the samples do not fall on the same few columns of every row.
const MAX_SAMPLE_COUNT = 4999;

/**
 * Whether an image is a diagram, a screenshot or text, which JPEG would blur: it is stored
 * losslessly, it deflates well, and a few exact colours cover most of it.
 */
export function isLineArt(image: PDFStream, scaledPixels: RgbaImage): boolean {
  const { width, height, codec } = describeImage(image);
  if (codec || !hasDominantColors(scaledPixels)) {
    return false;
  }
  const bytesPerPixel = deflateStream(image).getContentsSize() / (width * height);
  return bytesPerPixel <= MAX_BYTES_PER_PIXEL[isGray(scaledPixels) ? 'gray' : 'color'];
}

function hasDominantColors(image: RgbaImage): boolean {
  const pixels = new Int32Array(image.data.buffer);
  const sampleCount = Math.min(pixels.length, MAX_SAMPLE_COUNT);
  const countsByColor = new Map<number, number>();
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    const color = pixels[Math.floor((sampleIndex * pixels.length) / sampleCount)];
    countsByColor.set(color, (countsByColor.get(color) ?? 0) + 1);
  }
  const counts = [...countsByColor.values()].sort((first, second) => second - first);
  return sum(counts.slice(0, DOMINANT_COLOR_COUNT)) >= sampleCount * MIN_DOMINANT_SHARE;
}
