import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { usePromptFolderName } from '../../../components/documents/usePromptFolderName';
import { useDialogs } from '../../../components/sheets/useDialogs';
import type { Folder } from '../../../core/entities/Folder';
import { useAction } from '../../../hooks/useAction';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { createFolder, deleteFolder, saveFolder } from '../../../use-cases/folders';
import { useLibraryMessages } from '../useLibraryMessages';

interface FolderActions {
  addFolder: () => void;
  showFolderMenu: (folder: Folder) => void;
}

export function useFolderActions(): FolderActions {
  const t = useLibraryMessages();
  const common = useCommonMessages();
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
    const isConfirmed = await dialogs.confirm({
      title: t('deleteFolderTitle', { name }),
      description: t('deleteFolderDescription'),
      confirmLabel: common('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteFolder(storage, id);
    }
  });

  return {
    addFolder: () => creation.mutate(),
    showFolderMenu: (folder) =>
      dialogs.showMenu({
        title: folder.name,
        groups: [
          [
            { icon: Pencil, label: common('rename'), onPress: () => renaming.mutate(folder) },
            {
              icon: Trash,
              label: common('delete'),
              isDestructive: true,
              onPress: () => deletion.mutate(folder),
            },
          ],
        ],
      }),
  };
}
