import type { UseMutationResult } from '@tanstack/react-query';

import type { Document } from '../../core/entities/Document';
import type { FlattenScope } from '../../core/operations/flattenDocument';
import { useAction } from '../../hooks/useAction';
import { shareDocuments } from '../../use-cases/sharing/shareDocuments';
import { showToast } from '../Toasts';
import { useDocumentMessages } from './useDocumentMessages';

export function useShareDocuments(
  scope?: FlattenScope,
): UseMutationResult<void, Error, Document[]> {
  const t = useDocumentMessages();
  return useAction((runtime, documents: Document[]) => {
    const hasSignatures = runtime.storage.signatures.listRecords().length > 0;
    const isLocked = documents.some((document) => runtime.passwords.isLocked(document));
    if (scope !== 'all' && hasSignatures && isLocked) {
      showToast(t('sharedLocked'), 'info');
    }
    return shareDocuments(runtime, documents, scope);
  });
}
