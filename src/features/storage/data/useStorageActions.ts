import { useQueryClient } from '@tanstack/react-query';

import { useDialogs } from '../../../components/sheets/useDialogs';
import { showToast } from '../../../components/Toasts';
import { useAction } from '../../../hooks/useAction';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import type { Runtime } from '../../../use-cases/Runtime';
import { deleteAllData } from '../../../use-cases/storage-management/deleteAllData';
import {
  clearCaches,
  deleteEarlierRevisions,
} from '../../../use-cases/storage-management/freeStorage';
import { useStorageMessages } from '../useStorageMessages';

export const STORAGE_USAGE_QUERY_KEY = ['storageUsage'];

interface Deletion {
  deleteData: (runtime: Runtime) => Promise<void>;
  successMessage: string;
}

interface StorageActions {
  isBusy: boolean;
  clearCaches: () => void;
  confirmRevisionDeletion: () => Promise<void>;
  confirmFullDeletion: () => Promise<void>;
}

export function useStorageActions(): StorageActions {
  const t = useStorageMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  const queryClient = useQueryClient();
  const deletion = useAction(async (runtime, { deleteData, successMessage }: Deletion) => {
    try {
      await deleteData(runtime);
      showToast(successMessage);
    } finally {
      await queryClient.invalidateQueries({ queryKey: STORAGE_USAGE_QUERY_KEY });
      // The Library stays mounted, and the files of its covers may be gone.
      void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey.includes('cover') });
    }
  });

  return {
    isBusy: deletion.isPending,
    clearCaches: () =>
      deletion.mutate({ deleteData: clearCaches, successMessage: t('cachesCleared') }),

    async confirmRevisionDeletion() {
      const isConfirmed = await dialogs.confirm({
        title: t('deleteVersionsTitle'),
        description: t('deleteVersionsWarning'),
        confirmLabel: common('delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deletion.mutate({
          deleteData: deleteEarlierRevisions,
          successMessage: t('versionsDeleted'),
        });
      }
    },

    async confirmFullDeletion() {
      const isConfirmed = await dialogs.confirm({
        title: t('deleteAllTitle'),
        description: t('deleteAllWarning'),
        confirmLabel: t('deleteAllConfirm'),
        isDestructive: true,
      });
      if (isConfirmed) {
        deletion.mutate({ deleteData: deleteAllData, successMessage: t('allDeleted') });
      }
    },
  };
}
