const MAX_RANGE_COUNT = 40;

/** Writes ascending page indexes as page numbers: [0, 1, 2, 6] becomes "1–3, 7". */
export function formatPageRanges(pageIndexes: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const pageNumber of pageIndexes.map((pageIndex) => pageIndex + 1)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.last === pageNumber - 1) {
      lastRange.last = pageNumber;
    } else {
      ranges.push({ first: pageNumber, last: pageNumber });
    }
  }
  const rangeTexts = ranges
    .slice(0, MAX_RANGE_COUNT)
    .map(({ first, last }) => (first === last ? `${first}` : `${first}–${last}`));
  return [...rangeTexts, ...(ranges.length > MAX_RANGE_COUNT ? ['…'] : [])].join(', ');
}
