import { intersection, maxBy } from 'es-toolkit';

import { matchFormFields } from './matchFormFields';

const QUOTATION_PATTERN = /(?:^\[(.+)\]\n)?<document>\n([\s\S]*?)\n<\/document>/gm;
const SENTENCE_END_PATTERN = /(?<=[.!?])\s+|(?<=。)/;
const MAX_SUMMARY_POINT_COUNT = 6;

interface Quotation {
  label: string | undefined;
  text: string;
}

/** Plays the model. A reply is built from the text that `prompt` quotes and from nothing else. */
export function composeReply(prompt: string): string {
  const quotations = Array.from(prompt.matchAll(QUOTATION_PATTERN), ([, label, text]) => ({
    label,
    text,
  }));
  const instructions = prompt.replace(QUOTATION_PATTERN, '');
  const question = /^Question: ([\s\S]+)/m.exec(instructions)?.[1];
  const targetLanguage = /^Translate .* into (.+?)\./m.exec(instructions)?.[1];

  if (question !== undefined) {
    return instructions.includes('search keywords')
      ? question
      : answerQuestion(question, quotations);
  }
  if (targetLanguage !== undefined) {
    return `(${targetLanguage}) ${quotations.at(0)?.text}`;
  }
  if (/^Summarize /m.test(instructions)) {
    return summarizeQuotations(quotations);
  }
  if (instructions.includes('"tags"')) {
    const longWords = listWords(quotations.at(-1)?.text ?? '').filter((word) => word.length > 5);
    return `\`\`\`json\n${JSON.stringify({ tags: longWords.slice(0, 3) })}\n\`\`\``;
  }
  if (instructions.startsWith('Match form fields')) {
    return matchFormFields(prompt);
  }
  return 'OK';
}

/** Cites the excerpt with the sentence that shares the most words with `question`. */
function answerQuestion(question: string, quotations: Quotation[]): string {
  const candidates = quotations.flatMap(({ label, text }) =>
    listSentences(text).map((sentence) => ({
      answer: `${sentence} [${label}]`,
      sharedWordCount: intersection(listWords(question), listWords(sentence)).length,
    })),
  );
  const best = maxBy(candidates, ({ sharedWordCount }) => sharedWordCount);
  return best?.sharedWordCount ? best.answer : 'The excerpts do not answer this question.';
}

function summarizeQuotations(quotations: Quotation[]): string {
  return quotations
    .slice(0, MAX_SUMMARY_POINT_COUNT)
    .map(({ label, text }) => `- **${label}:** ${listSentences(text)[0].slice(0, 200)}`)
    .join('\n');
}

function listSentences(text: string): string[] {
  return text.replace(/\s+/g, ' ').split(SENTENCE_END_PATTERN);
}

function listWords(text: string): string[] {
  return [...new Set(text.toLowerCase().match(/\p{Script=Han}|[\p{L}\p{N}]{4,}/gu))];
}
