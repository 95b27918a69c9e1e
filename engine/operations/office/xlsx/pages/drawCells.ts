import { cloneElement, createElement, toPx, toSizeStyle } from '../../html/elements';
import { formatValue } from '../../package/numberFormats';
import { doRangesOverlap, toCellRange, type CellRange } from '../cellRanges';
import { findMerge, getCell, getCellsInRange, getRangeRect, type Cell } from '../Sheet';
import { drawCellBoxes, ICON_WIDTH_PX } from './drawCellBoxes';
import { drawCellText } from './drawCellText';
import { getLayeredStyle } from './getLayeredStyle';
import { getTextRect } from './getTextRect';
import type { PrintedSheet } from './PrintedSheet';
import { toLocalRect, toSheetRectStyle } from './sheetRects';

// How far off a page a cell can be and still have its text run onto the page.
const MAX_OVERFLOW_COLUMN_COUNT = 40;
// Room for the outer half of the borders at the edge of a page.
const BORDER_OVERHANG_PX = 2;

function addOverflowColumns(range: CellRange): CellRange {
  return {
    ...range,
    firstColumn: range.firstColumn - MAX_OVERFLOW_COLUMN_COUNT,
    lastColumn: range.lastColumn + MAX_OVERFLOW_COLUMN_COUNT,
  };
}

/** Keeps what touches `pageRange`, so that each cell searches short lists. */
function narrowSheet(sheet: PrintedSheet, pageRange: CellRange): PrintedSheet {
  const isOnPage = (range: CellRange): boolean => doRangesOverlap(range, pageRange);
  return {
    ...sheet,
    merges: sheet.merges.filter(isOnPage),
    tables: sheet.tables.filter(({ range }) => isOnPage(range)),
    conditionalRules: sheet.conditionalRules
      .map((rule) => ({ ...rule, ranges: rule.ranges.filter(isOnPage) }))
      .filter(({ ranges }) => ranges.length > 0),
  };
}

/** A conditional format can replace a cell's number format, for example to hide its value. */
function applyNumberFormat(cell: Cell, formatCode: string | undefined, sheet: PrintedSheet): Cell {
  if (formatCode === undefined || cell.storedValue === undefined) {
    return cell;
  }
  const { text } = formatValue(cell.value ?? cell.text, formatCode, sheet.usesEpoch1904);
  return { ...cell, text };
}

function drawTexts(sheet: PrintedSheet, range: CellRange): HTMLElement[] {
  const bounds = getRangeRect(sheet, range);
  const mergedCells = sheet.merges.flatMap(
    (merge) => getCell(sheet, merge.firstRow, merge.firstColumn) ?? [],
  );
  const texts = [];
  for (const storedCell of new Set([
    ...getCellsInRange(sheet, addOverflowColumns(range)),
    ...mergedCells,
  ])) {
    const { rowIndex, columnIndex } = storedCell;
    const merge = findMerge(sheet, storedCell);
    const cellRect = getRangeRect(sheet, merge ?? toCellRange(rowIndex, columnIndex));
    const isCovered = merge && (merge.firstRow !== rowIndex || merge.firstColumn !== columnIndex);
    if (
      storedCell.storedValue === undefined ||
      isCovered ||
      cellRect.width * cellRect.height === 0
    ) {
      continue;
    }
    const rect = toLocalRect(merge ? cellRect : getTextRect(sheet, storedCell), bounds);
    if (rect.x + rect.width <= 1 || rect.x >= bounds.width - 1) {
      continue;
    }
    const style = getLayeredStyle(sheet, storedCell);
    const cell = applyNumberFormat(storedCell, style.conditionalNumberFormat, sheet);
    if (cell.text) {
      const inset = style.icon ? ICON_WIDTH_PX : 0;
      const textRect = { ...rect, x: rect.x + inset, width: rect.width - inset };
      texts.push(drawCellText(cell, textRect, style.text ?? {}, sheet));
    }
  }
  return texts;
}

/** Draws the fills, borders, text and objects of a range, in that order and clipped to it. */
export function drawCells(wholeSheet: PrintedSheet, range: CellRange): HTMLElement {
  const sheet = narrowSheet(wholeSheet, addOverflowColumns(range));
  const bounds = getRangeRect(sheet, range);
  const objects = sheet.objects
    .filter((object) => doRangesOverlap(object.range, range))
    .map((object) =>
      createElement('div', toSheetRectStyle(toLocalRect(object.rect, bounds)), [
        cloneElement(object.element),
      ]),
    );
  const style = {
    ...toSizeStyle(bounds),
    position: 'relative',
    flex: 'none',
    clipPath: `inset(${toPx(-BORDER_OVERHANG_PX)})`,
  };
  const element = createElement('div', style, [
    ...drawCellBoxes(sheet, range),
    ...drawTexts(sheet, range),
    ...objects,
  ]);
  element.className = 'cells';
  return element;
}
