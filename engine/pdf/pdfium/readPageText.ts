import { ANNOTATION_FLAGS } from '../annotations/annotationFlags';
import { decodeUtf16, readUtf16String, withBuffer } from './memory';
import type { PdfiumPage } from './PdfiumDocument';

// Constants of fpdf_annot.h, fpdf_formfill.h and fpdfview.h.
export const LINK_SUBTYPE = 2;
const POPUP_SUBTYPE = 16;
export const WIDGET_SUBTYPE = 20;
const PASSWORD_FIELD_FLAG = 1 << 13;
const COMBO_BOX_FIELD_TYPE = 4;
const LIST_BOX_FIELD_TYPE = 5;
const TEXT_FIELD_TYPE = 6;
const INVISIBLE_RENDER_MODE = 3;

const TEXTUAL_FIELD_TYPES = new Set([COMBO_BOX_FIELD_TYPE, LIST_BOX_FIELD_TYPE, TEXT_FIELD_TYPE]);

// PDFium reports a line-end hyphen as U+FFFE, with no line break after it.
const NON_TEXT_PATTERN = /\ufffe|[^\P{Cc}\t\n]/gu;

export interface PageTextContent {
  text: string;
  /** Whether the page's text is an invisible layer, as OCR software writes it. */
  fromOcr: boolean;
}

/** Calls `callback` with the page's FPDF_TEXTPAGE handle. */
export function withTextPage<Result>(
  { pdfium, handle }: PdfiumPage,
  callback: (textPage: number) => Result,
): Result {
  const textPage = pdfium.FPDFText_LoadPage(handle);
  try {
    return callback(textPage);
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}

/** Returns the page's text, followed by one line per field value and annotation comment. */
export function readPageText(page: PdfiumPage): PageTextContent {
  const content = withTextPage(page, (textPage) => readContentText(page, textPage));
  const text = [content.text, ...readAnnotationTexts(page)].join('\n');
  return {
    text: text.replace(/\r\n?/g, '\n').replace(NON_TEXT_PATTERN, '').trim(),
    fromOcr: content.fromOcr,
  };
}

function readContentText({ pdfium }: PdfiumPage, textPage: number): PageTextContent {
  const characterCount = pdfium.FPDFText_CountChars(textPage);
  if (characterCount <= 0) {
    return { text: '', fromOcr: false };
  }
  const text = withBuffer(pdfium, (characterCount + 1) * 2, (pointer) => {
    const unitCount = pdfium.FPDFText_GetText(textPage, 0, characterCount, pointer);
    return decodeUtf16(pdfium, pointer, unitCount * 2);
  });

  // Generated spaces and line breaks belong to no text object.
  let textObject = 0;
  const middleIndex = Math.floor(characterCount / 2);
  for (let index = middleIndex; index < characterCount && textObject === 0; index += 1) {
    textObject = pdfium.FPDFText_GetTextObject(textPage, index);
  }
  const renderMode = pdfium.FPDFTextObj_GetTextRenderMode(textObject);
  return { text, fromOcr: renderMode === INVISIBLE_RENDER_MODE };
}

function readAnnotationTexts(page: PdfiumPage): string[] {
  const texts = mapAnnotations(page, (annotation) => readAnnotationText(page, annotation));
  return texts.filter((text) => text.trim() !== '');
}

/** Calls `callback` with the FPDF_ANNOTATION handle of each of the page's annotations. */
export function mapAnnotations<Result>(
  { pdfium, handle }: PdfiumPage,
  callback: (annotation: number) => Result,
): Result[] {
  return Array.from({ length: pdfium.FPDFPage_GetAnnotCount(handle) }, (_, index) => {
    const annotation = pdfium.FPDFPage_GetAnnot(handle, index);
    const result = callback(annotation);
    pdfium.FPDFPage_CloseAnnot(annotation);
    return result;
  });
}

/** Returns the value of a field or the comment of an annotation, or '' when readers show none. */
export function readAnnotationText({ pdfium, formHandle }: PdfiumPage, annotation: number): string {
  const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
  if (subtype === LINK_SUBTYPE || subtype === POPUP_SUBTYPE) {
    return '';
  }
  if (pdfium.FPDFAnnot_GetFlags(annotation) & ANNOTATION_FLAGS.hidden) {
    return '';
  }
  if (subtype !== WIDGET_SUBTYPE) {
    return readUtf16String(pdfium, (pointer, byteCount) =>
      pdfium.FPDFAnnot_GetStringValue(annotation, 'Contents', pointer, byteCount),
    );
  }
  const fieldType = pdfium.FPDFAnnot_GetFormFieldType(formHandle, annotation);
  const fieldFlags = pdfium.FPDFAnnot_GetFormFieldFlags(formHandle, annotation);
  if (!TEXTUAL_FIELD_TYPES.has(fieldType) || fieldFlags & PASSWORD_FIELD_FLAG) {
    return '';
  }
  return readUtf16String(pdfium, (pointer, byteCount) =>
    pdfium.FPDFAnnot_GetFormFieldValue(formHandle, annotation, pointer, byteCount),
  );
}
