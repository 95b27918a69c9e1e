import type { PDFContext, PDFRawStream } from '@cantoo/pdf-lib';

// Deflating allocates about 200 kB whatever the input, and saves little on a shorter one.
const MIN_DEFLATED_BYTES = 512;

/** Returns a stream that is deflated unless it is short. A string holds one byte per character. */
export function createStream(
  context: PDFContext,
  contents: string | Uint8Array,
  entries?: Parameters<PDFContext['stream']>[1],
): PDFRawStream {
  return contents.length < MIN_DEFLATED_BYTES
    ? context.stream(contents, entries)
    : context.flateStream(contents, entries);
}
