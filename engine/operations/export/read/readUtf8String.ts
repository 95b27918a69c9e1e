import type { Pdfium } from '../../../pdf/pdfium/loadPdfium';
import { withBuffer } from '../../../pdf/pdfium/memory';

const UTF8_DECODER = new TextDecoder();

/** Calls a PDFium string getter twice: for the byte count with its terminator, then for the text. */
export function readUtf8String(
  pdfium: Pdfium,
  fillBuffer: (pointer: number, byteCount: number) => number,
): string {
  const byteCount = fillBuffer(0, 0);
  return withBuffer(pdfium, byteCount, (pointer) => {
    fillBuffer(pointer, byteCount);
    return UTF8_DECODER.decode(pdfium.pdfium.HEAPU8.subarray(pointer, pointer + byteCount - 1));
  });
}
