import type { Axis } from '../Axis';

/** Consecutive rows or columns, inclusive. */
export interface Interval {
  first: number;
  last: number;
}

/** The rows or columns of one page. */
export interface Band {
  /** Print titles that are repeated before `body`. */
  titles: Interval | undefined;
  body: Interval;
}

interface BandRules {
  /** The room on a page, in the sheet's own pixels. */
  pageExtent: number;
  manualBreaks: Set<number>;
  titles: Interval | undefined;
  /** Charts and pictures, which move to the next page rather than being cut. */
  unbreakableIntervals: Interval[];
}

const MAX_TITLES_FRACTION = 0.5;
const TOLERANCE_PX = 0.5;

function findLastIndex(
  axis: Axis,
  first: number,
  maxIndex: number,
  extent: number,
  rules: BandRules,
): number {
  let last = first;
  while (
    last < maxIndex &&
    !rules.manualBreaks.has(last + 1) &&
    axis.getExtent(first, last + 1) <= extent + TOLERANCE_PX
  ) {
    last += 1;
  }
  if (last === maxIndex || rules.manualBreaks.has(last + 1)) {
    return last;
  }
  const fittingIntervals = rules.unbreakableIntervals.filter(
    (interval) => axis.getExtent(interval.first, interval.last) <= extent,
  );
  for (let index = last; index >= first; index -= 1) {
    if (!fittingIntervals.some((interval) => interval.first <= index && index < interval.last)) {
      return index;
    }
  }
  return last;
}

/** Divides `interval` among pages. Every index is in the body of exactly one band. */
export function splitIntoBands(axis: Axis, interval: Interval, rules: BandRules): Band[] {
  const titlesExtent = rules.titles ? axis.getExtent(rules.titles.first, rules.titles.last) : 0;
  const bands = [];
  for (let { first } = interval; first <= interval.last;) {
    const repeatsTitles =
      rules.titles &&
      rules.titles.last < first &&
      titlesExtent <= rules.pageExtent * MAX_TITLES_FRACTION;
    const last = findLastIndex(
      axis,
      first,
      interval.last,
      rules.pageExtent - (repeatsTitles ? titlesExtent : 0),
      rules,
    );
    bands.push({ titles: repeatsTitles ? rules.titles : undefined, body: { first, last } });
    first = last + 1;
  }
  return bands;
}
