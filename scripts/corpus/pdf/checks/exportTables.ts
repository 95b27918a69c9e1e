import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { sumBy } from 'es-toolkit';
import Papa from 'papaparse';

import { exportDocument } from '../../../../src/core/operations/exportDocument';
import type { PdfCheck } from '../PdfCheck';

const MIN_CELL_RATIO = 0.9;

/** In each file, nine of ten expected non-empty cells come out whole and in their row. */
export const check: PdfCheck = {
  target: 1,
  countAssertions: ({ expectedCsv }) => (expectedCsv ? 1 : 0),
  async findProblems({ entry: { expectedCsv }, file, source, engine }) {
    if (!expectedCsv) {
      return [];
    }
    const { outputFiles } = await engine.run(exportDocument, [file], {
      format: 'csv',
      pageIndexes: [expectedCsv.pageIndex],
    });
    const expectedRows = parseRows(
      await readFile(path.join(path.dirname(source.filePath), expectedCsv.file)),
    );
    const expectedCount = sumBy(expectedRows, (row) => row.length);
    const actualRows = outputFiles.flatMap(({ bytes }) => parseRows(bytes));
    const matchCount = scoreAlignment(expectedRows, actualRows, (expectedRow, actualRow) =>
      scoreAlignment(expectedRow, actualRow, (expected, actual) => Number(expected === actual)),
    );
    return matchCount >= MIN_CELL_RATIO * expectedCount
      ? []
      : [`${matchCount} of ${expectedCount} cells are whole and in their row`];
  },
};

/** Returns the non-empty cells without whitespace, which the expected files drop at line breaks. */
function parseRows(bytes: Uint8Array): string[][] {
  const { data } = Papa.parse<string[]>(new TextDecoder().decode(bytes), { delimiter: ',' });
  return data.map((row) =>
    row.map((cell) => cell.normalize('NFKC').replace(/\s/g, '')).filter((cell) => cell !== ''),
  );
}

/** Returns the highest total score of pairs that keep both orders and use each item once. */
function scoreAlignment<Item>(
  expectedItems: Item[],
  actualItems: Item[],
  scorePair: (expected: Item, actual: Item) => number,
): number {
  let scores = Array.from({ length: actualItems.length + 1 }, () => 0);
  for (const expected of expectedItems) {
    const nextScores = [0];
    for (const [index, actual] of actualItems.entries()) {
      nextScores.push(
        Math.max(nextScores[index], scores[index + 1], scores[index] + scorePair(expected, actual)),
      );
    }
    scores = nextScores;
  }
  return scores[actualItems.length];
}
