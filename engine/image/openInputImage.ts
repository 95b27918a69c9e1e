import type { Size } from '../../src/core/geometry/shapes';
import { createFileError } from '../runtime/createFileError';
import type { ImageCodec } from '../runtime/ImageCodec';
import type { InputFile } from '../runtime/OperationContext';
import { findPixelLimitError } from './findPixelLimitError';
import { decodeJpegForSize } from './jpeg/decodeJpegForSize';
import { readJpegLayout, splitJpeg } from './jpeg/jpegSegments';
import { readJpegOrientation, UPRIGHT_ORIENTATION } from './jpeg/readJpegOrientation';

/** An input file whose header has been read. The size is the upright one. */
export interface InputImage extends Size {
  /** Returns the upright pixels, at `minSize` or larger. The caller closes the bitmap. */
  decode(minSize?: Size): Promise<ImageBitmap>;
}

/** Throws `unreadableImage`, or `imageTooLarge` before any pixel is allocated. */
export async function openInputImage(file: InputFile, codec: ImageCodec): Promise<InputImage> {
  function rejectAsUnreadable(error: unknown): never {
    throw createFileError('unreadableImage', file, String(error));
  }

  const bytes = await file.readBytes();
  const image =
    openUprightJpeg(bytes, codec) ?? (await openAnyImage(bytes, codec).catch(rejectAsUnreadable));
  const limitError = findPixelLimitError(image, 'imageTooLarge');
  if (limitError) {
    throw createFileError(limitError.code, file, limitError.message, limitError.details);
  }
  return { ...image, decode: (minSize) => image.decode(minSize).catch(rejectAsUnreadable) };
}

/** Every photo from the scanner is one. */
function openUprightJpeg(bytes: Uint8Array, codec: ImageCodec): InputImage | undefined {
  const jpeg = splitJpeg(bytes);
  const layout = jpeg && readJpegLayout(jpeg);
  if (!layout || readJpegOrientation(jpeg) !== UPRIGHT_ORIENTATION) {
    return undefined;
  }
  const { width, height } = layout;
  return { width, height, decode: (minSize = layout) => decodeJpegForSize(jpeg, minSize, codec) };
}

async function openAnyImage(
  bytes: Uint8Array<ArrayBuffer>,
  codec: ImageCodec,
): Promise<InputImage> {
  return { ...(await codec.readImageSize(bytes)), decode: () => codec.decodeImage(bytes) };
}
