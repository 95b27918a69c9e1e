import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { compareDocuments, type Change } from '../../../core/operations/compareDocuments';
import { useRuntime } from '../../../hooks/useRuntime';
import { runOnDocuments } from '../../../use-cases/documents/runOnDocuments';
import type { Comparison } from '../../../use-cases/tools/compareTool';

/** Loads one page at a time, because two unrelated documents have tens of thousands of changes. */
export function usePageChanges(
  { original, revised }: Comparison,
  pageIndex: number,
): UseQueryResult<Change[]> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [original.id, original.revisionId, 'pageChanges', revised.revisionId, pageIndex],
    queryFn: async () => {
      const { result } = await runOnDocuments(runtime, compareDocuments, {
        documents: [original, revised],
        options: { pageIndexes: [pageIndex], includesChanges: true },
      });
      return result.pages[0].changes;
    },
  });
}
