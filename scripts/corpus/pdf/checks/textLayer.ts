import { addTextLayer } from '../../../../src/core/operations/addTextLayer';
import { createRecognizedLine } from '../../../../test/fixtures/createRecognizedLine';
import type { PdfCheck } from '../PdfCheck';
import { writeToDisk } from '../PdfOnDisk';
import { findRenderProblems, readTextWithPoppler, renderWithPoppler } from '../poppler';
import { findProtectionProblems, findQpdfProblems } from '../qpdf';

const WORD = 'Größe請求';
const FIRST_PAGE = { pageCount: 1 };

/** Adds one invisible word to the top margin of the first page. */
export const check: PdfCheck = {
  target: 1,
  // Without its owner password, a file may rightly be refused.
  countAssertions: ({ passwords }) => (passwords?.owner === null ? 0 : 4),
  async findProblems({ entry, file, filePath, engine, tempDirectory }) {
    const pages = [{ pageIndex: 0, lines: [createRecognizedLine([WORD], 0.01, 0.001)] }];
    const { result, outputFiles } = await engine.run(addTextLayer, [file], { pages });
    const source = { filePath, password: file.password };
    const output = writeToDisk(outputFiles[0], tempDirectory, file.password);
    // A page with text in that margin rightly gets no word.
    const wordCount = readTextWithPoppler(output, ['-l', '1']).join('').split(WORD).length - 1;
    return [
      ...(wordCount === result.addedWordCount ? [] : [`poppler finds the word ${wordCount} times`]),
      ...findRenderProblems(
        renderWithPoppler(source, FIRST_PAGE),
        renderWithPoppler(output, FIRST_PAGE),
      ),
      ...findQpdfProblems(output, entry.expected.qpdfCheckExitStatus),
      ...findProtectionProblems(source, output),
    ];
  },
};
