import { mergeUint8Arrays, PDFStream, type PDFDict } from '@cantoo/pdf-lib';

import { decodeStream } from '../decodeStream';
import { lookupItems } from '../lookups';
import { LINE_FEED } from '../syntax/Scanner';

const STREAM_SEPARATOR = Uint8Array.of(LINE_FEED);

/** Returns a page's content streams, decoded and joined. Throws `damagedPdf` for a corrupt one. */
export function readPageContent(pageNode: PDFDict): Uint8Array {
  const streams = lookupItems(pageNode, 'Contents').filter((item) => item instanceof PDFStream);
  if (streams.length === 1) {
    return decodeStream(streams[0]);
  }
  return mergeUint8Arrays(streams.flatMap((stream) => [decodeStream(stream), STREAM_SEPARATOR]));
}
