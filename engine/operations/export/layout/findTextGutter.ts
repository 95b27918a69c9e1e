import { medianBy, partition, windowed } from 'es-toolkit';

import { getCenter, getVerticalOverlap, getWidth, uniteBoxes, type Box } from '../Box';
import { splitBetween } from '../splitBetween';
import type { Table } from './Block';
import { isOnSameLine, type Phrase } from './buildLines';

const MAX_CELL_WIDTH_EM = 6;
const MIN_PROSE_WIDTH_EM = 11;
const MIN_PROSE_LINE_COUNT = 4;
// Painting stays on one side of a gutter for at least this many lines, on average, in a column.
const MIN_COLUMN_LINE_COUNT = 5;
const MIN_CROSSINGS_PER_LINE = 1.5;
const MIN_ALIGNED_ROW_RATIO = 0.8;
const BASELINE_TOLERANCE_EM = 0.25;

export type RegionItem = Phrase | Table;

export function isLevelWith(gutter: Box, box: Box): boolean {
  const { y } = getCenter(box);
  return y >= gutter.top && y <= gutter.bottom;
}

/** Returns the first of `gutters`, or else a part of one, that lies between columns of text. */
export function findTextGutter(gutters: Box[], items: RegionItem[]): Box | undefined {
  const tables = items.filter((item) => item.kind === 'table');
  const phrases = items
    .filter((item) => item.kind === 'phrase')
    .sort((first, second) => first.words[0].paintIndex - second.words[0].paintIndex);
  const isTextGutter = (gutter: Box): boolean => separatesTextColumns(gutter, phrases, tables);
  return (
    gutters.find(isTextGutter) ??
    gutters.flatMap((gutter) => findEmbeddedColumns(gutter, phrases) ?? []).find(isTextGutter)
  );
}

/** Splits the phrases beside `gutter` wherever painting crosses it. `phrases` are in paint order. */
function listPaintRuns(gutter: Box, phrases: Phrase[]): Phrase[][] {
  const isOnLeft = (phrase: Phrase): boolean => phrase.left < gutter.right;
  return splitBetween(
    phrases.filter((phrase) => isLevelWith(gutter, phrase)),
    (previous, next) => isOnLeft(previous) !== isOnLeft(next),
  );
}

function listSides<Item extends Box>(gutter: Box, items: Item[]): Item[][] {
  const neighbors = items.filter((item) => isLevelWith(gutter, item));
  return partition(neighbors, (item) => item.left < gutter.right);
}

/**
 * A gutter can run on through a table, a header or a footer. Returns the part of it that lies
 * between the only two blocks of lines that are painted one after the other.
 */
function findEmbeddedColumns(gutter: Box, phrases: Phrase[]): Box | undefined {
  const isColumn = (run: Phrase[]): boolean =>
    splitBetween(run, (previous, next) => !isOnSameLine(previous, next)).length >=
    MIN_COLUMN_LINE_COUNT;
  const pairs = windowed(listPaintRuns(gutter, phrases), 2)
    .filter((pair) => pair.every(isColumn))
    .map((pair) => pair.map(uniteBoxes))
    .filter(([first, second]) => getVerticalOverlap(first, second) > 0);
  if (pairs.length !== 1) {
    return undefined;
  }
  const [[first, second]] = pairs;
  return {
    ...gutter,
    top: Math.max(first.top, second.top),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

/**
 * Tells a gutter from the space between two columns of a table. Producers paint text column by
 * column and tables row by row; the shape of the lines reveals the exceptions.
 */
function separatesTextColumns(gutter: Box, phrases: Phrase[], tables: Table[]): boolean {
  const [left, right] = listSides(gutter, phrases);
  const [leftRows, rightRows] = [left, right].map(groupIntoRows);
  const rowCount = Math.min(leftRows.length, rightRows.length);
  if (rowCount < 2) {
    const [leftItems, rightItems] = listSides(gutter, [...left, ...right, ...tables]);
    return leftItems.some((first) => rightItems.some((second) => isBesideTable(first, second)));
  }
  const leftNeighbors = leftRows.map((row) => row[row.length - 1]);
  const rightNeighbors = rightRows.map((row) => row[0]);
  const isAligned = hasAlignedRows(leftNeighbors, rightNeighbors);
  const crossingCount = listPaintRuns(gutter, phrases).length - 1;
  const isPaintedByColumn = crossingCount <= Math.max(2, rowCount / MIN_COLUMN_LINE_COUNT);
  if (isPaintedByColumn) {
    const widthEm = Math.min(getMedianWidthEm(leftNeighbors), getMedianWidthEm(rightNeighbors));
    return widthEm > MAX_CELL_WIDTH_EM || (rowCount >= MIN_PROSE_LINE_COUNT && !isAligned);
  }
  const isPaintedByLine = crossingCount > MIN_CROSSINGS_PER_LINE * rowCount;
  return (
    (isPaintedByLine || !isAligned) &&
    rowCount >= MIN_PROSE_LINE_COUNT &&
    [leftRows.map((row) => row[0]), left, right, rightRows.map((row) => row[row.length - 1])].every(
      (group) => getMedianWidthEm(group) > MIN_PROSE_WIDTH_EM,
    )
  );
}

function isBesideTable(first: RegionItem, second: RegionItem): boolean {
  return (
    (first.kind === 'table' || second.kind === 'table') && getVerticalOverlap(first, second) > 0
  );
}

function groupIntoRows(phrases: Phrase[]): Phrase[][] {
  const sortedPhrases = [...phrases].sort((first, second) => first.top - second.top);
  return splitBetween(sortedPhrases, (previous, next) => !isOnSameLine(previous, next)).map((row) =>
    row.sort((first, second) => first.left - second.left),
  );
}

function getMedianWidthEm(phrases: Phrase[]): number {
  return medianBy(phrases, (phrase) => getWidth(phrase) / phrase.fontSize);
}

function hasAlignedRows(left: Phrase[], right: Phrase[]): boolean {
  const alignedPhrases = left.filter(({ bottom, fontSize }) =>
    right.some((other) => Math.abs(other.bottom - bottom) < BASELINE_TOLERANCE_EM * fontSize),
  );
  return alignedPhrases.length >= MIN_ALIGNED_ROW_RATIO * Math.min(left.length, right.length);
}
