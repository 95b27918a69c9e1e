import { countBy, sum } from 'es-toolkit';

import { exportDocument } from '../../../../src/core/operations/exportDocument';
import type { PdfCheck } from '../PdfCheck';
import { readTextWithPoppler } from '../poppler';

const MAX_PAGE_COUNT = 5;
const MIN_WORD_COUNT = 20;
const MIN_RECALL = 0.97;

/** Layout analysis loses no text: the export has the letters and digits that poppler finds. */
export const check: PdfCheck = {
  // Poppler also reads stamps, button captions and unselected options, which the export omits.
  target: 0.95,
  countAssertions: ({ expected, passwords }) =>
    expected.wordCount >= MIN_WORD_COUNT && passwords?.owner !== null ? 1 : 0,
  async findProblems({ file, source, engine }) {
    const pageTexts = readTextWithPoppler(source, ['-cropbox', '-l', String(MAX_PAGE_COUNT)]);
    const { outputFiles } = await engine.run(exportDocument, [file], {
      format: 'txt',
      pageIndexes: [...pageTexts.keys()],
    });
    const expectedCounts = countCharacters(pageTexts.join(''));
    const actualCounts = countCharacters(new TextDecoder().decode(outputFiles[0].bytes));
    const foundCounts = Object.entries(expectedCounts).map(([character, count]) =>
      Math.min(count, actualCounts[character] ?? 0),
    );
    const recall = sum(foundCounts) / sum(Object.values(expectedCounts));
    return recall >= MIN_RECALL ? [] : [`character recall is ${recall.toFixed(3)}`];
  },
};

function countCharacters(text: string): Record<string, number> {
  return countBy(text.normalize('NFKC').match(/[\p{L}\d]/gu) ?? [], (character) => character);
}
