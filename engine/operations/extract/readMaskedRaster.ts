import type { PDFStream } from '@cantoo/pdf-lib';

import type { Size } from '../../../src/core/geometry/shapes';
import type { Raster } from '../../image/Raster';
import { describeImage } from '../../pdf/images/describeImage';
import { readRaster } from '../../pdf/images/readRaster';
import { lookupStream } from '../../pdf/lookups';
import type { EnginePlatform } from '../../runtime/OperationContext';

/**
 * Rejoins a transparent PNG that the PDF's producer has split into an image and a soft mask.
 * Returns `undefined` for any other image.
 */
export async function readMaskedRaster(
  image: PDFStream,
  platform: EnginePlatform,
): Promise<Raster | undefined> {
  const { fullSize, hasMatte } = describeImage(image);
  const mask = lookupStream(image.dict, 'SMask');
  if (!mask || hasMatte || ![image, mask].every((stream) => hasPlainSamples(stream, fullSize))) {
    return undefined;
  }
  const colors = await readRaster(image, platform);
  const alphas = await readRaster(mask, platform);
  return colors && alphas?.channelCount === 1 ? appendAlpha(colors, alphas.samples) : undefined;
}

function hasPlainSamples(image: PDFStream, size: Size): boolean {
  const { width, height, bitsPerComponent, codec, displayColorSpace } = describeImage(image);
  const hasSize = width === size.width && height === size.height;
  return hasSize && bitsPerComponent === 8 && !codec && displayColorSpace !== undefined;
}

/** The colour of an invisible pixel is dropped, so that the file holds only what the page shows. */
function appendAlpha(colors: Raster, alphas: Uint8Array): Raster {
  const { channelCount: colorCount, samples: colorSamples } = colors;
  const channelCount = colorCount + 1;
  const samples = new Uint8Array(alphas.length * channelCount);
  for (let index = 0; index < alphas.length; index += 1) {
    if (alphas[index] > 0) {
      for (let channel = 0; channel < colorCount; channel += 1) {
        samples[index * channelCount + channel] = colorSamples[index * colorCount + channel];
      }
      samples[index * channelCount + colorCount] = alphas[index];
    }
  }
  return { ...colors, channelCount, samples };
}
