import { assignHeadingLevels, assignListLevels } from './assignLevels';
import { listParagraphs, type PageLayout } from './Block';
import { findBodyFontSize } from './fontSizes';
import { joinDividedParagraphs, joinDividedTables } from './joinContinuations';
import { markPagination } from './markPagination';
import { resolveHyphens } from './resolveHyphens';

/** Adds to `pages`, in place, what only the whole document reveals. Every text format uses it. */
export function analyzeDocument(pages: PageLayout[]): void {
  const bodyFontSize = findBodyFontSize(pages);
  markPagination(pages, bodyFontSize);
  const paragraphs = listParagraphs(pages).filter(({ isPagination }) => !isPagination);
  assignHeadingLevels(paragraphs, bodyFontSize);
  assignListLevels(paragraphs);
  joinDividedParagraphs(pages, bodyFontSize);
  joinDividedTables(pages);
  resolveHyphens(
    pages
      .flatMap(({ blocks }) => blocks)
      .flatMap((block) => (block.kind === 'table' ? block.rows.flat(2) : block.spans)),
  );
}
