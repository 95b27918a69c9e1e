import type { UseMutationResult } from '@tanstack/react-query';

import type { Document } from '../../core/entities/Document';
import { useAction } from '../../hooks/useAction';
import { deleteDocuments } from '../../use-cases/documents/deleteDocuments';
import { useDialogs } from '../sheets/useDialogs';
import { useDocumentMessages } from './useDocumentMessages';

/** Deletes documents after a confirmation. `onConfirm` runs before they disappear. */
export function useDeleteDocuments(
  onConfirm?: () => void,
): UseMutationResult<void, Error, Document[]> {
  const t = useDocumentMessages();
  const dialogs = useDialogs();
  return useAction(async (runtime, documents: Document[]) => {
    const isConfirmed = await dialogs.confirmDeletion({
      title: t('deleteTitle', { count: documents.length, title: documents[0].title }),
      description: t('deleteDescription'),
    });
    if (isConfirmed) {
      onConfirm?.();
      await deleteDocuments(
        runtime,
        documents.map(({ id }) => id),
      );
    }
  });
}
