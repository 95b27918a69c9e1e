import { AppError } from '../../../../src/core/AppError';
import { resolvePageIndexes } from '../../../../src/core/pages/pageRanges';
import type { OperationContext } from '../../../runtime/OperationContext';
import { openVisibleContent } from './openVisibleContent';
import type { PageContent } from './PageContent';
import { readLayoutInput } from './readLayoutInput';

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

export async function readPages(
  requestedPageIndexes: number[] | undefined,
  context: OperationContext,
): Promise<PageSource> {
  const document = await openVisibleContent(context);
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
