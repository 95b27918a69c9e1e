import { AppError } from '../../../../src/core/AppError';
import { resolvePageIndexes } from '../../../../src/core/pageRanges';
import { loadPdf } from '../../../pdf/loadPdf';
import { openWithPdfium } from '../../../pdf/pdfium/openWithPdfium';
import type { OperationContext } from '../../../runtime/OperationContext';
import type { PageContent } from './PageContent';
import { readLayoutInput } from './readLayoutInput';

// ISO 32000-2, table 22, bit 5.
const COPY_PERMISSION_FLAG = 1 << 4;

export interface IndexedPage extends PageContent {
  pageIndex: number;
}

interface PageSource {
  /** Of the requested pages. */
  pageCount: number;
  /** Reads each page when it is iterated, and skips those without text. */
  pages: Iterable<IndexedPage>;
  /** Grows while `pages` is iterated. */
  pageIndexesWithoutText: number[];
}

/** Throws `ownerPasswordRequired` when the input file withholds the permission to copy. */
export async function readPages(
  requestedPageIndexes: number[] | undefined,
  context: OperationContext,
): Promise<PageSource> {
  const file = context.getInputFile();
  const document = await openWithPdfium(file, context);
  if ((document.pdfium.FPDF_GetDocPermissions(document.handle) & COPY_PERMISSION_FLAG) === 0) {
    // `loadPdf` decides for every tool, but it parses the whole file.
    await loadPdf(file, context, 'copy');
  }
  const pageIndexes = resolvePageIndexes(requestedPageIndexes, document.pageCount);
  const pageIndexesWithoutText: number[] = [];

  function* iteratePages(): Generator<IndexedPage> {
    for (const [index, pageIndex] of pageIndexes.entries()) {
      const content = document.withPage(pageIndex, (page) => readLayoutInput(document, page));
      if (!content) {
        throw new AppError('damagedPage', `PDFium cannot load pageIndex ${pageIndex}`, {
          pageNumber: pageIndex + 1,
        });
      }
      if (content.words.length > 0) {
        yield { ...content, pageIndex };
      } else {
        pageIndexesWithoutText.push(pageIndex);
      }
      context.reportProgress((index + 1) / pageIndexes.length);
    }
  }
  return { pageCount: pageIndexes.length, pages: iteratePages(), pageIndexesWithoutText };
}
