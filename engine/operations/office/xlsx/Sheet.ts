import type { Axis } from './Axis';
import type { CellRange } from './cellRanges';
import type { CellFormat } from './styles/readStyles';
import type { TextRun } from './Workbook';

export interface Cell {
  rowIndex: number;
  columnIndex: number;
  format: CellFormat;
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
  rows: Axis;
  columns: Axis;
  merges: CellRange[];
}

export function getCell(sheet: Sheet, rowIndex: number, columnIndex: number): Cell | undefined {
  return sheet.cellsByRow.get(rowIndex)?.get(columnIndex);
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
