import { sumBy } from 'es-toolkit';

import type { PromptMessage } from '../ports/ChatProvider';
import { countMatchedCharacters, SCRIPTS } from './scripts';

/** What a chat template adds around each message. */
const TOKENS_PER_MESSAGE = 8;
/** A tokenizer spells a character that it does not know byte by byte. */
const TOKENS_PER_RARE_CHARACTER = 2;
/** Many tokenizers give each digit, punctuation mark and accented letter a token of its own. */
const SINGLE_TOKEN_PATTERN = /[\t\n\r!-@[-`{-\u024f\u2000-\u206f\u3000-\u303f\uff00-\uff20]+/g;
/** A space is part of the token of the next word. */
const SPACE_PATTERN = / +/g;
/** No context is so small that truncation leaves less. A lower count is not a real one. */
const MIN_TRUNCATED_TOKEN_COUNT = 200;

/** Returns a token count that common tokenizers stay below. */
export function estimateTokens(text: string): number {
  const words = text.replace(SINGLE_TOKEN_PATTERN, '');
  let tokenCount = text.length - words.length;
  let remainingText = words.replace(SPACE_PATTERN, '');
  for (const { pattern, maxTokensPerLetter } of Object.values(SCRIPTS)) {
    const otherText = remainingText.replace(pattern, '');
    tokenCount += (remainingText.length - otherText.length) * maxTokensPerLetter;
    remainingText = otherText;
  }
  return Math.ceil(tokenCount + remainingText.length * TOKENS_PER_RARE_CHARACTER);
}

export function estimatePromptTokens(messages: PromptMessage[]): number {
  return sumBy(messages, ({ content }) => estimateTokens(content) + TOKENS_PER_MESSAGE);
}

/** Whether the server read fewer tokens than any tokenizer makes of `messages`. */
export function isPromptTruncated(messages: PromptMessage[], reportedTokenCount = 0): boolean {
  const text = messages.map(({ content }) => content).join('');
  const minTokenCount = sumBy(
    Object.values(SCRIPTS),
    ({ pattern, minTokensPerLetter }) => countMatchedCharacters(text, pattern) * minTokensPerLetter,
  );
  return reportedTokenCount >= MIN_TRUNCATED_TOKEN_COUNT && reportedTokenCount < minTokenCount;
}
