import { transformRect } from '../../../src/core/geometry/matrix';
import type { Rect } from '../../../src/core/geometry/shapes';
import { readUtf16String } from '../../pdf/pdfium/memory';
import { readPdfToViewMatrix, readRect } from '../../pdf/pdfium/pageRects';
import type { PdfiumPage } from '../../pdf/pdfium/PdfiumDocument';
import { mapAnnotations, readAnnotationText, withTextPage } from '../../pdf/pdfium/readPageText';
import { findWordRanges, readPageWords } from '../../pdf/pdfium/readPageWords';
import { joinTokens, splitIntoTokens, type Token } from './splitIntoTokens';

interface Word {
  text: string;
  isHyphenated: boolean;
  box?: Rect;
}

const CHECK_MARK = '✓';

/** Returns the words of a page's text, field values and annotations, and its ticked boxes. */
export function readPageTokens(page: PdfiumPage, measuresWords: boolean): Token[] {
  const words = measuresWords
    ? readPageWords(page)
    : withTextPage(page, (textPage) => findWordRanges(page, textPage));
  const pdfToView = readPdfToViewMatrix(page);
  const annotationTokens = mapAnnotations(page, (annotation) => {
    const rect = readRect(page.pdfium, (pointer) =>
      page.pdfium.FPDFAnnot_GetRect(annotation, pointer),
    );
    return readAnnotationTokens(page, annotation, transformRect(pdfToView, rect));
  });
  return [...tokenizeWords(words), ...annotationTokens.flat()];
}

function tokenizeWords(words: Word[]): Token[] {
  const tokens: Token[] = [];
  let continuesLastToken = false;
  for (const { text, box, isHyphenated } of words) {
    const getBoxes = (start: number, end: number): Rect[] =>
      box ? [sliceBox(box, start, end)] : [];
    for (const token of splitIntoTokens(text, getBoxes)) {
      const firstPart = continuesLastToken ? tokens.pop() : undefined;
      tokens.push(firstPart ? joinTokens(firstPart, token) : token);
      continuesLastToken = false;
    }
    continuesLastToken = isHyphenated;
  }
  return tokens;
}

function readAnnotationTokens(page: PdfiumPage, annotation: number, box: Rect): Token[] {
  const { pdfium, formHandle } = page;
  if (!pdfium.FPDFAnnot_IsChecked(formHandle, annotation)) {
    return splitIntoTokens(readAnnotationText(page, annotation), () => [box]);
  }
  // The key names the field and its option, so that a tick that moved is a change.
  const key = [pdfium.FPDFAnnot_GetFormFieldName, pdfium.FPDFAnnot_GetFormFieldExportValue]
    .map((getString) =>
      readUtf16String(pdfium, (pointer, byteCount) =>
        getString(formHandle, annotation, pointer, byteCount),
      ),
    )
    .join(CHECK_MARK);
  return [{ key, text: `${CHECK_MARK} `, boxes: [box] }];
}

/** Returns the part of a run's box between two fractions of its longer side. */
function sliceBox(box: Rect, start: number, end: number): Rect {
  if (box.width >= box.height) {
    return { ...box, x: box.x + box.width * start, width: box.width * (end - start) };
  }
  return { ...box, y: box.y + box.height * start, height: box.height * (end - start) };
}
