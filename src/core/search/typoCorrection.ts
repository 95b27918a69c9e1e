import { range, sortBy, sumBy, trim } from 'es-toolkit';
import Fuse from 'fuse.js';

import { moveItem } from '../pages/moveItem';
import { getNgrams, isIndexable, TRIGRAM_LENGTH } from './trigrams';

/** The share of a term's characters that may be wrong. */
export const MAX_ERROR_RATIO = 0.3;

const MAX_LENGTH_DIFFERENCE = 1;
const SENTENCE_PUNCTUATION = Array.from('.,;:!?¡¿()、。');
const WORD_CHARACTER = '[^ -@[-`{-¿\\u2012-\\u206f]';

/** One way to find text with the word that a term misspells. */
interface CorrectionStep {
  /** The word holds every fragment of one alternative. */
  alternatives: string[][];
  /** Whether so many chunks match that only the best ones are likely to hold the word. */
  isRanked: boolean;
  maxErrorRatio: number;
}

/** A short word or a number that differs in one character is a different one, not a typo. */
export function isCorrectableTerm(term: string): boolean {
  return /^\p{L}{5,32}$/u.test(term);
}

/** Removes the punctuation that a typed or pasted sentence leaves around a word. */
export function trimPunctuation(term: string): string {
  return trim(term, SENTENCE_PUNCTUATION) || term;
}

/** Returns the steps from the quickest and strictest to the most tolerant. */
export function listCorrectionSteps(term: string): CorrectionStep[] {
  const characters = Array.from(term);
  const halfLength = Math.max(TRIGRAM_LENGTH, Math.floor(characters.length / 2));
  const halves = [characters.slice(0, halfLength).join(''), characters.slice(-halfLength).join('')];
  const createTolerantStep = (fragments: string[]): CorrectionStep => ({
    alternatives: fragments.map((fragment) => [fragment]),
    isRanked: true,
    maxErrorRatio: MAX_ERROR_RATIO,
  });
  return [
    {
      alternatives: [...listIntactSides(term), ...listTranspositions(term).map((word) => [word])],
      isRanked: false,
      maxErrorRatio: 1 / term.length,
    },
    createTolerantStep(getNgrams(term, TRIGRAM_LENGTH)),
    // In a large library, the rare trigrams that a typo creates can outrank all those of the word.
    createTolerantStep(halves),
  ];
}

/** Returns the word of the normalized `texts` that `term` most likely misspells. */
export function findClosestWord(
  term: string,
  texts: string[],
  maxErrorRatio: number,
): string | undefined {
  const text = texts.join(' ');
  const wordPattern = new RegExp(`${WORD_CHARACTER}{${term.length - MAX_LENGTH_DIFFERENCE},}`, 'g');
  const words = new Set(text.match(wordPattern));
  // fuse.js counts two swapped characters as two errors.
  const transposition = listTranspositions(term).find((word) => words.has(word));
  if (transposition) {
    return transposition;
  }
  const similarWords = [...words]
    .filter((word) => word.length <= term.length + MAX_LENGTH_DIFFERENCE)
    .filter(createBigramFilter(term, maxErrorRatio));
  const fuse = new Fuse(similarWords, { threshold: maxErrorRatio, includeScore: true });
  // Among equally close words, the one that finds the most.
  const results = sortBy(fuse.search(term), ['score', ({ item }) => -text.split(item).length]);
  return results.at(0)?.item;
}

/** Spares fuse.js the texts that cannot match: each error removes at most two of a term's bigrams. */
export function createBigramFilter(term: string, maxErrorRatio: number): (text: string) => boolean {
  const bigrams = getNgrams(term, 2);
  const minSharedCount = bigrams.length - 2 * Math.floor(term.length * maxErrorRatio);
  return (text) => sumBy(bigrams, (bigram) => Number(text.includes(bigram))) >= minSharedCount;
}

/** Returns what stays intact before and after a wrong, missing or extra character at each index. */
function listIntactSides(term: string): string[][] {
  const characters = Array.from(term);
  return range(characters.length).map((index) => {
    const prefix = characters.slice(0, index).join('');
    const suffix = characters.slice(index + 1).join('');
    // The space at a word's edge completes a trigram.
    return [
      isIndexable(prefix) ? prefix : ` ${prefix}`,
      isIndexable(suffix) ? suffix : `${suffix} `,
    ].filter(isIndexable);
  });
}

/** Returns `term` with each pair of adjacent characters swapped in turn. */
function listTranspositions(term: string): string[] {
  const characters = Array.from(term);
  return range(characters.length - 1).map((index) =>
    moveItem(characters, index, index + 1).join(''),
  );
}
