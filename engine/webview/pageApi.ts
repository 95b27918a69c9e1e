import { fromBase64 } from '@exodus/bytes/base64.js';
import { once } from 'es-toolkit';

import { pageImageApi } from './pageImageApi';
import { readDataBlock } from './readDataBlock';

/** What the main thread does for the Workers. */
export const pageApi = {
  ...pageImageApi,

  loadPdfiumBinary: once((): Promise<ArrayBuffer> => {
    const gzip = new Response(fromBase64(readDataBlock('pdfiumGzipBase64')));
    return new Response(gzip.body?.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer();
  }),
};

export type PageApi = typeof pageApi;
