import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';

import type { Operation } from '../core/engine/defineOperation';
import type { Document } from '../core/entities/Document';
import type { EngineResponse } from '../engine-client/EngineClient';
import { runOnDocuments } from '../use-cases/documents/runOnDocuments';
import { useRuntime } from './useRuntime';

/**
 * Runs a read-only engine operation on a document. Output files are `data:` URIs. While the
 * options or the revision change, the document's previous response stays, so that an editor below
 * this hook keeps its state when OCR finishes.
 */
export function useDocumentQuery<OptionsSchema extends z.ZodType, ResultSchema extends z.ZodType>(
  operation: Operation<OptionsSchema, ResultSchema>,
  document: Document,
  options: z.input<OptionsSchema>,
): UseQueryResult<EngineResponse<z.output<ResultSchema>>> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [document.id, document.revisionId, operation.name, options],
    queryFn: ({ signal }) =>
      runOnDocuments(runtime, operation, { documents: [document], options, signal }),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[0] === document.id ? previousData : undefined,
  });
}
