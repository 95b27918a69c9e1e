import { dropRightWhile, median } from 'es-toolkit';

import { getWidth, listGaps, type Box, type Interval } from '../Box';
import type { Table } from '../layout/Block';
import { hasSameFontSize, isBold, type Line, type Phrase } from '../layout/buildLines';
import { isSuperscript } from '../layout/createSpans';
import { isListMarker } from '../textPatterns';
import { countFilledCells, createTable, isNumeric, type WordRow } from './createTable';
import { distributeWords, findColumns, listOverlapped } from './findColumns';
import { mergeWrappedRows } from './mergeWrappedRows';
import { splitAtTabStops } from './splitAtTabStops';

const MAX_ROW_GAP_EM = 2.8;
const MAX_ROW_SIZE_RATIO = 1.4;
const MAX_HEADING_SIZE_RATIO = 1.15;
const ALIGNMENT_TOLERANCE_EM = 0.3;
const MIN_ALIGNED_RATIO = 0.75;
const MAX_JUSTIFIED_SPACE_EM = 1.6;
const MAX_PROSE_FIGURE_RATIO = 0.15;
const MIN_HEADER_CELL_COUNT = 3;
const MIN_CELL_COUNT = 6;
const MIN_FILLED_CELL_RATIO = 0.3;
const CLAUSE_NUMBER_PATTERN = /^(\d{1,2}(\.[1-9]\d?)+\.?|\(?[A-Z][.)]|[IVX]+\.)$/;

interface Candidate {
  lines: Line[];
  /** The latest of the lines with the most phrases. */
  fullestLine: Line;
}

/** Finds the tables that only the alignment of their text reveals. */
export function extractUnruledTables(
  regionLines: Line[],
  rulings: Box[],
): { tables: Table[]; remainingLines: Line[] } {
  const lines = splitAtTabStops(regionLines);
  const tables: Table[] = [];
  const tableLines = new Set<Line>();
  for (const candidate of listCandidates(lines)) {
    const columns = findColumns(candidate);
    const lineRows = candidate.map((line) => distributeWords(line, columns));
    const rows = dropRightWhile(mergeWrappedRows(lineRows, rulings), (row) =>
      isTrailingText(row, lineRows),
    );
    if (
      hasEnoughCells(rows) &&
      hasAlignedColumns(candidate) &&
      !isJustifiedText(candidate, columns)
    ) {
      tables.push(createTable(rows, columns));
      const words = new Set(rows.flat(2));
      candidate.filter((line) => words.has(line.words[0])).forEach((line) => tableLines.add(line));
    }
  }
  return { tables, remainingLines: lines.filter((line) => !tableLines.has(line)) };
}

/** Returns the runs of lines that start with a divided line and keep to its columns. */
function listCandidates(lines: Line[]): Line[][] {
  const candidates: Candidate[] = [];
  let candidate: Candidate | undefined;
  for (const line of lines) {
    if (candidate && continuesTable(line, candidate) && !startsNextTable(line, candidate)) {
      candidate.lines.push(line);
      if (line.phrases.length >= candidate.fullestLine.phrases.length) {
        candidate.fullestLine = line;
      }
    } else if (isDivided(line)) {
      candidate = { lines: [line], fullestLine: line };
      candidates.push(candidate);
    } else {
      candidate = undefined;
    }
  }
  return candidates.map((entry) => entry.lines).filter((run) => run.filter(isDivided).length > 1);
}

/** The gap after the number of a list item, a clause or a footnote divides no cells. */
function isDivided({ phrases }: Line): boolean {
  if (phrases.length !== 2) {
    return phrases.length > 2;
  }
  const [first, second] = phrases;
  const label = first.words.map(({ text }) => text).join('');
  const isMarker =
    isListMarker(label) ||
    CLAUSE_NUMBER_PATTERN.test(label) ||
    isSuperscript(first.words[0], second.words[0]);
  return !isMarker || isNumeric(second.words);
}

function continuesTable(line: Line, { lines, fullestLine }: Candidate): boolean {
  const previous = lines[lines.length - 1];
  const sizeRatio = Math.max(
    line.fontSize / fullestLine.fontSize,
    fullestLine.fontSize / line.fontSize,
  );
  if (
    line.top - previous.bottom > MAX_ROW_GAP_EM * line.fontSize ||
    (isDivided(line) && sizeRatio > MAX_ROW_SIZE_RATIO)
  ) {
    return false;
  }
  const spanningPhrases = line.phrases.filter(
    (phrase) => listOverlapped(fullestLine.phrases, phrase).length > 1,
  );
  if (isDivided(line)) {
    return spanningPhrases.length <= line.phrases.length / 2;
  }
  return (
    spanningPhrases.length === 0 && line.fontSize < MAX_HEADING_SIZE_RATIO * fullestLine.fontSize
  );
}

/** After the body of a table, a new header or a detached line with other columns ends it. */
function startsNextTable(line: Line, { lines }: Candidate): boolean {
  const bodyLines = lines.slice(1).filter((other) => isDivided(other) && !isBold(other));
  if (!isDivided(line) || bodyLines.length < 2) {
    return false;
  }
  const previous = lines[lines.length - 1];
  const isDetached =
    !isDivided(previous) ||
    !hasSameFontSize(previous, line) ||
    line.top - previous.bottom > line.fontSize;
  const isHeader = isBold(line) && !line.phrases.some(({ words }) => isNumeric(words));
  const isInColumn = (phrase: Phrase): boolean =>
    lines.some(({ phrases }) => phrases.some((other) => areAligned(phrase, other)));
  return isDetached && (isHeader || !line.phrases.some(isInColumn));
}

/** A short line after the last row is a note or a footer, unless it lines up with a later column. */
function isTrailingText(row: WordRow, lineRows: WordRow[]): boolean {
  const columnIndex = row.findIndex((words) => words.length > 0);
  const [word] = row[columnIndex];
  const isInColumn = lineRows
    .flatMap((other) => other[columnIndex].slice(0, 1))
    .some(
      (other) =>
        other !== word && Math.abs(other.left - word.left) < ALIGNMENT_TOLERANCE_EM * word.fontSize,
    );
  return countFilledCells(row) === 1 && (columnIndex === 0 || !isInColumn);
}

function hasEnoughCells(rows: WordRow[]): boolean {
  const dividedRows = rows.filter((row) => countFilledCells(row) > 1);
  const filledCount = countFilledCells(dividedRows.flat());
  return (
    dividedRows.length > 1 &&
    filledCount >= Math.max(MIN_CELL_COUNT, MIN_FILLED_CELL_RATIO * rows.flat().length)
  );
}

/** The labels of a figure line up only by chance. A bold header row is evidence enough. */
function hasAlignedColumns(lines: Line[]): boolean {
  if (isBold(lines[0]) && lines[0].phrases.length >= MIN_HEADER_CELL_COUNT && !isBold(lines[1])) {
    return true;
  }
  const phrases = lines.flatMap((line) => line.phrases);
  const bodyPhrases = lines
    .slice(1)
    .filter(isDivided)
    .flatMap((line) => line.phrases);
  const alignedPhrases = bodyPhrases.filter((phrase) =>
    phrases.some((other) => other !== phrase && areAligned(phrase, other)),
  );
  return alignedPhrases.length >= MIN_ALIGNED_RATIO * bodyPhrases.length;
}

function areAligned(first: Phrase, second: Phrase): boolean {
  const [leftShift, rightShift] = [first.left - second.left, first.right - second.right];
  const centerShift = (leftShift + rightShift) / 2;
  const minShift = Math.min(Math.abs(leftShift), Math.abs(rightShift), Math.abs(centerShift));
  return minShift < ALIGNMENT_TOLERANCE_EM * first.fontSize;
}

/** The wide spaces of justified text stay narrow, and other lines run across them. */
function isJustifiedText(lines: Line[], columns: Interval[]): boolean {
  const phrases = lines.flatMap((line) => line.phrases);
  const gapsEm = lines.flatMap((line) =>
    listGaps(line.phrases)
      .slice(1, -1)
      .map((gap) => getWidth(gap) / line.fontSize),
  );
  const figureCount = phrases.filter(({ words }) => isNumeric(words)).length;
  const hasClearColumns =
    listGaps(phrases).filter((gap) => getWidth(gap) > lines[0].fontSize / 2).length >
    columns.length;
  return (
    !hasClearColumns &&
    median(gapsEm) < MAX_JUSTIFIED_SPACE_EM &&
    figureCount < MAX_PROSE_FIGURE_RATIO * phrases.length
  );
}
