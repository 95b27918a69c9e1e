import { sumBy } from 'es-toolkit';

import type { PageComparison } from '../../../src/core/operations/compareDocuments';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import type { PdfiumDocument } from '../../pdf/pdfium/PdfiumDocument';
import { withRequiredPage } from '../../pdf/pdfium/withRequiredPage';
import type { Task } from '../../runtime/tasks/Task';
import { describeChange, type TokenizedPage } from './describeChange';
import { findEdits } from './findEdits';
import { readPageTokens } from './readPageTokens';

interface PageRequest {
  pageIndex: number;
  includesChanges: boolean;
}

const MISSING_PAGE: TokenizedPage = { tokens: [], size: { width: 1, height: 1 } };

export const comparePageTask: Task<PageRequest, PageComparison> = {
  name: 'comparePage',
  async run(request, context) {
    const original = tokenizePage(await openWithPdfium(context.getInputFile(0), context), request);
    const revised = tokenizePage(await openWithPdfium(context.getInputFile(1), context), request);
    const edits = findEdits(getKeys(original), getKeys(revised));
    const deletions = sumBy(edits, (edit) => edit.originalEnd - edit.originalStart);
    return {
      pageIndex: request.pageIndex,
      insertions: sumBy(edits, (edit) => edit.revisedEnd - edit.revisedStart),
      deletions,
      unchanged: original.tokens.length - deletions,
      changeCount: edits.length,
      changes: request.includesChanges
        ? edits.map((edit) => describeChange(edit, original, revised))
        : [],
    };
  },
};

function tokenizePage(
  document: PdfiumDocument,
  { pageIndex, includesChanges }: PageRequest,
): TokenizedPage {
  if (pageIndex >= document.pageCount) {
    return MISSING_PAGE;
  }
  return withRequiredPage(document, pageIndex, (page) => ({
    tokens: readPageTokens(page, includesChanges),
    size: {
      width: page.pdfium.FPDF_GetPageWidthF(page.handle),
      height: page.pdfium.FPDF_GetPageHeightF(page.handle),
    },
  }));
}

function getKeys({ tokens }: TokenizedPage): string[] {
  return tokens.map(({ key }) => key);
}
