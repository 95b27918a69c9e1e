import {
  compareDocuments,
  type PageComparison,
} from '../../../src/core/operations/compareDocuments';
import { resolvePageIndexes } from '../../../src/core/pages/pageRanges';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { implementOperation } from '../../runtime/implementOperation';
import { runTasks } from '../../runtime/tasks/runTasks';
import { comparePageTask } from './comparePageTask';

const MIN_PAGES_PER_THREAD = 20;

export const compareDocumentsHandler = implementOperation(
  compareDocuments,
  async ({ pageIndexes, includesChanges }, context) => {
    const original = await openWithPdfium(context.getInputFile(0), context);
    const revised = await openWithPdfium(context.getInputFile(1), context);
    const pageCount = Math.max(original.pageCount, revised.pageCount);
    const requests = resolvePageIndexes(pageIndexes, pageCount).map((pageIndex) => ({
      pageIndex,
      includesChanges,
    }));
    const maxThreadCount = requests.length / MIN_PAGES_PER_THREAD;
    const pages: PageComparison[] = [];
    for await (const page of runTasks(comparePageTask, requests, context, maxThreadCount)) {
      pages.push(page);
      context.reportProgress(pages.length / requests.length);
    }
    return { pages };
  },
);
