import { applyStyle } from '../../html/elements';
import {
  extractParagraphTail,
  getItemRects,
  getMiddle,
  measureLines,
  type InlineItem,
} from './inlineContent';

const MIN_LINES_WITH_WIDOW_CONTROL = 2;

/** Returns the offset of the first character of `item` that is below `y`. */
function findOffsetBelow(item: InlineItem, y: number): number {
  let low = 0;
  let high = item instanceof Text ? item.length : 0;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const rect = getItemRects(item, middle, middle + 1).at(-1);
    if (rect && getMiddle(rect) > y) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/**
 * Moves the lines below `maxY` into a new paragraph. Returns undefined where the paragraph's rules
 * allow no break, which `isForced` overrides.
 */
export function splitParagraph(
  paragraph: HTMLElement,
  maxY: number,
  isForced: boolean,
): HTMLElement | undefined {
  if (paragraph.dataset.keepTogether && !isForced) {
    return undefined;
  }
  const lines = measureLines(paragraph);
  const minLineCount = paragraph.dataset.allowWidows ? 1 : MIN_LINES_WITH_WIDOW_CONTROL;
  const fittingCount = lines.filter((line) => line.bottom <= maxY).length;
  let keptCount = Math.min(fittingCount, lines.length - minLineCount);
  if (keptCount < minLineCount) {
    keptCount = isForced ? Math.min(Math.max(1, fittingCount), lines.length - 1) : 0;
  }
  if (keptCount <= 0) {
    return undefined;
  }

  const { firstItem } = lines[keptCount];
  const tail = extractParagraphTail(
    paragraph,
    firstItem,
    findOffsetBelow(firstItem, lines[keptCount - 1].bottom),
  );
  applyStyle(tail, { textIndent: '0', marginBlockStart: '0', borderTop: 'none' });
  const isJustified = paragraph.style.textAlign === 'justify' && !paragraph.querySelector('br');
  applyStyle(paragraph, {
    marginBlockEnd: '0',
    borderBottom: 'none',
    textAlignLast: isJustified ? 'justify' : '',
  });
  return tail;
}
