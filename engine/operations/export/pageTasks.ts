import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { withRequiredPage } from '../../pdf/pdfium/withRequiredPage';
import type { Task } from '../../runtime/tasks/Task';
import { analyzePage } from './layout/analyzePage';
import type { PageLayout } from './layout/Block';
import { countCharactersByFontSize } from './layout/fontSizes';
import type { PageContent } from './read/PageContent';
import { readLayoutInput } from './read/readLayoutInput';
import { listLineRows } from './tables/listLineRows';

/** Takes a page index, and returns undefined for a page without text. */
export type PageTask<Page> = Task<number, Page | undefined>;

function definePageTask<Page>(
  name: string,
  analyzeContent: (content: PageContent, pageIndex: number) => Page,
): PageTask<Page> {
  return {
    name,
    async run(pageIndex, context) {
      const document = await openWithPdfium(context.getInputFile(), context);
      const content = withRequiredPage(document, pageIndex, (page) =>
        readLayoutInput(document, page),
      );
      return content.words.length > 0 ? analyzeContent(content, pageIndex) : undefined;
    },
  };
}

export const analyzePageTask = definePageTask('analyzePage', (content, pageIndex): PageLayout => ({
  pageIndex,
  box: content.box,
  blocks: analyzePage(content),
  characterCountsByFontSize: countCharactersByFontSize(content.words),
}));

export const listLineRowsTask = definePageTask('listLineRows', ({ words }, pageIndex) => ({
  pageIndex,
  rows: listLineRows(words),
}));
