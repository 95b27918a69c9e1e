import type { Pdfium } from '../../../pdf/pdfium/loadPdfium';
import type { FontStyle } from './PageContent';
import { readUtf8String } from './readUtf8String';

// Producers fill in a font's flags and weight at will, so its name decides.
// URW calls its bold faces "Medi", and TeX "BX".
const BOLD_NAME_PATTERN = /bold|black|heavy|demi(?!light)|-medi(?!um)|-(bd|blk)|(cm|sf)(ss)?bx/i;
const ITALIC_NAME_PATTERN = /[Ii]talic|Ital|[Oo]blique|-\w*It$|(CM|SF)(BX)?(TI|SL)/;
const MONOSPACED_NAME_PATTERN = /mono(?!type)|NimbusMon|courier|consol|menlo|(cm|sf)tt/i;

export function readFontStyle(pdfium: Pdfium, font: number): FontStyle {
  const name = readUtf8String(pdfium, (pointer, byteCount) =>
    pdfium.FPDFFont_GetBaseFontName(font, pointer, byteCount),
  );
  return {
    isBold: BOLD_NAME_PATTERN.test(name),
    isItalic: ITALIC_NAME_PATTERN.test(name),
    isMonospaced: MONOSPACED_NAME_PATTERN.test(name),
  };
}
