import { maxBy, memoize, partition, sumBy } from 'es-toolkit';

import {
  multiplyMatrices,
  transformPoint,
  transformRect,
  type Matrix,
} from '../../../../src/core/geometry/matrix';
import { withBuffer } from '../../../pdf/pdfium/memory';
import { readPdfToViewMatrix } from '../../../pdf/pdfium/pageRects';
import type { PdfiumPage } from '../../../pdf/pdfium/PdfiumDocument';
import { findWordRanges, measureWords, type TextPageWord } from '../../../pdf/pdfium/readPageWords';
import { getHeight, toBox } from '../Box';
import { RIGHT_TO_LEFT_PATTERN, UNSPACED_SCRIPT_PATTERN } from '../textPatterns';
import { normalizeGlyphText } from './normalizeGlyphText';
import type { FontStyle, Word } from './PageContent';
import { readFontStyle } from './readFontStyle';
import { readVisualText } from './readVisualText';
import { splitAtFontChanges } from './splitAtFontChanges';

const ASCENT_EM = 0.8;
const MAX_SKEW_DEG = 10;
const MAX_HEIGHT_EM = 4;
const DOUBLE_BYTES = 8;

/** What the words of one text object share. */
interface TextRun {
  baseline: number;
  style: FontStyle;
}

interface Orientation {
  angleDeg: number;
  /** Makes text of that angle upright. */
  matrix: Matrix;
}

const ORIENTATIONS: Orientation[] = [
  { angleDeg: 0, matrix: [1, 0, 0, 1, 0, 0] },
  { angleDeg: 90, matrix: [0, -1, 1, 0, 0, 0] },
  { angleDeg: 180, matrix: [-1, 0, 0, -1, 0, 0] },
  { angleDeg: -90, matrix: [0, 1, -1, 0, 0, 0] },
];

/** Returns a page's words in layout space, in which most of them are upright. */
export function readWords(
  page: PdfiumPage,
  textPage: number,
): { words: Word[]; pdfToLayout: Matrix } {
  const { pdfium } = page;
  const pdfToView = readPdfToViewMatrix(page);
  const ranges = splitAtFontChanges(pdfium, textPage, findWordRanges(page, textPage));
  const pageWords = measureWords(page, textPage, ranges, pdfToView);
  const orientation = findOrientation(pageWords);
  const pdfToLayout = multiplyMatrices(pdfToView, orientation.matrix);
  const hasRightToLeftText = pageWords.some(({ text }) => RIGHT_TO_LEFT_PATTERN.test(text));
  const getFontStyle = memoize((font: number) => readFontStyle(pdfium, font));

  const words = withBuffer(pdfium, 2 * DOUBLE_BYTES, (pointer) => {
    const runsByTextObject = new Map<number, TextRun>();
    function readRun({ firstIndex, textObject }: TextPageWord): TextRun {
      pdfium.FPDFText_GetCharOrigin(textPage, firstIndex, pointer, pointer + DOUBLE_BYTES);
      const x = pdfium.pdfium.HEAPF64[pointer / DOUBLE_BYTES];
      const y = pdfium.pdfium.HEAPF64[pointer / DOUBLE_BYTES + 1];
      return {
        baseline: transformPoint(pdfToLayout, { x, y }).y,
        style: getFontStyle(pdfium.FPDFTextObj_GetFont(textObject)),
      };
    }

    return pageWords.map((word, paintIndex): Word => {
      const startsRun = !runsByTextObject.has(word.textObject);
      const run = runsByTextObject.get(word.textObject) ?? readRun(word);
      runsByTextObject.set(word.textObject, run);
      const isUpright = hasAngle(word, orientation.angleDeg);
      const box = toBox(
        orientation.angleDeg === 0 ? word.box : transformRect(orientation.matrix, word.box),
      );
      let { fontSize } = word;
      if (isUpright && !isVerticalWriting(word)) {
        // The size of a Type 3 font says nothing about the size of its glyphs.
        fontSize = getHeight(box) > MAX_HEIGHT_EM * fontSize ? getHeight(box) : fontSize;
        box.top = run.baseline - ASCENT_EM * fontSize;
        box.bottom = box.top + fontSize;
      }
      const text =
        hasRightToLeftText && isUpright
          ? readVisualText(pdfium, textPage, word, pdfToLayout)
          : word.text;
      return {
        left: box.left,
        top: box.top,
        right: box.right,
        bottom: box.bottom,
        text: normalizeGlyphText(text) + (word.isHyphenated ? '-' : ''),
        fontSize,
        style: run.style,
        url: undefined,
        paintIndex,
        isPositioned: startsRun && pdfium.FPDFText_IsGenerated(textPage, word.firstIndex - 1) === 1,
        isUpright,
        isRightToLeft: hasRightToLeftText && RIGHT_TO_LEFT_PATTERN.test(text),
      };
    });
  });
  return { words, pdfToLayout };
}

/** Returns the orientation that most characters have. */
function findOrientation(words: TextPageWord[]): Orientation {
  const [uprightWords, otherWords] = partition(words, (word) => hasAngle(word, 0));
  const countCharacters = ({ angleDeg }: Orientation): number =>
    sumBy(
      angleDeg === 0 ? uprightWords : otherWords.filter((word) => hasAngle(word, angleDeg)),
      ({ text }) => text.length,
    );
  return maxBy(ORIENTATIONS, countCharacters) ?? ORIENTATIONS[0];
}

/** Vertical Chinese or Japanese reads like horizontal text on a page that is turned clockwise. */
function hasAngle(word: TextPageWord, angleDeg: number): boolean {
  const differenceDeg = Math.abs((isVerticalWriting(word) ? 90 : word.angleDeg) - angleDeg);
  return Math.min(differenceDeg, 360 - differenceDeg) < MAX_SKEW_DEG;
}

function isVerticalWriting({ text, box, angleDeg }: TextPageWord): boolean {
  return (
    Math.abs(angleDeg) < MAX_SKEW_DEG &&
    text.length > 1 &&
    box.height > 1.5 * box.width &&
    UNSPACED_SCRIPT_PATTERN.test(text)
  );
}
