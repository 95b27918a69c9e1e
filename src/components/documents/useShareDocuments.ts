import type { UseMutationResult } from '@tanstack/react-query';

import type { Document } from '../../core/entities/Document';
import { useAction } from '../../hooks/useAction';
import { shareDocuments } from '../../use-cases/sharing/shareDocuments';

export function useShareDocuments(): UseMutationResult<void, Error, Document[]> {
  return useAction(shareDocuments);
}
