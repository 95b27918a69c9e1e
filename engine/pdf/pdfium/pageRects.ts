import type { Matrix } from '../../../src/core/geometry/matrix';
import { getPdfToViewMatrix, normalizeRotation } from '../../../src/core/geometry/pageGeometry';
import type { Rect } from '../../../src/core/geometry/shapes';
import type { Pdfium } from './loadPdfium';
import { withBuffer } from './memory';
import type { PdfiumPage } from './PdfiumDocument';

const RECT_STRUCT_BYTES = 16;

/** Decodes the FS_RECTF at `pointer`, which is in PDF space. */
export function decodeRect({ pdfium }: Pdfium, pointer: number): Rect {
  const [left, top, right, bottom] = new Float32Array(pdfium.HEAPF32.buffer, pointer, 4);
  return { x: left, y: bottom, width: right - left, height: top - bottom };
}

/** Calls a PDFium getter that fills an FS_RECTF. */
export function readRect(pdfium: Pdfium, fillStruct: (pointer: number) => void): Rect {
  return withBuffer(pdfium, RECT_STRUCT_BYTES, (pointer) => {
    fillStruct(pointer);
    return decodeRect(pdfium, pointer);
  });
}

/** PDFium ignores /UserUnit, so the caller passes it. */
export function readPdfToViewMatrix({ pdfium, handle }: PdfiumPage, userUnit = 1): Matrix {
  const visibleBox = readRect(pdfium, (pointer) => pdfium.FPDF_GetPageBoundingBox(handle, pointer));
  const rotation = normalizeRotation(pdfium.FPDFPage_GetRotation(handle) * 90);
  return getPdfToViewMatrix({ visibleBox, rotation, userUnit });
}
