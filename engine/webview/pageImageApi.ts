import { transfer } from 'comlink';

import type { Size } from '../../src/core/geometry/shapes';
import { loadImageElement } from '../image/loadImageElement';

/** The part of the image codec that reads Blobs, which WebKit allows only on the main thread. */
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

  async readBlob(blob: Blob): Promise<ArrayBuffer> {
    const buffer = await blob.arrayBuffer();
    return transfer(buffer, [buffer]);
  },
};

export type PageImageApi = typeof pageImageApi;
