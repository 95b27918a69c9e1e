import { getWidth } from '../Box';
import { LOWERCASE_START_PATTERN, SENTENCE_END_PATTERN } from '../textPatterns';
import { isBold, type Line } from './buildLines';

const MIN_PROSE_WIDTH_EM = 25;

export function endsSentence({ words }: Line): boolean {
  return SENTENCE_END_PATTERN.test(words[words.length - 1].text);
}

export function continuesSentence(previous: Line, next: Line): boolean {
  return LOWERCASE_START_PATTERN.test(next.words[0].text) && !endsSentence(previous);
}

/** A long line that stops inside a sentence was wrapped, whatever lies beside it. */
export function isWrappedProse(line: Line, next: Line): boolean {
  return (
    getWidth(line.phrases[line.phrases.length - 1]) > MIN_PROSE_WIDTH_EM * line.fontSize &&
    next.phrases.length === 1 &&
    !next.words[0].style.isMonospaced &&
    !isBold(line) &&
    continuesSentence(line, next)
  );
}
