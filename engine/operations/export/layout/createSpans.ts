import { flatten } from 'es-toolkit';

import { isRightToLeft, orientBrackets, toLogicalOrder } from '../bidiOrder';
import type { Word } from '../read/PageContent';
import { UNSPACED_SCRIPT_PATTERN } from '../textPatterns';
import type { Span } from './Block';
import { SOFT_HYPHEN } from './resolveHyphens';

const MIN_SPACE_EM = 0.14;
const MAX_SUPERSCRIPT_SIZE_RATIO = 0.85;
const MIN_SUPERSCRIPT_RISE_EM = 0.25;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const MIN_UNSPACED_SCRIPT_GAP_EM = 0.4;
const COMBINING_MARK_PATTERN = /^\p{M}+$/u;
const LINE_END_HYPHEN_PATTERN = /(?<=\p{L})[-\u2010]$/u;
const LINE_END_JOINER_PATTERN = /\S[-–—/]$/;

/** Joins the words of wrapped lines, each given from left to right, into running text. */
export function createSpans(lines: Word[][]): Span[] {
  const isRightToLeftParagraph = isRightToLeft(flatten(lines));
  const spans: Span[] = [];
  for (const words of lines) {
    appendWrappedText(spans, createLineSpans(toLogicalOrder(words, isRightToLeftParagraph)));
  }
  return isRightToLeftParagraph
    ? spans.map((span) => ({ ...span, text: orientBrackets(span.text) }))
    : spans;
}

/** Appends `continuation`, which follows `spans` after an automatic line break. */
export function appendWrappedText(spans: Span[], continuation: Span[]): void {
  const lastSpan = spans.at(-1);
  if (lastSpan && continuation.length > 0) {
    const ending = lastSpan.text.slice(-2);
    if (LINE_END_HYPHEN_PATTERN.test(ending)) {
      lastSpan.text = lastSpan.text.slice(0, -1) + SOFT_HYPHEN;
    } else if (!LINE_END_JOINER_PATTERN.test(ending) && !isUnspaced(ending, continuation[0].text)) {
      lastSpan.text += ' ';
    }
  }
  for (const span of continuation) {
    appendSpan(spans, span);
  }
}

function createLineSpans(words: Word[]): Span[] {
  const spans: Span[] = [];
  let previousWord: Word | undefined;
  for (const [index, word] of words.entries()) {
    const nextWord = words.at(index + 1);
    const isRaised = isSuperscript(word, previousWord) || isSuperscript(word, nextWord);
    previousWord = word;
    const separator = nextWord && hasSpaceBetween(word, nextWord) ? ' ' : '';
    const text = (isRaised ? raiseDigits(word.text) : word.text) + separator;
    const { isBold, isItalic } = word.style;
    appendSpan(spans, { text, isBold, isItalic, url: word.url });
  }
  return spans;
}

function appendSpan(spans: Span[], span: Span): void {
  const last = spans.at(-1);
  if (last?.isBold === span.isBold && last.isItalic === span.isItalic && last.url === span.url) {
    last.text += span.text;
  } else {
    spans.push(span);
  }
}

function hasSpaceBetween(word: Word, nextWord: Word): boolean {
  if (COMBINING_MARK_PATTERN.test(nextWord.text)) {
    return false;
  }
  const gap = Math.max(nextWord.left - word.right, word.left - nextWord.right);
  const gapEm = gap / Math.max(word.fontSize, nextWord.fontSize);
  if (isUnspaced(word.text, nextWord.text)) {
    return gapEm > MIN_UNSPACED_SCRIPT_GAP_EM;
  }
  // Only a space, however narrow, divides consecutive words in one font.
  const isDividedBySpace =
    Math.abs(word.paintIndex - nextWord.paintIndex) === 1 &&
    word.style === nextWord.style &&
    !isSuperscript(word, nextWord) &&
    !isSuperscript(nextWord, word);
  return isDividedBySpace || Math.abs(gapEm) > MIN_SPACE_EM;
}

export function isSuperscript(word: Word, neighbor: Word | undefined): boolean {
  return (
    neighbor !== undefined &&
    word.isUpright &&
    word.fontSize < MAX_SUPERSCRIPT_SIZE_RATIO * neighbor.fontSize &&
    word.bottom < neighbor.bottom - MIN_SUPERSCRIPT_RISE_EM * neighbor.fontSize
  );
}

/** A footnote's number must not become a digit of the figure before it. */
function raiseDigits(text: string): string {
  return text.replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS[Number(digit)]);
}

function isUnspaced(text: string, nextText: string): boolean {
  return (
    UNSPACED_SCRIPT_PATTERN.test(text.slice(-1)) && UNSPACED_SCRIPT_PATTERN.test(nextText.charAt(0))
  );
}
