import { windowed } from 'es-toolkit';

import { exportDocument } from '../../../../src/core/operations/exportDocument';
import type { PdfCheck } from '../PdfCheck';
import { readTextWithPoppler } from '../poppler';

const MAX_PAGE_COUNT = 40;
const MIN_LINE_LENGTH = 25;
// Captions, footnotes and sidebars have no one right position.
const MIN_RATIO = 0.95;

interface LocatedLine {
  lineIndex: number;
  start: number;
  end: number;
}

/**
 * The text export of a file with columns has its lines in order, with nothing between neighbours.
 * The corpus files paint their text in reading order, which `pdftotext -raw` reports.
 */
export const check: PdfCheck = {
  target: 1,
  countAssertions: ({ categories }) => (categories.includes('multi-column') ? 3 : 0),
  async findProblems({ file, filePath, engine }) {
    const pageTexts = readTextWithPoppler({ filePath, password: file.password }, [
      '-raw',
      '-l',
      String(MAX_PAGE_COUNT),
    ]);
    const outcomes: Record<'whole' | 'adjacent' | 'ordered', boolean[]> = {
      whole: [],
      adjacent: [],
      ordered: [],
    };
    const { outputFiles } = await engine.run(exportDocument, [file], {
      format: 'txt',
      pageIndexes: [...pageTexts.keys()],
    });
    const exportedText = keepLetters(new TextDecoder().decode(outputFiles[0].bytes));
    for (const pageText of pageTexts) {
      const lines: LocatedLine[] = [];
      for (const [lineIndex, text] of pageText.split('\n').map(keepLetters).entries()) {
        const start = exportedText.indexOf(text);
        if (text.length >= MIN_LINE_LENGTH && start === exportedText.lastIndexOf(text)) {
          outcomes.whole.push(start !== -1);
          lines.push({ lineIndex, start, end: start + text.length });
        }
      }
      outcomes.adjacent.push(
        ...windowed(lines, 2)
          .filter(([line, next]) => next.lineIndex === line.lineIndex + 1)
          .map(([line, next]) => next.start === line.end),
      );
      for (const [index, line] of lines.entries()) {
        outcomes.ordered.push(...lines.slice(index + 1).map((later) => later.start > line.start));
      }
    }
    return Object.entries(outcomes).flatMap(([name, results]) => {
      const ratio = results.filter(Boolean).length / results.length;
      return ratio >= MIN_RATIO ? [] : [`the ratio of ${name} lines is ${ratio.toFixed(3)}`];
    });
  },
};

function keepLetters(text: string): string {
  return text.normalize('NFKC').replace(/\P{L}/gu, '');
}
