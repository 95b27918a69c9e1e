import { multiplyMatrices, transformRect, type Matrix } from '../../../src/core/geometry/matrix';
import type { Rect } from '../../../src/core/geometry/shapes';
import { uniteRects } from '../../../src/core/geometry/uniteRects';
import { decodeMatrix, MATRIX_STRUCT_BYTES } from './decodeMatrix';
import { withBuffer } from './memory';
import { decodeRect, readPdfToViewMatrix } from './pageRects';
import type { PdfiumPage } from './PdfiumDocument';
import { withTextPage } from './readPageText';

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

/** A word with what locates it in an open FPDF_TEXTPAGE. */
export interface TextPageWord extends PageWord {
  firstIndex: number;
  lastIndex: number;
  /** Of the baseline in view space, clockwise. */
  angleDeg: number;
  /** The FPDF_PAGEOBJECT of the first character. It has one font, size and baseline. */
  textObject: number;
}

type TextObjectMetrics = Pick<TextPageWord, 'fontSize' | 'angleDeg'>;

export type WordRange = Omit<TextPageWord, 'box' | 'fontSize' | 'angleDeg' | 'textObject'>;

/** Returns a page's words in reading order. PDFium ignores /UserUnit, so the caller passes it. */
export function readPageWords(page: PdfiumPage, userUnit = 1): PageWord[] {
  const pdfToView = readPdfToViewMatrix(page, userUnit);
  return withTextPage(page, (textPage) =>
    measureWords(page, textPage, findWordRanges(page, textPage), pdfToView),
  );
}

export function measureWords(
  { pdfium }: PdfiumPage,
  textPage: number,
  ranges: WordRange[],
  pdfToView: Matrix,
): TextPageWord[] {
  return withBuffer(pdfium, MATRIX_STRUCT_BYTES, (pointer) => {
    const readCharacterBox = (index: number): Rect => {
      pdfium.FPDFText_GetLooseCharBox(textPage, index, pointer);
      return decodeRect(pdfium, pointer);
    };
    const readMetrics = (index: number): TextObjectMetrics => {
      pdfium.FPDFText_GetMatrix(textPage, index, pointer);
      const [a, b, c, d] = multiplyMatrices(decodeMatrix(pdfium, pointer), pdfToView);
      return {
        fontSize: Math.abs(pdfium.FPDFText_GetFontSize(textPage, index)) * Math.hypot(c, d),
        angleDeg: (Math.atan2(b, a) * 180) / Math.PI,
      };
    };
    const metricsByTextObject = new Map<number, TextObjectMetrics>();
    return ranges.map(({ text, endsLine, isHyphenated, firstIndex, lastIndex }) => {
      const pdfBox = uniteRects([readCharacterBox(firstIndex), readCharacterBox(lastIndex)]);
      const box = transformRect(pdfToView, pdfBox);
      const textObject = pdfium.FPDFText_GetTextObject(textPage, firstIndex);
      const metrics = metricsByTextObject.get(textObject) ?? readMetrics(firstIndex);
      metricsByTextObject.set(textObject, metrics);
      const { fontSize, angleDeg } = metrics;
      return {
        text,
        box,
        fontSize,
        endsLine,
        isHyphenated,
        firstIndex,
        lastIndex,
        angleDeg,
        textObject,
      };
    });
  });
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

export function findWordRanges({ pdfium }: PdfiumPage, textPage: number): WordRange[] {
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
