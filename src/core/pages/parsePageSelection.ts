import { uniq } from 'es-toolkit';

import { parsePageRanges } from './pageRanges';

/**
 * Returns the distinct page indexes of `text` in ascending order, or undefined for blank text,
 * which selects every page. Throws the errors of `parsePageRanges`.
 */
export function parsePageSelection(text: string, pageCount: number): number[] | undefined {
  if (text.trim() === '') {
    return undefined;
  }
  return uniq(parsePageRanges(text, pageCount).flat()).sort((first, second) => first - second);
}
