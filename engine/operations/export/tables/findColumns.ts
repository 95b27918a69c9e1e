import { maxBy } from 'es-toolkit';

import { getHorizontalOverlap, type Interval } from '../Box';
import type { Line, Phrase } from '../layout/buildLines';
import type { Word } from '../read/PageContent';
import { isNumeric, type WordRow } from './createTable';
import { canDivideCells } from './splitAtTabStops';

const MAX_HEADER_LINE_COUNT = 3;
const YEAR_PATTERN = /^(19|20)\d\d$/;

/** Returns the columns that the phrases of `lines` form, from left to right. */
export function findColumns(lines: Line[]): Interval[] {
  const columns: Interval[] = [];
  // The fullest lines go first, so that a phrase across several columns finds them all.
  const sortedLines = [...lines].sort(
    (first, second) => second.phrases.length - first.phrases.length,
  );
  for (const { left, right } of sortedLines.flatMap((line) => line.phrases)) {
    const overlapped = listOverlapped(columns, { left, right });
    if (overlapped.length === 0) {
      columns.push({ left, right });
    } else if (overlapped.length === 1) {
      overlapped[0].left = Math.min(overlapped[0].left, left);
      overlapped[0].right = Math.max(overlapped[0].right, right);
    }
  }
  const mergedColumns: Interval[] = [];
  for (const column of columns.sort((first, second) => first.left - second.left)) {
    const previous = mergedColumns.at(-1);
    if (previous && isOneColumn(previous, column, lines)) {
      previous.right = column.right;
    } else {
      mergedColumns.push(column);
    }
  }
  return mergedColumns;
}

export function listOverlapped<Item extends Interval>(items: Item[], interval: Interval): Item[] {
  return items.filter((item) => getHorizontalOverlap(item, interval) >= 0);
}

/** A centred header can miss the short values below it, and so seem to be a column of its own. */
function isOneColumn(first: Interval, second: Interval, lines: Line[]): boolean {
  const pairs = lines.map(({ phrases }) => ({
    left: listOverlapped(phrases, first).at(0),
    right: listOverlapped(phrases, second).at(-1),
  }));
  const fullPairs = pairs.filter(({ left, right }) => left && right);
  if (fullPairs.length > 0) {
    return fullPairs.every(({ left, right }) => left === right);
  }
  const body = pairs.slice(Math.min(MAX_HEADER_LINE_COUNT, Math.floor(lines.length / 2)));
  const isHeaderOnly = (side: 'left' | 'right'): boolean =>
    body.every((pair) => !pair[side]) && pairs.every((pair) => !isAmount(pair[side]?.words ?? []));
  return isHeaderOnly('left') !== isHeaderOnly('right');
}

/** A year is a figure that can head a column. */
function isAmount(words: Word[]): boolean {
  return isNumeric(words) && !YEAR_PATTERN.test(words[0].text);
}

export function distributeWords({ phrases }: Line, columns: Interval[]): WordRow {
  const row: WordRow = columns.map(() => []);
  for (const phrase of phrases) {
    const overlapped = listOverlapped(columns, phrase);
    const candidates =
      overlapped.length > 1 && isSeveralCells(phrase, overlapped)
        ? overlapped
        : overlapped.slice(0, 1);
    for (const word of phrase.words) {
      const column = maxBy(candidates, (candidate) => getHorizontalOverlap(candidate, word));
      row[column ? columns.indexOf(column) : 0].push(word);
    }
  }
  return row;
}

/** Tells cells that nearly touch from a title across columns. */
function isSeveralCells({ words }: Phrase, columns: Interval[]): boolean {
  const cells = columns.map((column) => listOverlapped(words, column));
  const hasGapBefore = ([word]: Word[]): boolean => {
    const index = words.indexOf(word);
    return index > 0 && canDivideCells(words[index - 1], word);
  };
  return (
    words.every((word) => listOverlapped(columns, word).length <= 1) &&
    (cells.some(isNumeric) || cells.slice(1).every(hasGapBefore))
  );
}
