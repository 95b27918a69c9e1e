/** Zero-based and inclusive. */
export interface CellRange {
  firstRow: number;
  firstColumn: number;
  lastRow: number;
  lastColumn: number;
}

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export const MAX_ROW_INDEX = 1_048_575;
export const MAX_COLUMN_INDEX = 16_383;

const RANGE_PATTERN = /^([A-Z]{0,3})(\d*)(?::([A-Z]{0,3})(\d*))?$/;
const QUALIFIED_RANGE_PATTERN = /(?:'((?:[^']|'')+)'|([^'!,()\s]+))!([$A-Z\d:]+)/g;
const CHAR_CODE_BEFORE_A = 64;

function parseColumnIndex(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * 26 + letter.charCodeAt(0) - CHAR_CODE_BEFORE_A;
  }
  return Math.min(columnNumber - 1, MAX_COLUMN_INDEX);
}

function parseRowIndex(digits: string): number {
  return Math.max(0, Math.min(Number(digits) - 1, MAX_ROW_INDEX));
}

/** Parses "B2", "$A$1:$C$9", "A:C" or "1:3". */
export function parseRange(text = ''): CellRange | undefined {
  const match = RANGE_PATTERN.exec(text.replaceAll('$', ''));
  if (!match?.[0]) {
    return undefined;
  }
  const [, firstLetters, firstDigits, lastLetters = firstLetters, lastDigits = firstDigits] = match;
  return {
    firstRow: firstDigits ? parseRowIndex(firstDigits) : 0,
    firstColumn: firstLetters ? parseColumnIndex(firstLetters) : 0,
    lastRow: lastDigits ? parseRowIndex(lastDigits) : MAX_ROW_INDEX,
    lastColumn: lastLetters ? parseColumnIndex(lastLetters) : MAX_COLUMN_INDEX,
  };
}

/** Parses a list such as `'Q1 sales'!$A$1:$B$2,Costs!$1:$1`. */
export function parseQualifiedRanges(formula: string): { sheetName: string; range: CellRange }[] {
  return [...formula.matchAll(QUALIFIED_RANGE_PATTERN)].flatMap(
    ([, quotedName = '', plainName = '', rangeText]) => {
      const range = parseRange(rangeText);
      return range ? [{ sheetName: plainName || quotedName.replaceAll("''", "'"), range }] : [];
    },
  );
}

export function containsCell(range: CellRange, { rowIndex, columnIndex }: CellPosition): boolean {
  return (
    rowIndex >= range.firstRow &&
    rowIndex <= range.lastRow &&
    columnIndex >= range.firstColumn &&
    columnIndex <= range.lastColumn
  );
}

export function doRangesOverlap(first: CellRange, second: CellRange): boolean {
  return (
    first.firstRow <= second.lastRow &&
    second.firstRow <= first.lastRow &&
    first.firstColumn <= second.lastColumn &&
    second.firstColumn <= first.lastColumn
  );
}

export function uniteRanges(ranges: CellRange[]): CellRange {
  const union = { firstRow: Infinity, firstColumn: Infinity, lastRow: -1, lastColumn: -1 };
  for (const range of ranges) {
    union.firstRow = Math.min(union.firstRow, range.firstRow);
    union.firstColumn = Math.min(union.firstColumn, range.firstColumn);
    union.lastRow = Math.max(union.lastRow, range.lastRow);
    union.lastColumn = Math.max(union.lastColumn, range.lastColumn);
  }
  return union;
}

export function toCellRange(rowIndex: number, columnIndex: number): CellRange {
  return {
    firstRow: rowIndex,
    lastRow: rowIndex,
    firstColumn: columnIndex,
    lastColumn: columnIndex,
  };
}
