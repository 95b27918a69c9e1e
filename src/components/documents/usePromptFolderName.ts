import { MAX_FOLDER_NAME_LENGTH, type Folder } from '../../core/entities/Folder';
import { useFolders } from '../../hooks/useFolders';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useDialogs } from '../sheets/useDialogs';
import { useDocumentMessages } from './useDocumentMessages';

/** Returns the function that asks for the name of a new folder, or a new name for `folder`. */
export function usePromptFolderName(): (folder?: Folder) => Promise<string | undefined> {
  const t = useDocumentMessages();
  const common = useCommonMessages();
  const dialogs = useDialogs();
  const folders = useFolders();
  return (folder) => {
    const usedNames = folders
      .filter(({ id }) => id !== folder?.id)
      .map(({ name }) => name.toLowerCase());
    return dialogs.promptText({
      title: folder ? common('rename') : t('newFolder'),
      label: t('folderName'),
      submitLabel: folder ? common('save') : t('create'),
      initialValue: folder?.name,
      maxLength: MAX_FOLDER_NAME_LENGTH,
      findError: (name) => (usedNames.includes(name.toLowerCase()) ? t('folderExists') : undefined),
    });
  };
}
