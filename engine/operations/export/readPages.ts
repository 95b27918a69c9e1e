import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import type { OperationContext } from '../../runtime/OperationContext';
import { runTasks } from '../../runtime/tasks/runTasks';
import type { PageTask } from './pageTasks';
import { readVisibleContent } from './read/readVisibleContent';

const MIN_PAGES_PER_THREAD = 20;

interface PageSelection {
  /** Defaults to every page. */
  pageIndexes?: number[];
  /** Reading stops after this many pages with text. */
  maxPageCount?: number;
}

/** Returns the result of `task` for each selected page that has text. */
export async function readPages<Page>(
  task: PageTask<Page>,
  { maxPageCount = Infinity, ...selection }: PageSelection,
  context: OperationContext,
): Promise<{ pages: Page[]; pageIndexesWithoutText: number[] }> {
  const inputFile = context.getInputFile();
  const visibleFile = await readVisibleContent(inputFile, context);
  const { pageCount } = await openWithPdfium(visibleFile, context);
  const pageIndexes = resolvePageIndexes(selection.pageIndexes, pageCount);
  // Only this thread can read a copy of the input file.
  const maxThreadCount =
    visibleFile === inputFile
      ? Math.min(pageIndexes.length, maxPageCount) / MIN_PAGES_PER_THREAD
      : 1;
  const visibleContext: OperationContext = { ...context, getInputFile: () => visibleFile };

  const pages: Page[] = [];
  const pageIndexesWithoutText: number[] = [];
  let readCount = 0;
  for await (const page of runTasks(task, pageIndexes, visibleContext, maxThreadCount)) {
    if (page) {
      pages.push(page);
    } else {
      pageIndexesWithoutText.push(pageIndexes[readCount]);
    }
    readCount += 1;
    context.reportProgress(readCount / pageIndexes.length);
    if (pages.length === maxPageCount) {
      break;
    }
  }
  return { pages, pageIndexesWithoutText };
}
