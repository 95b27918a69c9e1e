import { medianBy, partition, windowed } from 'es-toolkit';

import { getCenter, getVerticalOverlap, getWidth, uniteBoxes, type Box } from '../Box';
import { splitBetween } from '../splitBetween';
import type { Table } from './Block';
import { isOnSameLine, type Phrase } from './buildLines';
import { findGutters } from './findGutters';

const MAX_CELL_WIDTH_EM = 6;
const MIN_PROSE_WIDTH_EM = 11;
const MIN_PROSE_LINE_COUNT = 4;
const MIN_EMBEDDED_COLUMN_LINE_COUNT = 5;
const MIN_ALIGNED_ROW_RATIO = 0.8;
const BASELINE_TOLERANCE_EM = 0.25;
const MAX_DEPTH = 24;

export type RegionItem = Phrase | Table;

/** Cuts a page at the gutters between its text columns. Returns the regions in reading order. */
export function splitIntoRegions(
  items: RegionItem[],
  isRightToLeft: boolean,
  depth = 0,
): RegionItem[][] {
  const phrases = items.filter((item) => item.kind === 'phrase');
  if (phrases.length === 0 || depth === MAX_DEPTH) {
    return [items];
  }
  const fontSize = medianBy(phrases, (phrase) => phrase.fontSize);
  const gutter = findTextGutter(findGutters(items, fontSize), items);
  if (!gutter) {
    return [items];
  }
  const [left, right] = listSides(gutter, items);
  const above = items.filter((item) => getCenter(item).y < gutter.top);
  const below = items.filter((item) => getCenter(item).y > gutter.bottom);
  const parts = isRightToLeft ? [above, right, left, below] : [above, left, right, below];
  return parts.flatMap((part) => splitIntoRegions(part, isRightToLeft, depth + 1));
}

function findTextGutter(gutters: Box[], items: RegionItem[]): Box | undefined {
  const isTextGutter = (gutter: Box): boolean => separatesTextColumns(gutter, items);
  return (
    gutters.find(isTextGutter) ??
    gutters.flatMap((gutter) => findEmbeddedColumns(gutter, items) ?? []).find(isTextGutter)
  );
}

/**
 * A gutter can run on through a table, a header or a footer. Returns the part of it that lies
 * between the only two blocks of lines that are painted one after the other.
 */
function findEmbeddedColumns(gutter: Box, items: RegionItem[]): Box | undefined {
  const runs = listPaintRuns(
    gutter,
    items.filter((item) => item.kind === 'phrase').filter((phrase) => isLevelWith(gutter, phrase)),
  );
  const isColumn = (run: Phrase[]): boolean =>
    run.length >= MIN_EMBEDDED_COLUMN_LINE_COUNT &&
    groupIntoRows(run).length >= MIN_EMBEDDED_COLUMN_LINE_COUNT;
  const pairs = windowed(runs, 2)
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

function isLevelWith(gutter: Box, item: RegionItem): boolean {
  const { y } = getCenter(item);
  return y >= gutter.top && y <= gutter.bottom;
}

function listSides(gutter: Box, items: RegionItem[]): RegionItem[][] {
  const neighbors = items.filter((item) => isLevelWith(gutter, item));
  return partition(neighbors, (item) => item.left < gutter.right);
}

/**
 * Tells a gutter from the space between two columns of a table. Producers paint text column by
 * column and tables row by row; the shape of the lines reveals the exceptions.
 */
function separatesTextColumns(gutter: Box, items: RegionItem[]): boolean {
  const sides = listSides(gutter, items);
  const [left, right] = sides.map((side) => side.filter((item) => item.kind === 'phrase'));
  const [leftRows, rightRows] = [left, right].map(groupIntoRows);
  const rowCount = Math.min(leftRows.length, rightRows.length);
  if (rowCount < 2) {
    return sides[0].some((first) => sides[1].some((second) => isBesideTable(first, second)));
  }
  const leftNeighbors = leftRows.map((row) => row[row.length - 1]);
  const rightNeighbors = rightRows.map((row) => row[0]);
  const widthEm = Math.min(getMedianWidthEm(leftNeighbors), getMedianWidthEm(rightNeighbors));

  const isAligned = hasAlignedRows(leftNeighbors, rightNeighbors);
  const crossingCount = listPaintRuns(gutter, [...left, ...right]).length - 1;
  const isPaintedByColumn = crossingCount <= Math.max(2, rowCount / 5);
  if (isPaintedByColumn) {
    return widthEm > MAX_CELL_WIDTH_EM || (rowCount >= MIN_PROSE_LINE_COUNT && !isAligned);
  }
  const isPaintedByLine = crossingCount > 1.5 * rowCount;
  return (
    (isPaintedByLine || !isAligned) &&
    rowCount >= MIN_PROSE_LINE_COUNT &&
    [leftRows.map((row) => row[0]), left, right, rightRows.map((row) => row[row.length - 1])].every(
      (phrases) => getMedianWidthEm(phrases) > MIN_PROSE_WIDTH_EM,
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

/** Sorts `phrases` as they are painted, and splits them wherever painting crosses `gutter`. */
function listPaintRuns(gutter: Box, phrases: Phrase[]): Phrase[][] {
  const isOnLeft = (phrase: Phrase): boolean => phrase.left < gutter.right;
  phrases.sort((first, second) => first.words[0].paintIndex - second.words[0].paintIndex);
  return splitBetween(phrases, (previous, next) => isOnLeft(previous) !== isOnLeft(next));
}

function hasAlignedRows(left: Phrase[], right: Phrase[]): boolean {
  const alignedPhrases = left.filter(({ bottom, fontSize }) =>
    right.some((other) => Math.abs(other.bottom - bottom) < BASELINE_TOLERANCE_EM * fontSize),
  );
  return alignedPhrases.length >= MIN_ALIGNED_ROW_RATIO * Math.min(left.length, right.length);
}
