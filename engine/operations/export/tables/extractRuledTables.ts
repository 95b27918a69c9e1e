import { partition, sumBy } from 'es-toolkit';

import { containsCenter, getCenter, getHeight, getWidth, type Box } from '../Box';
import type { Table } from '../layout/Block';
import { buildLines, isOnSameLine } from '../layout/buildLines';
import type { Word } from '../read/PageContent';
import { countFilledCells, createTable, isNumeric, type WordRow } from './createTable';
import { findGrids, type Grid } from './findGrids';
import { mergeWrappedRows } from './mergeWrappedRows';

// The grid of a chart or a diagram is mostly empty.
const MIN_FILLED_CELL_RATIO = 0.2;
const MAX_DIVIDED_LINE_RATIO = 0.3;
const MIN_UNRULED_ROW_COUNT = 3;
const MIN_CONTINUED_ROW_RATIO = 0.7;
const MIN_BODY_WORD_RATIO = 0.7;

/** Finds the tables whose cells have borders. */
export function extractRuledTables(
  words: Word[],
  rulings: Box[],
): { tables: Table[]; remainingWords: Word[] } {
  const tables: Table[] = [];
  let remainingWords = words;
  // A table can lie inside a larger frame.
  const grids = findGrids(rulings)
    .filter(({ columnEdges }) => columnEdges.length > 2)
    .sort((first, second) => getArea(first) - getArea(second));
  for (const grid of grids) {
    const [innerWords, outerWords] = partition(remainingWords, (word) =>
      containsCenter(grid, word),
    );
    const table = buildTable(grid, innerWords);
    if (table && !hasUnruledCellsOutside(table, innerWords, outerWords)) {
      tables.push(table);
      remainingWords = outerWords;
    }
  }
  return { tables, remainingWords };
}

/** Where only some columns have borders, painting goes straight on across the edge of the grid. */
function hasUnruledCellsOutside(table: Table, innerWords: Word[], outerWords: Word[]): boolean {
  const innerWordsByPaintIndex = new Map(innerWords.map((word) => [word.paintIndex, word]));
  const adjacentWords = outerWords.filter((word) =>
    [word.paintIndex - 1, word.paintIndex + 1].some((paintIndex) => {
      const neighbor = innerWordsByPaintIndex.get(paintIndex);
      return neighbor && isOnSameLine(neighbor, word);
    }),
  );
  return (
    adjacentWords.length >=
    Math.max(MIN_UNRULED_ROW_COUNT, MIN_CONTINUED_ROW_RATIO * table.rows.length)
  );
}

function getArea(box: Box): number {
  return getWidth(box) * getHeight(box);
}

function buildTable(grid: Grid, words: Word[]): Table | undefined {
  const { columnEdges, rowEdges } = grid;
  const columns = columnEdges.slice(1).map((right, index) => ({ left: columnEdges[index], right }));
  const gridRows = rowEdges.slice(1).map((): WordRow => columns.map(() => []));
  for (const word of words) {
    const { rowIndex, columnIndex } = locateCell(grid, word);
    gridRows[rowIndex][columnIndex].push(word);
  }
  const rows = gridRows.flatMap((row) => splitUnruledRows(row, words.length));
  const filledCounts = rows.map(countFilledCells).filter((count) => count > 0);
  if (filledCounts.length < 2 || Math.max(...filledCounts) < 2 || hasUnruledColumns(rows)) {
    return undefined;
  }
  const table = createTable(rows, columns);
  const cellCount = table.rows.length * table.columns.length;
  return sumBy(rows, countFilledCells) >= MIN_FILLED_CELL_RATIO * cellCount ? table : undefined;
}

/** Returns the first row and column of the cell around `word`, which can be a merged one. */
function locateCell(grid: Grid, word: Word): { rowIndex: number; columnIndex: number } {
  const { x, y } = getCenter(word);
  const columnIndex = grid.columnEdges.findLastIndex(
    (edge, index) =>
      edge < x &&
      index < grid.columnEdges.length - 1 &&
      grid.columnBorders[index].some(({ top, bottom }) => top <= y && y <= bottom),
  );
  const rowIndex = grid.rowEdges.findLastIndex(
    (edge, index) =>
      edge < y &&
      index < grid.rowEdges.length - 1 &&
      grid.rowBorders[index].some(({ left, right }) => left <= x && x <= right),
  );
  return { rowIndex: Math.max(0, rowIndex), columnIndex: Math.max(0, columnIndex) };
}

/**
 * Statements and invoices rule their columns but not their rows. Such a body shows as figures
 * that are stacked in one cell, or as one grid row that holds nearly the whole table.
 */
function splitUnruledRows(row: WordRow, tableWordCount: number): WordRow[] {
  const words = row.flat();
  const lines = buildLines(words);
  if (lines.length < 2 || countFilledCells(row) < 2 || words.some((word) => !word.isUpright)) {
    return [row];
  }
  const cellLines = row.filter((cell) => cell.length > 0).map(buildLines);
  const stacks = cellLines.filter(
    (stack) => stack.length > 1 && stack.slice(1).every((line) => isNumeric(line.words)),
  );
  const figureCount = stacks.flat().filter((line) => isNumeric(line.words)).length;
  const hasStackedFigures = figureCount >= Math.max(MIN_UNRULED_ROW_COUNT, 2 * stacks.length);
  const isWholeBody =
    words.length > MIN_BODY_WORD_RATIO * tableWordCount &&
    lines.length >= MIN_UNRULED_ROW_COUNT &&
    cellLines.every((stack) => stack.length === lines.length);
  if (!hasStackedFigures && !isWholeBody) {
    return [row];
  }
  const cellWordSets = row.map((cell) => new Set(cell));
  return mergeWrappedRows(
    lines.map((line) => cellWordSets.map((cell) => line.words.filter((word) => cell.has(word)))),
    [],
  );
}

/** Figures side by side in one cell mean that the rulings only frame or group the real columns. */
function hasUnruledColumns(rows: WordRow[]): boolean {
  const lines = rows.flat().flatMap(buildLines);
  const dividedLines = lines.filter(({ phrases }) => {
    // Accounting formats set the currency sign apart.
    const values = phrases.filter(({ words }) => !/^\p{Sc}$/u.test(words[0].text));
    return values.length > 1 && isNumeric(values[values.length - 1].words);
  });
  return dividedLines.length > MAX_DIVIDED_LINE_RATIO * lines.length;
}
