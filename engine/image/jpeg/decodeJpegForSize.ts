import type { Size } from '../../../src/core/geometry/shapes';
import type { ImageCodec } from '../../runtime/ImageCodec';
import { joinJpeg, JPEG_MARKER, readJpegLayout, type JpegParts } from './jpegSegments';

const DCT_BLOCK_SIZE = 8;

/**
 * Decodes a JPEG to between one and two times `size`, because drawing scales bilinearly and so
 * skips pixels below half the size. The caller closes the result.
 */
export function decodeJpegForSize(
  parts: JpegParts,
  size: Size,
  imageCodec: ImageCodec,
): Promise<ImageBitmap | VideoFrame> {
  // The browser would apply the EXIF orientation, which a PDF ignores.
  const segments = parts.segments.filter(({ marker }) => marker !== JPEG_MARKER.exif);
  const jpeg = joinJpeg({ segments, scans: parts.scans });
  const sourceSize = readJpegLayout(parts) ?? size;
  const scale = size.width / sourceSize.width;
  if (scale >= 0.5) {
    return imageCodec.decodeImage(jpeg);
  }
  // WebKit has no ImageDecoder.
  if ('ImageDecoder' in globalThis && scale >= 0.5 / DCT_BLOCK_SIZE) {
    return decodeAtScale(jpeg, sourceSize, Math.ceil(scale * DCT_BLOCK_SIZE) / DCT_BLOCK_SIZE);
  }
  return imageCodec.decodeImage(jpeg, {
    resizeWidth: size.width,
    resizeHeight: size.height,
    resizeQuality: 'medium',
  });
}

/** The inverse DCT scales in eighths, so the pixels never exist at full size. */
async function decodeAtScale(
  jpeg: Uint8Array,
  sourceSize: Size,
  scale: number,
): Promise<VideoFrame> {
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data: jpeg,
    desiredWidth: Math.ceil(sourceSize.width * scale),
    desiredHeight: Math.ceil(sourceSize.height * scale),
  });
  try {
    return (await decoder.decode()).image;
  } finally {
    decoder.close();
  }
}
