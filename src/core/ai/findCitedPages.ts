import { uniq } from 'es-toolkit';

import type { Excerpt } from '../entities/ChatThread';

// Models translate or abbreviate the label when they answer in another language.
const PAGE_WORD =
  'p\\.|pp\\.|s\\.|p[aá]gs?\\.|pages?|p[aá]gin[ae]s?|seiten?|sayfa|стр\\.|страниц\\p{L}?|(?:ال)?صفحة|पृष्ठ|หน้า|ページ|페이지';
const RANGE = '\\d+(?: ?[-–] ?\\d+)?';
const RANGE_LIST = `${RANGE}(?:(?:, |,? (?:and|y|und|et|&) |、|,(?!\\d{3}))${RANGE}){0,20}`;
const CITATION_PATTERN = new RegExp(
  [
    `(?<![a-z.])(?:${PAGE_WORD}):? ?${RANGE_LIST}`,
    `(?<!\\d)${RANGE_LIST} ?(?:页|頁|ページ|페이지|쪽)`,
    `\\[${RANGE_LIST}\\]`,
  ].join('|'),
  'giu',
);
const RANGE_PATTERN = /(\d+)(?: ?[-–] ?(\d+))?/g;

/** Returns the ascending 1-based numbers of the pages that `answer` cites and that were sent. */
export function findCitedPages(answer: string, sentExcerpts: Excerpt[]): number[] {
  const citations = answer.normalize('NFKC').match(CITATION_PATTERN) ?? [];
  const citedRanges = Array.from(citations.join('\n').matchAll(RANGE_PATTERN), (match) => ({
    first: Number(match[1]),
    last: Number(match[2] ?? match[1]),
  }));
  return uniq(sentExcerpts.map(({ pageIndex }) => pageIndex + 1))
    .filter((page) => citedRanges.some(({ first, last }) => first <= page && page <= last))
    .sort((first, second) => first - second);
}
