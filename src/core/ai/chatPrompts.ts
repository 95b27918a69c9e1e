import type { ChatMessage, Excerpt } from '../entities/ChatThread';
import type { PromptMessage } from '../ports/ChatProvider';
import { fitExcerpts } from './fitExcerpts';
import type { WeightedTerm } from './queryTerms';
import { QUOTATION_RULE, quoteExcerpt, quoteText } from './quoteText';
import { splitByTokens } from './textSplitting';
import { estimatePromptTokens } from './tokenEstimates';

const MAX_EARLIER_TURN_COUNT = 4;
/** The rest of the prompt is for the excerpts. */
const HISTORY_SHARE = 0.3;

export interface ChatTurn {
  question: string;
  answer: string;
}

export interface ChatPromptInput {
  question: string;
  earlierTurns: ChatTurn[];
  rankedExcerpts: Excerpt[];
  terms: WeightedTerm[];
}

/** Pairs each answer with its question. A question that got no answer is left out. */
export function listTurns(messages: ChatMessage[]): ChatTurn[] {
  return messages.flatMap((message, index) =>
    message.role === 'assistant' && index > 0
      ? [{ question: messages[index - 1].text, answer: message.text }]
      : [],
  );
}

export function createChatPrompt(
  { question, earlierTurns, rankedExcerpts, terms }: ChatPromptInput,
  maxPromptTokens: number,
): { messages: PromptMessage[]; excerpts: Excerpt[] } {
  // A server that truncates keeps the end of the last message, so the instructions go there.
  const instructions = [
    'Answer the question from the excerpts of a PDF above, and from nothing else.',
    QUOTATION_RULE,
    'After each fact, cite its excerpt with the exact label, in the form [Page N].',
    'If the excerpts do not hold the answer, say so. Reply in the language of the question.',
    '',
    `Question: ${question}`,
  ].join('\n');
  const availableTokens =
    maxPromptTokens - estimatePromptTokens([{ role: 'user', content: instructions }]);
  const history = fitHistory(earlierTurns, availableTokens * HISTORY_SHARE);
  const maxExcerptTokens = availableTokens - estimatePromptTokens(history);
  const excerpts = fitExcerpts(rankedExcerpts, terms, maxExcerptTokens);
  const content = excerpts.map(quoteExcerpt).join('') + instructions;
  return { messages: [...history, { role: 'user', content }], excerpts };
}

export function createKeywordPrompt(question: string, languageSample: string): string {
  const instructions = [
    'Translate the question into search keywords in the language of the text above.',
    QUOTATION_RULE,
    'Do not answer the question. Reply with the keywords only, separated by spaces.',
    '',
    `Question: ${question}`,
  ];
  return quoteText(languageSample) + instructions.join('\n');
}

/** Returns the latest turns that fit, with long messages cut short. */
function fitHistory(turns: ChatTurn[], maxTokens: number): PromptMessage[] {
  let history: PromptMessage[] = [];
  for (const { question, answer } of turns.slice(-MAX_EARLIER_TURN_COUNT).reverse()) {
    const longerHistory: PromptMessage[] = [
      { role: 'user', content: splitByTokens(question, maxTokens / 3)[0] },
      { role: 'assistant', content: splitByTokens(answer, maxTokens / 2)[0] },
      ...history,
    ];
    if (estimatePromptTokens(longerHistory) > maxTokens) {
      break;
    }
    history = longerHistory;
  }
  return history;
}
