import { range as createIndexRange } from 'es-toolkit';

import type { Rect } from '../../../../../src/core/geometry/shapes';
import { createElement, toPx, type Style } from '../../html/elements';
import { OMISSION_BORDER } from '../../html/omissions';
import { doRangesOverlap, toCellRange, uniteRanges, type CellRange } from '../cellRanges';
import { CELL_PADDING_PX } from '../measureText';
import { findMerge, getCell, getRangeRect, type Sheet } from '../Sheet';
import type { CellIcon, CellStyle, DataBar } from '../styles/readStyles';
import { BoxPainter } from './BoxPainter';
import { getLayeredStyle } from './getLayeredStyle';
import type { PrintedSheet } from './PrintedSheet';
import { toLocalRect, toSheetRectStyle } from './sheetRects';

export const INCOMPLETE_CLASS_NAME = 'incomplete';
export const ICON_WIDTH_PX = 12;

const GRIDLINE = '1px solid #c0c0c0';
const GRIDLINES = {
  borderTop: GRIDLINE,
  borderBottom: GRIDLINE,
  borderInlineStart: GRIDLINE,
  borderInlineEnd: GRIDLINE,
};
const ICON_STYLE: Style = {
  display: 'flex',
  alignItems: 'end',
  padding: toPx(CELL_PADDING_PX),
  font: `bold ${ICON_WIDTH_PX}px/1.2 sans-serif`,
};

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
      .filter((columnIndex) => !findMerge(sheet, { rowIndex, columnIndex }))
      .map((columnIndex) => toCellRange(rowIndex, columnIndex)),
  );
  return [...sheet.merges.filter((merge) => doRangesOverlap(merge, range)), ...cellRanges];
}

/** A merged cell's far borders are stored on the cells at those edges. */
function getFarBorders(sheet: Sheet, range: CellRange): Style {
  return {
    borderBottom: getCell(sheet, range.lastRow, range.firstColumn)?.format.box?.borderBottom,
    borderInlineEnd: getCell(sheet, range.firstRow, range.lastColumn)?.format.box?.borderInlineEnd,
  };
}

function drawDataBar({ color, fromPercent, toPercent }: DataBar, cellRect: Rect): HTMLElement {
  const rect = {
    x: cellRect.x + (cellRect.width * fromPercent) / 100,
    y: cellRect.y + CELL_PADDING_PX,
    width: (cellRect.width * (toPercent - fromPercent)) / 100,
    height: cellRect.height - 2 * CELL_PADDING_PX,
  };
  return createElement('div', { ...toSheetRectStyle(rect), background: color });
}

function drawIcon({ symbol, color }: CellIcon, cellRect: Rect): HTMLElement {
  return createElement('div', { ...toSheetRectStyle(cellRect), ...ICON_STYLE, color }, [symbol]);
}

function drawIndicators({ bar, icon }: CellStyle, rect: Rect): HTMLElement[] {
  return [...(bar ? [drawDataBar(bar, rect)] : []), ...(icon ? [drawIcon(icon, rect)] : [])];
}

/** Draws what lies under the text of `range`: gridlines, fills, borders, data bars and icons. */
export function drawCellBoxes(sheet: PrintedSheet, range: CellRange): Element[] {
  const bounds = getRangeRect(sheet, range);
  const gridPainter = new BoxPainter();
  const boxPainter = new BoxPainter();
  const gradients = [];
  const indicators = [];
  const incompleteRanges = [];
  for (const boxRange of getBoxRanges(sheet, range)) {
    const position = { rowIndex: boxRange.firstRow, columnIndex: boxRange.firstColumn };
    const style = getLayeredStyle(sheet, position);
    const boxStyle = { ...getFarBorders(sheet, boxRange), ...style.box };
    const rect = toLocalRect(getRangeRect(sheet, boxRange), bounds);
    if (boxStyle.background?.includes('gradient')) {
      gradients.push(
        createElement('div', { ...toSheetRectStyle(rect), background: boxStyle.background }),
      );
      delete boxStyle.background;
    }
    if (sheet.setup.hasGridlines) {
      gridPainter.addBox(rect, GRIDLINES);
    }
    boxPainter.addBox(rect, boxStyle);
    indicators.push(...drawIndicators(style, rect));
    if (style.isIncomplete) {
      incompleteRanges.push(boxRange);
    }
  }
  if (incompleteRanges.length > 0) {
    const rect = toLocalRect(getRangeRect(sheet, uniteRanges(incompleteRanges)), bounds);
    const frame = createElement('div', {
      ...toSheetRectStyle(rect),
      outline: OMISSION_BORDER,
      outlineOffset: '-2px',
    });
    frame.className = INCOMPLETE_CLASS_NAME;
    indicators.push(frame);
  }
  return [
    gridPainter.createSvg(bounds, sheet.isRightToLeft),
    ...gradients,
    boxPainter.createSvg(bounds, sheet.isRightToLeft),
    ...indicators,
  ];
}
