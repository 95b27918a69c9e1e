import { fromBase64 } from '@exodus/bytes/base64.js';
import { transfer } from 'comlink';

import { AppError } from '../../src/core/AppError';
import type { Size } from '../../src/core/geometry/shapes';
import { loadImageElement } from '../image/loadImageElement';
import { releaseCanvas } from '../runtime/canvas';
import type { ImageEncoding, RgbaImage } from '../runtime/ImageCodec';

/** The part of the image codec that needs the main thread: only there can WebKit read a Blob. */
export const pageImageApi = {
  async readImageSize(blob: Blob): Promise<Size> {
    const url = URL.createObjectURL(blob);
    const { width, height } = await loadImageElement(url).finally(() => URL.revokeObjectURL(url));
    return { width, height };
  },

  async decodeImage(blob: Blob, options?: ImageBitmapOptions): Promise<ImageBitmap> {
    const bitmap = await createImageBitmap(blob, options);
    return transfer(bitmap, [bitmap]);
  },

  async encodeSmallImage(
    { data, width, height }: RgbaImage,
    { format, quality }: ImageEncoding,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) {
      throw new AppError('outOfMemory', `cannot allocate a ${width}x${height} canvas element`);
    }
    context.putImageData(new ImageData(data, width, height), 0, 0);
    const [, base64] = canvas.toDataURL(`image/${format}`, quality).split(',');
    releaseCanvas(canvas);
    return fromBase64(base64);
  },

  async readBlob(blob: Blob): Promise<ArrayBuffer> {
    const buffer = await blob.arrayBuffer();
    return transfer(buffer, [buffer]);
  },
};

export type PageImageApi = typeof pageImageApi;
