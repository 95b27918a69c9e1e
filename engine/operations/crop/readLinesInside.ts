import { transformRect } from '../../../src/core/geometry/matrix';
import {
  getViewSize,
  getViewToPdfMatrix,
  type PageGeometry,
} from '../../../src/core/geometry/pageGeometry';
import { getOverlap, intersectRects } from '../../../src/core/geometry/rectOverlap';
import type { Rect, Size } from '../../../src/core/geometry/shapes';
import { uniteRects } from '../../../src/core/geometry/uniteRects';
import type { RecognizedLine } from '../../../src/core/ocr/RecognizedLine';
import type { Corners } from '../../../src/core/scan/corners';
import { readUtf16String } from '../../pdf/pdfium/memory';
import type { PdfiumPage } from '../../pdf/pdfium/PdfiumDocument';
import { withTextPage } from '../../pdf/pdfium/readPageText';
import { groupIntoLines, readPageWords, type PageWord } from '../../pdf/pdfium/readPageWords';

/** A character counts as inside when it reaches this far into the box. */
const MIN_DEPTH_EM = 0.3;

/** Returns the text of a page that lies in `viewBox`, ready for an invisible text layer. */
export function readLinesInside(
  page: PdfiumPage,
  geometry: PageGeometry,
  viewBox: Rect,
): RecognizedLine[] {
  const viewSize = getViewSize(geometry);

  function cropWord(word: PageWord, textPage: number): PageWord {
    if (getOverlap(word.box, viewBox) === 'inside') {
      return word;
    }
    const core = intersectRects(word.box, insetRect(viewBox, MIN_DEPTH_EM * word.fontSize));
    const area = transformRect(getViewToPdfMatrix(geometry), core);
    const text = area.width * area.height > 0 ? readTextInArea(page, textPage, area) : '';
    return { ...word, text, box: intersectRects(word.box, viewBox) };
  }

  return withTextPage(page, (textPage) =>
    groupIntoLines(readPageWords(page, geometry.userUnit))
      .map((line) => line.map((word) => cropWord(word, textPage)).filter(({ text }) => text !== ''))
      .filter((line) => line.length > 0)
      .map((line) => ({
        corners: getCorners(uniteRects(line.map(({ box }) => box)), viewSize),
        words: line.map(({ text, box }) => ({ text, corners: getCorners(box, viewSize) })),
      })),
  );
}

function readTextInArea({ pdfium }: PdfiumPage, textPage: number, area: Rect): string {
  const { x, y, width, height } = area;
  // This getter counts UTF-16 units, and the terminator only when the buffer has room for it.
  const text = readUtf16String(pdfium, (pointer, byteCount) => {
    const bounds = [x, y + height, x + width, y] as const;
    const unitCount = pdfium.FPDFText_GetBoundedText(textPage, ...bounds, pointer, byteCount / 2);
    return 2 * (unitCount + 1);
  });
  return text.replace(/[\s\p{Cc}]/gu, '');
}

function insetRect({ x, y, width, height }: Rect, inset: number): Rect {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

function getCorners(rect: Rect, { width, height }: Size): Corners {
  const [left, right] = [rect.x / width, (rect.x + rect.width) / width];
  const [top, bottom] = [rect.y / height, (rect.y + rect.height) / height];
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}
