import type { Span } from './Block';

/** Stands for a hyphen at the end of a line until `resolveHyphens` has run. */
export const SOFT_HYPHEN = '\u00ad';

const WORD_PATTERN = /[\p{L}\u00ad-]+/gu;
const CASE_CHANGE_PATTERN = /\p{Ll}-\p{Lu}/u;
const MIN_COMPOUND_PART_LENGTH = 3;

/**
 * Removes each line-end hyphen that splits a word ("termi-nation") and keeps that of a compound
 * ("well-known"). The document's other words serve as the dictionary, so any language works.
 */
export function resolveHyphens(spans: Span[]): void {
  const vocabulary = new Set<string>();
  for (const { text } of spans) {
    for (const word of text.toLowerCase().match(WORD_PATTERN) ?? []) {
      vocabulary.add(word);
    }
  }
  for (const span of spans.filter(({ text }) => text.includes(SOFT_HYPHEN))) {
    span.text = span.text.replace(WORD_PATTERN, (word) => {
      if (!word.includes(SOFT_HYPHEN)) {
        return word;
      }
      const parts = word.split(SOFT_HYPHEN);
      return parts.join(isCompound(parts, vocabulary) ? '-' : '');
    });
  }
}

function isCompound(parts: string[], vocabulary: Set<string>): boolean {
  const isKnown = (word: string): boolean => vocabulary.has(word.toLowerCase());
  // A digit or another style follows the hyphen.
  if (parts.includes('')) {
    return true;
  }
  if (isKnown(parts.join(''))) {
    return false;
  }
  return (
    isKnown(parts.join('-')) ||
    CASE_CHANGE_PATTERN.test(parts.join('-')) ||
    parts.some((part) => part.includes('-')) ||
    parts.every((part) => part.length >= MIN_COMPOUND_PART_LENGTH && isKnown(part))
  );
}
