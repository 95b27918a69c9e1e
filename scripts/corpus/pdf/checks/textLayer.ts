import { addTextLayer } from '../../../../src/core/operations/addTextLayer';
import { createRecognizedLine } from '../../../../test/fixtures/createRecognizedLine';
import type { PdfCheck } from '../PdfCheck';
import { writeToDisk } from '../PdfOnDisk';
import {
  findRenderProblems,
  readTextWithPoppler,
  renderFirstPages,
  renderWithPoppler,
} from '../poppler';
import { findProtectionProblems, findQpdfProblems } from '../qpdf';

const WORD = 'Größe請求';

/** Adds one invisible word to the top margin of the first page. */
export const check: PdfCheck = {
  target: 1,
  // Without its owner password, a file may rightly be refused.
  countAssertions: ({ passwords }) => (passwords?.owner === null ? 0 : 4),
  async findProblems({ entry, file, source, engine, tempDirectory }) {
    const pages = [{ pageIndex: 0, lines: [createRecognizedLine([WORD], 0.01, 0.001)] }];
    const { result, outputFiles } = await engine.run(addTextLayer, [file], { pages });
    const output = writeToDisk(outputFiles[0], tempDirectory, file.password);
    // A page with text in that margin rightly gets no word.
    const wordCount = readTextWithPoppler(output, ['-l', '1']).join('').split(WORD).length - 1;
    return [
      ...(wordCount === result.addedWordCount ? [] : [`poppler finds the word ${wordCount} times`]),
      ...findRenderProblems(
        renderFirstPages(source).slice(0, 1),
        renderWithPoppler(output, { pageCount: 1 }),
      ),
      ...findQpdfProblems(output, entry.expected.qpdfCheckExitStatus),
      ...findProtectionProblems(source, output),
    ];
  },
};
