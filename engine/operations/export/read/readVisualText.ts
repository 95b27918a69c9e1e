import { range, sortBy } from 'es-toolkit';

import { transformRect, type Matrix } from '../../../../src/core/geometry/matrix';
import { getRectCenter } from '../../../../src/core/geometry/rectOverlap';
import type { Pdfium } from '../../../pdf/pdfium/loadPdfium';
import { readRect } from '../../../pdf/pdfium/pageRects';
import type { TextPageWord } from '../../../pdf/pdfium/readPageWords';
import { splitBetween } from '../splitBetween';

const EXPANDED_FORMS = new Set(
  range(0xfb_1d, 0xfe_fd).map((codePoint) => String.fromCodePoint(codePoint).normalize('NFKC')),
);

/**
 * Returns a word's characters from left to right. The order in which PDFium reports right-to-left
 * text depends on the producer, but positions do not.
 */
export function readVisualText(
  pdfium: Pdfium,
  textPage: number,
  { firstIndex, lastIndex, isHyphenated }: TextPageWord,
  pdfToLayout: Matrix,
): string {
  const characters = range(firstIndex, isHyphenated ? lastIndex : lastIndex + 1).map((index) => {
    const rect = readRect(pdfium, (pointer) =>
      pdfium.FPDFText_GetLooseCharBox(textPage, index, pointer),
    );
    return {
      text: String.fromCodePoint(pdfium.FPDFText_GetUnicode(textPage, index)),
      x: getRectCenter(transformRect(pdfToLayout, rect)).x,
    };
  });
  return splitBetween(sortBy(characters, ['x']), (previous, next) => previous.x !== next.x)
    .map((glyph) => orderGlyphCharacters(glyph.map(({ text }) => text)))
    .join('');
}

/** PDFium reverses the characters of a glyph, unless it has expanded a presentation form itself. */
function orderGlyphCharacters(characters: string[]): string {
  const [text, reversedText] = [characters.join(''), characters.reverse().join('')];
  return EXPANDED_FORMS.has(text) && !EXPANDED_FORMS.has(reversedText) ? reversedText : text;
}
