import { ANCHORED_SELECTOR } from '../drawings/Anchor';

/** A text node, or an element that a line cannot break inside. */
export type InlineItem = Text | Element;

interface Line {
  top: number;
  bottom: number;
  firstItem: InlineItem;
}

const UNBREAKABLE_SELECTOR = '.drawing, [data-tab], [data-field], [data-footnote], math, ruby, br';

// The document updates every live range on each change, so measurements share one.
const textRange = document.createRange();

/** Returns what a paragraph lays out in its lines, in order. Floating objects are left out. */
export function getInlineItems(parent: Element): InlineItem[] {
  return [...parent.childNodes].flatMap((node): InlineItem[] => {
    if (node instanceof Text) {
      return node.length > 0 ? [node] : [];
    }
    if (!(node instanceof Element) || node.matches(ANCHORED_SELECTOR)) {
      return [];
    }
    return node.matches(UNBREAKABLE_SELECTOR) ? [node] : getInlineItems(node);
  });
}

export function isElementMatching(item: InlineItem, selector: string): item is HTMLElement {
  return item instanceof HTMLElement && item.matches(selector);
}

/** Returns one rectangle for each line that an item, or a slice of its text, is on. */
export function getItemRects(item: InlineItem, startOffset = 0, endOffset?: number): DOMRect[] {
  if (item instanceof Element) {
    return [...item.getClientRects()];
  }
  textRange.setStart(item, startOffset);
  textRange.setEnd(item, endOffset ?? item.length);
  return [...textRange.getClientRects()];
}

export function getMiddle(rect: DOMRect): number {
  return (rect.top + rect.bottom) / 2;
}

export function measureLines(paragraph: HTMLElement): Line[] {
  const lines: Line[] = [];
  for (const item of getInlineItems(paragraph)) {
    for (const rect of getItemRects(item)) {
      const line = lines.at(-1);
      if (line && getMiddle(rect) <= line.bottom) {
        line.bottom = Math.max(line.bottom, rect.bottom);
      } else {
        lines.push({ top: rect.top, bottom: rect.bottom, firstItem: item });
      }
    }
  }
  return lines;
}

/** Moves everything in `paragraph` from a position on into a new paragraph, and returns that. */
export function extractParagraphTail(
  paragraph: HTMLElement,
  item: InlineItem,
  offset = 0,
): HTMLElement {
  textRange.selectNodeContents(paragraph);
  if (item instanceof Text) {
    textRange.setStart(item, offset);
  } else {
    textRange.setStartBefore(item);
  }
  const tail = document.importNode(paragraph, false);
  tail.append(textRange.extractContents());
  delete tail.dataset.breakBefore;
  delete paragraph.dataset.breakAfter;
  delete paragraph.dataset.keepWithNext;
  return tail;
}
