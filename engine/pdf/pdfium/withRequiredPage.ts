import { AppError } from '../../../src/core/AppError';
import type { PdfiumDocument, PdfiumPage } from './PdfiumDocument';

/** Loads a page for the duration of `callback`. Throws `damagedPage` when it cannot be loaded. */
export function withRequiredPage<Result extends object>(
  document: PdfiumDocument,
  pageIndex: number,
  callback: (page: PdfiumPage) => Result,
): Result {
  const result = document.withPage(pageIndex, callback);
  if (!result) {
    throw new AppError('damagedPage', `PDFium cannot load pageIndex ${pageIndex}`, {
      pageNumber: pageIndex + 1,
    });
  }
  return result;
}
