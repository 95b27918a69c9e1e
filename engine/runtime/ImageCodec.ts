import type { Size } from '../../src/core/geometry/shapes';

/** Unpremultiplied RGBA, row by row from the top. `ImageData` satisfies it. */
export interface RgbaImage {
  data: Uint8ClampedArray<ArrayBuffer>;
  width: number;
  height: number;
}

export interface ImageEncoding {
  format: 'jpeg' | 'png';
  /** Between 0 and 1. JPEG only. */
  quality?: number;
}

/**
 * The browser's image codecs. Use these and no `Blob` method: WebKit cannot read a Blob in a
 * Worker of a `file://` page.
 */
export interface ImageCodec {
  /** Returns the upright size without decoding the pixels. */
  readImageSize(bytes: Uint8Array<ArrayBuffer>): Promise<Size>;
  /** Applies the EXIF orientation whatever `options` says. The caller closes the bitmap. */
  decodeImage(bytes: Uint8Array<ArrayBuffer>, options?: ImageBitmapOptions): Promise<ImageBitmap>;
  /** Releases the canvas's memory afterwards, because WebKit caps the total. */
  encodeCanvas(canvas: OffscreenCanvas, encoding: ImageEncoding): Promise<Uint8Array<ArrayBuffer>>;
  encodePixels(image: RgbaImage, encoding: ImageEncoding): Promise<Uint8Array<ArrayBuffer>>;
}
