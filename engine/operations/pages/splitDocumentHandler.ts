import { sumBy } from 'es-toolkit';

import { splitFileName } from '../../../src/core/files/fileNames';
import { splitDocument } from '../../../src/core/operations/splitDocument';
import { listSplitParts } from '../../../src/core/pages/listSplitParts';
import { truncateUtf8 } from '../../../src/core/text/truncateUtf8';
import { copyPages } from '../../pdf/copier/copyPages';
import { SourceDocument } from '../../pdf/copier/SourceDocument';
import { createPdf } from '../../pdf/createPdf';
import { loadPdf } from '../../pdf/loadPdf';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';
import { assertOutputPageCount } from './loadInputs';

// Leaves room for the page numbers within the limits of titles and file names.
const MAX_STEM_BYTES = 180;

export const splitDocumentHandler = implementOperation(
  splitDocument,
  async ({ pageRanges }, context) => {
    const file = context.getInputFile();
    const input = await loadPdf(file, 'assemble');
    const source = new SourceDocument(input.document);
    const pageCount = source.pages.length;
    const parts = listSplitParts(pageRanges, pageCount);
    assertOutputPageCount(sumBy(parts, (pageIndexes) => pageIndexes.length));

    const stem = truncateUtf8(splitFileName(file.name).stem, MAX_STEM_BYTES);
    for (const [partIndex, pageIndexes] of parts.entries()) {
      const output = await createPdf([input]);
      const requests = pageIndexes.map((pageIndex) => ({ source, pageIndex }));
      copyPages(output.document, requests, new Map([[source, 'excerpted']]));
      await savePdf(output, getPartName(stem, pageIndexes, pageCount), context);
      context.reportProgress((partIndex + 1) / parts.length);
    }
    return {
      parts: parts.map((pageIndexes) => ({
        firstPageIndex: pageIndexes[0],
        pageCount: pageIndexes.length,
      })),
    };
  },
);

/** Page numbers are padded, so that sorting the parts by name keeps them in page order. */
function getPartName(stem: string, pageIndexes: number[], pageCount: number): string {
  const boundaryIndexes = new Set([pageIndexes[0], pageIndexes[pageIndexes.length - 1]]);
  const pageNumbers = [...boundaryIndexes].map((index) =>
    String(index + 1).padStart(String(pageCount).length, '0'),
  );
  return `${stem} (${pageNumbers.join('-')}).pdf`;
}
