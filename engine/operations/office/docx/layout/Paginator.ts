import { isEqual, sum, sumBy, takeRightWhile } from 'es-toolkit';

import { applyStyle, findElements, getChildElements, toPx } from '../../html/elements';
import { getTextWidth, type Section } from '../readSections';
import { alignTabs } from './alignTabs';
import { removeTextWrapping, wrapTextAroundObjects } from './anchoredObjects';
import { Page, type LayoutSettings } from './Page';
import { prepareBlocks } from './prepareBlocks';
import { getBottom, splitBlock } from './splitBlock';
import { showRepeatedHeaderRows } from './tableRows';

const FIT_TOLERANCE_PX = 1;
const PAGE_NUMBER_PARITIES: Partial<Record<string, number>> = { evenPage: 0, oddPage: 1 };

/** Scales down a block that cannot break and would run off the page. */
function shrinkToFit(block: HTMLElement, maxY: number, page: Page): void {
  const { top, bottom, height } = block.getBoundingClientRect();
  if (bottom > getBottom(page.element) && maxY > top) {
    applyStyle(block, { transform: `scale(${(maxY - top) / height})`, transformOrigin: 'top' });
  }
}

/** Flows the blocks of a document into columns and pages by measuring them in the DOM. */
export class Paginator {
  private readonly sections: Section[];
  private readonly settings: LayoutSettings;
  private readonly pages: Page[];
  private section: Section;
  private page: Page;
  private columns: HTMLElement[];
  private columnIndex = 0;
  /** A break takes effect when content follows it, so a document never ends in a blank page. */
  private pendingBreak: string | undefined;
  /** Word drops the space before a paragraph that flows to the top of a page. */
  private isAfterAutomaticBreak = false;

  constructor(sections: Section[], settings: LayoutSettings) {
    this.sections = sections;
    this.settings = settings;
    [this.section] = sections;
    this.page = new Page(this.section, this.section.firstPageNumber ?? 1, true, [], settings);
    this.pages = [this.page];
    this.columns = this.page.addColumns(this.section);
  }

  paginate(onProgress: (fraction: number, pageCount: number) => void): Page[] {
    const blockLists = this.sections.map((section) => prepareBlocks(section.container));
    const blockCount = sumBy(blockLists, (blocks) => blocks.length);
    let placedCount = 0;
    for (const [sectionIndex, blocks] of blockLists.entries()) {
      if (sectionIndex > 0) {
        this.startSection(this.sections[sectionIndex]);
      }
      for (const block of blocks) {
        const queue = [block];
        for (let next = queue.shift(); next; next = queue.shift()) {
          queue.unshift(...this.placeBlock(next));
          onProgress(placedCount / blockCount, this.pages.length);
        }
        placedCount += 1;
      }
    }
    for (let blocks = this.page.finish(); blocks.length > 0; blocks = this.page.finish()) {
      this.openPage(this.page.pageNumber + 1, false, blocks);
      onProgress(1, this.pages.length);
    }
    return this.pages;
  }

  /** Adds as much of `block` as fits to the current column, and returns what has to follow. */
  private placeBlock(block: HTMLElement): HTMLElement[] {
    this.applyBreakBefore(block);
    const column = this.columns[this.columnIndex];
    const earlierBlocks = getChildElements(column);
    const isAtPageTop = earlierBlocks.length === 0 && !column.parentElement?.previousSibling;
    const objectBottom = this.appendBlock(block, column);
    const maxY = this.page.updateFootnotes() + FIT_TOLERANCE_PX;
    // A floating object may reach into the bottom margin, but not off the page.
    const doObjectsFit = isAtPageTop || objectBottom <= getBottom(this.page.element);
    const doesBlockFit = getBottom(block) <= maxY || block.offsetHeight === 0;

    const tail = doObjectsFit && !doesBlockFit ? splitBlock(block, maxY, isAtPageTop) : undefined;
    if (tail) {
      return this.continueInNextColumn([tail]);
    }
    if (isAtPageTop || (doesBlockFit && doObjectsFit)) {
      shrinkToFit(block, maxY, this.page);
      this.pendingBreak = block.dataset.breakAfter;
      return [];
    }
    const keptBlocks = takeRightWhile(earlierBlocks, ({ dataset }) =>
      Boolean(dataset.keepWithNext),
    );
    return this.continueInNextColumn(
      keptBlocks.length < earlierBlocks.length ? [...keptBlocks, block] : [block],
    );
  }

  private applyBreakBefore(block: HTMLElement): void {
    const [firstColumn] = this.columns;
    const hasContent = Boolean(
      firstColumn.firstChild ?? firstColumn.parentElement?.previousSibling,
    );
    if (this.pendingBreak === 'page' || (block.dataset.breakBefore && hasContent)) {
      this.startPage();
    } else if (this.pendingBreak === 'column') {
      this.startColumn();
    }
    this.pendingBreak = undefined;
  }

  /** Returns the lowest edge of the block's floating objects. */
  private appendBlock(block: HTMLElement, column: HTMLElement): number {
    if (!column.firstChild && block instanceof HTMLTableElement) {
      showRepeatedHeaderRows(block);
    } else if (!column.firstChild && this.isAfterAutomaticBreak) {
      block.style.marginBlockStart = '0';
    }
    column.append(block);
    alignTabs(
      [block, ...findElements(block, '.paragraph')].filter((element) =>
        element.matches('.paragraph'),
      ),
      this.settings.defaultTabPx,
    );
    return wrapTextAroundObjects(block, this.page);
  }

  private continueInNextColumn(blocks: HTMLElement[]): HTMLElement[] {
    for (const block of blocks) {
      removeTextWrapping(block);
      block.remove();
    }
    this.startColumn();
    this.isAfterAutomaticBreak = true;
    return blocks;
  }

  private startColumn(): void {
    this.columnIndex += 1;
    if (this.columnIndex === this.columns.length) {
      this.startPage();
    }
  }

  private startPage(pageNumber = this.page.pageNumber + 1, isSectionStart = false): void {
    this.openPage(pageNumber, isSectionStart, this.page.finish());
  }

  private openPage(
    pageNumber: number,
    isSectionStart: boolean,
    carriedFootnoteBlocks: HTMLElement[],
  ): void {
    this.page = new Page(
      this.section,
      pageNumber,
      isSectionStart,
      carriedFootnoteBlocks,
      this.settings,
    );
    this.pages.push(this.page);
    this.columns = this.page.addColumns(this.section);
    this.columnIndex = 0;
    this.isAfterAutomaticBreak = false;
  }

  private startSection(section: Section): void {
    const { startType, pageSize, firstPageNumber } = section;
    const isContinuous = startType === 'continuous' || startType === 'nextColumn';
    if (isContinuous && this.pendingBreak !== 'page' && isEqual(pageSize, this.section.pageSize)) {
      this.balanceColumns();
      this.section = section;
      this.columns = this.page.addColumns(section);
      this.columnIndex = 0;
    } else {
      if (
        firstPageNumber === undefined &&
        PAGE_NUMBER_PARITIES[startType] === this.page.pageNumber % 2
      ) {
        this.startPage();
      }
      this.section = section;
      this.startPage(firstPageNumber, true);
    }
    this.pendingBreak = undefined;
  }

  /** Evens out the columns above a continuous section break, unless the author broke them. */
  private balanceColumns(): void {
    const { columnWidths } = this.section;
    const row = this.columns[0].parentElement;
    const blocks = this.columns.flatMap(getChildElements);
    if (
      !row ||
      columnWidths.length === 1 ||
      new Set(columnWidths).size > 1 ||
      blocks.some(({ dataset }) => dataset.breakAfter)
    ) {
      return;
    }
    const gap = (getTextWidth(this.section) - sum(columnWidths)) / (columnWidths.length - 1);
    applyStyle(row, {
      display: 'block',
      columnCount: String(columnWidths.length),
      columnGap: toPx(gap),
    });
    row.replaceChildren(...blocks);
  }
}
