import { PDFName, type PDFRef, type PDFStream } from '@cantoo/pdf-lib';
import { Semaphore } from 'async-mutex';

import { hasErrorCode } from '../../../src/core/AppError';
import type { ImageQuality } from '../../../src/core/images/compressionLevels';
import { MAX_DECODED_IMAGE_PIXELS } from '../../../src/core/limits';
import { describeImage } from '../../pdf/images/describeImage';
import { findSizeError } from '../../pdf/images/findSizeError';
import { lookupItems, lookupName } from '../../pdf/lookups';
import type { EnginePlatform, OperationContext } from '../../runtime/OperationContext';
import { recompressImage } from './recompressImage';

// The browser decodes JPEGs on other threads, so several at a time use several cores.
const MAX_CONCURRENT_JPEG_COUNT = 4;
const MIN_IMAGE_BYTES = 4096;
const RGB_CHANNEL_COUNT = 3;

/** Replaces each photo that gets smaller. An image that cannot be decoded stays as it is. */
export async function recompressImages(
  streams: [PDFRef, PDFStream][],
  imageQuality: ImageQuality,
  context: EnginePlatform & Pick<OperationContext, 'reportProgress'>,
): Promise<void> {
  const images = streams.filter(([, { dict }]) => lookupName(dict, 'Subtype') === 'Image');
  const masks = new Set(images.map(([, image]) => describeImage(image).mask));
  const candidates = images.filter(([, image]) => !masks.has(image) && canStoreAsJpeg(image));
  // The images in progress together take no more memory than one of the largest size.
  const pixelBudget = new Semaphore(MAX_DECODED_IMAGE_PIXELS);
  let finishedCount = 0;

  async function replaceImage(ref: PDFRef, image: PDFStream): Promise<void> {
    try {
      image.dict.context.assign(
        ref,
        (await recompressImage(image, imageQuality, context)) ?? image,
      );
    } catch (error) {
      if (!hasErrorCode(error, 'damagedImage')) {
        throw error;
      }
    }
    finishedCount += 1;
    context.reportProgress(finishedCount / candidates.length);
  }

  const tasks = candidates.map(([ref, image]) =>
    pixelBudget.runExclusive(() => replaceImage(ref, image), getSemaphoreWeight(image)),
  );
  // After a failure, the queued images must not start.
  await Promise.all(tasks).finally(() => pixelBudget.cancel());
}

function getSemaphoreWeight(image: PDFStream): number {
  const { width, height, codec, displayColorSpace } = describeImage(image);
  const isDecodedByBrowser = codec === 'jpeg' && displayColorSpace;
  // PDFium decodes on this thread, so a second image at a time would only add memory.
  const concurrency = isDecodedByBrowser ? MAX_CONCURRENT_JPEG_COUNT : 1;
  return Math.max(width * height, MAX_DECODED_IMAGE_PIXELS / concurrency);
}

function canStoreAsJpeg(image: PDFStream): boolean {
  const { bitsPerComponent, codec, hasColorKey, hasMatte, displayColorSpace } =
    describeImage(image);
  const isContinuousTone = bitsPerComponent >= 8 && codec !== 'ccitt' && codec !== 'jbig2';
  // A colour key needs the exact samples, and /Matte needs their colour space.
  const keepsTransparency =
    !hasColorKey && (!hasMatte || displayColorSpace?.channelCount === RGB_CHANNEL_COUNT);
  // Readers convert Lab colours differently, so any one conversion changes them for the others.
  const isLab = lookupItems(image.dict, 'ColorSpace')[0] === PDFName.of('Lab');
  return (
    isContinuousTone &&
    !isLab &&
    keepsTransparency &&
    image.getContentsSize() >= MIN_IMAGE_BYTES &&
    !findSizeError(image)
  );
}
