import { intersection } from 'es-toolkit';

import { listFoldedWords } from '../../src/core/autofill/synonyms';

const MIN_WORD_LENGTH = 4;

/** Answers an AI match prompt with the first profile key that shares a word with each field. */
export function matchFormFields(prompt: string): string {
  const keys: string[] = JSON.parse(/^Profile keys: (.*)$/m.exec(prompt)?.[1] ?? '[]');
  const entries = Array.from(prompt.matchAll(/^(\d+)\. (.*)$/gm), ([, fieldNumber, name]) => {
    const words = listFoldedWords(name).filter((word) => word.length >= MIN_WORD_LENGTH);
    return [fieldNumber, keys.find((key) => intersection(listFoldedWords(key), words).length > 0)];
  });
  return `\`\`\`json\n${JSON.stringify(Object.fromEntries(entries))}\n\`\`\``;
}
