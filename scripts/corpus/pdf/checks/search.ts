import { searchLibrary } from '../../../../src/use-cases/search/searchLibrary';
import { withLibrary } from '../../../withLibrary';
import type { PdfCheck } from '../PdfCheck';

/** After an import, search finds each sample word on its page without correcting it. */
export const check: PdfCheck = {
  target: 0.97,
  countAssertions: ({ expected }) => expected.sampleWords.length,
  findProblems: ({ entry, file, browser }) =>
    withLibrary(browser, file, async (runtime, { pageCount }) => {
      const problems: string[] = [];
      for (const { word, pageIndex } of entry.expected.sampleWords) {
        const { pages } = await searchLibrary(runtime, word, { limit: pageCount });
        if (pages.isCorrected || !pages.matches.some((match) => match.pageIndex === pageIndex)) {
          problems.push(`"${word}" is not found at pageIndex ${pageIndex}`);
        }
      }
      return problems;
    }),
};
