import { xor } from 'es-toolkit';
import { useFocusEffect, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Files from 'lucide-react-native/icons/files';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/SearchField';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { filterDocuments, sortDocuments } from '../../core/library/libraryFilter';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDocumentsById } from '../../hooks/useDocuments';
import { useFolders } from '../../hooks/useFolders';
import { useSettings } from '../../hooks/useSettings';
import { MaxFontScaleContext } from '../../theme/MaxFontScaleContext';
import { SPACING } from '../../theme/tokens';
import { useWindowClass } from '../../theme/useWindowClass';
import { ActivityPill } from './components/ActivityPill';
import { BackupReminder } from './components/BackupReminder';
import { DocumentList } from './components/DocumentList';
import { FilterRows, FilterSidebar, SIDEBAR_WIDTH } from './components/LibraryFilters';
import { ListHeading } from './components/ListHeading';
import { OcrFailureNotice } from './components/OcrStatus';
import { SearchResults } from './components/SearchResults';
import { SelectionHeader, SelectionToolbar } from './components/SelectionBars';
import { useAddActions } from './data/useAddActions';
import { useLibraryDocuments } from './data/useLibraryDocuments';
import { useLibraryFilter } from './data/useLibraryFilter';
import { useLibraryMessages } from './useLibraryMessages';

/** Above this, the filters push every document off a small phone's screen. */
const MAX_LIST_HEADER_FONT_SCALE = 1.4;

export function LibraryScreen(): ReactElement {
  const t = useLibraryMessages();
  const { isTablet, hasLargeText } = useWindowClass();
  const windowWidth = useWindowDimensions().width;
  const [filter, setFilter] = useLibraryFilter();
  const { isImporting, openScanner, showImportMenu, showAddMenu } = useAddActions(filter.folderId);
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
  const toggleDocument = useCallback(
    (documentId: string) => setSelectedIds((current) => xor(current, [documentId])),
    [],
  );
  // A tool that opens takes the selection with it.
  useFocusEffect(useCallback(() => () => setSelectedIds([]), []));

  const isSearching = query.trim() !== '';
  const isFiltered = filter.folderId !== undefined || filter.tag !== undefined;
  function leaveCurrentMode(): void {
    if (isSelecting) {
      setSelectedIds([]);
    } else if (isSearching) {
      setQuery('');
    } else {
      setFilter({});
    }
  }
  useAndroidBack(leaveCurrentMode, useIsFocused() && (isSelecting || isSearching || isFiltered));

  const hasSidebar = isTablet && !hasLargeText && !isLibraryEmpty;
  const addButtons = (
    <>
      <Button icon={ScanLine} label={t('scan')} onPress={openScanner} />
      <Button variant="outlined" icon={Import} label={t('import')} onPress={showImportMenu} />
    </>
  );

  function renderContent(): ReactElement {
    if (isLibraryEmpty) {
      return (
        <EmptyState icon={Files} title={t('emptyTitle')} message={t('emptyMessage')}>
          {addButtons}
        </EmptyState>
      );
    }
    if (isSearching) {
      return (
        <SearchResults
          query={query}
          filter={filter}
          onClearFilter={isFiltered ? () => setFilter({}) : undefined}
        />
      );
    }
    return (
      <DocumentList
        documents={documents}
        width={windowWidth - (hasSidebar ? SIDEBAR_WIDTH : 0)}
        selectedIds={isSelecting ? selectedIds : undefined}
        header={
          <MaxFontScaleContext value={MAX_LIST_HEADER_FONT_SCALE}>
            <BackupReminder />
            <OcrFailureNotice documents={documents} />
            {!hasSidebar && <FilterRows filter={filter} onChange={setFilter} />}
            <ListHeading folderId={filter.folderId} />
          </MaxFontScaleContext>
        }
        emptyState={
          <EmptyState
            icon={FolderOpen}
            title={t('emptyFilterTitle')}
            message={t('emptyFilterMessage')}
          >
            {addButtons}
          </EmptyState>
        }
        onToggle={toggleDocument}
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
      <View style={styles.panes}>
        {hasSidebar && <FilterSidebar filter={filter} onChange={setFilter} />}
        <View style={styles.content}>
          {!isLibraryEmpty && (
            <View style={styles.search}>
              <SearchField label={t('search')} value={query} onChangeText={setQuery} />
            </View>
          )}
          {renderContent()}
          <ActivityPill isImporting={isImporting} />
        </View>
      </View>
      {isSelecting && (
        <SelectionToolbar documents={selectedDocuments} onDone={() => setSelectedIds([])} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  panes: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
