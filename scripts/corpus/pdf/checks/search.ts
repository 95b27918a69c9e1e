import { memoize } from 'es-toolkit';

import { parseSearchTerms } from '../../../../src/core/search/parseSearchTerms';
import { searchPages } from '../../../../src/use-cases/search/searchPages';
import { startLibrary } from '../../../startLibrary';
import type { PdfCheck } from '../PdfCheck';

// One Library holds every file, and ends with the browser.
const getLibrary = memoize(startLibrary);

/** After an import, search finds each sample word on its page without correcting it. */
export const check: PdfCheck = {
  target: 0.97,
  countAssertions: ({ expected }) => expected.sampleWords.length,
  async findProblems({ entry, file, browser }) {
    const { runtime, addFile } = await getLibrary(browser);
    const { id, pageCount } = await addFile(file);
    const problems: string[] = [];
    for (const { word, pageIndex } of entry.expected.sampleWords) {
      const { matches, isCorrected } = await searchPages(runtime, {
        terms: parseSearchTerms(word),
        documentIds: [id],
        order: 'relevance',
        limit: pageCount,
      });
      if (isCorrected || !matches.some((match) => match.pageIndex === pageIndex)) {
        problems.push(`"${word}" is not found at pageIndex ${pageIndex}`);
      }
    }
    return problems;
  },
};
