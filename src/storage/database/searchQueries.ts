import { sql, type SQL } from 'drizzle-orm';

import { TRIGRAM_LENGTH } from '../../core/search/findClosestWord';
import type { Database } from './openDatabase';

// FTS5 ranks are negative BM25 scores, so lower is better. The whole phrase outranks any of them.
const PHRASE_RANK = -1000;
const SIMILAR_CHUNK_COUNT = 12;

export interface PageQuery {
  /** Normalized terms that must all be on the page. */
  terms: string[];
  /** Defaults to every document. */
  documentIds?: string[];
  order: 'relevance' | 'pageIndex';
  limit: number;
}

export interface PageRow {
  documentId: string;
  revisionId: string;
  pageIndex: number;
  text: string;
}

/** Quotes text as an FTS5 string, in which no character is an operator. */
function quoteFtsString(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

export async function findPages(database: Database, query: PageQuery): Promise<PageRow[]> {
  const { terms, documentIds, limit } = query;
  const selections = terms.map(
    (term, termIndex) => sql`SELECT document_id, page_index, ${termIndex} AS term_index,
      ${isIndexable(term) ? sql`rank` : 0} AS chunk_rank ${selectChunksContaining(term, documentIds)}`,
  );
  // The rank of a term that a page lacks is NULL, which makes the sum NULL.
  const ranks = terms.map(
    (_term, termIndex) => sql`min(chunk_rank) FILTER (WHERE term_index = ${termIndex})`,
  );
  if (terms.length > 1) {
    selections.push(sql`SELECT document_id, page_index, NULL, NULL
      ${selectChunksContaining(terms.join(' '), documentIds)}`);
    ranks.push(sql`max(term_index IS NULL) * ${PHRASE_RANK}`);
  }
  const ordering = query.order === 'relevance' ? sql`page_rank, page_index` : sql`page_index`;

  const rows = await database.values<[string, string, number, string]>(sql`
    SELECT document_id, revision_id, page_index, text
    FROM (
      SELECT document_id, page_index, ${sql.join(ranks, sql` + `)} AS page_rank
      FROM (${sql.join(selections, sql` UNION ALL `)})
      GROUP BY page_index, document_id
      HAVING page_rank IS NOT NULL
      ORDER BY ${ordering}
      LIMIT ${limit}
    )
    JOIN page_texts USING (document_id, page_index)
    ORDER BY ${ordering}`);
  return rows.map(([documentId, revisionId, pageIndex, text]) => ({
    documentId,
    revisionId,
    pageIndex,
    text,
  }));
}

/** Returns the normalized text of the chunks that best match `fragments`. */
export async function findSimilarChunks(
  database: Database,
  fragments: string[],
  documentIds: string[] | undefined,
): Promise<string[]> {
  const expression = fragments.map(quoteFtsString).join(' OR ');
  const rows = await database.values<[string]>(sql`
    SELECT page_chunks.search_text ${selectMatchingChunks(expression, documentIds)}
    ORDER BY rank LIMIT ${SIMILAR_CHUNK_COUNT}`);
  return rows.flat();
}

/** The trigram index cannot find shorter text, so that takes a scan. */
function isIndexable(text: string): boolean {
  return Array.from(text).length >= TRIGRAM_LENGTH;
}

function selectChunksContaining(text: string, documentIds: string[] | undefined): SQL {
  return isIndexable(text)
    ? selectMatchingChunks(quoteFtsString(text), documentIds)
    : sql`FROM page_chunks WHERE ${filterDocuments(documentIds)} AND instr(search_text, ${text}) > 0`;
}

/** Returns the FROM and WHERE clauses for the chunks that match an FTS5 expression. */
function selectMatchingChunks(expression: string, documentIds: string[] | undefined): SQL {
  // CROSS JOIN makes the index the outer loop, so that the expression is evaluated once.
  return sql`FROM chunk_index CROSS JOIN page_chunks ON page_chunks.id = chunk_index.rowid
    WHERE chunk_index MATCH ${expression} AND ${filterDocuments(documentIds)}`;
}

function filterDocuments(documentIds: string[] | undefined): SQL {
  return documentIds
    ? sql`document_id IN (SELECT value FROM json_each(${JSON.stringify(documentIds)}))`
    : sql`TRUE`;
}
