import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

import {
  canBeTransparent,
  limitPixelCount,
  SCALED_JPEG_QUALITY,
} from '../core/images/imageScaling';
import type { FileStore } from '../core/ports/FileStore';
import type { ImageFile } from '../core/ports/ImageScaler';

/** A file URI, or a picture that the camera holds in memory. */
type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** Re-encodes `source` upright into the cache directory, in the format that `name` calls for. */
export async function saveScaledImage(
  fileStore: FileStore,
  source: ImageSource,
  name: string,
  maxPixelCount: number,
): Promise<ImageFile> {
  const format = canBeTransparent(name) ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, width, height } = await encodeImage(source, format, maxPixelCount);
  return { uri, name, width, height, sizeBytes: (await fileStore.getFileSize(uri)) ?? 0 };
}

async function encodeImage(
  source: ImageSource,
  format: SaveFormat,
  maxPixelCount: number,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(source);
  // Each holds a native bitmap, which would otherwise live until a garbage collection.
  const sharedObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    sharedObjects.push(original);
    const scaled = await context.resize(limitPixelCount(original, maxPixelCount)).renderAsync();
    sharedObjects.push(scaled);
    return await scaled.saveAsync({ format, compress: SCALED_JPEG_QUALITY });
  } finally {
    for (const sharedObject of sharedObjects) {
      sharedObject.release();
    }
  }
}
