import type { PDFStream } from '@cantoo/pdf-lib';
import { attempt } from 'es-toolkit';
import { inflateSync } from 'fflate';

import { getFilterNames } from './decodeStream';

const ZLIB_HEADER_BYTES = 2;

/**
 * Whether Flate data ends before its last block, which `decodeStream` tolerates. It applies no
 * size limit, so call it only for a stream that `decodeStream` has accepted.
 */
export function isStreamTruncated(stream: PDFStream): boolean {
  if (getFilterNames(stream)[0] !== 'FlateDecode') {
    return false;
  }
  const [error] = attempt(() => inflateSync(stream.getContents().subarray(ZLIB_HEADER_BYTES)));
  return error !== null;
}
