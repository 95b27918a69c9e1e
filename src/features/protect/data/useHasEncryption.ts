import { skipToken, useQuery } from '@tanstack/react-query';

import type { Document } from '../../../core/entities/Document';
import { inspectDocument } from '../../../core/operations/inspectDocument';
import { useRuntime } from '../../../hooks/useRuntime';
import { runOnDocuments } from '../../../use-cases/documents/runOnDocuments';

/** Also true for a document that opens without a password but has restrictions. */
export function useHasEncryption(document: Document | undefined): boolean {
  const runtime = useRuntime();
  const { data } = useQuery({
    queryKey: [document?.id, document?.revisionId, inspectDocument.name, {}],
    queryFn:
      document && !document.encrypted
        ? ({ signal }) =>
            runOnDocuments(runtime, inspectDocument, { documents: [document], options: {}, signal })
        : skipToken,
  });
  return data?.result.hasEncryption ?? document?.encrypted ?? false;
}
