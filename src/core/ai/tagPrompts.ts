import * as z from 'zod';

import type { Excerpt } from '../entities/ChatThread';
import { normalizeTags } from '../library/libraryFilter';
import { foldCharacters } from '../search/normalizeText';
import { fitExcerpts } from './fitExcerpts';
import { parseJsonReply } from './parseJsonReply';
import { QUOTATION_RULE, quoteExcerpt, quoteText } from './quoteText';
import { groupByTokens } from './textSplitting';
import { estimatePromptTokens } from './tokenEstimates';

const MAX_SUGGESTED_TAG_COUNT = 5;
const LIBRARY_TAG_SHARE = 0.2;

const tagListSchema = z
  .array(z.string())
  .transform(normalizeTags)
  .refine((tags) => tags.length > 0);
const tagReplySchema = z.union([
  tagListSchema,
  z.object({ tags: tagListSchema }).transform(({ tags }) => tags),
]);

interface TagPromptInput {
  title: string;
  excerpts: Excerpt[];
  /** The most used first. */
  libraryTags: string[];
}

export function createTagPrompt(input: TagPromptInput, maxPromptTokens: number): string {
  const [offeredTags = []] = groupByTokens(
    input.libraryTags,
    maxPromptTokens * LIBRARY_TAG_SHARE,
    (tag) => `${JSON.stringify(tag)},`,
  );
  const title = quoteText(input.title, 'Title');
  const instructions = [
    `Choose 2 to ${MAX_SUGGESTED_TAG_COUNT} tags of one or two words for filing the PDF above: its type and its topics.`,
    QUOTATION_RULE,
    `Where one of these existing tags fits, use it: ${JSON.stringify(offeredTags)}`,
    'Write new tags in the language of the PDF. Reply with JSON only: {"tags": ["..."]}',
  ].join('\n');
  const maxExcerptTokens =
    maxPromptTokens - estimatePromptTokens([{ role: 'user', content: title + instructions }]);
  const excerpts = fitExcerpts(input.excerpts, [], maxExcerptTokens);
  return title + excerpts.map(quoteExcerpt).join('') + instructions;
}

/** A suggestion takes the spelling of a Library tag that differs only in case, accents or hyphens. */
export function parseTagReply(reply: string, libraryTags: string[]): string[] {
  const libraryTagsByKey = new Map(libraryTags.map((tag) => [foldCharacters(tag), tag]));
  const tags = parseJsonReply(reply, tagReplySchema).map(
    (tag) => libraryTagsByKey.get(foldCharacters(tag)) ?? tag,
  );
  return normalizeTags(tags).slice(0, MAX_SUGGESTED_TAG_COUNT);
}
