import type { TextExportOptions } from '../../../src/core/operations/exportDocument';
import type { OperationContext } from '../../runtime/OperationContext';
import { analyzeDocument } from './layout/analyzeDocument';
import { analyzePageTask } from './pageTasks';
import { readPages } from './readPages';
import { writeMarkdown } from './write/writeMarkdown';
import { writeText } from './write/writeText';

/** Returns the selected pages as text or Markdown, up to `maxPageCount` pages that have text. */
export async function readDocumentText(
  { format, pageIndexes }: TextExportOptions,
  context: OperationContext,
  maxPageCount?: number,
): Promise<{ text: string; hasText: boolean; pageIndexesWithoutText: number[] }> {
  const selection = { pageIndexes, maxPageCount };
  const { pages, pageIndexesWithoutText } = await readPages(analyzePageTask, selection, context);
  analyzeDocument(pages);
  const text = format === 'md' ? writeMarkdown(pages) : writeText(pages);
  return { text, hasText: text !== '', pageIndexesWithoutText };
}
