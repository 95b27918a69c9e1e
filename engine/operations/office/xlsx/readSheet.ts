import { clamp } from 'es-toolkit';

import { PX_PER_POINT } from '../package/units';
import { getBoolean, getChild, getChildren, getNumber, getString } from '../package/xml';
import { Axis } from './Axis';
import { MAX_COLUMN_INDEX, MAX_ROW_INDEX, parseRange } from './cellRanges';
import {
  getInnerWidth,
  getLineHeightPx,
  measureTextWidth,
  measureWrappedHeight,
} from './measureText';
import { readCell } from './readCell';
import { readLargePart } from './readLargePart';
import type { Cell, Sheet } from './Sheet';
import type { Workbook } from './Workbook';

const DEFAULT_ROW_HEIGHT_PT = 15;
const MAX_ROW_HEIGHT_PX = 409 * PX_PER_POINT;
const ROW_PADDING_PX = 1;
const DEFAULT_COLUMN_DIGIT_COUNT = 8;
const DEFAULT_COLUMN_PADDING_PX = 8;

/** Column widths are stated in digits of the workbook's default font (ECMA-376, 18.3.1.13). */
function readColumns(root: Element, workbook: Workbook): Axis {
  const digitWidth = measureTextWidth('0', workbook.cellFormats[0]);
  const defaults = getChild(root, 'sheetFormatPr');
  const baseWidth =
    (getNumber(defaults, 'baseColWidth') ?? DEFAULT_COLUMN_DIGIT_COUNT) * digitWidth +
    DEFAULT_COLUMN_PADDING_PX;
  const columns = new Axis(
    Math.abs(getNumber(defaults, 'defaultColWidth') ?? 0) * digitWidth || baseWidth,
    MAX_COLUMN_INDEX,
  );
  for (const column of getChildren(getChild(root, 'cols'))) {
    const width = getBoolean(column, 'hidden') ? 0 : getNumber(column, 'width');
    const [firstIndex, lastIndex] = ['min', 'max'].map((name) =>
      clamp((getNumber(column, name) ?? 1) - 1, 0, MAX_COLUMN_INDEX),
    );
    for (let index = firstIndex; index <= lastIndex; index += 1) {
      columns.setSize(index, width === undefined ? columns.getSize(index) : width * digitWidth);
    }
  }
  return columns;
}

function getRequiredHeight({ text, value, format, columnIndex }: Cell, sheet: Sheet): number {
  if (format.rotation > 0 && format.rotation <= 180 && !format.isWrapped) {
    const angle = ((format.rotation > 90 ? format.rotation - 90 : format.rotation) * Math.PI) / 180;
    return measureTextWidth(text, format) * Math.sin(angle);
  }
  const isWrapped = format.isWrapped && value === undefined && format.rotation === 0;
  return isWrapped
    ? measureWrappedHeight(text, format, getInnerWidth(sheet.columns.getSize(columnIndex), format))
    : getLineHeightPx(format);
}

/** Grows the rows without a height of their own to fit their text, as Excel does on opening. */
function fitRowHeights(sheet: Sheet, rowIndexes: number[]): void {
  const mergeKeys = new Set(
    sheet.merges.map(({ firstRow, firstColumn }) => `${firstRow},${firstColumn}`),
  );
  for (const rowIndex of rowIndexes) {
    let height = sheet.rows.getSize(rowIndex);
    for (const cell of sheet.cellsByRow.get(rowIndex)?.values() ?? []) {
      if (
        cell.text &&
        sheet.columns.getSize(cell.columnIndex) > 0 &&
        !mergeKeys.has(`${rowIndex},${cell.columnIndex}`)
      ) {
        height = Math.max(height, getRequiredHeight(cell, sheet) + ROW_PADDING_PX);
      }
    }
    sheet.rows.setSize(rowIndex, Math.min(height, MAX_ROW_HEIGHT_PX));
  }
}

function readRowCells(row: Element, rowIndex: number, workbook: Workbook): Map<number, Cell> {
  const cells = new Map<number, Cell>();
  let columnIndex = -1;
  for (const element of getChildren(row, 'c')) {
    columnIndex = parseRange(getString(element, 'r'))?.firstColumn ?? columnIndex + 1;
    const cell = readCell(element, rowIndex, columnIndex, workbook);
    if (
      cell.storedValue !== undefined ||
      cell.format.box ||
      cell.format.horizontalAlignment === 'centerContinuous'
    ) {
      cells.set(columnIndex, cell);
    }
  }
  return cells;
}

function hideZeros({ cellsByRow }: Sheet): void {
  for (const cells of cellsByRow.values()) {
    for (const cell of cells.values()) {
      cell.text = cell.value === 0 ? '' : cell.text;
    }
  }
}

export function readSheet(name: string, partPath: string, workbook: Workbook): Sheet {
  const cellsByRow = new Map<number, Map<number, Cell>>();
  const heightsPtByRow = new Map<number, number>();
  const automaticRowIndexes: number[] = [];
  let rowIndex = -1;
  let lastRowIndex = 0;
  let lastColumnIndex = 0;
  const root = readLargePart(workbook.officePackage, partPath, 'row', (row) => {
    rowIndex = parseRange(getString(row, 'r'))?.firstRow ?? rowIndex + 1;
    lastRowIndex = Math.max(lastRowIndex, rowIndex);
    const cells = readRowCells(row, rowIndex, workbook);
    cellsByRow.set(rowIndex, cells);
    lastColumnIndex = Math.max(lastColumnIndex, ...cells.keys());
    const heightPt = getBoolean(row, 'hidden') ? 0 : getNumber(row, 'ht');
    if (heightPt !== undefined) {
      heightsPtByRow.set(rowIndex, heightPt);
    }
    if (heightPt !== 0 && !getBoolean(row, 'customHeight')) {
      automaticRowIndexes.push(rowIndex);
    }
  });

  const defaultHeightPt = Math.abs(
    getNumber(getChild(root, 'sheetFormatPr'), 'defaultRowHeight') || DEFAULT_ROW_HEIGHT_PT,
  );
  const rows = new Axis(defaultHeightPt * PX_PER_POINT, MAX_ROW_INDEX);
  for (const [index, heightPt] of heightsPtByRow) {
    rows.setSize(index, heightPt * PX_PER_POINT);
  }
  const merges = getChildren(getChild(root, 'mergeCells')).flatMap(
    (merge) => parseRange(getString(merge, 'ref')) ?? [],
  );
  const sheet = {
    name,
    partPath,
    root,
    cellsByRow,
    lastRowIndex,
    lastColumnIndex,
    rows,
    merges,
    columns: readColumns(root, workbook),
  };
  if (getBoolean(getChild(root, 'sheetViews', 'sheetView'), 'showZeros') === false) {
    hideZeros(sheet);
  }
  fitRowHeights(sheet, automaticRowIndexes);
  return sheet;
}
