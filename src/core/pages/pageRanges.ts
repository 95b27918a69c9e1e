import { range } from 'es-toolkit';

import { AppError } from '../AppError';

const DASH_PATTERN = /\s*([-~\u2010-\u2015\u2212]|\b(to|al?)\b)\s*/gi;
const SEPARATOR_PATTERN = /[,;&\u3001\s]|\b(?:and|y)\b/i;
const RANGE_PATTERN = /^(\d*)(-?)(\d*)$/;

/**
 * Parses page ranges as people type them ("1-3, 7", "1–3;7", "5-") into one array of page indexes
 * per range.
 */
export function parsePageRanges(text: string, pageCount: number): number[][] {
  const rangeTexts = text
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(DASH_PATTERN, '-')
    .split(SEPARATOR_PATTERN)
    .filter((rangeText) => rangeText !== '');
  if (rangeTexts.length === 0) {
    throw new AppError('invalidPageRange', 'text holds no page range', { range: text });
  }
  return rangeTexts.map((rangeText) => parsePageRange(rangeText, pageCount));
}

function parsePageRange(rangeText: string, pageCount: number): number[] {
  const [, firstText, dash, lastText] = RANGE_PATTERN.exec(rangeText) ?? [];
  if (!firstText && !lastText) {
    throw createInvalidRangeError(rangeText);
  }
  const firstPageNumber = Number(firstText || 1);
  const lastPageNumber = dash ? Number(lastText || pageCount) : firstPageNumber;
  assertPageIndex(firstPageNumber - 1, pageCount);
  assertPageIndex(lastPageNumber - 1, pageCount);
  if (firstPageNumber > lastPageNumber) {
    throw createInvalidRangeError(rangeText);
  }
  return range(firstPageNumber - 1, lastPageNumber);
}

function createInvalidRangeError(rangeText: string): AppError {
  return new AppError('invalidPageRange', `"${rangeText}" is not an ascending page range`, {
    range: rangeText,
  });
}

export function assertPageIndex(pageIndex: number, pageCount: number): void {
  if (pageIndex < 0 || pageIndex >= pageCount) {
    throw new AppError(
      'pageOutOfRange',
      `pageIndex ${pageIndex} is outside pageCount ${pageCount}`,
      {
        pageNumber: pageIndex + 1,
        pageCount,
      },
    );
  }
}

/** Returns the validated `pageIndexes`, or the index of every page when there are none. */
export function resolvePageIndexes(pageIndexes: number[] | undefined, pageCount: number): number[] {
  for (const pageIndex of pageIndexes ?? []) {
    assertPageIndex(pageIndex, pageCount);
  }
  return pageIndexes ?? range(pageCount);
}
