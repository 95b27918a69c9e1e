import type { Pdfium } from '../../../pdf/pdfium/loadPdfium';
import { withBuffer } from '../../../pdf/pdfium/memory';
import type { FontStyle } from './PageContent';

// Producers fill in a font's flags and weight at will, so its name decides.
// URW calls its bold faces "Medi", and TeX "BX".
const BOLD_NAME_PATTERN = /bold|black|heavy|demi(?!light)|-medi(?!um)|-(bd|blk)|(cm|sf)(ss)?bx/i;
const ITALIC_NAME_PATTERN = /[Ii]talic|Ital|[Oo]blique|-\w*It$|(CM|SF)(BX)?(TI|SL)/;
const MONOSPACED_NAME_PATTERN = /mono(?!type)|NimbusMon|courier|consol|menlo|(cm|sf)tt/i;
const NAME_DECODER = new TextDecoder();

export function readFontStyle(pdfium: Pdfium, font: number): FontStyle {
  const byteCount = pdfium.FPDFFont_GetBaseFontName(font, 0, 0);
  const name = withBuffer(pdfium, byteCount, (pointer) => {
    pdfium.FPDFFont_GetBaseFontName(font, pointer, byteCount);
    return NAME_DECODER.decode(pdfium.pdfium.HEAPU8.subarray(pointer, pointer + byteCount - 1));
  });
  return {
    isBold: BOLD_NAME_PATTERN.test(name),
    isItalic: ITALIC_NAME_PATTERN.test(name),
    isMonospaced: MONOSPACED_NAME_PATTERN.test(name),
  };
}
