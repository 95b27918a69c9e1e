import { transfer, wrap } from 'comlink';

import { AppError } from '../../../src/core/AppError';
import type { Size } from '../../../src/core/geometry/shapes';
import {
  canBeTransparent,
  limitPixelCount,
  SCALED_JPEG_QUALITY,
} from '../../../src/core/images/imageScaling';
import type { ImageFile, ImageScaler } from '../../../src/core/ports/ImageScaler';
import type { BrowserFileStore } from './createBrowserFileStore';

export type EncodeBitmap = (
  bitmap: ImageBitmap,
  size: Size,
  encoding: ImageEncodeOptions,
) => Promise<Blob>;

// The phones scale images off the app's thread too.
const encodeBitmap = wrap<EncodeBitmap>(new Worker('/imageWorker.js', { type: 'module' }));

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
  const format = canBeTransparent(name) ? 'png' : 'jpeg';
  const encoding = { type: `image/${format}`, quality: SCALED_JPEG_QUALITY };
  const blob = await encodeBitmap(transfer(bitmap, [bitmap]), { width, height }, encoding);
  const uri = `${fileStore.cacheDirectoryUri}ImageManipulator/${crypto.randomUUID()}.${format}`;
  await fileStore.writeBlob(uri, blob);
  return { uri, name, width, height, sizeBytes: blob.size };
}
