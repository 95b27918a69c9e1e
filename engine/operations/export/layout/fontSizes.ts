import { maxBy } from 'es-toolkit';

import type { Word } from '../read/PageContent';
import type { PageLayout } from './Block';

const STEPS_PER_POINT = 10;

export function countCharactersByFontSize(words: Word[]): Map<number, number> {
  const counts = new Map<number, number>();
  for (const { fontSize, text } of words) {
    const roundedSize = Math.round(fontSize * STEPS_PER_POINT) / STEPS_PER_POINT;
    counts.set(roundedSize, (counts.get(roundedSize) ?? 0) + text.length);
  }
  return counts;
}

/** Returns the font size that most of the document's characters have. */
export function findBodyFontSize(pages: PageLayout[]): number {
  const counts = new Map<number, number>();
  for (const [fontSize, count] of pages.flatMap((page) => [...page.characterCountsByFontSize])) {
    counts.set(fontSize, (counts.get(fontSize) ?? 0) + count);
  }
  const [bodyFontSize] = maxBy([...counts], ([, count]) => count) ?? [0];
  return bodyFontSize;
}
