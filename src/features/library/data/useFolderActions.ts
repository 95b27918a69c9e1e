import { usePromptFolderName } from '../../../components/documents/usePromptFolderName';
import { useDialogs } from '../../../components/sheets/useDialogs';
import { useItemMenu } from '../../../components/sheets/useItemMenu';
import type { Folder } from '../../../core/entities/Folder';
import { useAction } from '../../../hooks/useAction';
import { createFolder, deleteFolder, saveFolder } from '../../../use-cases/folders';
import { useLibraryMessages } from '../useLibraryMessages';

interface FolderActions {
  addFolder: () => void;
  showFolderMenu: (folder: Folder) => void;
}

export function useFolderActions(): FolderActions {
  const t = useLibraryMessages();
  const dialogs = useDialogs();
  const promptFolderName = usePromptFolderName();

  const creation = useAction(async ({ storage, services }) => {
    const name = await promptFolderName();
    if (name !== undefined) {
      await createFolder(storage, services.createId(), name);
    }
  });

  const renaming = useAction(async ({ storage }, folder: Folder) => {
    const name = await promptFolderName(folder);
    if (name !== undefined) {
      await saveFolder(storage, { ...folder, name });
    }
  });

  const deletion = useAction(async ({ storage }, { id, name }: Folder) => {
    const isConfirmed = await dialogs.confirmDeletion({
      title: t('deleteFolderTitle', { name }),
      description: t('deleteFolderDescription'),
    });
    if (isConfirmed) {
      await deleteFolder(storage, id);
    }
  });

  const showFolderMenu = useItemMenu({ onRename: renaming.mutate, onDelete: deletion.mutate });
  return { addFolder: () => creation.mutate(), showFolderMenu };
}
