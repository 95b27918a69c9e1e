import { isEqual } from 'es-toolkit';

import type { Document } from '../../core/entities/Document';
import {
  findClosestWord,
  isCorrectableTerm,
  listCorrectionSteps,
  trimPunctuation,
} from '../../core/search/typoCorrection';
import type { Database } from '../../storage/database/openDatabase';
import {
  findPages,
  sampleChunks,
  type ChunkQuery,
  type PageQuery,
} from '../../storage/database/searchQueries';
import type { DocumentRuntime } from '../Runtime';

/** How many pages a result list loads at first. */
export const PAGE_MATCH_LIMIT = 25;

export interface PageMatch {
  document: Document;
  pageIndex: number;
  text: string;
}

export interface PageSearchResult {
  matches: PageMatch[];
  /** The terms that matched: the query's, or their corrections. */
  terms: string[];
  isCorrected: boolean;
}

/** Finds the pages that hold every term. When there are none, it corrects misspelled terms. */
export async function searchPages(
  runtime: DocumentRuntime,
  query: PageQuery,
): Promise<PageSearchResult> {
  const exactResult = {
    matches: query.terms.length > 0 ? await findMatches(runtime, query) : [],
    terms: query.terms,
    isCorrected: false,
  };
  if (exactResult.matches.length > 0) {
    return exactResult;
  }
  const terms = await Promise.all(
    query.terms.map((term) => correctTerm(runtime, trimPunctuation(term), query.documentIds)),
  );
  if (isEqual(terms, query.terms)) {
    return exactResult;
  }
  const matches = await findMatches(runtime, { ...query, terms });
  return matches.length > 0 ? { matches, terms, isCorrected: true } : exactResult;
}

async function findMatches(runtime: DocumentRuntime, query: PageQuery): Promise<PageMatch[]> {
  const { documents } = runtime.storage;
  const rows = await queryDatabases(runtime, (database) => findPages(database, query));
  return rows.flatMap(({ documentId, revisionId, pageIndex, text }) => {
    const document = documents.findDocument(documentId);
    // Until a changed document is indexed again, its rows describe other pages.
    return document?.revisionId === revisionId ? [{ document, pageIndex, text }] : [];
  });
}

async function correctTerm(
  runtime: DocumentRuntime,
  term: string,
  documentIds: string[] | undefined,
): Promise<string> {
  if (!isCorrectableTerm(term)) {
    return term;
  }
  const findTexts = (query: ChunkQuery): Promise<string[]> =>
    queryDatabases(runtime, (database) => sampleChunks(database, { ...query, documentIds }));
  // Punctuation or another term can be the reason that no page matched.
  if ((await findTexts({ alternatives: [[term]], isRanked: false })).length > 0) {
    return term;
  }
  for (const { maxErrorRatio, ...query } of listCorrectionSteps(term)) {
    const word = findClosestWord(term, await findTexts(query), maxErrorRatio);
    if (word) {
      return word;
    }
  }
  return term;
}

async function queryDatabases<Row>(
  { storage, passwords }: DocumentRuntime,
  runQuery: (database: Database) => Promise<Row[]>,
): Promise<Row[]> {
  const { persistent, inMemory } = storage.databases;
  const hasUnlockedDocuments = passwords.passwordsByDocumentId.getValue().size > 0;
  const databases = hasUnlockedDocuments ? [inMemory, persistent] : [persistent];
  return (await Promise.all(databases.map(runQuery))).flat();
}
