import { extractText } from '../../../src/core/operations/extractText';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { readPageText } from '../../pdf/pdfium/readPageText';
import { implementOperation } from '../../runtime/implementOperation';

export const extractTextHandler = implementOperation(extractText, async (options, context) => {
  const document = await openWithPdfium(context.getInputFile(), context);
  const pageIndexes = resolvePageIndexes(options.pageIndexes, document.pageCount);
  const pages = pageIndexes.map((pageIndex, position) => {
    context.reportProgress(position / pageIndexes.length);
    // One damaged page must not hide the text of the others.
    const content = document.withPage(pageIndex, readPageText) ?? { text: '', fromOcr: false };
    return { pageIndex, ...content };
  });
  return { pages };
});
