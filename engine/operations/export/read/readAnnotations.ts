import { transformRect, type Matrix } from '../../../../src/core/geometry/matrix';
import { readRect } from '../../../pdf/pdfium/pageRects';
import type { PdfiumDocument, PdfiumPage } from '../../../pdf/pdfium/PdfiumDocument';
import {
  LINK_SUBTYPE,
  mapAnnotations,
  readAnnotationText,
  WIDGET_SUBTYPE,
} from '../../../pdf/pdfium/readPageText';
import { toBox, type Box } from '../Box';
import { readUtf8String } from './readUtf8String';

// Constants of fpdf_annot.h.
const FREE_TEXT_SUBTYPE = 3;

// Other schemes can run scripts or open local files from the exported document.
const EXPORTED_URL_PATTERN = /^(https?|ftp|mailto|tel):/i;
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
  const { pdfium } = page;
  const annotations = mapAnnotations(page, (annotation) => {
    const subtype = pdfium.FPDFAnnot_GetSubtype(annotation);
    const rect = readRect(pdfium, (pointer) => pdfium.FPDFAnnot_GetRect(annotation, pointer));
    return {
      box: toBox(transformRect(pdfToLayout, rect)),
      url: subtype === LINK_SUBTYPE ? readUrl(document, annotation) : '',
      text:
        subtype === WIDGET_SUBTYPE || subtype === FREE_TEXT_SUBTYPE
          ? readText(page, annotation)
          : '',
    };
  });
  return {
    links: annotations.filter(({ url }) => EXPORTED_URL_PATTERN.test(url)),
    texts: annotations.filter(({ text }) => text !== ''),
  };
}

function readText(page: PdfiumPage, annotation: number): string {
  return page.pdfium.FPDFAnnot_IsChecked(page.formHandle, annotation)
    ? CHECKED_BOX
    : readAnnotationText(page, annotation).replace(/\s+/g, ' ').trim();
}

function readUrl({ pdfium, handle }: PdfiumDocument, annotation: number): string {
  const action = pdfium.FPDFLink_GetAction(pdfium.FPDFAnnot_GetLink(annotation));
  return readUtf8String(pdfium, (pointer, byteCount) =>
    pdfium.FPDFAction_GetURIPath(handle, action, pointer, byteCount),
  );
}
