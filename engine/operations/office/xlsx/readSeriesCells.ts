import { range as createIndexRange } from 'es-toolkit';

import type { ChartCell } from '../drawing/charts/normalizeChart';
import { parseQualifiedRanges, type CellRange } from './cellRanges';
import { getCell, type Sheet } from './Sheet';
import type { Workbook } from './Workbook';

/** A series is one row or one column. */
function getSeriesCells(
  sheet: Sheet,
  { firstRow, lastRow, firstColumn, lastColumn }: CellRange,
): ChartCell[] {
  const cells =
    firstRow === lastRow
      ? createIndexRange(firstColumn, lastColumn + 1).map((columnIndex) =>
          getCell(sheet, firstRow, columnIndex),
        )
      : createIndexRange(firstRow, Math.min(lastRow, sheet.lastRowIndex) + 1).map((rowIndex) =>
          getCell(sheet, rowIndex, lastColumn),
        );
  return cells.map((cell) => cell ?? { value: undefined, text: '' });
}

/** Returns the cells of a chart's or sparkline's reference, such as `Sheet1!$A$1:$A$9`. */
export function readSeriesCells(formula: string, workbook: Workbook): ChartCell[] {
  return parseQualifiedRanges(formula).flatMap(({ sheetName, range }) => {
    const sheet = workbook.findSheet(sheetName);
    return sheet ? getSeriesCells(sheet, range) : [];
  });
}
