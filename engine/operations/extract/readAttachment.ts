import type { PDFStream } from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import { decodeStreamIfIntact } from '../../pdf/decodeStream';

/** Returns an embedded file. Throws `damagedAttachment` rather than return a part of it. */
export function readAttachment(stream: PDFStream): Uint8Array {
  let isTruncated = false;
  const bytes = decodeStreamIfIntact(stream, () => {
    isTruncated = true;
  });
  if (!bytes || isTruncated) {
    throw new AppError('damagedAttachment', `cannot decode the stream ${stream.dict.toString()}`);
  }
  return bytes;
}
