import type { UseMutationResult } from '@tanstack/react-query';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';

import type { Document } from '../../core/entities/Document';
import { useAction } from '../../hooks/useAction';
import { useFolders } from '../../hooks/useFolders';
import { createFolder, moveDocuments } from '../../use-cases/folders';
import { useDialogs } from '../sheets/useDialogs';
import { useDocumentMessages } from './useDocumentMessages';
import { usePromptFolderName } from './usePromptFolderName';

/** Asks for a folder and moves documents there. The result is whether they were moved. */
export function useMoveDocuments(): UseMutationResult<boolean, Error, Document[]> {
  const t = useDocumentMessages();
  const dialogs = useDialogs();
  const folders = useFolders();
  const promptFolderName = usePromptFolderName();

  return useAction(async ({ storage, services }, documents: Document[]) => {
    const newFolderId = services.createId();
    const folderId = await dialogs.selectOption<string | null>({
      title: t('moveTo'),
      value: documents.length === 1 ? documents[0].folderId : undefined,
      options: [
        { value: null, label: t('noFolder'), icon: FolderMinus },
        ...folders.map(({ id, name }) => ({ value: id, label: name, icon: FolderIcon })),
        { value: newFolderId, label: t('newFolder'), icon: FolderPlus },
      ],
    });
    if (folderId === undefined) {
      return false;
    }
    if (folderId === newFolderId) {
      const name = await promptFolderName();
      if (name === undefined) {
        return false;
      }
      await createFolder(storage, newFolderId, name);
    }
    await moveDocuments(
      storage,
      documents.map(({ id }) => id),
      folderId,
    );
    return true;
  });
}
