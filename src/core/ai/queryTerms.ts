import { uniq } from 'es-toolkit';

import { normalizeText } from '../search/normalizeText';
import { getNgrams } from '../search/trigrams';

const MAX_TERM_COUNT = 400;
const HAN_AND_KANA = '\\u3040-\\u30ff\\u3400-\\u9fff';
/** Thai, Lao, Myanmar and Khmer. */
const UNSPACED_ALPHABETS = '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff';
// One character of these is a syllable or more, so most words have two.
const BIGRAM_PATTERN = new RegExp(`[${HAN_AND_KANA}\\uac00-\\ud7af]+`, 'g');
const TRIGRAM_PATTERN = new RegExp(`[${UNSPACED_ALPHABETS}]+`, 'g');
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;

export interface WeightedTerm {
  term: string;
  weight: number;
}

/**
 * Returns the character n-grams of a question, in the normal form of the search index. They match
 * inflected, compound and unspaced words without knowledge of the language.
 */
export function getQueryTerms(question: string): string[] {
  const text = normalizeText(question);
  const spacedText = text.replace(BIGRAM_PATTERN, ' ').replace(TRIGRAM_PATTERN, ' ');
  const terms = [
    ...(text.match(BIGRAM_PATTERN) ?? []).flatMap((run) => getNgrams(run, 2)),
    ...(text.match(TRIGRAM_PATTERN) ?? []).flatMap((run) => getNgrams(run, 3)),
    ...(spacedText.match(WORD_PATTERN) ?? []).flatMap(getWordTerms),
  ];
  return uniq(terms).slice(0, MAX_TERM_COUNT);
}

function getWordTerms(word: string): string[] {
  const paddedTerms = getNgrams(` ${word} `, 4);
  // The word itself also matches between punctuation, as in "(VAT)" or "12%".
  return word.length > 1 ? [word, ...paddedTerms] : paddedTerms;
}
