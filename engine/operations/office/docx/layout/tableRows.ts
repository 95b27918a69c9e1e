import { takeWhile } from 'es-toolkit';

import { cloneElement } from '../../html/elements';

// A table is laid out again for each page that it reaches, so a long one is cut into parts first.
const ROWS_PER_PART = 60;

export function getHeaderRows(table: HTMLTableElement): HTMLTableRowElement[] {
  const headerRows = takeWhile([...table.rows], (row) => Boolean(row.dataset.header));
  return headerRows.length < table.rows.length ? headerRows : [];
}

/** Returns a table of `rows`, whose header rows stay hidden unless it starts a page. */
export function createContinuationTable(
  table: HTMLTableElement,
  headerRows: HTMLTableRowElement[],
  rows: HTMLTableRowElement[],
): HTMLTableElement {
  const continuation = cloneElement(table, false);
  const columns = table.querySelector('colgroup');
  const repeatedRows = headerRows.map((row) => Object.assign(cloneElement(row), { hidden: true }));
  continuation.append(...(columns ? [cloneElement(columns)] : []), ...repeatedRows, ...rows);
  // Overlaps the bottom border of the part before it.
  continuation.style.marginTop = '-1px';
  return continuation;
}

export function showRepeatedHeaderRows(table: HTMLTableElement): void {
  for (const row of table.rows) {
    row.hidden = false;
  }
}

/** Cuts a long table into consecutive tables, never inside a vertically merged cell. */
export function partitionTable(table: HTMLTableElement): HTMLTableElement[] {
  const headerRows = getHeaderRows(table);
  const parts: HTMLTableRowElement[][] = [[]];
  let mergeEndIndex = 0;
  for (const [rowIndex, row] of [...table.rows].entries()) {
    if (parts[parts.length - 1].length >= ROWS_PER_PART && rowIndex >= mergeEndIndex) {
      parts.push([]);
    }
    parts[parts.length - 1].push(row);
    mergeEndIndex = Math.max(
      mergeEndIndex,
      ...[...row.cells].map((cell) => rowIndex + cell.rowSpan),
    );
  }
  return [table, ...parts.slice(1).map((rows) => createContinuationTable(table, headerRows, rows))];
}
