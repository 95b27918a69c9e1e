import { partition } from 'es-toolkit';

import { isRightToLeft } from '../bidiOrder';
import { uniteBoxes, type Interval } from '../Box';
import type { Cell, Table } from '../layout/Block';
import { buildLines } from '../layout/buildLines';
import { createSpans } from '../layout/createSpans';
import type { Word } from '../read/PageContent';
import { NUMERIC_PATTERN } from '../textPatterns';

/** The words of each column, from left to right. */
export type WordRow = Word[][];

/** Leaves out empty rows and columns. A right-to-left table starts with its rightmost column. */
export function createTable(wordRows: WordRow[], columns: Interval[]): Table {
  const words = wordRows.flat(2);
  const columnIndexes = [...columns.keys()].filter((index) =>
    wordRows.some((row) => row[index].length > 0),
  );
  if (isRightToLeft(words)) {
    columnIndexes.reverse();
  }
  return {
    kind: 'table',
    ...uniteBoxes(words),
    columns: columnIndexes.map((index) => columns[index]),
    rows: wordRows
      .filter((row) => countFilledCells(row) > 0)
      .map((row) => columnIndexes.map((index) => createCell(row[index]))),
  };
}

export function countFilledCells(row: WordRow): number {
  return row.filter((words) => words.length > 0).length;
}

export function isNumeric(words: Word[]): boolean {
  return NUMERIC_PATTERN.test(words.map(({ text }) => text).join(''));
}

function createCell(words: Word[]): Cell {
  const [uprightWords, rotatedWords] = partition(words, (word) => word.isUpright);
  return createSpans([...buildLines(uprightWords).map((line) => line.words), rotatedWords]);
}
