import { transformRect } from '../../../src/core/geometry/matrix';
import { getPdfToViewMatrix, normalizeRotation } from '../../../src/core/geometry/pageGeometry';
import type { Rect } from '../../../src/core/geometry/shapes';
import { uniteRects } from '../../../src/core/geometry/uniteRects';
import { withBuffer } from './memory';
import type { PdfiumPage } from './PdfiumDocument';
import { withTextPage } from './readPageText';

// FS_MATRIX, the largest struct that is read here, holds six floats.
const STRUCT_BYTES = 24;
// PDFium reports a line-end hyphen as U+0002, with no line break after it.
const LINE_END_HYPHEN = 0x02;
const SPACE = 0x20;
const MAX_CODE_POINT = 0x10_ff_ff;
const LINE_BREAKS = new Set([0x0a, 0x0d]);
const WIDE_SPACES = new Set([0xa0, 0x20_02, 0x20_03, 0x20_09, 0x20_2f, 0x30_00]);

export interface PageWord {
  /** A run of characters without whitespace. In Chinese or Japanese it can be a whole line. */
  text: string;
  /** In view space, from the font's ascent to its descent. */
  box: Rect;
  /** As displayed, in points. */
  fontSize: number;
  endsLine: boolean;
  /** Whether a hyphen, which `text` omits, continues the word on the next line. */
  isHyphenated: boolean;
}

interface WordRange extends Pick<PageWord, 'text' | 'endsLine' | 'isHyphenated'> {
  firstIndex: number;
  lastIndex: number;
}

/** Returns a page's words in reading order. PDFium ignores /UserUnit, so the caller passes it. */
export function readPageWords(page: PdfiumPage, userUnit = 1): PageWord[] {
  const { pdfium, handle } = page;
  return withTextPage(page, (textPage) =>
    withBuffer(pdfium, STRUCT_BYTES, (pointer) => {
      const readFloat = (index: number): number => pdfium.pdfium.HEAPF32[pointer / 4 + index];
      // FS_RECTF holds left, top, right and bottom.
      const readRect = (): Rect => ({
        x: readFloat(0),
        y: readFloat(3),
        width: readFloat(2) - readFloat(0),
        height: readFloat(1) - readFloat(3),
      });
      const readCharacterBox = (index: number): Rect => {
        pdfium.FPDFText_GetLooseCharBox(textPage, index, pointer);
        return readRect();
      };

      pdfium.FPDF_GetPageBoundingBox(handle, pointer);
      const rotation = normalizeRotation(pdfium.FPDFPage_GetRotation(handle) * 90);
      const pdfToView = getPdfToViewMatrix({ visibleBox: readRect(), rotation, userUnit });

      return findWordRanges(page, textPage).map((word) => {
        const { text, endsLine, isHyphenated, firstIndex, lastIndex } = word;
        const box = uniteRects([readCharacterBox(firstIndex), readCharacterBox(lastIndex)]);
        pdfium.FPDFText_GetMatrix(textPage, firstIndex, pointer);
        const scale = Math.hypot(readFloat(2), readFloat(3)) * userUnit;
        const fontSize = Math.abs(pdfium.FPDFText_GetFontSize(textPage, firstIndex)) * scale;
        return { text, box: transformRect(pdfToView, box), fontSize, endsLine, isHyphenated };
      });
    }),
  );
}

export function groupIntoLines(words: PageWord[]): PageWord[][] {
  const lines: PageWord[][] = [];
  let startIndex = 0;
  for (const [index, word] of words.entries()) {
    if (word.endsLine) {
      lines.push(words.slice(startIndex, index + 1));
      startIndex = index + 1;
    }
  }
  return lines;
}

function findWordRanges({ pdfium }: PdfiumPage, textPage: number): WordRange[] {
  const characterCount = pdfium.FPDFText_CountChars(textPage);
  const words: WordRange[] = [];
  let word: WordRange | undefined;
  for (let index = 0; index < characterCount; index += 1) {
    const codePoint = pdfium.FPDFText_GetUnicode(textPage, index);
    if (codePoint > SPACE && codePoint <= MAX_CODE_POINT && !WIDE_SPACES.has(codePoint)) {
      if (word?.lastIndex !== index - 1 || word.endsLine) {
        word = {
          text: '',
          firstIndex: index,
          lastIndex: index,
          endsLine: false,
          isHyphenated: false,
        };
        words.push(word);
      }
      word.text += String.fromCodePoint(codePoint);
      word.lastIndex = index;
    } else if (word && codePoint === LINE_END_HYPHEN && pdfium.FPDFText_IsHyphen(textPage, index)) {
      word.lastIndex = index;
      word.isHyphenated = true;
      word.endsLine = true;
    } else if (word && LINE_BREAKS.has(codePoint)) {
      word.endsLine = true;
    }
  }
  if (word) {
    word.endsLine = true;
  }
  return words;
}
