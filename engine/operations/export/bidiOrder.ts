import createBidi from 'bidi-js';
import { sumBy } from 'es-toolkit';

import type { Word } from './read/PageContent';
import { splitBetween } from './splitBetween';

const LETTER_PATTERN = /\p{L}/u;
const PRESENTATION_FORM_PATTERN = /[\ufb1d-\ufdff\ufe70-\ufefc]/g;
const BRACKET_PATTERN = /[()[\]]/g;

const bidi = createBidi();

/** Tells whether most letters of `words` are of a right-to-left script. */
export function isRightToLeft(words: Word[]): boolean {
  if (!words.some((word) => word.isRightToLeft)) {
    return false;
  }
  const rightToLeftCount = sumBy(words, (word) => (word.isRightToLeft ? word.text.length : 0));
  const letterCount = sumBy(words, ({ text }) => (LETTER_PATTERN.test(text) ? text.length : 0));
  return 2 * rightToLeftCount >= letterCount;
}

export function toVisualOrder(text: string): string {
  const indexes = bidi.getReorderedIndices(text, bidi.getEmbeddingLevels(text));
  return indexes.map((index) => text[index]).join('');
}

/**
 * Takes the words of one line from left to right, and returns them as they are typed. Reordering
 * only reverses runs, so the Unicode Bidirectional Algorithm also serves as its own inverse.
 */
export function toLogicalOrder(words: Word[], isRightToLeftParagraph: boolean): Word[] {
  if (!isRightToLeftParagraph && !words.some((word) => word.isRightToLeft)) {
    return words;
  }
  const visualText = words.map(({ text }) => text).join(' ');
  const wordsByOffset = words.flatMap((word) => [
    ...word.text.split('').map(() => word),
    undefined,
  ]);
  const levels = bidi.getEmbeddingLevels(visualText, isRightToLeftParagraph ? 'rtl' : 'ltr');
  const offsetGroups = splitBetween(
    bidi.getReorderedIndices(visualText, levels),
    (previous, next) => wordsByOffset[previous] !== wordsByOffset[next],
  );
  return offsetGroups.flatMap((offsets) => {
    const word = wordsByOffset[offsets[0]];
    const text = offsets.map((offset) => visualText[offset]).join('');
    return word ? [{ ...word, text: expandPresentationForms(text) }] : [];
  });
}

function expandPresentationForms(text: string): string {
  return text.replace(PRESENTATION_FORM_PATTERN, (form) => form.normalize('NFKC'));
}

/** In right-to-left text, producers map a bracket to either of its pair, so its position decides. */
export function orientBrackets(text: string): string {
  let isOpen = false;
  return text.replace(BRACKET_PATTERN, (bracket: string, offset: number) => {
    const startsWord = text.charAt(offset - 1).trim() === '';
    const endsWord = text.charAt(offset + 1).trim() === '';
    isOpen = startsWord === endsWord ? !isOpen : startsWord;
    const [opening, closing] = '()'.includes(bracket) ? '()' : '[]';
    return isOpen ? opening : closing;
  });
}
