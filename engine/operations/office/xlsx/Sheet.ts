import type { Rect } from '../../../../src/core/geometry/shapes';
import type { Style } from '../html/elements';
import type { Axis } from './Axis';
import { containsCell, type CellPosition, type CellRange } from './cellRanges';
import type { FormulaValue } from './formulas/formulaValues';
import type { CellFormat } from './styles/readStyles';

export interface TextRun {
  text: string;
  style?: Style;
}

export interface Cell extends CellPosition {
  format: CellFormat;
  /** What a formula reads from the cell. */
  storedValue: FormulaValue;
  /** The formatted text. */
  text: string;
  /** Set for numbers and dates. */
  value: number | undefined;
  /** Set for text with mixed formatting. */
  runs?: TextRun[];
  /** The colour that the number format asks for. */
  color?: string;
  /** Set for a picture that is placed in the cell. It is printed as a labelled frame. */
  isPicture?: boolean;
}

export interface Sheet {
  name: string;
  partPath: string;
  /** The sheet's XML without its cells. */
  root: Element;
  /** Cells by row index, then by column index. */
  cellsByRow: Map<number, Map<number, Cell>>;
  lastRowIndex: number;
  lastColumnIndex: number;
  rows: Axis;
  columns: Axis;
  merges: CellRange[];
}

export function getCell(sheet: Sheet, rowIndex: number, columnIndex: number): Cell | undefined {
  return sheet.cellsByRow.get(rowIndex)?.get(columnIndex);
}

export function findMerge(sheet: Sheet, position: CellPosition): CellRange | undefined {
  return sheet.merges.find((merge) => containsCell(merge, position));
}

export function getRangeRect({ rows, columns }: Sheet, range: CellRange): Rect {
  return {
    x: columns.getOffset(range.firstColumn),
    y: rows.getOffset(range.firstRow),
    width: columns.getExtent(range.firstColumn, range.lastColumn),
    height: rows.getExtent(range.firstRow, range.lastRow),
  };
}

/** Returns the cells that the file stores in `range`. */
export function getCellsInRange(sheet: Sheet, range: CellRange): Cell[] {
  const cells = [];
  for (
    let rowIndex = range.firstRow;
    rowIndex <= Math.min(range.lastRow, sheet.lastRowIndex);
    rowIndex += 1
  ) {
    for (const cell of sheet.cellsByRow.get(rowIndex)?.values() ?? []) {
      if (cell.columnIndex >= range.firstColumn && cell.columnIndex <= range.lastColumn) {
        cells.push(cell);
      }
    }
  }
  return cells;
}
