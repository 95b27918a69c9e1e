import { range, uniq } from 'es-toolkit';

import type { ChatPromptInput, ChatTurn } from '../../core/ai/chatPrompts';
import { getQueryTerms } from '../../core/ai/queryTerms';
import type { Excerpt } from '../../core/entities/ChatThread';
import {
  rankChunks,
  readExcerpts,
  type DocumentChunks,
} from '../../storage/database/retrievalQueries';

const EXCERPT_COUNT = 6;
/** "And when is it due?" names no subject, so this many excerpts follow the conversation. */
const CONVERSATION_EXCERPT_COUNT = 2;
const CONVERSATION_TERM_WEIGHT = 0.1;
const MAX_ANSWER_QUERY_LENGTH = 300;

/** Returns the six chunks that match best. Chunks spread over the document fill any shortfall. */
export async function retrieveExcerpts(
  chunks: DocumentChunks,
  query: string,
  previousTurn?: ChatTurn,
): Promise<Pick<ChatPromptInput, 'rankedExcerpts' | 'terms'>> {
  const { chunkIds, terms } = await rankChunks(chunks, getQueryTerms(query), EXCERPT_COUNT);
  if (previousTurn) {
    const { question, answer } = previousTurn;
    const conversation = [query, question, answer.slice(0, MAX_ANSWER_QUERY_LENGTH)].join('. ');
    const ranking = await rankChunks(
      chunks,
      getQueryTerms(conversation),
      CONVERSATION_EXCERPT_COUNT,
    );
    // After the question's own best chunk, which is all that a very small context may hold.
    chunkIds.splice(1, 0, ...ranking.chunkIds);
    for (const { term, weight } of ranking.terms) {
      terms.push({ term, weight: weight * CONVERSATION_TERM_WEIGHT });
    }
  }
  const selectedIds = uniq([...chunkIds, ...listSpreadChunkIds(chunks)]).slice(0, EXCERPT_COUNT);
  return { rankedExcerpts: await readExcerpts(chunks.database, selectedIds), terms };
}

/** Returns up to six chunks at even distances, starting with the first. */
export function readSpreadExcerpts(chunks: DocumentChunks): Promise<Excerpt[]> {
  return readExcerpts(chunks.database, listSpreadChunkIds(chunks));
}

function listSpreadChunkIds({ chunkIds }: DocumentChunks): number[] {
  const distance = (chunkIds.length - 1) / (EXCERPT_COUNT - 1);
  return uniq(range(EXCERPT_COUNT).map((index) => chunkIds[Math.round(index * distance)]));
}
