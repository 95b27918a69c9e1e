import { flatMap, range } from 'es-toolkit';

import { decodeMatrix, MATRIX_STRUCT_BYTES } from '../../../pdf/pdfium/decodeMatrix';
import type { Pdfium } from '../../../pdf/pdfium/loadPdfium';
import { withBuffer } from '../../../pdf/pdfium/memory';
import type { WordRange } from '../../../pdf/pdfium/readPageWords';
import { splitBetween } from '../splitBetween';

/** Splits words where the font, size or direction changes, as before a footnote's number. */
export function splitAtFontChanges(
  pdfium: Pdfium,
  textPage: number,
  words: WordRange[],
): WordRange[] {
  return withBuffer(pdfium, MATRIX_STRUCT_BYTES, (pointer) => {
    function readHorizontalScale(index: number): number {
      pdfium.FPDFText_GetMatrix(textPage, index, pointer);
      return decodeMatrix(pdfium, pointer)[0] * pdfium.FPDFText_GetFontSize(textPage, index);
    }

    function isFontChange(firstIndex: number, secondIndex: number): boolean {
      const first = pdfium.FPDFText_GetTextObject(textPage, firstIndex);
      const second = pdfium.FPDFText_GetTextObject(textPage, secondIndex);
      return (
        first !== second &&
        (pdfium.FPDFTextObj_GetFont(first) !== pdfium.FPDFTextObj_GetFont(second) ||
          readHorizontalScale(firstIndex) !== readHorizontalScale(secondIndex))
      );
    }

    return flatMap(words, (word): WordRange | WordRange[] => {
      if (!isFontChange(word.firstIndex, word.lastIndex)) {
        return word;
      }
      const indexes = range(word.firstIndex, word.lastIndex + (word.isHyphenated ? 0 : 1));
      const parts = splitBetween(indexes, isFontChange).map((partIndexes) => ({
        text: partIndexes
          .map((index) => String.fromCodePoint(pdfium.FPDFText_GetUnicode(textPage, index)))
          .join(''),
        firstIndex: partIndexes[0],
        lastIndex: partIndexes[partIndexes.length - 1],
        endsLine: false,
        isHyphenated: false,
      }));
      const { text, firstIndex } = parts[parts.length - 1];
      return [...parts.slice(0, -1), { ...word, text, firstIndex }];
    });
  });
}
