import { maxBy } from 'es-toolkit';

interface Script {
  /** Matches runs of the script's letters. */
  pattern: RegExp;
  /** Above the rate of cl100k_base, one of the least efficient tokenizers outside English. */
  maxTokensPerLetter: number;
  /** Below the rate of o200k_base, one of the most efficient tokenizers. */
  minTokensPerLetter: number;
}

export const SCRIPTS = {
  latin: { pattern: /[a-z]+/gi, maxTokensPerLetter: 0.34, minTokensPerLetter: 0.16 },
  greek: { pattern: /[\u0370-\u03ff]+/g, maxTokensPerLetter: 1.2, minTokensPerLetter: 0.16 },
  cyrillic: { pattern: /[\u0400-\u052f]+/g, maxTokensPerLetter: 0.65, minTokensPerLetter: 0.16 },
  hebrew: { pattern: /[\u0590-\u05ff]+/g, maxTokensPerLetter: 1.3, minTokensPerLetter: 0.16 },
  arabic: { pattern: /[\u0600-\u06ff]+/g, maxTokensPerLetter: 0.95, minTokensPerLetter: 0.16 },
  devanagari: { pattern: /[\u0900-\u097f]+/g, maxTokensPerLetter: 1.3, minTokensPerLetter: 0.16 },
  thai: { pattern: /[\u0e00-\u0e7f]+/g, maxTokensPerLetter: 1.1, minTokensPerLetter: 0.16 },
  hangul: { pattern: /[\uac00-\ud7af]+/g, maxTokensPerLetter: 1.5, minTokensPerLetter: 0.4 },
  hanAndKana: {
    pattern: /[\u3040-\u30ff\u3400-\u9fff]+/g,
    maxTokensPerLetter: 1.35,
    minTokensPerLetter: 0.4,
  },
} satisfies Record<string, Script>;

/** Returns how many code units of `text` the global `pattern` matches. */
export function countMatchedCharacters(text: string, pattern: RegExp): number {
  return text.length - text.replace(pattern, '').length;
}

/** Whether `question` has no letter of the script that most of `documentText` is written in. */
export function isInOtherScript(question: string, documentText: string): boolean {
  const patterns = Object.values(SCRIPTS).map(({ pattern }) => pattern);
  const unlistedLetterPattern = new RegExp(
    `(?!${patterns.map(({ source }) => source).join('|')})\\p{L}`,
    'giu',
  );
  const mainPattern = maxBy([...patterns, unlistedLetterPattern], (pattern) =>
    countMatchedCharacters(documentText, pattern),
  );
  return /\p{L}/u.test(question) && question.search(mainPattern ?? '') === -1;
}
