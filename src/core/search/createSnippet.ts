import { escapeRegExp, minBy } from 'es-toolkit';

import { foldCharacters, joinLines } from './normalizeText';

const LEADING_CONTEXT_LENGTH = 30;
const SNIPPET_LENGTH = 150;
const ELLIPSIS = '…';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Returns the part of `pageText` around its best match of the normalized `terms`. */
export function createSnippet(pageText: string, terms: string[]): TextSegment[] {
  const text = joinLines(pageText).trim();
  const foldedText = foldCharacters(text);
  const phraseIndex = foldedText.indexOf(terms.join(' '));
  const foldedIndex = phraseIndex >= 0 ? phraseIndex : findRarestTerm(foldedText, terms);
  const matchIndex = toSourceIndex(text, Math.max(0, foldedIndex));

  const start = findSnippetStart(text, matchIndex);
  const end = start + SNIPPET_LENGTH;
  const prefix = start > 0 ? ELLIPSIS : '';
  const suffix = end < text.length ? ELLIPSIS : '';
  return highlightTerms(prefix + text.slice(start, end) + suffix, terms);
}

/** Splits `text` into the segments that match one of the normalized `terms` and the rest. */
function highlightTerms(text: string, terms: string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;
  for (const match of foldCharacters(text).matchAll(createPattern(terms))) {
    const start = Math.max(position, toSourceIndex(text, match.index));
    const end = toSourceIndex(text, match.index + match[0].length - 1) + 1;
    segments.push(
      { text: text.slice(position, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    position = end;
  }
  segments.push({ text: text.slice(position), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the index of the term that says most about why the page matched. */
function findRarestTerm(foldedText: string, terms: string[]): number {
  const rarestTerm = minBy(terms, (term) => foldedText.split(term).length);
  return foldedText.indexOf(rarestTerm ?? '');
}

function createPattern(terms: string[]): RegExp {
  return new RegExp(terms.map(escapeRegExp).join('|'), 'g');
}

function findSnippetStart(text: string, matchIndex: number): number {
  const earliestStart = matchIndex - LEADING_CONTEXT_LENGTH;
  if (earliestStart <= 0) {
    return 0;
  }
  const spaceIndex = text.indexOf(' ', earliestStart);
  return spaceIndex >= 0 && spaceIndex < matchIndex ? spaceIndex + 1 : earliestStart;
}

/**
 * Returns the index of the character in `text` that yields the folded character at `foldedIndex`.
 * Folding changes lengths ("ﬁ" becomes "fi"), so this is a binary search over prefixes.
 */
function toSourceIndex(text: string, foldedIndex: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (foldCharacters(text.slice(0, middle + 1)).length > foldedIndex) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
