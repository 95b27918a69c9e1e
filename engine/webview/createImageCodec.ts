import { transfer } from 'comlink';

import { createCanvasContext, releaseCanvas } from '../runtime/canvas';
import type { ImageCodec } from '../runtime/ImageCodec';
import type { PageImageApi } from './pageImageApi';

// Up to this size, passing a Blob between threads takes longer than encoding.
const MAX_SMALL_IMAGE_PIXELS = 200_000;

export function createImageCodec(pageApi: PageImageApi): ImageCodec {
  const imageCodec: ImageCodec = {
    readImageSize: (bytes) => pageApi.readImageSize(new Blob([bytes])),

    decodeImage: (bytes, options) => pageApi.decodeImage(new Blob([bytes]), options),

    async encodeCanvas(canvas, { format, quality }) {
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      releaseCanvas(canvas);
      return new Uint8Array(await pageApi.readBlob(blob));
    },

    encodePixels({ data, width, height }, encoding) {
      if (width * height <= MAX_SMALL_IMAGE_PIXELS) {
        const copy = data.slice();
        return pageApi.encodeSmallImage(
          transfer({ data: copy, width, height }, [copy.buffer]),
          encoding,
        );
      }
      const context = createCanvasContext(width, height);
      context.putImageData(new ImageData(data, width, height), 0, 0);
      return imageCodec.encodeCanvas(context.canvas, encoding);
    },
  };
  return imageCodec;
}
