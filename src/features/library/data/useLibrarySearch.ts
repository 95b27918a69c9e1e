import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { LibraryFilter } from '../../../core/library/libraryFilter';
import { TYPING_DELAY_MS, useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useObservable } from '../../../hooks/useObservable';
import { useRuntime } from '../../../hooks/useRuntime';
import { searchLibrary, type LibrarySearchResult } from '../../../use-cases/search/searchLibrary';

/** Searches again whenever a document changes or more text is indexed. */
export function useLibrarySearch(
  text: string,
  filter: LibraryFilter,
  limit: number,
): UseQueryResult<LibrarySearchResult> {
  const runtime = useRuntime();
  const query = useDebouncedValue(text, TYPING_DELAY_MS);
  const indexVersion = useObservable(runtime.indexer.indexVersion);
  const search = useQuery({
    queryKey: ['librarySearch', query, filter, limit, indexVersion],
    queryFn: () => searchLibrary(runtime, query, { filter, limit }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const { refetch } = search;
  useEffect(
    () => runtime.storage.documents.records.subscribe(() => void refetch()),
    [runtime, refetch],
  );
  return search;
}
