import type { Size } from '../../../src/core/geometry/shapes';
import type { ImageCodec } from '../../runtime/ImageCodec';
import { JPEG_MARKER } from './jpegMarkers';
import { joinJpeg, readJpegLayout, type JpegParts } from './jpegSegments';

const DCT_BLOCK_SIZE = 8;
/** Above this scale, a separate resizing step saves too little memory for its time. */
const MAX_RESIZE_SCALE = 0.5;

/**
 * Decodes a JPEG at `size` or larger, without applying its EXIF orientation. The caller closes the
 * bitmap.
 */
export function decodeJpegForSize(
  jpeg: JpegParts,
  size: Size,
  imageCodec: ImageCodec,
): Promise<ImageBitmap> {
  const segments = jpeg.segments.filter(({ marker }) => marker !== JPEG_MARKER.exif);
  const bytes = joinJpeg({ segments, scans: jpeg.scans });
  const sourceSize = readJpegLayout(jpeg) ?? size;
  const scale = size.width / sourceSize.width;
  const dctScale = Math.ceil(scale * DCT_BLOCK_SIZE) / DCT_BLOCK_SIZE;
  // WebKit has no ImageDecoder.
  if ('ImageDecoder' in globalThis && dctScale < 1) {
    return decodeAtScale(bytes, sourceSize, dctScale);
  }
  if (scale >= MAX_RESIZE_SCALE) {
    return imageCodec.decodeImage(bytes);
  }
  return imageCodec.decodeImage(bytes, {
    resizeWidth: size.width,
    resizeHeight: size.height,
    resizeQuality: 'medium',
  });
}

/** The inverse DCT scales in eighths, so the pixels never exist at full size. Consumes `bytes`. */
async function decodeAtScale(
  bytes: Uint8Array<ArrayBuffer>,
  sourceSize: Size,
  scale: number,
): Promise<ImageBitmap> {
  const decoder = new ImageDecoder({
    type: 'image/jpeg',
    data: bytes,
    transfer: [bytes.buffer],
    desiredWidth: Math.ceil(sourceSize.width * scale),
    desiredHeight: Math.ceil(sourceSize.height * scale),
  });
  const { image: frame } = await decoder.decode().finally(() => decoder.close());
  return createImageBitmap(frame).finally(() => frame.close());
}
