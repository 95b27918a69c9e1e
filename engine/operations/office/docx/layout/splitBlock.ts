import { sumBy } from 'es-toolkit';

import { cloneElement, getChildElements } from '../../html/elements';
import { splitParagraph } from './splitParagraph';
import { createContinuationTable, getHeaderRows } from './tableRows';

// Header rows that are taller than this would leave little room for the rest on each page.
const MAX_REPEATED_HEADER_HEIGHT_PX = 300;

export function getBottom(element: Element): number {
  return element.getBoundingClientRect().bottom;
}

/** Removes and returns what lies below `maxY` in a cell or another container of blocks. */
export function extractOverflow(
  container: HTMLElement,
  maxY: number,
  isForced: boolean,
): HTMLElement[] {
  const blocks = getChildElements(container);
  const index = blocks.findIndex((block) => getBottom(block) > maxY);
  if (index === -1) {
    return [];
  }
  const mustKeepBlock = isForced && index === 0;
  const tail = splitBlock(blocks[index], maxY, mustKeepBlock);
  const movedBlocks = blocks.slice(tail || mustKeepBlock ? index + 1 : index);
  for (const block of movedBlocks) {
    block.remove();
  }
  return tail ? [tail, ...movedBlocks] : movedBlocks;
}

function canSplitRow(row: HTMLTableRowElement, maxY: number): boolean {
  const availableHeight = maxY - row.getBoundingClientRect().top;
  if (row.dataset.keepTogether || availableHeight < Number.parseFloat(row.style.height)) {
    return false;
  }
  // Every cell has to keep its first paragraph, or two lines of it.
  return [...row.cells].every(({ firstElementChild: block }) => {
    if (!block || getBottom(block) <= maxY) {
      return true;
    }
    const { top, height } = block.getBoundingClientRect();
    const lineHeight = Number.parseFloat(getComputedStyle(block).lineHeight) || 0;
    return (
      !block.querySelector('.drawing') && top + 2 * lineHeight <= maxY && height >= 3.5 * lineHeight
    );
  });
}

/** Inserts an empty copy of the row at `rowIndex` after it, as if its cells were merged with it. */
function insertContinuationRow(rows: HTMLTableRowElement[], rowIndex: number): void {
  const row = rows[rowIndex];
  row.style.height = '0';
  const continuation = cloneElement(row, false);
  delete continuation.dataset.header;
  continuation.append(
    ...[...row.cells].map((cell) =>
      Object.assign(cloneElement(cell, false), { hidden: true, rowSpan: 1 }),
    ),
  );
  for (const [index, { cells }] of rows.slice(0, rowIndex + 1).entries()) {
    for (const cell of cells) {
      cell.rowSpan += !cell.hidden && index + cell.rowSpan > rowIndex ? 1 : 0;
    }
  }
  row.after(continuation);
  rows.splice(rowIndex + 1, 0, continuation);
}

/** Ends the merged cells that cross into `rows[breakIndex]`, and continues them in that row. */
function splitMergedCells(
  rows: HTMLTableRowElement[],
  breakIndex: number,
  maxY: number,
  isForced: boolean,
): void {
  for (const [rowIndex, row] of rows.slice(0, breakIndex).entries()) {
    for (const cell of row.cells) {
      const movedSpan = rowIndex + cell.rowSpan - breakIndex;
      const continuation = [...rows[breakIndex].cells].find(
        ({ dataset }) => dataset.column === cell.dataset.column,
      );
      if (movedSpan > 0 && continuation) {
        cell.style.verticalAlign = 'top';
        const contentMaxY = maxY - (Number.parseFloat(cell.style.paddingBottom) || 0);
        continuation.append(...extractOverflow(cell, contentMaxY, isForced));
        Object.assign(continuation, { hidden: false, rowSpan: movedSpan });
        cell.rowSpan -= movedSpan;
      }
    }
  }
}

function splitTable(
  table: HTMLTableElement,
  maxY: number,
  isForced: boolean,
): HTMLElement | undefined {
  const rows = [...table.rows];
  const statedHeaderRows = getHeaderRows(table);
  const headerRows =
    sumBy(statedHeaderRows, (row) => row.offsetHeight) > MAX_REPEATED_HEADER_HEIGHT_PX
      ? []
      : statedHeaderRows;
  const overflowIndex = rows.findIndex(
    (row, index) => index >= headerRows.length && getBottom(row) > maxY,
  );
  let breakIndex = overflowIndex === -1 ? rows.length - 1 : overflowIndex;
  const isRowSplitForced = isForced && breakIndex === headerRows.length;
  if (overflowIndex !== -1 && (isRowSplitForced || canSplitRow(rows[breakIndex], maxY))) {
    insertContinuationRow(rows, breakIndex);
    breakIndex += 1;
  }
  if (breakIndex <= headerRows.length) {
    return undefined;
  }
  const continuation = createContinuationTable(table, headerRows, rows.slice(breakIndex));
  splitMergedCells(rows, breakIndex, maxY, isRowSplitForced);
  const { cells } = rows[breakIndex];
  if (
    breakIndex > overflowIndex &&
    [...cells].every((cell) => cell.rowSpan === 1 && !cell.firstChild)
  ) {
    rows[breakIndex].remove();
  }
  return continuation.rows.length > headerRows.length ? continuation : undefined;
}

/**
 * Shortens a paragraph or table to end above `maxY`, and returns the rest. Returns undefined where
 * it cannot break. `isForced` overrides the rules that keep its content together.
 */
export function splitBlock(
  block: HTMLElement,
  maxY: number,
  isForced: boolean,
): HTMLElement | undefined {
  return block instanceof HTMLTableElement
    ? splitTable(block, maxY, isForced)
    : splitParagraph(block, maxY, isForced);
}
