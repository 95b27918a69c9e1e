import type { Language } from './languages';
import { QUOTATION_RULE, quoteText } from './quoteText';
import { splitByTokens } from './textSplitting';
import { estimatePromptTokens } from './tokenEstimates';

/** The reply shares the context with the prompt, and other scripts take more tokens than Latin. */
export function getTranslationPromptShare(language: Language): number {
  return /[a-z]/i.test(language.nativeName) ? 0.55 : 0.35;
}

/** Returns one prompt, or several for consecutive parts of a text that is too long for one. */
export function createTranslationPrompts(
  text: string,
  language: Language,
  maxPromptTokens: number,
): string[] {
  const instructions = [
    `Translate the text above into ${language.names.en}.`,
    QUOTATION_RULE,
    'Translate all of it, and keep its paragraphs, lists, names and numbers.',
    'Join lines that break inside a sentence. Reply with the translation only, as plain text.',
  ].join('\n');
  const emptyPrompt = quoteText('') + instructions;
  const maxTextTokens =
    maxPromptTokens - estimatePromptTokens([{ role: 'user', content: emptyPrompt }]);
  return splitByTokens(text, maxTextTokens).map((part) => quoteText(part) + instructions);
}
