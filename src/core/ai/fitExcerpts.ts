import { maxBy, range, sortBy, sum, sumBy } from 'es-toolkit';

import type { Excerpt } from '../entities/ChatThread';
import { normalizeText } from '../search/normalizeText';
import type { WeightedTerm } from './queryTerms';
import { quoteExcerpt } from './quoteText';
import { splitIntoSentences } from './textSplitting';
import { estimateTokens } from './tokenEstimates';

/** Below this share, fewer and longer excerpts serve better. */
const MIN_EXCERPT_TOKENS = 150;

/**
 * Shortens excerpts around their matches until their quotations take at most `maxTokens`.
 * `rankedExcerpts` has the most relevant first. The result is in page order.
 */
export function fitExcerpts(
  rankedExcerpts: Excerpt[],
  terms: WeightedTerm[],
  maxTokens: number,
): Excerpt[] {
  const maxExcerptCount = Math.max(1, Math.floor(maxTokens / MIN_EXCERPT_TOKENS));
  // The shortest come first, so that the longer ones get the tokens that they leave.
  const excerpts = sortBy(rankedExcerpts.slice(0, maxExcerptCount), [({ text }) => text.length]);
  const fittedExcerpts: Excerpt[] = [];
  let remainingTokens = maxTokens;
  for (const [index, { pageIndex, text }] of excerpts.entries()) {
    const quotationTokens = estimateTokens(quoteExcerpt({ pageIndex, text: '' }));
    const maxTextTokens = remainingTokens / (excerpts.length - index) - quotationTokens;
    const fittedText = trimAroundMatches(text, terms, maxTextTokens);
    fittedExcerpts.push({ pageIndex, text: fittedText });
    remainingTokens -= quotationTokens + estimateTokens(fittedText);
  }
  return sortBy(fittedExcerpts, ['pageIndex']);
}

/** Returns the best-matching sentence with as many of its neighbours as `maxTokens` allows. */
function trimAroundMatches(text: string, terms: WeightedTerm[], maxTokens: number): string {
  if (estimateTokens(text) <= maxTokens) {
    return text;
  }
  const sentences = splitIntoSentences(text);
  const tokenCounts = sentences.map((sentence) => estimateTokens(sentence));
  const scores = sentences.map((sentence) => scoreSentence(sentence, terms));
  const fitsRange = (start: number, end: number): boolean =>
    start >= 0 && end <= sentences.length && sum(tokenCounts.slice(start, end)) <= maxTokens;

  let start = maxBy(range(sentences.length), (index) => scores[index]) ?? 0;
  let end = start + 1;
  if (!fitsRange(start, end)) {
    return truncateToTokens(sentences[start], maxTokens);
  }
  while (fitsRange(start, end + 1) || fitsRange(start - 1, end)) {
    if (fitsRange(start, end + 1)) {
      end += 1;
    }
    if (fitsRange(start - 1, end)) {
      start -= 1;
    }
  }
  return sentences.slice(start, end).join('').trim();
}

function scoreSentence(sentence: string, terms: WeightedTerm[]): number {
  const searchText = ` ${normalizeText(sentence)} `;
  return sumBy(terms, ({ term, weight }) => (searchText.includes(term) ? weight : 0));
}

function truncateToTokens(text: string, maxTokens: number): string {
  const characters = Array.from(text);
  while (characters.length > 1 && estimateTokens(characters.join('')) > maxTokens) {
    characters.length = Math.floor(characters.length * 0.9);
  }
  return characters.join('');
}
