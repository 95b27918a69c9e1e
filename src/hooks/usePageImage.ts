import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Document } from '../core/entities/Document';
import {
  renderPageImage,
  type PageImage,
  type PageImageRequest,
} from '../use-cases/documents/renderPageImage';
import { useIsLocked } from './useDocuments';
import { useRuntime } from './useRuntime';

const UNUSED_IMAGE_LIFETIME_MS = 20_000;

/** Renders a page. The request is dropped if the component unmounts before its turn. */
export function usePageImage(
  document: Document,
  request: PageImageRequest,
): UseQueryResult<PageImage> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: [document.id, document.revisionId, 'pageImage', request],
    queryFn: ({ signal }) => renderPageImage(runtime, document, request, signal),
    enabled: !useIsLocked(document),
    gcTime: UNUSED_IMAGE_LIFETIME_MS,
  });
}
