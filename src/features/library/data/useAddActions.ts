import { router } from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Images from 'lucide-react-native/icons/images';
import Import from 'lucide-react-native/icons/import';
import ScanLine from 'lucide-react-native/icons/scan-line';

import { useDocumentMessages } from '../../../components/documents/useDocumentMessages';
import { useImportFiles } from '../../../components/documents/useImportFiles';
import { useDialogs } from '../../../components/sheets/useDialogs';
import { useAction } from '../../../hooks/useAction';
import { useLibraryMessages } from '../useLibraryMessages';
import { useFolderActions } from './useFolderActions';

interface AddActions {
  isImporting: boolean;
  openScanner: () => void;
  showImportMenu: () => void;
  showAddMenu: () => void;
}

/** The ways to add to the Library. New documents go into the folder with `folderId`. */
export function useAddActions(folderId: string | undefined): AddActions {
  const t = useLibraryMessages();
  const documentMessages = useDocumentMessages();
  const dialogs = useDialogs();
  const importFiles = useImportFiles();
  const { addFolder } = useFolderActions();
  const setScanFolder = useAction(async ({ storage: { scanDraft } }) => {
    // A scan in progress keeps its folder.
    if (scanDraft.draft.getValue().pages.length === 0) {
      await scanDraft.updateDetails({ folderId: folderId ?? null });
    }
  });

  function openScanner(): void {
    setScanFolder.mutate();
    router.navigate('/scan');
  }

  const scanItem = { icon: ScanLine, label: t('scan'), onPress: openScanner };
  const folderItem = { icon: FolderPlus, label: documentMessages('newFolder'), onPress: addFolder };
  const importItems = [
    {
      icon: Import,
      label: documentMessages('importFromFiles'),
      onPress: () => importFiles.mutate({ folderId }),
    },
    {
      icon: Images,
      label: t('importFromPhotos'),
      onPress: () =>
        router.push({ pathname: '/tools/image-to-pdf', params: { start: 'picker', folderId } }),
    },
  ];

  return {
    isImporting: importFiles.isPending,
    openScanner,
    showImportMenu: () => dialogs.showMenu({ title: t('import'), groups: [importItems] }),
    showAddMenu: () =>
      dialogs.showMenu({ title: t('add'), groups: [[scanItem, ...importItems], [folderItem]] }),
  };
}
