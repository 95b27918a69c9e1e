import type { WrappedPdfiumModule } from '@embedpdf/pdfium';

import { AppError } from '../../../src/core/AppError';

const UTF16_DECODER = new TextDecoder('utf-16le');
const UTF16_TERMINATOR_BYTES = 2;

/** Allocates on PDFium's heap. The caller frees the pointer with `freeMemory`. */
function allocateMemory({ pdfium }: WrappedPdfiumModule, byteCount: number): number {
  const pointer = pdfium.wasmExports.malloc(byteCount);
  if (pointer === 0) {
    throw new AppError('outOfMemory', `cannot allocate byteCount ${byteCount} on the PDFium heap`);
  }
  return pointer;
}

export function freeMemory({ pdfium }: WrappedPdfiumModule, pointer: number): void {
  pdfium.wasmExports.free(pointer);
}

/** Allocates a C struct whose fields are all 32 bits wide. */
export function allocateStruct(module: WrappedPdfiumModule, fields: number[]): number {
  const pointer = allocateMemory(module, fields.length * Uint32Array.BYTES_PER_ELEMENT);
  module.pdfium.HEAPU32.set(fields, pointer / Uint32Array.BYTES_PER_ELEMENT);
  return pointer;
}

/** Calls `callback` with a temporary buffer on PDFium's heap. */
export function withBuffer<Result>(
  module: WrappedPdfiumModule,
  byteCount: number,
  callback: (pointer: number) => Result,
): Result {
  const pointer = allocateMemory(module, byteCount);
  try {
    return callback(pointer);
  } finally {
    freeMemory(module, pointer);
  }
}

/** Decodes `byteCount` bytes of UTF-16LE, the last two of which are the terminator. */
export function decodeUtf16(
  { pdfium }: WrappedPdfiumModule,
  pointer: number,
  byteCount: number,
): string {
  const end = pointer + Math.max(0, byteCount - UTF16_TERMINATOR_BYTES);
  return UTF16_DECODER.decode(pdfium.HEAPU8.subarray(pointer, end));
}

/** Calls a PDFium string getter twice: for the required byte count, then for the text. */
export function readUtf16String(
  module: WrappedPdfiumModule,
  fillBuffer: (pointer: number, byteCount: number) => number,
): string {
  const byteCount = fillBuffer(0, 0);
  return withBuffer(module, byteCount, (pointer) => {
    fillBuffer(pointer, byteCount);
    return decodeUtf16(module, pointer, byteCount);
  });
}
