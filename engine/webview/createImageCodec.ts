import { transfer } from 'comlink';

import { createCanvasContext, releaseCanvas } from '../runtime/canvas';
import type { ImageCodec } from '../runtime/ImageCodec';
import type { PageImageApi } from './pageImageApi';
import { putPixels } from './putPixels';

// Up to this size, passing a Blob between threads takes longer than encoding.
const MAX_SMALL_IMAGE_PIXELS = 200_000;
// Allocating a canvas takes a quarter of a page's encoding time. This holds a page at 150 dpi.
const MAX_REUSED_CANVAS_PIXELS = 3_000_000;

export function createImageCodec(pageApi: PageImageApi): ImageCodec {
  let reusedContext: OffscreenCanvasRenderingContext2D | undefined;

  function getReusedContext(width: number, height: number): OffscreenCanvasRenderingContext2D {
    reusedContext ??= createCanvasContext(width, height);
    const { canvas } = reusedContext;
    if (canvas.width !== width || canvas.height !== height) {
      Object.assign(canvas, { width, height });
    }
    return reusedContext;
  }

  const imageCodec: ImageCodec = {
    readImageSize: (bytes) => pageApi.readImageSize(new Blob([bytes])),

    decodeImage: (bytes, options) => pageApi.decodeImage(new Blob([bytes]), options),

    async encodeCanvas(canvas, { format, quality }) {
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      if (canvas !== reusedContext?.canvas) {
        releaseCanvas(canvas);
      }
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
      const context =
        width * height <= MAX_REUSED_CANVAS_PIXELS
          ? getReusedContext(width, height)
          : createCanvasContext(width, height);
      putPixels(context, { data, width, height });
      return imageCodec.encodeCanvas(context.canvas, encoding);
    },
  };
  return imageCodec;
}
