import { sql, type SQL } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import { isIndexable } from '../../core/search/trigrams';
import type { Database } from './openDatabase';

const SAMPLE_CHUNK_COUNT = 12;
/** The trigrams that overlap a gap of two characters. */
const MAX_GAP_TRIGRAM_COUNT = 4;

export interface PageQuery {
  /** Normalized terms that must all be on the page. There is at least one. */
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

export interface ChunkQuery {
  /** A chunk holds all indexable fragments of one alternative, at most two characters apart. */
  alternatives: string[][];
  documentIds?: string[];
  /** Ranking scores every match in the Library. Without it, the search ends at the first ones. */
  isRanked: boolean;
}

export async function findPages(database: Database, query: PageQuery): Promise<PageRow[]> {
  const pages =
    query.order === 'relevance'
      ? sql.join(selectPagesByRelevance(query), sql` UNION ALL `)
      : keepOrder(sql`${selectPagesWithTerms(query)} ORDER BY page_index`);
  // SQLite produces these rows on demand, so it reads no chunk and starts no selection past LIMIT.
  const rows = await database.values<[string, string, number, string]>(sql`
    SELECT document_id, revision_id, page_index, text
    FROM (SELECT DISTINCT document_id, page_index FROM (${pages}) LIMIT ${query.limit})
    CROSS JOIN page_texts USING (document_id, page_index)`);
  return rows.map(([documentId, revisionId, pageIndex, text]) => ({
    documentId,
    revisionId,
    pageIndex,
    text,
  }));
}

/** Returns the normalized text of a few matching chunks. */
export async function sampleChunks(database: Database, query: ChunkQuery): Promise<string[]> {
  const expression = query.alternatives
    .map((fragments) => `NEAR(${toFtsExpression(fragments)}, ${MAX_GAP_TRIGRAM_COUNT})`)
    .join(' OR ');
  const rows = await database.values<[string]>(sql`
    SELECT search_text FROM (
      ${selectMatchingIds(expression, query.documentIds)}
      ORDER BY ${query.isRanked ? sql`bm25(chunk_index)` : sql`rowid`} LIMIT ${SAMPLE_CHUNK_COUNT}
    ) CROSS JOIN page_chunks USING (id)`);
  return rows.flat();
}

/** Selects the pages with the whole phrase, then those with all terms in one chunk, then the rest. */
function selectPagesByRelevance(query: PageQuery): SQL[] {
  const { terms, documentIds } = query;
  const phrasePages = selectRankedChunks([terms.join(' ')], documentIds);
  return terms.length === 1
    ? [phrasePages]
    : [phrasePages, selectRankedChunks(terms, documentIds), selectPagesWithTerms(query)];
}

/** Selects the page of each chunk that holds all of `terms`, by BM25 where the index applies. */
function selectRankedChunks(terms: string[], documentIds: string[] | undefined): SQL {
  const [indexableTerms, shortTerms] = partition(terms, isIndexable);
  if (indexableTerms.length === 0) {
    return keepOrder(sql`${scanChunks(terms, documentIds)} ORDER BY page_index`);
  }
  const ids = selectMatchingIds(toFtsExpression(indexableTerms), documentIds);
  return sql`SELECT document_id, page_index
    FROM (${keepOrder(sql`${ids} ORDER BY bm25(chunk_index)`)}) CROSS JOIN page_chunks USING (id)
    WHERE ${matchSubstrings(shortTerms)}`;
}

/** Selects the pages that hold every term, in any of their chunks. */
function selectPagesWithTerms({ terms, documentIds }: PageQuery): SQL {
  // The longest term tends to be the rarest, and without a match of it the others are not read.
  const sortedTerms = [...terms].sort((first, second) => second.length - first.length);
  const [pages, ...otherPages] = sortedTerms.map((term) =>
    isIndexable(term)
      ? sql`SELECT document_id, page_index FROM page_chunks
          WHERE id IN (${selectMatchingIds(toFtsExpression([term]), documentIds)})`
      : scanChunks([term], documentIds),
  );
  const conditions = otherPages.map((other) => sql` AND (document_id, page_index) IN (${other})`);
  return sql.join([pages, ...conditions]);
}

function scanChunks(terms: string[], documentIds: string[] | undefined): SQL {
  return sql`SELECT document_id, page_index FROM page_chunks
    WHERE ${documentIds ? matchDocuments(documentIds) : sql`TRUE`} AND ${matchSubstrings(terms)}`;
}

function selectMatchingIds(expression: string, documentIds: string[] | undefined): SQL {
  const ids = sql`SELECT rowid AS id FROM chunk_index WHERE chunk_index MATCH ${expression}`;
  // The unary plus keeps SQLite from evaluating the expression once for each id.
  return documentIds
    ? sql`${ids} AND +rowid IN (SELECT id FROM page_chunks WHERE ${matchDocuments(documentIds)})`
    : ids;
}

function matchDocuments(documentIds: string[]): SQL {
  return sql`document_id IN (SELECT value FROM json_each(${JSON.stringify(documentIds)}))`;
}

function matchSubstrings(terms: string[]): SQL {
  return sql.join([sql`TRUE`, ...terms.map((term) => sql` AND instr(search_text, ${term})`)]);
}

/** SQLite drops the ORDER BY of a subquery that has no LIMIT. */
function keepOrder(orderedSelection: SQL): SQL {
  return sql`SELECT * FROM (${orderedSelection} LIMIT -1)`;
}

/** Requires all of `texts`. No character of a quoted FTS5 string is an operator. */
function toFtsExpression(texts: string[]): string {
  return texts.map((text) => `"${text.replaceAll('"', '""')}"`).join(' ');
}
