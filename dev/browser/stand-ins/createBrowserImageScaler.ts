import { AppError } from '../../../src/core/AppError';
import {
  canBeTransparent,
  limitPixelCount,
  SCALED_JPEG_QUALITY,
} from '../../../src/core/images/imageScaling';
import type { ImageFile, ImageScaler } from '../../../src/core/ports/ImageScaler';
import type { BrowserFileStore } from './createBrowserFileStore';

/** Chromium reads no HEIC, which the phones do. */
export function createBrowserImageScaler(fileStore: BrowserFileStore): ImageScaler {
  return {
    async scaleImage({ uri, name }, maxPixelCount) {
      const blob = await (await fetch(uri)).blob();
      const bitmap = await createImageBitmap(blob).catch((error: unknown) => {
        throw new AppError('unreadableImage', String(error), { fileName: name });
      });
      return saveBitmap(fileStore, bitmap, name, maxPixelCount);
    },
  };
}

/** Closes `bitmap`. */
export async function saveBitmap(
  fileStore: BrowserFileStore,
  bitmap: ImageBitmap,
  name: string,
  maxPixelCount: number,
): Promise<ImageFile> {
  const { width, height } = limitPixelCount(bitmap, maxPixelCount);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const format = canBeTransparent(name) ? 'png' : 'jpeg';
  const blob = await canvas.convertToBlob({
    type: `image/${format}`,
    quality: SCALED_JPEG_QUALITY,
  });
  const uri = `${fileStore.cacheDirectoryUri}ImageManipulator/${crypto.randomUUID()}.${format}`;
  await fileStore.writeBlob(uri, blob);
  return { uri, name, width, height, sizeBytes: blob.size };
}
