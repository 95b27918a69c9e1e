import { countBy } from 'es-toolkit';
import Files from 'lucide-react-native/icons/files';
import FolderIcon from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { useDocumentMessages } from '../../../components/documents/useDocumentMessages';
import { listTags, type LibraryFilter } from '../../../core/library/libraryFilter';
import { useFolders } from '../../../hooks/useFolders';
import { SPACING } from '../../../theme/tokens';
import { useFolderActions } from '../data/useFolderActions';
import { useLibraryDocuments } from '../data/useLibraryDocuments';
import { useLibraryMessages } from '../useLibraryMessages';
import { FolderCard, MAX_FOLDER_CARD_WIDTH } from './FolderCard';

export const SIDEBAR_WIDTH = SPACING.md + MAX_FOLDER_CARD_WIDTH;

interface LibraryFiltersProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

/** The folders and the tags as two rows that scroll sideways. */
export function FilterRows(props: LibraryFiltersProps): ReactElement {
  const hasFolders = useFolders().length > 0;
  return (
    <View style={styles.rows}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {hasFolders && <FolderCards {...props} />}
      </ScrollView>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        <TagChips {...props} />
      </ScrollView>
    </View>
  );
}

/** The folders and the tags beside the documents. */
export function FilterSidebar(props: LibraryFiltersProps): ReactElement {
  const documentMessages = useDocumentMessages();
  const { addFolder } = useFolderActions();
  return (
    <ScrollView style={styles.sidebar} contentContainerStyle={styles.sidebarContent}>
      <FolderCards {...props} />
      <Button
        variant="plain"
        icon={FolderPlus}
        label={documentMessages('newFolder')}
        onPress={addFolder}
        style={styles.addButton}
      />
      <View style={styles.tags}>
        <TagChips {...props} />
      </View>
    </ScrollView>
  );
}

function FolderCards({ filter, onChange }: LibraryFiltersProps): ReactElement {
  const t = useLibraryMessages();
  const { showFolderMenu } = useFolderActions();
  const documents = useLibraryDocuments();
  const folders = useFolders();
  const countsByFolderId = countBy(documents, (document) => document.folderId ?? '');
  return (
    <>
      <FolderCard
        icon={Files}
        name={t('allDocuments')}
        documentCount={documents.length}
        isSelected={filter.folderId === undefined}
        onPress={() => onChange({ ...filter, folderId: undefined })}
      />
      {folders.map((folder) => (
        <FolderCard
          key={folder.id}
          icon={FolderIcon}
          name={folder.name}
          documentCount={countsByFolderId[folder.id] ?? 0}
          isSelected={folder.id === filter.folderId}
          onPress={() => onChange({ ...filter, folderId: folder.id })}
          onLongPress={() => showFolderMenu(folder)}
        />
      ))}
    </>
  );
}

function TagChips({ filter, onChange }: LibraryFiltersProps): ReactNode {
  return listTags(useLibraryDocuments()).map((tag) => (
    <Chip
      key={tag}
      icon={Tag}
      label={tag}
      isSelected={tag === filter.tag}
      onPress={() => onChange({ ...filter, tag: tag === filter.tag ? undefined : tag })}
    />
  ));
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs, paddingTop: SPACING.xs },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  sidebar: { width: SIDEBAR_WIDTH, flexGrow: 0, flexShrink: 0 },
  sidebarContent: { gap: SPACING.sm, paddingLeft: SPACING.md, paddingBottom: SPACING.md },
  addButton: { justifyContent: 'flex-start', paddingHorizontal: 13 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
