import type { Rect } from '../../../src/core/geometry/shapes';
import { normalizeGlyphText } from '../export/read/normalizeGlyphText';

// Scripts that put no spaces between words, and their punctuation, compare character by character.
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\u3001-\u30ff\uff00-\uffef`;
const TOKEN_PATTERN = new RegExp(String.raw`[${UNSPACED}]\p{M}*|[^\s${UNSPACED}]+`, 'gu');
// ASCII without a space or a hyphen. Most words are such, and each is its own key.
const PLAIN_WORD_PATTERN = /^[!-,.-~]+$/;
const INNER_HYPHEN_PATTERN = /(?<=\p{L})[-\u2010\u2011](?=\p{L})/gu;

/** One unit of a comparison. */
export interface Token {
  /** Tokens with equal keys are the same word. */
  key: string;
  /** With the space that follows it. */
  text: string;
  /** In view space, if they were measured. A word that is hyphenated at a line's end has two. */
  boxes: Rect[];
}

/**
 * A hyphen between letters is ignored, because text that flows differently cannot tell
 * "self-employed" from "self-" and "employed" on two lines.
 */
function toKey(word: string): string {
  return normalizeGlyphText(word).replace(INNER_HYPHEN_PATTERN, '').normalize('NFC');
}

/** `getBoxes` receives a token's start and end as fractions of the text's length. */
export function splitIntoTokens(
  text: string,
  getBoxes: (start: number, end: number) => Rect[],
): Token[] {
  if (PLAIN_WORD_PATTERN.test(text)) {
    return [{ key: text, text: `${text} `, boxes: getBoxes(0, 1) }];
  }
  const tokens = Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: word, index }) => {
    const end = index + word.length;
    const isFollowedBySpace = text.charAt(end).trim() === '';
    return {
      key: toKey(word),
      text: isFollowedBySpace ? `${word} ` : word,
      boxes: getBoxes(index / text.length, end / text.length),
    };
  });
  return tokens.filter(({ key }) => key !== '');
}

/** Joins the parts of a word that is hyphenated at the end of a line. */
export function joinTokens(first: Token, second: Token): Token {
  return {
    key: toKey(`${first.key}-${second.key}`),
    text: first.text.trimEnd() + second.text,
    boxes: [...first.boxes, ...second.boxes],
  };
}
