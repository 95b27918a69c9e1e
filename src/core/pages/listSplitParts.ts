import { range } from 'es-toolkit';

import { parsePageRanges } from './pageRanges';

export const MAX_PAGE_RANGES_LENGTH = 1000;

/** Returns the page indexes of each file that Split writes: one per range, or else one per page. */
export function listSplitParts(pageRanges: string | undefined, pageCount: number): number[][] {
  return pageRanges === undefined
    ? range(pageCount).map((pageIndex) => [pageIndex])
    : parsePageRanges(pageRanges, pageCount);
}
