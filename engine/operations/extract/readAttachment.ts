import type { PDFStream } from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import { decodeStreamIfIntact } from '../../pdf/decodeStream';
import { isStreamTruncated } from '../../pdf/isStreamTruncated';

/** Returns an embedded file. Throws `damagedAttachment` rather than return a part of it. */
export function readAttachment(stream: PDFStream): Uint8Array {
  const bytes = decodeStreamIfIntact(stream);
  if (!bytes || isStreamTruncated(stream)) {
    throw new AppError('damagedAttachment', `cannot decode the stream ${stream.dict.toString()}`);
  }
  return bytes;
}
