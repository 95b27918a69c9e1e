import { maxBy, partition, range } from 'es-toolkit';

import { isRightToLeft } from './bidiOrder';
import { analyzeDocument } from './layout/analyzeDocument';
import { getPlainText } from './layout/Block';
import { buildLines } from './layout/buildLines';
import { createSpans } from './layout/createSpans';
import type { Word } from './read/PageContent';
import type { IndexedPage } from './read/readPages';

interface CsvTable {
  /** Of the page where the table starts. */
  pageIndex: number;
  /** At least one, and all of one length. */
  rows: string[][];
}

/** Returns the content of each CSV file. */
export function listCsvTables(pages: Iterable<IndexedPage>, usesLinesAsRows: boolean): CsvTable[] {
  if (usesLinesAsRows) {
    return tabulateLines(pages);
  }
  return analyzeDocument(pages).flatMap(({ pageIndex, blocks }) =>
    blocks
      .filter((block) => block.kind === 'table')
      .map(({ rows }) => ({ pageIndex, rows: rows.map((row) => row.map(getPlainText)) })),
  );
}

function tabulateLines(pages: Iterable<IndexedPage>): CsvTable[] {
  const tables = Array.from(pages, ({ pageIndex, words }) => ({
    pageIndex,
    rows: listRows(words),
  }));
  const rows = tables.flatMap((table) => table.rows);
  const columnIndexes = range(maxBy(rows, (row) => row.length)?.length ?? 0);
  const paddedRows = rows.map((row) => columnIndexes.map((index) => row.at(index) ?? ''));
  return rows.length > 0 ? [{ pageIndex: tables[0].pageIndex, rows: paddedRows }] : [];
}

/** Returns one row per printed line, with a new cell after each wide gap. */
function listRows(words: Word[]): string[][] {
  const toText = (cellWords: Word[]): string => getPlainText(createSpans([cellWords]));
  const [uprightWords, rotatedWords] = partition(words, (word) => word.isUpright);
  const rows = buildLines(uprightWords).map((line) => {
    const cells = line.phrases.map((phrase) => toText(phrase.words));
    return isRightToLeft(line.words) ? cells.reverse() : cells;
  });
  return rotatedWords.length > 0 ? [...rows, [toText(rotatedWords)]] : rows;
}
