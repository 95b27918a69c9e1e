import { transfer } from 'comlink';

import { createCanvasContext, releaseCanvas } from '../runtime/canvas';
import type { ImageCodec } from '../runtime/ImageCodec';
import type { EnginePlatform } from '../runtime/OperationContext';
import type { PageApi } from './pageApi';

export function createPlatform(pageApi: PageApi): EnginePlatform {
  const imageCodec: ImageCodec = {
    decodeImage(bytes, options) {
      const { buffer } = bytes.slice();
      return pageApi.decodeImage(transfer(buffer, [buffer]), options);
    },

    async encodeCanvas(canvas, { format, quality }) {
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      releaseCanvas(canvas);
      return new Uint8Array(await pageApi.readBlob(blob));
    },

    encodePixels({ data, width, height }, encoding) {
      const context = createCanvasContext(width, height);
      context.putImageData(new ImageData(data, width, height), 0, 0);
      return imageCodec.encodeCanvas(context.canvas, encoding);
    },
  };
  return { imageCodec, loadPdfiumBinary: () => pageApi.loadPdfiumBinary() };
}
