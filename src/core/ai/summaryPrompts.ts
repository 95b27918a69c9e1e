import type { SummaryOptions } from '../entities/Summary';
import { getLanguage } from './languages';
import { QUOTATION_RULE, quoteText } from './quoteText';
import { groupByTokens, splitByTokens } from './textSplitting';
import { estimatePromptTokens, estimateTokens } from './tokenEstimates';

const SHAPES_BY_LENGTH = {
  short: 'one paragraph of at most 80 words',
  medium: 'about 250 words: an opening sentence, then the key points as a list',
  long: 'about 600 words, with a heading for each topic',
};
/** Notes take about a tenth of the tokens of their text, so each level is much shorter. */
const PROMPT_TOKENS_PER_NOTE_WORD = 20;
const MAX_NOTE_WORD_COUNT = 500;

/** Text of the document, or notes on it, with the pages that it covers. */
export interface Passage {
  firstPageIndex: number;
  lastPageIndex: number;
  text: string;
}

export function getSummaryInstructions({ length, languageCode }: SummaryOptions): string {
  const language = languageCode ? getLanguage(languageCode).names.en : 'the language of the text';
  return [
    `Summarize the whole PDF that the text above covers in ${SHAPES_BY_LENGTH[length]}.`,
    QUOTATION_RULE,
    `Keep the important names, figures and dates, and add nothing. Write Markdown in ${language}.`,
  ].join('\n');
}

export function getNoteInstructions(maxPromptTokens: number): string {
  const wordCount = Math.min(
    MAX_NOTE_WORD_COUNT,
    Math.round(maxPromptTokens / PROMPT_TOKENS_PER_NOTE_WORD),
  );
  return [
    `Summarize this part of a PDF in at most ${wordCount} words, covering all of its pages.`,
    QUOTATION_RULE,
    'Keep the important names, figures and dates, and add nothing. Write in the language of the text.',
  ].join('\n');
}

export function createSummaryPrompt(passages: Passage[], instructions: string): string {
  return passages.map(quotePassage).join('') + instructions;
}

/** Reads no further than the passage that exceeds `maxPromptTokens`. */
export function fitsOnePrompt(
  passages: Passage[],
  instructions: string,
  maxPromptTokens: number,
): boolean {
  let tokenCount = estimatePromptTokens([{ role: 'user', content: instructions }]);
  return passages.every((passage) => {
    tokenCount += estimateTokens(quotePassage(passage));
    return tokenCount <= maxPromptTokens;
  });
}

/** Distributes all of the passages' text over prompts of at most `maxPromptTokens`. */
export function batchPassages(
  passages: Passage[],
  instructions: string,
  maxPromptTokens: number,
): Passage[][] {
  const maxTokens =
    maxPromptTokens - estimatePromptTokens([{ role: 'user', content: instructions }]);
  const fittingPassages = passages.flatMap((passage) => {
    const maxTextTokens = maxTokens - estimateTokens(quotePassage({ ...passage, text: '' }));
    return splitByTokens(passage.text, maxTextTokens).map((text) => ({ ...passage, text }));
  });
  return groupByTokens(fittingPassages, maxTokens, quotePassage);
}

function quotePassage({ firstPageIndex, lastPageIndex, text }: Passage): string {
  const label =
    firstPageIndex === lastPageIndex
      ? `Page ${firstPageIndex + 1}`
      : `Pages ${firstPageIndex + 1}-${lastPageIndex + 1}`;
  return quoteText(text, label);
}
