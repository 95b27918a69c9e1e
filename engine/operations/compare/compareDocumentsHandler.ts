import { sumBy } from 'es-toolkit';

import { compareDocuments } from '../../../src/core/operations/compareDocuments';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import type { PdfiumDocument } from '../../pdf/pdfium/PdfiumDocument';
import { implementOperation } from '../../runtime/implementOperation';
import { describeChange, type TokenizedPage } from './describeChange';
import { findEdits } from './findEdits';
import { readPageTokens } from './readPageTokens';

const MISSING_PAGE: TokenizedPage = { tokens: [], size: { width: 1, height: 1 } };

export const compareDocumentsHandler = implementOperation(
  compareDocuments,
  async (options, context) => {
    const originalDocument = await openWithPdfium(context.getInputFile(0), context);
    const revisedDocument = await openWithPdfium(context.getInputFile(1), context);
    const pageCount = Math.max(originalDocument.pageCount, revisedDocument.pageCount);
    const pageIndexes = resolvePageIndexes(options.pageIndexes, pageCount);

    const pages = pageIndexes.map((pageIndex, position) => {
      context.reportProgress(position / pageIndexes.length);
      const original = tokenizePage(originalDocument, pageIndex, options.includesChanges);
      const revised = tokenizePage(revisedDocument, pageIndex, options.includesChanges);
      const edits = findEdits(getKeys(original), getKeys(revised));
      const deletions = sumBy(edits, (edit) => edit.originalEnd - edit.originalStart);
      return {
        pageIndex,
        insertions: sumBy(edits, (edit) => edit.revisedEnd - edit.revisedStart),
        deletions,
        unchanged: original.tokens.length - deletions,
        changeCount: edits.length,
        changes: options.includesChanges
          ? edits.map((edit) => describeChange(edit, original, revised))
          : [],
      };
    });
    return { pages };
  },
);

function tokenizePage(
  document: PdfiumDocument,
  pageIndex: number,
  measuresWords: boolean,
): TokenizedPage {
  const { pdfium } = document;
  const tokenizedPage = document.withPage(pageIndex, (page) => ({
    tokens: readPageTokens(page, measuresWords),
    size: {
      width: pdfium.FPDF_GetPageWidthF(page.handle),
      height: pdfium.FPDF_GetPageHeightF(page.handle),
    },
  }));
  return tokenizedPage ?? MISSING_PAGE;
}

function getKeys({ tokens }: TokenizedPage): string[] {
  return tokens.map(({ key }) => key);
}
