import { MAX_PAGE_COUNT, MAX_PDF_BYTES, toMegabytes } from '../../src/core/limits';
import { createFileError } from '../runtime/createFileError';
import type { InputFile } from '../runtime/OperationContext';

// Readers accept this much junk before the header and after the end-of-file marker.
const MAX_JUNK_BYTES = 1024;
const LATIN1_DECODER = new TextDecoder('latin1');

/** Reads an input file that has to be a PDF within the size limit. */
export async function readPdfBytes(file: InputFile): Promise<Uint8Array<ArrayBuffer>> {
  if (file.sizeBytes === 0) {
    throw createFileError('emptyFile', file, 'sizeBytes is 0');
  }
  if (file.sizeBytes > MAX_PDF_BYTES) {
    const message = `sizeBytes ${file.sizeBytes} exceeds ${MAX_PDF_BYTES}`;
    throw createFileError('fileTooLarge', file, message, { limit: toMegabytes(MAX_PDF_BYTES) });
  }
  const bytes = await file.readBytes();
  const header = '%PDF-';
  if (!LATIN1_DECODER.decode(bytes.subarray(0, MAX_JUNK_BYTES + header.length)).includes(header)) {
    throw createFileError(
      'notPdf',
      file,
      `no ${header} header in the first ${MAX_JUNK_BYTES} bytes`,
    );
  }
  return bytes;
}

export function hasEndOfFileMarker(bytes: Uint8Array): boolean {
  return LATIN1_DECODER.decode(bytes.subarray(-MAX_JUNK_BYTES)).includes('%%EOF');
}

export function assertPageCountWithinLimit(file: InputFile, pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) {
    const message = `pageCount ${pageCount} exceeds ${MAX_PAGE_COUNT}`;
    throw createFileError('tooManyPages', file, message, { limit: MAX_PAGE_COUNT });
  }
}
