import { medianBy, partition } from 'es-toolkit';

import { getCenter } from '../Box';
import { findGutters } from './findGutters';
import { findTextGutter, isLevelWith, type RegionItem } from './findTextGutter';

const MAX_DEPTH = 24;

/** Cuts a page at the gutters between its text columns. Returns the regions in reading order. */
export function splitIntoRegions(
  items: RegionItem[],
  isRightToLeft: boolean,
  depth = 0,
): RegionItem[][] {
  const phrases = items.filter((item) => item.kind === 'phrase');
  if (phrases.length === 0 || depth === MAX_DEPTH) {
    return [items];
  }
  const fontSize = medianBy(phrases, (phrase) => phrase.fontSize);
  const gutter = findTextGutter(findGutters(items, fontSize), items);
  if (!gutter) {
    return [items];
  }
  const neighbors = items.filter((item) => isLevelWith(gutter, item));
  const [left, right] = partition(neighbors, (item) => item.left < gutter.right);
  const above = items.filter((item) => getCenter(item).y < gutter.top);
  const below = items.filter((item) => getCenter(item).y > gutter.bottom);
  const parts = isRightToLeft ? [above, right, left, below] : [above, left, right, below];
  return parts.flatMap((part) => splitIntoRegions(part, isRightToLeft, depth + 1));
}
