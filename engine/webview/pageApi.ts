import { transfer } from 'comlink';

import { readDataBlock } from './readDataBlock';

/**
 * What the main thread does for the Workers. WebKit cannot read a Blob in a Worker of a `file://`
 * page, so both directions of the image codec pass through here.
 */
export const pageApi = {
  async decodeImage(buffer: ArrayBuffer, options?: ImageBitmapOptions): Promise<ImageBitmap> {
    const bitmap = await createImageBitmap(new Blob([buffer]), options);
    return transfer(bitmap, [bitmap]);
  },

  async readBlob(blob: Blob): Promise<ArrayBuffer> {
    const buffer = await blob.arrayBuffer();
    return transfer(buffer, [buffer]);
  },

  async loadPdfiumBinary(): Promise<ArrayBuffer> {
    const gzip = new Response(Uint8Array.fromBase64(readDataBlock('pdfiumGzipBase64')));
    const binary = new Response(gzip.body?.pipeThrough(new DecompressionStream('gzip')));
    const buffer = await binary.arrayBuffer();
    return transfer(buffer, [buffer]);
  },
};

export type PageApi = typeof pageApi;
