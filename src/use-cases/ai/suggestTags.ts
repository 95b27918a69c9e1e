import { orderBy } from 'es-toolkit';

import { createTagPrompt, parseTagReply } from '../../core/ai/tagPrompts';
import type { Runtime } from '../Runtime';
import { assertToolUnlocked } from '../tools/assertToolUnlocked';
import { connectToModel, type ModelOptions } from './connectToModel';
import { loadReadableChunks } from './documentText';
import { readSpreadExcerpts } from './retrieveExcerpts';

/** Returns a few tags for the document, preferring those of the Library. Changes nothing. */
export async function suggestTags(
  runtime: Runtime,
  documentId: string,
  options: ModelOptions,
): Promise<string[]> {
  assertToolUnlocked(runtime, 'autoTag');
  const { documents } = runtime.storage;
  const { title } = documents.getDocument(documentId);
  const excerpts = await readSpreadExcerpts(await loadReadableChunks(runtime, documentId));
  const libraryTags = sortByFrequency(documents.listDocuments().flatMap(({ tags }) => tags));

  const model = await connectToModel(runtime, options);
  const reply = await model.fitToContext((maxPromptTokens) =>
    model.requestText(createTagPrompt({ title, excerpts, libraryTags }, maxPromptTokens)),
  );
  return parseTagReply(reply, libraryTags);
}

function sortByFrequency(tags: string[]): string[] {
  const countsByTag = new Map<string, number>();
  for (const tag of tags) {
    countsByTag.set(tag, (countsByTag.get(tag) ?? 0) + 1);
  }
  return orderBy([...countsByTag], [([, count]) => count], ['desc']).map(([tag]) => tag);
}
