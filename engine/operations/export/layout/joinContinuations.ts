import { isEqual } from 'es-toolkit';

import { getHeight, getHorizontalOverlap } from '../Box';
import { SENTENCE_END_PATTERN } from '../textPatterns';
import { getPlainText, type Block, type PageLayout, type Paragraph, type Table } from './Block';
import { hasSameFontSize } from './buildLines';
import { appendWrappedText } from './createSpans';

const MAX_FOOTNOTE_SIZE_RATIO = 0.93;
// A table that a page break divides reaches at least this far down its page.
const MIN_DIVIDED_TABLE_BOTTOM_RATIO = 0.7;
// A lowercase letter, or one of a script without case.
const SENTENCE_MIDDLE_PATTERN = /^[\p{Ll}\p{Lo}]/u;

/** Rejoins the paragraphs that the end of a column or a page divides. */
export function joinDividedParagraphs(pages: PageLayout[], bodyFontSize: number): void {
  let openParagraph: Paragraph | undefined;
  for (const [index, page] of pages.entries()) {
    openParagraph = followsPreviousPage(pages, index) ? openParagraph : undefined;
    const joinedBlocks = new Set<Block>();
    let previousBottom = Infinity;
    for (const block of listBodyBlocks(page)) {
      const paragraph = isRunningText(block) ? block : undefined;
      if (openParagraph && isFootnote(block, Math.min(openParagraph.fontSize, bodyFontSize))) {
        continue;
      }
      const startsColumn = block.top < previousBottom;
      if (
        startsColumn &&
        openParagraph &&
        paragraph &&
        continuesParagraph(openParagraph, paragraph)
      ) {
        appendWrappedText(openParagraph.spans, paragraph.spans);
        joinedBlocks.add(block);
      } else {
        openParagraph = paragraph;
      }
      previousBottom = block.bottom;
    }
    page.blocks = page.blocks.filter((block) => !joinedBlocks.has(block));
  }
}

/** Rejoins the tables that page breaks divide, without the header rows that they repeat. */
export function joinDividedTables(pages: PageLayout[]): void {
  let openTable: Table | undefined;
  for (const [index, page] of pages.entries()) {
    const blocks = listBodyBlocks(page);
    const [first, last] = [blocks.at(0), blocks.at(-1)];
    let lastTable = last?.kind === 'table' ? last : undefined;
    if (
      openTable &&
      first?.kind === 'table' &&
      followsPreviousPage(pages, index) &&
      hasSameColumns(openTable, first)
    ) {
      appendRows(openTable, first);
      page.blocks = page.blocks.filter((block) => block !== first);
      lastTable = last === first ? openTable : lastTable;
    }
    const minBottom = page.box.top + MIN_DIVIDED_TABLE_BOTTOM_RATIO * getHeight(page.box);
    openTable = last && last.bottom > minBottom ? lastTable : undefined;
  }
}

function followsPreviousPage(pages: PageLayout[], index: number): boolean {
  return index > 0 && pages[index].pageIndex === pages[index - 1].pageIndex + 1;
}

function listBodyBlocks({ blocks }: PageLayout): Block[] {
  return blocks.filter((block) => block.kind === 'table' || !block.isPagination);
}

function isRunningText(block: Block): block is Paragraph {
  return (
    block.kind === 'paragraph' &&
    block.headingLevel === undefined &&
    !block.isCode &&
    !getPlainText(block.spans).includes('\n')
  );
}

function isFootnote(block: Block, textFontSize: number): boolean {
  return block.kind === 'paragraph' && block.fontSize < MAX_FOOTNOTE_SIZE_RATIO * textFontSize;
}

function continuesParagraph(previous: Paragraph, next: Paragraph): boolean {
  return (
    next.marker === undefined &&
    hasSameFontSize(previous, next) &&
    !SENTENCE_END_PATTERN.test(getPlainText(previous.spans)) &&
    (SENTENCE_MIDDLE_PATTERN.test(getPlainText(next.spans)) ||
      Math.min(previous.lineCount, next.lineCount) > 1)
  );
}

function hasSameColumns(first: Table, second: Table): boolean {
  return (
    first.columns.length === second.columns.length &&
    first.columns.every((column, index) => getHorizontalOverlap(column, second.columns[index]) > 0)
  );
}

function appendRows(table: Table, { rows }: Table): void {
  const headerRowCount = rows.findIndex((row, index) => !isEqual(row, table.rows[index]));
  table.rows.push(...rows.slice(Math.max(0, headerRowCount)));
}
