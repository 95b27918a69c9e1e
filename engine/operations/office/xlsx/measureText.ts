import { memoize } from 'es-toolkit';

import { createCanvasContext } from '../../../runtime/canvas';
import { PX_PER_POINT } from '../package/units';
import type { CellFormat } from './styles/readStyles';

export const LINE_HEIGHT = 1.2;
export const CELL_PADDING_PX = 2;
export const INDENT_PX = 9;

// A line may break after a space or hyphen, and around any East Asian character.
const WORD_PATTERN = /[\u2E80-\uD7AF\uFF00-\uFFEF]|[^ \u2E80-\uD7AF\uFF00-\uFFEF-]*[ -]*/g;

// Setting a context's font costs more than measuring, so each font has its own context.
const getCanvasContext = memoize((font: string) =>
  Object.assign(createCanvasContext(1, 1), { font }),
);

export function measureTextWidth(text: string, format: CellFormat): number {
  return getCanvasContext(format.cssFont).measureText(text).width;
}

/** Returns the width that a cell's padding and indent leave to its text. */
export function getInnerWidth(cellWidth: number, format: CellFormat): number {
  return Math.max(1, cellWidth - 2 * CELL_PADDING_PX - format.indentLevel * INDENT_PX);
}

export function getLineHeightPx(format: CellFormat): number {
  return format.fontSizePt * PX_PER_POINT * LINE_HEIGHT;
}

/** Returns the height of `text` when it wraps at `width`. */
export function measureWrappedHeight(text: string, format: CellFormat, width: number): number {
  let lineCount = 0;
  for (const paragraph of text.trimEnd().split('\n')) {
    let lineWidth = 0;
    lineCount += 1;
    for (const word of paragraph.match(WORD_PATTERN) ?? []) {
      const wordWidth = measureTextWidth(word.trimEnd(), format);
      if (lineWidth > 0 && wordWidth > 0 && lineWidth + wordWidth > width) {
        lineCount += 1;
        lineWidth = 0;
      }
      const brokenLineCount = Math.floor(wordWidth / width);
      lineCount += brokenLineCount;
      lineWidth += measureTextWidth(word, format) - brokenLineCount * width;
    }
  }
  return lineCount * getLineHeightPx(format);
}
