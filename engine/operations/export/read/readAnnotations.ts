import { transformRect, type Matrix } from '../../../../src/core/geometry/matrix';
import { withBuffer } from '../../../pdf/pdfium/memory';
import { readRect } from '../../../pdf/pdfium/pageRects';
import type { PdfiumDocument, PdfiumPage } from '../../../pdf/pdfium/PdfiumDocument';
import { WIDGET_SUBTYPE, LINK_SUBTYPE, readAnnotationText } from '../../../pdf/pdfium/readPageText';
import { toBox, type Box } from '../Box';

// Constants of fpdf_annot.h.
const FREE_TEXT_SUBTYPE = 3;

// Other schemes can run scripts or open local files from the exported document.
const EXPORTED_URL_PATTERN = /^(https?|ftp|mailto|tel):/i;
const URL_DECODER = new TextDecoder();
const CHECKED_BOX = '☒';

interface Annotations {
  links: { box: Box; url: string }[];
  /** Field values and text boxes, which readers show as part of the page. */
  texts: { box: Box; text: string }[];
}

export function readAnnotations(
  document: PdfiumDocument,
  page: PdfiumPage,
  pdfToLayout: Matrix,
): Annotations {
  const { pdfium, handle, formHandle } = page;
  const { links, texts }: Annotations = { links: [], texts: [] };
  const annotationCount = pdfium.FPDFPage_GetAnnotCount(handle);
  for (let index = 0; index < annotationCount; index += 1) {
    const annotation = pdfium.FPDFPage_GetAnnot(handle, index);
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    const rect = readRect(pdfium, (pointer) => pdfium.FPDFAnnot_GetRect(annotation, pointer));
    const box = toBox(transformRect(pdfToLayout, rect));
    if (subtype === LINK_SUBTYPE) {
      links.push({ box, url: readUrl(document, annotation) });
    } else if (subtype === WIDGET_SUBTYPE && pdfium.FPDFAnnot_IsChecked(formHandle, annotation)) {
      texts.push({ box, text: CHECKED_BOX });
    } else if (subtype === WIDGET_SUBTYPE || subtype === FREE_TEXT_SUBTYPE) {
      texts.push({ box, text: readAnnotationText(page, annotation).replace(/\s+/g, ' ').trim() });
    }
    pdfium.FPDFPage_CloseAnnot(annotation);
  }
  return {
    links: links.filter(({ url }) => EXPORTED_URL_PATTERN.test(url)),
    texts: texts.filter(({ text }) => text !== ''),
  };
}

function readUrl({ pdfium, handle }: PdfiumDocument, annotation: number): string {
  const action = pdfium.FPDFLink_GetAction(pdfium.FPDFAnnot_GetLink(annotation));
  const byteCount = pdfium.FPDFAction_GetURIPath(handle, action, 0, 0);
  return withBuffer(pdfium, byteCount, (pointer) => {
    pdfium.FPDFAction_GetURIPath(handle, action, pointer, byteCount);
    return URL_DECODER.decode(pdfium.pdfium.HEAPU8.subarray(pointer, pointer + byteCount - 1));
  });
}
