import { sortBy, sumBy, takeWhile } from 'es-toolkit';

import { applyStyle, toPx, type Style } from '../../html/elements';
import { getInlineItems, getItemRects, isElementMatching, type InlineItem } from './inlineContent';

interface TabStop {
  /** From the start of the column or cell. */
  positionPx: number;
  alignment: string;
  leader: string;
}

interface Tab {
  element: HTMLElement;
  paragraph: HTMLElement;
  /** What follows the tab, up to the next tab or line break. */
  followingItems: InlineItem[];
}

const LEADER_STYLES: Partial<Record<string, string>> = {
  dot: 'dotted',
  middleDot: 'dotted',
  hyphen: 'dashed',
  underscore: 'solid',
  heavy: 'solid',
};
// The share of the following text that sits before the stop.
const SHARES_BEFORE_STOP: Partial<Record<string, number>> = {
  center: 0.5,
  right: 1,
  end: 1,
  decimal: 1,
};
// Keeps rounding from wrapping text that ends exactly at the margin.
const TOLERANCE_PX = 0.75;

export function serializeTabStops(stops: TabStop[]): string {
  return sortBy(stops, ['positionPx'])
    .map(({ positionPx, alignment, leader }) => `${positionPx} ${alignment} ${leader}`)
    .join(',');
}

function parseTabStops(text: string | undefined): TabStop[] {
  return (text?.split(',') ?? []).map((stop) => {
    const [position, alignment, leader] = stop.split(' ');
    return { positionPx: Number(position), alignment, leader };
  });
}

function findStop(
  { element, paragraph }: Tab,
  startPx: number,
  indentPx: number,
  lineEndPx: number,
  defaultTabPx: number,
): TabStop {
  // An alignment tab refers to the margins, not to a stop.
  const { tab: alignment = '' } = element.dataset;
  if (alignment === 'center' || alignment === 'right') {
    return {
      positionPx: alignment === 'center' ? lineEndPx / 2 : lineEndPx,
      alignment,
      leader: 'none',
    };
  }
  const stops = [
    ...parseTabStops(paragraph.dataset.tabStops),
    { positionPx: indentPx, alignment: 'left', leader: 'none' },
  ];
  const minPositionPx = startPx + TOLERANCE_PX;
  const defaultPositionPx = (Math.floor(minPositionPx / defaultTabPx) + 1) * defaultTabPx;
  return (
    sortBy(stops, ['positionPx']).find((stop) => stop.positionPx > minPositionPx) ?? {
      positionPx: defaultPositionPx,
      alignment: 'default',
      leader: 'none',
    }
  );
}

/** Returns the width of the text after `tab`, up to `endSymbol` if the text has it. */
function measureFollowingText({ followingItems }: Tab, endSymbol: string | undefined): number {
  let width = 0;
  for (const item of followingItems) {
    const endOffset = endSymbol && item instanceof Text ? item.data.lastIndexOf(endSymbol) : -1;
    if (endOffset !== -1) {
      return width + sumBy(getItemRects(item, 0, endOffset), (rect) => rect.width);
    }
    width += sumBy(getItemRects(item), (rect) => rect.width);
  }
  return width;
}

function measureTab(tab: Tab, defaultTabPx: number): { tabStyle: Style; paragraphStyle: Style } {
  const { element, paragraph } = tab;
  const paragraphRect = paragraph.getBoundingClientRect();
  const tabRect = element.getBoundingClientRect();
  const indentPx = Number.parseFloat(paragraph.style.marginInlineStart);
  const startPx =
    indentPx +
    (paragraph.dir === 'rtl'
      ? paragraphRect.right - tabRect.right
      : tabRect.left - paragraphRect.left);
  const lineEndPx = indentPx + paragraphRect.width;
  const stop = findStop(tab, startPx, indentPx, lineEndPx, defaultTabPx);

  const share = SHARES_BEFORE_STOP[stop.alignment];
  const endSymbol = stop.alignment === 'decimal' ? element.dataset.decimalSymbol : undefined;
  const leadingPx = share ? share * measureFollowingText(tab, endSymbol) + TOLERANCE_PX : 0;
  const leaderStyle = LEADER_STYLES[stop.leader];
  // Word lets a line run to a right-aligned stop that is beyond the paragraph's end.
  const overhangPx = share === 1 ? stop.positionPx - lineEndPx : 0;
  const endMarginPx = Number.parseFloat(paragraph.style.marginInlineEnd) - overhangPx;
  return {
    tabStyle: {
      width: toPx(Math.max(0, stop.positionPx - startPx - leadingPx)),
      borderBottom: leaderStyle ? `1px ${leaderStyle}` : '',
    },
    paragraphStyle:
      overhangPx > 0
        ? { marginInlineEnd: `max(${toPx(endMarginPx)}, -1 * var(--page-margin))` }
        : {},
  };
}

function findTabs(paragraph: HTMLElement): Tab[] {
  const items = paragraph.querySelector('[data-tab]') ? getInlineItems(paragraph) : [];
  return items.flatMap((element, index) => {
    if (!isElementMatching(element, '[data-tab]')) {
      return [];
    }
    const followingItems = takeWhile(
      items.slice(index + 1),
      (item) => !isElementMatching(item, '[data-tab], br'),
    );
    return [{ element, paragraph, followingItems }];
  });
}

/** Sizes the tabs of connected paragraphs so that each reaches its tab stop. */
export function alignTabs(paragraphs: HTMLElement[], defaultTabPx: number): void {
  let tabLists = paragraphs.map(findTabs);
  for (const { element } of tabLists.flat()) {
    const isUnderlined = element.parentElement?.style.textDecoration.includes('underline');
    applyStyle(element, {
      display: 'inline-block',
      width: '0',
      boxShadow: isUnderlined ? '0 1.5px 0 0.4px' : '',
    });
  }
  // A tab depends on those before it. Taking one of every paragraph at a time needs few layouts.
  for (let tabIndex = 0; tabLists.length > 0; tabIndex += 1) {
    tabLists = tabLists.filter((tabs) => tabIndex < tabs.length);
    const tabs = tabLists.map((tabList) => tabList[tabIndex]);
    const measurements = tabs.map((tab) => measureTab(tab, defaultTabPx));
    for (const [index, { tabStyle, paragraphStyle }] of measurements.entries()) {
      applyStyle(tabs[index].element, tabStyle);
      applyStyle(tabs[index].paragraph, paragraphStyle);
    }
  }
}
