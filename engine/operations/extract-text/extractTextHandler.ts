import { extractText, type PageText } from '../../../src/core/operations/extractText';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { implementOperation } from '../../runtime/implementOperation';
import { runTasks } from '../../runtime/tasks/runTasks';
import { extractPageTextTask } from './extractPageTextTask';

const MIN_PAGES_PER_THREAD = 30;

export const extractTextHandler = implementOperation(extractText, async (options, context) => {
  const { pageCount } = await openWithPdfium(context.getInputFile(), context);
  const pageIndexes = resolvePageIndexes(options.pageIndexes, pageCount);
  const maxThreadCount = pageIndexes.length / MIN_PAGES_PER_THREAD;
  const pages: PageText[] = [];
  for await (const page of runTasks(extractPageTextTask, pageIndexes, context, maxThreadCount)) {
    pages.push(page);
    context.reportProgress(pages.length / pageIndexes.length);
  }
  return { pages };
});
