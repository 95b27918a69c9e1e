import { windowed } from 'es-toolkit';

import { exportDocument } from '../../../../src/core/operations/exportDocument';
import type { PdfCheck } from '../PdfCheck';
import { readTextWithPoppler } from '../poppler';

const MAX_PAGE_COUNT = 40;
const MIN_LINE_LENGTH = 25;
// Captions, footnotes and sidebars have no one right position.
const MIN_RATIO = 0.95;

/**
 * The text export of a file with columns has its lines in order, with nothing between neighbours.
 * It is held to what poppler's reading order and the file's painting order agree on.
 */
export const check: PdfCheck = {
  target: 1,
  countAssertions: ({ categories }) => (categories.includes('multi-column') ? 2 : 0),
  async findProblems({ file, source, engine }) {
    const options = ['-l', String(MAX_PAGE_COUNT)];
    const referenceText = keepLetters(readTextWithPoppler(source, options).join(''));
    const linesByPage = readTextWithPoppler(source, ['-raw', ...options]).map((pageText) =>
      pageText
        .split('\n')
        .map(keepLetters)
        .filter((line) => line.length >= MIN_LINE_LENGTH && referenceText.split(line).length === 2),
    );
    const { outputFiles } = await engine.run(exportDocument, [file], {
      format: 'txt',
      pageIndexes: [...linesByPage.keys()],
    });
    const text = keepLetters(new TextDecoder().decode(outputFiles[0].bytes));

    const resultsByRelation = {
      adjacent: linesByPage
        .flatMap((lines) => windowed(lines, 2).map((pair) => pair.join('')))
        .filter((pair) => referenceText.includes(pair))
        .map((pair) => text.includes(pair)),
      ordered: linesByPage.flatMap((lines) => compareOrder(lines, referenceText, text)),
    };
    return Object.entries(resultsByRelation).flatMap(([relation, results]) => {
      const ratio = results.filter(Boolean).length / results.length;
      return ratio >= MIN_RATIO
        ? []
        : [`the ratio of ${relation} line pairs is ${ratio.toFixed(3)}`];
    });
  },
};

function keepLetters(text: string): string {
  return text.normalize('NFKC').replace(/\P{L}/gu, '');
}

/** For each pair of `lines` that `referenceText` has in order, tells whether `text` has too. */
function compareOrder(lines: string[], referenceText: string, text: string): boolean[] {
  const offsets = lines.map((line) => ({
    expected: referenceText.indexOf(line),
    actual: text.indexOf(line),
  }));
  return offsets.flatMap(({ expected, actual }, index) =>
    offsets
      .slice(index + 1)
      .filter((later) => later.expected > expected)
      .map((later) => actual !== -1 && later.actual > actual),
  );
}
