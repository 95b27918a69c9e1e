import { range } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { ErrorCode } from '../../../src/core/errorCodes';
import { toPdfPassword } from '../../../src/core/protection/toPdfPassword';
import { createFileError } from '../../runtime/createFileError';
import type { InputFile, TaskContext } from '../../runtime/OperationContext';
import { assertPageCountWithinLimit, hasEndOfFileMarker, readPdfBytes } from '../fileChecks';
import { loadPdfium } from './loadPdfium';
import { withBuffer } from './memory';
import { PdfiumDocument } from './PdfiumDocument';

// FPDF_ERR_PASSWORD and FPDF_ERR_SECURITY in fpdfview.h.
const PASSWORD_ERROR = 4;
const SECURITY_HANDLER_ERROR = 5;
const SIZE_STRUCT_BYTES = 8;

// Two, because a comparison alternates between its inputs.
const openDocuments = new LRUCache<Uint8Array, { document: PdfiumDocument; password: string }>({
  max: 2,
  dispose: ({ document }) => document.close(),
});

/**
 * Opens an input file for reading text and rendering. The document stays open for later requests:
 * do not close it, and use at most two at a time.
 */
export async function openWithPdfium(
  file: InputFile,
  context: TaskContext,
): Promise<PdfiumDocument> {
  const [pdfium, bytes] = await Promise.all([loadPdfium(context), readPdfBytes(file)]);
  const password = toPdfPassword(file.password ?? '');
  let entry = openDocuments.get(bytes);
  if (entry?.password !== password) {
    const document = new PdfiumDocument(pdfium, bytes, password);
    const errorCode = findOpenError(document, bytes, password);
    if (errorCode) {
      document.close();
      throw createFileError(errorCode, file, 'PDFium cannot open the file');
    }
    entry = { document, password };
    openDocuments.set(bytes, entry);
  }
  assertPageCountWithinLimit(file, entry.document.pageCount);
  return entry.document;
}

function findOpenError(
  document: PdfiumDocument,
  bytes: Uint8Array,
  password: string,
): ErrorCode | undefined {
  const lastError = document.handle === 0 ? document.pdfium.FPDF_GetLastError() : undefined;
  if (lastError === PASSWORD_ERROR) {
    return password === '' ? 'passwordRequired' : 'wrongPassword';
  }
  if (lastError === SECURITY_HANDLER_ERROR) {
    return 'unsupportedEncryption';
  }
  if (hasEndOfFileMarker(bytes)) {
    return document.pageCount > 0 ? undefined : 'damagedPdf';
  }
  return document.pageCount > 0 && hasEveryPage(document) ? undefined : 'truncatedPdf';
}

function hasEveryPage({ pdfium, handle, pageCount }: PdfiumDocument): boolean {
  return withBuffer(pdfium, SIZE_STRUCT_BYTES, (sizePointer) =>
    range(pageCount).every((pageIndex) =>
      pdfium.FPDF_GetPageSizeByIndexF(handle, pageIndex, sizePointer),
    ),
  );
}
