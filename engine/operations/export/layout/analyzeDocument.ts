import { maxBy, round } from 'es-toolkit';

import type { IndexedPage } from '../read/readPages';
import { analyzePage } from './analyzePage';
import { assignHeadingLevels, assignListLevels } from './assignLevels';
import { listParagraphs, type PageLayout } from './Block';
import { joinDividedParagraphs, joinDividedTables } from './joinContinuations';
import { markPagination } from './markPagination';
import { resolveHyphens } from './resolveHyphens';

/** The layout analysis that text, Markdown and CSV share. Holds the words of one page at a time. */
export function analyzeDocument(contents: Iterable<IndexedPage>): PageLayout[] {
  const pages: PageLayout[] = [];
  const characterCountsBySize = new Map<number, number>();
  for (const content of contents) {
    pages.push({ pageIndex: content.pageIndex, box: content.box, blocks: analyzePage(content) });
    for (const { fontSize, text } of content.words) {
      const size = round(fontSize, 1);
      characterCountsBySize.set(size, (characterCountsBySize.get(size) ?? 0) + text.length);
    }
  }
  const [bodyFontSize] = maxBy([...characterCountsBySize], ([, count]) => count) ?? [0];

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
  return pages;
}
