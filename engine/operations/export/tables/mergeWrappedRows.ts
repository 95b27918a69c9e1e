import { median } from 'es-toolkit';

import { getCenter, getHorizontalOverlap, getWidth, uniteBoxes, type Box } from '../Box';
import { LOWERCASE_START_PATTERN } from '../textPatterns';
import { countFilledCells, isNumeric, type WordRow } from './createTable';

const MAX_WRAPPED_LINE_GAP_EM = 0.7;
const MIN_ROW_PADDING_EM = 0.15;
// Fewer rulings only set off the header and the total.
const MIN_ROW_RULING_COUNT = 3;
const MAX_LINES_PER_RULED_ROW = 4;

/** Takes one row per printed line, and merges the lines that wrapped cells add to a row. */
export function mergeWrappedRows(lineRows: WordRow[], rulings: Box[]): WordRow[] {
  const boxes = lineRows.map((row) => uniteBoxes(row.flat()));
  const tableBox = uniteBoxes(boxes);
  const boundaries = lineRows.slice(1).map((line, index) => ({
    line,
    gapEm: (boxes[index + 1].top - boxes[index].bottom) / line.flat()[0].fontSize,
    isRuled: hasRulingBetween(boxes[index], boxes[index + 1], tableBox, rulings),
  }));
  const rulingCount = boundaries.filter(({ isRuled }) => isRuled).length;
  const hasRuledRows =
    rulingCount >= Math.max(MIN_ROW_RULING_COUNT, lineRows.length / MAX_LINES_PER_RULED_ROW);
  const rowGapEm = median(
    boundaries
      .filter(({ line, gapEm }) => line[0].length > 0 && gapEm > 0)
      .map(({ gapEm }) => gapEm),
  );

  const lineGapEm = Math.min(
    ...boundaries.map(({ gapEm }) => gapEm).filter((gapEm) => gapEm > -MIN_ROW_PADDING_EM),
  );

  const rows = [lineRows[0]];
  for (const [index, { line, gapEm, isRuled }] of boundaries.entries()) {
    const row = rows[rows.length - 1];
    // Rulings can also frame groups of rows, which their padding then divides.
    const isTight = hasRuledRows
      ? countFilledCells(line) === 1 || gapEm < lineGapEm + MIN_ROW_PADDING_EM
      : gapEm < rowGapEm - MIN_ROW_PADDING_EM;
    const canMerge =
      !isRuled && gapEm < MAX_WRAPPED_LINE_GAP_EM && !hasFiguresInSameColumn(row, line);
    // The first line of a vertically centred row holds only its tallest cell.
    const isCloserToNextLine =
      (boundaries.at(index + 1)?.gapEm ?? Infinity) < gapEm - MIN_ROW_PADDING_EM;
    if (canMerge && (isTight || (continuesCells(row, line) && !isCloserToNextLine))) {
      rows[rows.length - 1] = row.map((words, columnIndex) => [...words, ...line[columnIndex]]);
    } else {
      rows.push(line);
    }
  }
  return rows;
}

/** An underline is no border, so the rulings must cover half of the table's width. */
function hasRulingBetween(above: Box, below: Box, tableBox: Box, rulings: Box[]): boolean {
  const [minY, maxY] = [getCenter(above).y, getCenter(below).y];
  let coveredWidth = 0;
  for (const ruling of rulings) {
    if (ruling.top > minY && ruling.bottom < maxY) {
      coveredWidth += Math.max(0, getHorizontalOverlap(ruling, tableBox));
    }
  }
  return coveredWidth > getWidth(tableBox) / 2;
}

function hasFiguresInSameColumn(row: WordRow, line: WordRow): boolean {
  return line.some((words, index) => isNumeric(words) && isNumeric(row[index]));
}

/** Wrapped text fills only some of its row's cells, and follows more than a single word. */
function continuesCells(row: WordRow, line: WordRow): boolean {
  const cells = line.filter((words) => words.length > 0);
  const isSingleInnerCell = cells.length === 1 && line[0].length === 0;
  return (
    cells.length < countFilledCells(row) &&
    line.every((words, index) => words.length === 0 || row[index].length > 1) &&
    (isSingleInnerCell || cells.some(([word]) => LOWERCASE_START_PATTERN.test(word.text)))
  );
}
