import type { Document } from '../../core/entities/Document';
import { filterDocuments, type LibraryFilter } from '../../core/library/libraryFilter';
import { parseSearchTerms } from '../../core/search/parseSearchTerms';
import { rankDocuments } from '../../core/search/rankDocuments';
import type { DocumentRuntime } from '../Runtime';
import { PAGE_MATCH_LIMIT, searchPages, type PageSearchResult } from './searchPages';

export interface LibrarySearchResult {
  /** The documents whose title or tags match, best first. */
  titleMatches: Document[];
  pages: PageSearchResult;
}

export async function searchLibrary(
  runtime: DocumentRuntime,
  query: string,
  { filter = {}, limit = PAGE_MATCH_LIMIT }: { filter?: LibraryFilter; limit?: number } = {},
): Promise<LibrarySearchResult> {
  const terms = parseSearchTerms(query);
  const allDocuments = runtime.storage.documents.listDocuments();
  const documents = filterDocuments(allDocuments, filter);
  const documentIds =
    documents.length < allDocuments.length ? documents.map(({ id }) => id) : undefined;
  return {
    titleMatches: terms.length > 0 ? rankDocuments(documents, terms) : [],
    pages: await searchPages(runtime, { terms, documentIds, order: 'relevance', limit }),
  };
}
