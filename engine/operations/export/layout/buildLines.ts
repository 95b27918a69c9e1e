import { flatMap } from 'es-toolkit';

import { getHeight, getVerticalOverlap, uniteBoxes, type Box } from '../Box';
import type { Word } from '../read/PageContent';
import { splitBetween } from '../splitBetween';
import { BULLET_PATTERN } from '../textPatterns';

/** Wider than the space of a monospaced font, and narrower than any gutter. */
export const MIN_COLUMN_GAP_EM = 0.7;
const MAX_BULLET_GAP_EM = 3;
const MIN_LINE_OVERLAP_RATIO = 0.55;
const FONT_SIZE_TOLERANCE = 0.07;
const DASH_PATTERN = /^[-–✓✔]$/;

/** Words of one line with no more than a space between them. */
export interface Phrase extends Box {
  kind: 'phrase';
  /** From left to right. */
  words: Word[];
  fontSize: number;
}

export interface Line extends Box {
  words: Word[];
  phrases: Phrase[];
  fontSize: number;
}

/** Groups upright words into lines, from top to bottom. */
export function buildLines(words: Word[]): Line[] {
  const groups: { referenceWord: Word; words: Word[] }[] = [];
  for (const word of [...words].sort((first, second) => first.top - second.top)) {
    const group = groups.at(-1);
    if (group && isOnSameLine(group.referenceWord, word)) {
      group.words.push(word);
      group.referenceWord = selectReferenceWord(group.referenceWord, word);
    } else {
      groups.push({ referenceWord: word, words: [word] });
    }
  }
  return groups.map((group) => {
    const lineWords = group.words.sort((first, second) => first.left - second.left);
    const phrases = splitBetween(lineWords, isPhraseBoundary).map(createPhrase);
    const { left, top, right, bottom, fontSize } =
      phrases.length === 1 ? phrases[0] : createPhrase(lineWords);
    return { left, top, right, bottom, fontSize, words: lineWords, phrases };
  });
}

/** The library's `flatMap` is several times faster than the native one, and runs for every word. */
export function listWords(groups: { words: Word[] }[]): Word[] {
  return flatMap(groups, ({ words }) => words);
}

export function isOnSameLine(first: Box, second: Box): boolean {
  const minHeight = Math.min(getHeight(first), getHeight(second));
  return getVerticalOverlap(first, second) > MIN_LINE_OVERLAP_RATIO * minHeight;
}

export function hasSameFontSize(
  first: { fontSize: number },
  second: { fontSize: number },
): boolean {
  return Math.abs(first.fontSize - second.fontSize) < FONT_SIZE_TOLERANCE * first.fontSize;
}

export function isBold({ words }: Line): boolean {
  return words.every(({ style }) => style.isBold);
}

/** Text outranks its superscripts. A drop cap does not outrank text, or it would gather lines. */
function selectReferenceWord(current: Word, candidate: Word): Word {
  const [smaller, larger] =
    candidate.fontSize > current.fontSize ? [current, candidate] : [candidate, current];
  return larger.fontSize > 2 * smaller.fontSize ? smaller : larger;
}

function isPhraseBoundary(previous: Word, next: Word): boolean {
  const gapEm = (next.left - previous.right) / Math.min(previous.fontSize, next.fontSize);
  if (gapEm <= MIN_COLUMN_GAP_EM) {
    return false;
  }
  // In a table, a dash or a tick is a cell of its own.
  const isBullet = BULLET_PATTERN.test(previous.text) && !DASH_PATTERN.test(previous.text);
  return !isBullet || gapEm > MAX_BULLET_GAP_EM;
}

/** Takes its height from the word of median size, so that superscripts and symbols add none. */
export function createPhrase(words: Word[]): Phrase {
  const { left, right } = uniteBoxes(words);
  const hasOneSize = words.every((word) => word.fontSize === words[0].fontSize);
  const wordsBySize = hasOneSize
    ? words
    : [...words].sort((first, second) => first.fontSize - second.fontSize);
  const { top, bottom, fontSize } = wordsBySize[Math.floor(words.length / 2)];
  return { kind: 'phrase', left, top, right, bottom, words, fontSize };
}
