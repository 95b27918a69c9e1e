import type { UseMutationResult } from '@tanstack/react-query';

import type { Document } from '../../core/entities/Document';
import type { FlattenScope } from '../../core/operations/flattenDocument';
import { useAction } from '../../hooks/useAction';
import { shareDocuments } from '../../use-cases/sharing/shareDocuments';

export function useShareDocuments(
  scope?: FlattenScope,
): UseMutationResult<void, Error, Document[]> {
  return useAction((runtime, documents: Document[]) => shareDocuments(runtime, documents, scope));
}
