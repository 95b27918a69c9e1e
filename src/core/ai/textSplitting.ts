import { estimateTokens } from './tokenEstimates';

// A sentence, else the words that fit, else a run of characters.
const SENTENCE_PATTERN = /[\s\S]{1,200}?(?:[.!?।؟]\s|[。！？]|$)|[\s\S]{1,200}\s|[\s\S]{1,100}/gu;

/** Returns consecutive parts of `text`. A sentence above 200 characters takes several. */
export function splitIntoSentences(text: string): string[] {
  return text.match(SENTENCE_PATTERN) ?? [];
}

/** Groups consecutive items up to `maxTokens`. A larger item is a group of its own. */
export function groupByTokens<Item>(
  items: Item[],
  maxTokens: number,
  getText: (item: Item) => string,
): Item[][] {
  const groups: Item[][] = [];
  let groupTokenCount = Infinity;
  for (const item of items) {
    const tokenCount = estimateTokens(getText(item));
    if (groupTokenCount + tokenCount > maxTokens) {
      groups.push([]);
      groupTokenCount = 0;
    }
    groups[groups.length - 1].push(item);
    groupTokenCount += tokenCount;
  }
  return groups;
}

/** Splits `text` between sentences into consecutive parts of at most `maxTokens`. */
export function splitByTokens(text: string, maxTokens: number): string[] {
  if (estimateTokens(text) <= maxTokens) {
    return [text];
  }
  const groups = groupByTokens(splitIntoSentences(text), maxTokens, (sentence) => sentence);
  return groups.map((sentences) => sentences.join(''));
}
