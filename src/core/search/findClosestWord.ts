import { range, uniq } from 'es-toolkit';
import Fuse from 'fuse.js';

/** The share of a term's characters that may be wrong. */
export const MAX_ERROR_RATIO = 0.3;
export const TRIGRAM_LENGTH = 3;

const MAX_LENGTH_DIFFERENCE = 1;
const WORD_CHARACTER = '[^ -@[-`{-¿\\u2012-\\u206f]';

/** A short word or a number that differs in one character is a different one, not a typo. */
export function isCorrectableTerm(term: string): boolean {
  return /^\p{L}{5,32}$/u.test(term);
}

export function getTrigrams(term: string): string[] {
  return range(term.length - TRIGRAM_LENGTH + 1).map((start) =>
    term.slice(start, start + TRIGRAM_LENGTH),
  );
}

/** One wrong, missing or extra character leaves a half intact. */
export function getHalves(term: string): string[] {
  const length = Math.max(TRIGRAM_LENGTH, Math.floor(term.length / 2));
  return [term.slice(0, length), term.slice(-length)];
}

/** Returns the word of the normalized `texts` that `term` most likely misspells. */
export function findClosestWord(term: string, texts: string[]): string | undefined {
  const trigrams = getTrigrams(term);
  const wordPattern = new RegExp(`${WORD_CHARACTER}{${term.length - MAX_LENGTH_DIFFERENCE},}`, 'g');
  const similarWords = uniq(texts.join(' ').match(wordPattern) ?? [])
    .filter((word) => word.length <= term.length + MAX_LENGTH_DIFFERENCE)
    .filter((word) => trigrams.some((trigram) => word.includes(trigram)));
  const fuse = new Fuse(similarWords, { threshold: MAX_ERROR_RATIO });
  return fuse.search(term)[0]?.item;
}
