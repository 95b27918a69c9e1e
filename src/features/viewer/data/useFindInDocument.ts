import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Document } from '../../../core/entities/Document';
import { parseSearchTerms } from '../../../core/search/parseSearchTerms';
import { useRuntime } from '../../../hooks/useRuntime';
import {
  PAGE_MATCH_LIMIT,
  searchPages,
  type PageSearchResult,
} from '../../../use-cases/search/searchPages';

/** A query and the page of its current match. */
export interface FindPosition {
  query: string;
  pageIndex: number;
}

interface DocumentSearch {
  search: UseQueryResult<PageSearchResult>;
  hasMoreMatches: boolean;
  loadMoreMatches: () => void;
}

/** Finds the pages that match `query`, in page order. */
export function useFindInDocument(document: Document, query: string): DocumentSearch {
  const runtime = useRuntime();
  const [limit, setLimit] = useState(PAGE_MATCH_LIMIT);
  const terms = parseSearchTerms(query);
  const search = useQuery({
    queryKey: [document.id, document.revisionId, 'find', terms, limit],
    queryFn: async () => {
      await runtime.indexer.waitUntilIndexed(document.id);
      return searchPages(runtime, { terms, documentIds: [document.id], order: 'pageIndex', limit });
    },
    placeholderData: keepPreviousData,
  });
  const hasMoreMatches = (search.data?.matches.length ?? 0) >= limit;
  return {
    search,
    hasMoreMatches,
    loadMoreMatches: () => setLimit(hasMoreMatches ? limit * 2 : limit),
  };
}
