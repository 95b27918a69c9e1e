import { range as createIndexRange } from 'es-toolkit';

import type { Rect } from '../../../../../src/core/geometry/shapes';
import { cloneElement, createElement, toPx, toSizeStyle, type Style } from '../../html/elements';
import {
  containsCell,
  doRangesOverlap,
  MAX_COLUMN_INDEX,
  toCellRange,
  type CellRange,
} from '../cellRanges';
import { getInnerWidth, measureTextWidth } from '../measureText';
import { getCell, getCellsInRange, type Cell, type Sheet } from '../Sheet';
import type { CellStyle } from '../styles/readStyles';
import type { StyleLayer } from '../Workbook';
import { BoxPainter } from './BoxPainter';
import { drawCellText, getTextAlignment, toSheetRectStyle } from './drawCellText';
import type { PrintedSheet } from './PrintedSheet';

const GRIDLINE = '1px solid #c0c0c0';
const GRIDLINES = {
  borderTop: GRIDLINE,
  borderBottom: GRIDLINE,
  borderInlineStart: GRIDLINE,
  borderInlineEnd: GRIDLINE,
};
// How far off a page a cell can be and still have its text run onto the page.
const MAX_OVERFLOW_COLUMN_COUNT = 40;
// Room for the outer half of the borders at the edge of a page.
const BORDER_OVERHANG_PX = 2;

function getRangeRect({ rows, columns }: Sheet, range: CellRange): Rect {
  return {
    x: columns.getOffset(range.firstColumn),
    y: rows.getOffset(range.firstRow),
    width: columns.getExtent(range.firstColumn, range.lastColumn),
    height: rows.getExtent(range.firstRow, range.lastRow),
  };
}

function getLayeredStyle(
  sheet: PrintedSheet,
  part: keyof CellStyle,
  rowIndex: number,
  columnIndex: number,
): Style {
  const getLayerStyles = (layers: StyleLayer[]): CellStyle[] =>
    layers
      .filter(({ ranges }) => ranges.some((range) => containsCell(range, rowIndex, columnIndex)))
      .flatMap((layer) => layer.getStyles(rowIndex, columnIndex));
  const { format = {}, color }: { format?: CellStyle; color?: string } =
    getCell(sheet, rowIndex, columnIndex) ?? {};
  const style: Style = {};
  for (const layer of [
    ...getLayerStyles(sheet.tableLayers),
    format,
    color ? { text: { color } } : {},
    ...getLayerStyles(sheet.conditionalLayers),
  ]) {
    Object.assign(style, layer[part]);
  }
  return style;
}

function findMerge(sheet: Sheet, rowIndex: number, columnIndex: number): CellRange | undefined {
  return sheet.merges.find((merge) => containsCell(merge, rowIndex, columnIndex));
}

/** Returns how far, up to `maxWidth`, the cells next to `cell` in the direction `step` are empty. */
function measureFreeWidth(
  sheet: Sheet,
  { rowIndex, columnIndex }: Cell,
  step: 1 | -1,
  maxWidth: number,
): number {
  let width = 0;
  for (
    let index = columnIndex + step;
    index >= 0 && index <= MAX_COLUMN_INDEX && width < maxWidth;
    index += step
  ) {
    if (getCell(sheet, rowIndex, index)?.text || findMerge(sheet, rowIndex, index)) {
      break;
    }
    width += sheet.columns.getSize(index);
  }
  return Math.min(width, maxWidth);
}

/** Text that is too long for its cell runs into empty neighbours. */
function getTextRect(sheet: PrintedSheet, cell: Cell): Rect {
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

function getBoxStyle(sheet: PrintedSheet, range: CellRange): Style {
  const style = getLayeredStyle(sheet, 'box', range.firstRow, range.firstColumn);
  // A merged cell's far borders are stored on the cells at those edges.
  const { borderBottom } = getCell(sheet, range.lastRow, range.firstColumn)?.format.box ?? {};
  const { borderInlineEnd } = getCell(sheet, range.firstRow, range.lastColumn)?.format.box ?? {};
  return {
    ...(borderBottom && { borderBottom }),
    ...(borderInlineEnd && { borderInlineEnd }),
    ...style,
  };
}

/** Returns the merged cells and the other visible cells of `range`. */
function getBoxRanges(sheet: Sheet, range: CellRange): CellRange[] {
  const rowIndexes = createIndexRange(range.firstRow, range.lastRow + 1).filter(
    (index) => sheet.rows.getSize(index) > 0,
  );
  const columnIndexes = createIndexRange(range.firstColumn, range.lastColumn + 1).filter(
    (index) => sheet.columns.getSize(index) > 0,
  );
  const cellRanges = rowIndexes.flatMap((rowIndex) =>
    columnIndexes
      .filter((columnIndex) => !findMerge(sheet, rowIndex, columnIndex))
      .map((columnIndex) => toCellRange(rowIndex, columnIndex)),
  );
  return [...sheet.merges, ...cellRanges];
}

/** Keeps what touches `pageRange`, so that each cell searches short lists. */
function narrowSheet(sheet: PrintedSheet, pageRange: CellRange): PrintedSheet {
  const isOnPage = (range: CellRange): boolean => doRangesOverlap(range, pageRange);
  const narrowLayers = (layers: StyleLayer[]): StyleLayer[] =>
    layers.filter(({ ranges }) => ranges.some(isOnPage));
  return {
    ...sheet,
    merges: sheet.merges.filter(isOnPage),
    tableLayers: narrowLayers(sheet.tableLayers),
    conditionalLayers: narrowLayers(sheet.conditionalLayers),
  };
}

/** Draws the fills, borders, text and objects of a range, in that order and clipped to it. */
export function drawCells(wholeSheet: PrintedSheet, range: CellRange): HTMLElement {
  const textRange = {
    ...range,
    firstColumn: range.firstColumn - MAX_OVERFLOW_COLUMN_COUNT,
    lastColumn: range.lastColumn + MAX_OVERFLOW_COLUMN_COUNT,
  };
  const sheet = narrowSheet(wholeSheet, textRange);
  const bounds = getRangeRect(sheet, range);
  const toLocalRect = (rect: Rect): Rect => ({
    ...rect,
    x: rect.x - bounds.x,
    y: rect.y - bounds.y,
  });
  const gridPainter = new BoxPainter();
  const boxPainter = new BoxPainter();
  const gradients = [];
  for (const boxRange of getBoxRanges(sheet, range)) {
    const style = getBoxStyle(sheet, boxRange);
    const rect = toLocalRect(getRangeRect(sheet, boxRange));
    if (style.background?.includes('gradient')) {
      gradients.push(
        createElement('div', { ...toSheetRectStyle(rect), background: style.background }),
      );
      delete style.background;
    }
    if (sheet.setup.hasGridlines) {
      gridPainter.addBox(rect, GRIDLINES);
    }
    boxPainter.addBox(rect, style);
  }

  const texts = [];
  const mergedCells = sheet.merges.flatMap(
    (merge) => getCell(sheet, merge.firstRow, merge.firstColumn) ?? [],
  );
  for (const cell of new Set([...getCellsInRange(sheet, textRange), ...mergedCells])) {
    const { text, rowIndex, columnIndex } = cell;
    const merge = findMerge(sheet, rowIndex, columnIndex);
    const cellRect = getRangeRect(sheet, merge ?? toCellRange(rowIndex, columnIndex));
    const isCovered = merge && (merge.firstRow !== rowIndex || merge.firstColumn !== columnIndex);
    if (!text || isCovered || cellRect.width * cellRect.height === 0) {
      continue;
    }
    const rect = toLocalRect(merge ? cellRect : getTextRect(sheet, cell));
    if (rect.x + rect.width > 1 && rect.x < bounds.width - 1) {
      texts.push(
        drawCellText(cell, rect, getLayeredStyle(sheet, 'text', rowIndex, columnIndex), sheet),
      );
    }
  }

  const objects = sheet.objects
    .filter((object) => doRangesOverlap(object.range, range))
    .map((object) =>
      createElement('div', toSheetRectStyle(toLocalRect(object.rect)), [
        cloneElement(object.element),
      ]),
    );
  const style = {
    ...toSizeStyle(bounds),
    position: 'relative',
    flex: 'none',
    clipPath: `inset(${toPx(-BORDER_OVERHANG_PX)})`,
  };
  const [grid, boxes] = [gridPainter, boxPainter].map((painter) =>
    painter.createSvg(bounds, sheet.isRightToLeft),
  );
  const element = createElement('div', style, [grid, ...gradients, boxes, ...texts, ...objects]);
  element.className = 'cells';
  return element;
}
