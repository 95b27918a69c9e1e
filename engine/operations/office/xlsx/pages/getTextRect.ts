import type { Rect } from '../../../../../src/core/geometry/shapes';
import { MAX_COLUMN_INDEX, toCellRange } from '../cellRanges';
import { getInnerWidth, measureTextWidth } from '../measureText';
import { findMerge, getCell, getRangeRect, type Cell, type Sheet } from '../Sheet';
import { getTextAlignment } from './drawCellText';
import type { PrintedSheet } from './PrintedSheet';

/** Returns how far, up to `maxWidth`, the cells next to `cell` in the direction `step` are empty. */
function measureFreeWidth(sheet: Sheet, cell: Cell, step: 1 | -1, maxWidth: number): number {
  const { rowIndex } = cell;
  let width = 0;
  for (
    let columnIndex = cell.columnIndex + step;
    columnIndex >= 0 && columnIndex <= MAX_COLUMN_INDEX && width < maxWidth;
    columnIndex += step
  ) {
    if (
      getCell(sheet, rowIndex, columnIndex)?.text ||
      findMerge(sheet, { rowIndex, columnIndex })
    ) {
      break;
    }
    width += sheet.columns.getSize(columnIndex);
  }
  return Math.min(width, maxWidth);
}

/** Text that is too long for its cell runs into empty neighbours. */
export function getTextRect(sheet: PrintedSheet, cell: Cell): Rect {
  const { rowIndex, columnIndex, format } = cell;
  const range = toCellRange(rowIndex, columnIndex);
  const continuesCentering = (next: Cell | undefined): boolean =>
    [cell, next].every((member) => member?.format.horizontalAlignment === 'centerContinuous') &&
    !next?.text;
  while (continuesCentering(getCell(sheet, rowIndex, range.lastColumn + 1))) {
    range.lastColumn += 1;
  }
  const rect = getRangeRect(sheet, range);
  if (
    cell.value !== undefined ||
    format.isWrapped ||
    format.shrinksToFit ||
    format.rotation !== 0
  ) {
    return rect;
  }
  const excessWidth = Math.max(
    0,
    Math.ceil(measureTextWidth(cell.text, format) - getInnerWidth(rect.width, format)),
  );
  const alignment = getTextAlignment(cell, sheet);
  const beforeShare = { start: 0, center: 0.5, end: 1 }[alignment];
  const widthBefore = measureFreeWidth(sheet, cell, -1, excessWidth * beforeShare);
  const widthAfter = measureFreeWidth(
    sheet,
    { ...cell, columnIndex: range.lastColumn },
    1,
    excessWidth * (1 - beforeShare),
  );
  return { ...rect, x: rect.x - widthBefore, width: rect.width + widthBefore + widthAfter };
}
