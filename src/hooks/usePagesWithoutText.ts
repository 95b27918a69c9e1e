import type { UseQueryResult } from '@tanstack/react-query';

import type { Document } from '../core/entities/Document';
import { listPagesWithoutText } from '../use-cases/ai/documentText';
import { useStoredData } from './useStoredData';

/** Loads the indexes of the pages that have no text. */
export function usePagesWithoutText(document: Document): UseQueryResult<number[]> {
  return useStoredData(document, ['pagesWithoutText'], (runtime) =>
    listPagesWithoutText(runtime, document.id),
  );
}
