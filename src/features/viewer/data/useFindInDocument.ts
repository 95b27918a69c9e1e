import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Document } from '../../../core/entities/Document';
import { parseSearchTerms } from '../../../core/search/parseSearchTerms';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRuntime } from '../../../hooks/useRuntime';
import { searchPages, type PageSearchResult } from '../../../use-cases/search/searchPages';

const TYPING_DELAY_MS = 120;

export function useFindInDocument(
  document: Document,
  text: string,
  limit: number,
): UseQueryResult<PageSearchResult> {
  const runtime = useRuntime();
  const terms = parseSearchTerms(useDebouncedValue(text, TYPING_DELAY_MS));
  return useQuery({
    queryKey: [document.id, document.revisionId, 'find', terms, limit],
    queryFn: async () => {
      await runtime.indexer.waitUntilIndexed(document.id);
      return searchPages(runtime, { terms, documentIds: [document.id], order: 'pageIndex', limit });
    },
    placeholderData: keepPreviousData,
  });
}
