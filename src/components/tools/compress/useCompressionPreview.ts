import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Document } from '../../../core/entities/Document';
import type { ImageQuality } from '../../../core/images/compressionLevels';
import type { CompressionSizes } from '../../../core/operations/compressDocument';
import { previewCompression } from '../../../core/operations/previewCompression';
import { useRuntime } from '../../../hooks/useRuntime';
import { runOnDocuments } from '../../../use-cases/documents/runOnDocuments';

interface CompressionPreviewState {
  sizes: UseQueryResult<CompressionSizes>;
  /** Of `sizes`, between 0 and 1. */
  progress: number;
  pageUris: UseQueryResult<{ before: string; after: string }>;
}

export function useCompressionPreview(
  document: Document,
  imageQuality: ImageQuality,
  pageIndex: number,
): CompressionPreviewState {
  const runtime = useRuntime();
  const [progress, setProgress] = useState(0);
  const documents = [document];
  const queryKey = [document.id, document.revisionId, previewCompression.name, imageQuality];

  const sizes = useQuery({
    queryKey,
    async queryFn({ signal }) {
      const request = { documents, options: { imageQuality }, signal, onProgress: setProgress };
      const response = runOnDocuments(runtime, previewCompression, request);
      return (await response.finally(() => setProgress(0))).result;
    },
  });
  const pageUris = useQuery({
    queryKey: [...queryKey, pageIndex],
    enabled: sizes.isSuccess,
    // Without a signal: cancelling ends the Worker, which holds the compressed document.
    async queryFn() {
      const request = { documents, options: { imageQuality, pageIndex } };
      const [before, after] = (await runOnDocuments(runtime, previewCompression, request))
        .outputFiles;
      return { before: before.uri, after: after.uri };
    },
  });
  return { sizes, progress, pageUris };
}
