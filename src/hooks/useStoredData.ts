import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Document } from '../core/entities/Document';
import type { Runtime } from '../use-cases/Runtime';
import { useRuntime } from './useRuntime';

/**
 * Reads a document's rows from the database for as long as a screen shows them. A new revision
 * reads them again, and the previous data stays meanwhile so that the screen keeps its state.
 */
export function useStoredData<Data>(
  document: Document,
  queryKey: string[],
  loadData: (runtime: Runtime) => Promise<Data>,
): UseQueryResult<Data> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [document.id, document.revisionId, ...queryKey],
    queryFn: () => loadData(runtime),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
