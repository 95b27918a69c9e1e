import { MAX_DECODED_IMAGE_PIXELS } from '../../src/core/limits';
import { createFileError } from '../runtime/createFileError';
import type { InputFile, OperationContext } from '../runtime/OperationContext';

/** Decodes an input image, upright, for the duration of `callback`. */
export async function withImageBitmap<Result>(
  file: InputFile,
  context: OperationContext,
  callback: (bitmap: ImageBitmap) => Result,
): Promise<Result> {
  const bytes = await file.readBytes();
  const bitmap = await context.imageCodec.decodeImage(bytes).catch((error: unknown) => {
    throw createFileError('unreadableImage', file, String(error));
  });
  try {
    const pixelCount = bitmap.width * bitmap.height;
    if (pixelCount > MAX_DECODED_IMAGE_PIXELS) {
      const message = `pixelCount ${pixelCount} exceeds ${MAX_DECODED_IMAGE_PIXELS}`;
      const limit = MAX_DECODED_IMAGE_PIXELS / 1_000_000;
      throw createFileError('imageTooLarge', file, message, { limit });
    }
    return callback(bitmap);
  } finally {
    bitmap.close();
  }
}
