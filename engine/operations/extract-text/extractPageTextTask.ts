import type { PageText } from '../../../src/core/operations/extractText';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { readPageText } from '../../pdf/pdfium/readPageText';
import type { Task } from '../../runtime/tasks/Task';

export const extractPageTextTask: Task<number, PageText> = {
  name: 'extractPageText',
  async run(pageIndex, context) {
    const document = await openWithPdfium(context.getInputFile(), context);
    // One damaged page must not hide the text of the others.
    const content = document.withPage(pageIndex, readPageText) ?? { text: '', fromOcr: false };
    return { pageIndex, ...content };
  },
};
