import { transformPoint } from '../../../src/core/geometry/matrix';
import {
  getViewSize,
  getViewToPdfMatrix,
  type PageGeometry,
} from '../../../src/core/geometry/pageGeometry';
import { getCenter, getDistance } from '../../../src/core/geometry/quadrilateral';
import type { RecognizedLine } from '../../../src/core/ocr/RecognizedLine';
import { toQuadrilateral, type Corners } from '../../../src/core/scan/corners';
import type { Pdfium } from '../../pdf/pdfium/loadPdfium';
import { withBuffer } from '../../pdf/pdfium/memory';
import type { PdfiumPage } from '../../pdf/pdfium/PdfiumDocument';
import { withTextPage } from '../../pdf/pdfium/readPageText';

/** A character this many times larger than a word is a watermark across it, not the word itself. */
const MAX_CHARACTER_SIZE_RATIO = 2.5;

/** Drops blank words, and words at whose position the page has text of about their size. */
export function omitExistingWords(
  lines: RecognizedLine[],
  page: PdfiumPage,
  geometry: PageGeometry,
): RecognizedLine[] {
  const { pdfium } = page;
  const viewToPdf = getViewToPdfMatrix(geometry);

  function hasTextAt(textPage: number, corners: Corners): boolean {
    const outline = toQuadrilateral(corners, getViewSize(geometry)).map((corner) =>
      transformPoint(viewToPdf, corner),
    );
    const { x, y } = getCenter(outline);
    const height = getDistance(outline[0], outline[3]);
    const characterIndex = pdfium.FPDFText_GetCharIndexAtPos(textPage, x, y, height, height);
    return (
      characterIndex >= 0 &&
      getCharacterSize(pdfium, textPage, characterIndex) <= MAX_CHARACTER_SIZE_RATIO * height
    );
  }

  return withTextPage(page, (textPage) =>
    lines.map(({ corners, words }) => ({
      corners,
      words: words.filter((word) => word.text.trim() !== '' && !hasTextAt(textPage, word.corners)),
    })),
  );
}

function getCharacterSize(pdfium: Pdfium, textPage: number, index: number): number {
  return withBuffer(pdfium, 4 * Float64Array.BYTES_PER_ELEMENT, (pointer) => {
    pdfium.FPDFText_GetCharBox(textPage, index, pointer, pointer + 8, pointer + 16, pointer + 24);
    const [left, right, bottom, top] = new Float64Array(pdfium.pdfium.HEAPU8.buffer, pointer, 4);
    return Math.max(right - left, top - bottom);
  });
}
