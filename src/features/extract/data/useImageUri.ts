import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Document } from '../../../core/entities/Document';
import { renderEmbeddedImage } from '../../../core/operations/renderEmbeddedImage';
import { useRuntime } from '../../../hooks/useRuntime';
import { runOnDocuments } from '../../../use-cases/documents/runOnDocuments';

const UNUSED_IMAGE_LIFETIME_MS = 20_000;

/** Decodes an image to a `data:` URI. The request is dropped if it scrolls away before its turn. */
export function useImageUri(
  document: Document,
  imageIndex: number,
  maxSizePx: number,
): UseQueryResult<string> {
  const runtime = useRuntime();
  const options = { imageIndex, maxSizePx };
  return useQuery({
    queryKey: [document.id, document.revisionId, renderEmbeddedImage.name, options],
    async queryFn({ signal }) {
      const request = { documents: [document], options, signal };
      const { outputFiles } = await runOnDocuments(runtime, renderEmbeddedImage, request);
      return outputFiles[0].uri;
    },
    gcTime: UNUSED_IMAGE_LIFETIME_MS,
  });
}
