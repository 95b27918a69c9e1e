import { applyStyle, createElement, findElements, getChildElements } from '../../html/elements';
import { extractParagraphTail, getInlineItems, isElementMatching } from './inlineContent';
import { partitionTable } from './tableRows';

const MIN_ROTATED_TEXT_LENGTH = '80px';

/** Returns the parts of a paragraph between its page and column breaks. */
function splitAtBreaks(paragraph: HTMLElement): HTMLElement[] {
  const parts = [paragraph];
  for (const marker of findElements(paragraph, '[data-break]:not(.drawing *)')) {
    const head = parts[parts.length - 1];
    parts.push(extractParagraphTail(head, marker));
    head.dataset.breakAfter = marker.dataset.break;
  }
  const lastPart = parts[parts.length - 1];
  // Word keeps a paragraph mark that directly follows a break on the page of the break.
  if (parts.length > 1 && getInlineItems(lastPart).every((item) => isElementMatching(item, 'br'))) {
    parts.pop();
    parts[parts.length - 1].append(...lastPart.childNodes);
  }
  return parts;
}

function prepareCells(container: HTMLElement): void {
  for (const cell of findElements(
    container,
    '[data-text-direction="btLr"], [data-text-direction^="tbRl"]',
  )) {
    const wrapper = createElement('div', {}, getChildElements(cell));
    applyStyle(wrapper, {
      writingMode: 'vertical-rl',
      transform: cell.dataset.textDirection === 'btLr' ? 'rotate(180deg)' : '',
      height: 'max-content',
      maxHeight: cell.hasAttribute('rowspan')
        ? ''
        : `max(${cell.parentElement?.style.height}, ${MIN_ROTATED_TEXT_LENGTH})`,
      margin: 'auto',
    });
    cell.append(wrapper);
  }
  // CSS rows grow to fit their content. Blank paragraphs must not stretch one of exact height.
  for (const paragraph of findElements(container, '[data-exact-height] > td > .paragraph')) {
    if (!paragraph.nextSibling) {
      paragraph.style.marginBlockEnd = '0';
      paragraph.hidden = !paragraph.textContent && !paragraph.querySelector('.drawing');
    }
  }
}

/** Returns a section's content as the blocks that the paginator places one at a time. */
export function prepareBlocks(container: HTMLElement): HTMLElement[] {
  prepareCells(container);
  return getChildElements(container).flatMap((block) =>
    block instanceof HTMLTableElement ? partitionTable(block) : splitAtBreaks(block),
  );
}
