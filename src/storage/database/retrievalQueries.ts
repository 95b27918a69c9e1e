import { sql, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { WeightedTerm } from '../../core/ai/queryTerms';
import type { Excerpt } from '../../core/entities/ChatThread';
import { TRIGRAM_LENGTH } from '../../core/search/trigrams';
import type { Database } from './openDatabase';

const BM25_K1 = 1.2;
const BM25_B = 0.75;
/** Bounds the work on a long document. The terms that it excludes are the least informative. */
const MAX_SCORED_MATCH_COUNT = 20_000;

interface ChunkRanking {
  /** The best first. */
  chunkIds: number[];
  /** The terms that occur in the document, with their inverse document frequency. */
  terms: WeightedTerm[];
}

/** A document's chunks, in reading order. */
export interface DocumentChunks {
  database: Database;
  documentId: string;
  chunkIds: number[];
  averageLength: number;
}

export async function loadDocumentChunks(
  database: Database,
  documentId: string,
): Promise<DocumentChunks> {
  const [[idList, averageLength]] = await database.values<[string | null, number | null]>(sql`
    SELECT group_concat(id), avg(end_offset - start_offset) FROM page_chunks
    WHERE document_id = ${documentId} AND trim(search_text) != ''`);
  const chunkIds = (idList?.split(',') ?? []).map(Number).sort((first, second) => first - second);
  return { database, documentId, chunkIds, averageLength: averageLength ?? 0 };
}

/**
 * Ranks chunks by BM25. FTS5's own `rank` takes its frequencies from the whole Library, where the
 * common words of one document can be rare, so this takes them from the document alone.
 */
export async function rankChunks(
  chunks: DocumentChunks,
  queryTerms: string[],
  limit: number,
): Promise<ChunkRanking> {
  const terms = await weighTerms(chunks, queryTerms);
  const rows = await chunks.database.values<[number]>(sql`
    WITH matches AS MATERIALIZED (
      SELECT id, weight,
        (octet_length(search_text) - octet_length(replace(search_text, term, '')))
          / octet_length(term) AS frequency,
        (end_offset - start_offset) * 1.0 / ${chunks.averageLength} AS relative_length
      FROM (${selectMatches(chunks, terms)})
    )
    SELECT id FROM matches
    GROUP BY id
    ORDER BY sum(
      weight * frequency / (frequency + ${BM25_K1} * (1 - ${BM25_B} + ${BM25_B} * relative_length))
    ) DESC, id
    LIMIT ${limit}`);
  return { chunkIds: rows.flat(), terms };
}

/** Returns the chunks' original text, in the order of `chunkIds`. */
export async function readExcerpts(database: Database, chunkIds: number[]): Promise<Excerpt[]> {
  const rows = await database.values<[number, number, number, string]>(sql`
    SELECT page_index, start_offset, end_offset, text
    FROM json_each(${JSON.stringify(chunkIds)}) AS requested
    JOIN page_chunks ON page_chunks.id = requested.value
    JOIN page_texts USING (document_id, page_index)
    ORDER BY requested.key`);
  return rows.map(([pageIndex, startOffset, endOffset, pageText]) => ({
    pageIndex,
    text: pageText.slice(startOffset, endOffset).trim(),
  }));
}

/** Returns the page that holds the excerpt's text now, which an edit may have moved or removed. */
export async function findExcerptPageIndex(
  database: Database,
  documentId: string,
  excerpt: Excerpt,
): Promise<number | undefined> {
  const rows = await database.values<[number]>(sql`
    SELECT page_index FROM page_texts
    WHERE document_id = ${documentId} AND instr(text, ${excerpt.text}) > 0
    ORDER BY abs(page_index - ${excerpt.pageIndex})
    LIMIT 1`);
  return rows.flat().at(0);
}

export async function listEmptyPageIndexes(
  database: Database,
  documentId: string,
): Promise<number[]> {
  const rows = await database.values<[number]>(sql`
    SELECT page_index FROM page_texts
    WHERE document_id = ${documentId} AND trim(text, ${' \t\n\r\u00a0\u3000'}) = ''
    ORDER BY page_index`);
  return rows.flat();
}

async function weighTerms(chunks: DocumentChunks, queryTerms: string[]): Promise<WeightedTerm[]> {
  const unweightedTerms = queryTerms.map((term) => ({ term, weight: 1 }));
  const rows = await chunks.database.values<[string, number]>(sql`
    SELECT term, count(*) FROM (${selectMatches(chunks, unweightedTerms)}) GROUP BY term`);

  const terms: WeightedTerm[] = [];
  let totalMatchCount = 0;
  for (const [term, matchCount] of sortBy(rows, [([, count]) => count])) {
    if (totalMatchCount >= MAX_SCORED_MATCH_COUNT) {
      break;
    }
    totalMatchCount += matchCount;
    const weight = Math.log(1 + (chunks.chunkIds.length - matchCount + 0.5) / (matchCount + 0.5));
    terms.push({ term, weight });
  }
  return terms;
}

/** Selects a row for each term in each chunk that holds it. A term holds no quotation mark. */
function selectMatches({ documentId, chunkIds }: DocumentChunks, terms: WeightedTerm[]): SQL {
  const columns = sql`term, weight, id, page_chunks.search_text, start_offset, end_offset`;
  // The rowid range keeps the index from visiting the rest of the Library. The trigram index
  // cannot find a shorter term, so that takes a scan of the document.
  return sql`
    WITH terms AS MATERIALIZED (
      SELECT value ->> 'term' AS term, value ->> 'weight' AS weight
      FROM json_each(${JSON.stringify(terms)})
    )
    SELECT ${columns} FROM terms
    CROSS JOIN chunk_index CROSS JOIN page_chunks ON page_chunks.id = chunk_index.rowid
    WHERE length(term) >= ${TRIGRAM_LENGTH} AND chunk_index MATCH '"' || term || '"'
      AND chunk_index.rowid
        BETWEEN CAST(${chunkIds[0]} AS INTEGER) AND CAST(${chunkIds.at(-1)} AS INTEGER)
      AND document_id = ${documentId}
    UNION ALL
    SELECT ${columns} FROM terms CROSS JOIN page_chunks
    WHERE length(term) < ${TRIGRAM_LENGTH} AND document_id = ${documentId}
      AND instr(search_text, term) > 0`;
}
