import { fromBase64 } from '@exodus/bytes/base64.js';
import { transfer } from 'comlink';

import { pageImageApi } from './pageImageApi';
import { readDataBlock } from './readDataBlock';

/** What the main thread does for the Workers. */
export const pageApi = {
  ...pageImageApi,

  async loadPdfiumBinary(): Promise<ArrayBuffer> {
    const gzip = new Response(fromBase64(readDataBlock('pdfiumGzipBase64')));
    const binary = new Response(gzip.body?.pipeThrough(new DecompressionStream('gzip')));
    const buffer = await binary.arrayBuffer();
    return transfer(buffer, [buffer]);
  },
};

export type PageApi = typeof pageApi;
