import { AppError } from '../../../src/core/AppError';
import type { Size } from '../../../src/core/geometry/shapes';
import type { ImageCodec } from '../../runtime/ImageCodec';
import { drawOnNewCanvas } from '../drawOnNewCanvas';
import { decodeJpegForSize } from './decodeJpegForSize';
import type { JpegParts } from './jpegSegments';

export interface JpegTarget extends Size {
  /** Between 0 and 1. */
  quality: number;
}

/** Re-encodes with the browser's codec, which decodes off this thread. Throws `damagedImage`. */
export async function scaleJpeg(
  jpeg: JpegParts,
  { quality, ...size }: JpegTarget,
  imageCodec: ImageCodec,
): Promise<Uint8Array> {
  const bitmap = await decodeJpegForSize(jpeg, size, imageCodec).catch((error: unknown) => {
    throw new AppError('damagedImage', String(error));
  });
  // The missing rows of a truncated JPEG are transparent, and would be encoded as black.
  const { canvas } = drawOnNewCanvas(bitmap, size, { background: 'white' });
  bitmap.close();
  return imageCodec.encodeCanvas(canvas, { format: 'jpeg', quality });
}
