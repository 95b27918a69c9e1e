import { range, sumBy } from 'es-toolkit';

import { findPagesToRecognize } from '../../../src/core/operations/findPagesToRecognize';
import { loadPdf } from '../../pdf/loadPdf';
import type { Pdfium } from '../../pdf/pdfium/loadPdfium';
import { withBuffer } from '../../pdf/pdfium/memory';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import type { PdfiumPage } from '../../pdf/pdfium/PdfiumDocument';
import { readPageText, withTextPage } from '../../pdf/pdfium/readPageText';
import { implementOperation } from '../../runtime/implementOperation';

// Constants of fpdf_edit.h.
const IMAGE_OBJECT_TYPE = 3;
const FORM_OBJECT_TYPE = 5;

/** A page number, a Bates stamp or a fax header is shorter than this. */
const MIN_BODY_CHARACTER_COUNT = 200;
/** Fewer pixels than this are a logo or a rule, not a picture of text. */
const MIN_SCAN_PIXEL_COUNT = 300_000;

export const findPagesToRecognizeHandler = implementOperation(
  findPagesToRecognize,
  async (_options, context) => {
    const file = context.getInputFile();
    // Refuses now, not after minutes of OCR, a file whose permissions forbid a text layer.
    await loadPdf(file, 'modify');
    const document = await openWithPdfium(file, context);
    const pages = range(document.pageCount).map((pageIndex) => {
      context.reportProgress(pageIndex / document.pageCount);
      return document.withPage(pageIndex, (page) =>
        needsRecognition(page) ? { pageIndex, aspectRatio: getAspectRatio(page) } : undefined,
      );
    });
    return { pages: pages.filter((page) => page !== undefined) };
  },
);

function getAspectRatio({ pdfium, handle }: PdfiumPage): number {
  return pdfium.FPDF_GetPageWidthF(handle) / pdfium.FPDF_GetPageHeightF(handle);
}

function needsRecognition(page: PdfiumPage): boolean {
  const { pdfium, handle } = page;
  const objectIndexes = range(pdfium.FPDFPage_CountObjects(handle));
  if (objectIndexes.length === 0 || readPageText(page).fromOcr) {
    return false;
  }
  const characterCount = withTextPage(page, (textPage) => pdfium.FPDFText_CountChars(textPage));
  const pixelCount = sumBy(objectIndexes, (index) =>
    countImagePixels(pdfium, pdfium.FPDFPage_GetObject(handle, index)),
  );
  return characterCount < MIN_BODY_CHARACTER_COUNT || pixelCount >= MIN_SCAN_PIXEL_COUNT;
}

function countImagePixels(pdfium: Pdfium, pageObject: number): number {
  const type = pdfium.FPDFPageObj_GetType(pageObject);
  if (type === FORM_OBJECT_TYPE) {
    return sumBy(range(pdfium.FPDFFormObj_CountObjects(pageObject)), (index) =>
      countImagePixels(pdfium, pdfium.FPDFFormObj_GetObject(pageObject, index)),
    );
  }
  if (type !== IMAGE_OBJECT_TYPE) {
    return 0;
  }
  return withBuffer(pdfium, 8, (pointer) => {
    const hasSize = pdfium.FPDFImageObj_GetImagePixelSize(pageObject, pointer, pointer + 4);
    const [width, height] = new Uint32Array(pdfium.pdfium.HEAPU8.buffer, pointer, 2);
    return hasSize ? width * height : 0;
  });
}
