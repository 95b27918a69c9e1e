import { xor } from 'es-toolkit';
import { router, useFocusEffect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Files from 'lucide-react-native/icons/files';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Images from 'lucide-react-native/icons/images';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { useDocumentMessages } from '../../components/documents/useDocumentMessages';
import { useImportFiles } from '../../components/documents/useImportFiles';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useDialogs } from '../../components/sheets/useDialogs';
import { filterDocuments, sortDocuments } from '../../core/library/libraryFilter';
import { useDocumentsById } from '../../hooks/useDocuments';
import { useFolders } from '../../hooks/useFolders';
import { useSettings } from '../../hooks/useSettings';
import { SPACING } from '../../theme/tokens';
import { ActivityPill } from './components/ActivityPill';
import { BackupReminder } from './components/BackupReminder';
import { DocumentList } from './components/DocumentList';
import { LibraryFilters } from './components/LibraryFilters';
import { OcrFailureNotice } from './components/OcrStatus';
import { SearchResults } from './components/SearchResults';
import { SelectionHeader, SelectionToolbar } from './components/SelectionBars';
import { useFolderActions } from './data/useFolderActions';
import { useLibraryDocuments } from './data/useLibraryDocuments';
import { useLibraryFilter } from './data/useLibraryFilter';
import { useLibraryMessages } from './useLibraryMessages';

export function LibraryScreen(): ReactElement {
  const t = useLibraryMessages();
  const documentMessages = useDocumentMessages();
  const dialogs = useDialogs();
  const importFiles = useImportFiles();
  const { addFolder } = useFolderActions();
  const [filter, setFilter] = useLibraryFilter();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const allDocuments = useLibraryDocuments();
  const isLibraryEmpty = useFolders().length === 0 && allDocuments.length === 0;
  const { librarySortKey } = useSettings();
  const sortedDocuments = useMemo(
    () => sortDocuments(allDocuments, librarySortKey),
    [allDocuments, librarySortKey],
  );
  const documents = filterDocuments(sortedDocuments, filter);
  const selectedDocuments = useDocumentsById(selectedIds);
  const isSelecting = selectedDocuments.length > 0;
  // A tool that opens takes the selection with it.
  useFocusEffect(useCallback(() => () => setSelectedIds([]), []));

  const importItems = [
    {
      icon: Import,
      label: documentMessages('importFromFiles'),
      onPress: () => importFiles.mutate({ folderId: filter.folderId }),
    },
    {
      icon: Images,
      label: t('importFromPhotos'),
      onPress: () =>
        router.push({
          pathname: '/tools/image-to-pdf',
          params: { start: 'picker', folderId: filter.folderId },
        }),
    },
  ];
  const scanItem = { icon: ScanLine, label: t('scan'), onPress: () => router.navigate('/scan') };
  const folderItem = { icon: FolderPlus, label: documentMessages('newFolder'), onPress: addFolder };
  const showImportMenu = (): void =>
    dialogs.showMenu({ title: t('import'), groups: [importItems] });
  const showAddMenu = (): void =>
    dialogs.showMenu({ title: t('add'), groups: [[scanItem, ...importItems], [folderItem]] });

  function renderContent(): ReactElement {
    if (isLibraryEmpty) {
      return (
        <EmptyState icon={Files} title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button {...scanItem} />
          <Button variant="outlined" icon={Import} label={t('import')} onPress={showImportMenu} />
        </EmptyState>
      );
    }
    if (query.trim() !== '') {
      return <SearchResults query={query} filter={filter} onClearFilter={() => setFilter({})} />;
    }
    return (
      <DocumentList
        documents={documents}
        selectedIds={isSelecting ? selectedIds : undefined}
        header={
          <>
            <BackupReminder />
            <OcrFailureNotice documents={documents} />
            <LibraryFilters filter={filter} onChange={setFilter} />
          </>
        }
        onToggle={(documentId) => setSelectedIds((current) => xor(current, [documentId]))}
      />
    );
  }

  return (
    <Screen>
      <Tabs.Screen options={{ tabBarStyle: { display: isSelecting ? 'none' : 'flex' } }} />
      {isSelecting ? (
        <SelectionHeader
          selectedCount={selectedDocuments.length}
          onSelectAll={() => setSelectedIds(documents.map(({ id }) => id))}
          onClear={() => setSelectedIds([])}
        />
      ) : (
        <TabHeader
          title={t('tabTitle')}
          actions={
            <IconButton variant="filled" icon={Plus} label={t('add')} onPress={showAddMenu} />
          }
        />
      )}
      {!isLibraryEmpty && (
        <View style={styles.search}>
          <SearchField label={t('search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      <View style={styles.content}>
        {renderContent()}
        <ActivityPill isImporting={importFiles.isPending} />
      </View>
      {isSelecting && (
        <SelectionToolbar documents={selectedDocuments} onDone={() => setSelectedIds([])} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  content: { flex: 1 },
});
