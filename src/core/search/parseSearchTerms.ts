import { uniq } from 'es-toolkit';

import { foldCharacters } from './normalizeText';

const MAX_TERM_COUNT = 32;

/** Splits a query into normalized terms. No character has a special meaning. */
export function parseSearchTerms(query: string): string[] {
  const words = foldCharacters(query).match(/[^\s\p{Cc}]+/gu) ?? [];
  // People put quotes around a phrase that the document does not quote.
  const terms = words.map((word) => word.replace(/^["']+|["']+$/g, '') || word);
  return uniq(terms).slice(0, MAX_TERM_COUNT);
}
