import { countBy } from 'es-toolkit';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Files from 'lucide-react-native/icons/files';
import FolderIcon from 'lucide-react-native/icons/folder';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import List from 'lucide-react-native/icons/list';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { useDialogs } from '../../../components/sheets/useDialogs';
import { LIBRARY_SORT_KEYS } from '../../../core/entities/Settings';
import { listTags, type LibraryFilter } from '../../../core/library/libraryFilter';
import { useFolders } from '../../../hooks/useFolders';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import { SPACING } from '../../../theme/tokens';
import { useFolderActions } from '../data/useFolderActions';
import { useLibraryDocuments } from '../data/useLibraryDocuments';
import { useLibraryMessages } from '../useLibraryMessages';
import { FolderCard } from './FolderCard';

interface LibraryFiltersProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

/** The folders, the tags and the list's heading with its sort and layout controls. */
export function LibraryFilters({ filter, onChange }: LibraryFiltersProps): ReactElement {
  const t = useLibraryMessages();
  const dialogs = useDialogs();
  const { showFolderMenu } = useFolderActions();
  const { libraryLayout, librarySortKey } = useSettings();
  const updateSettings = useUpdateSettings();
  const documents = useLibraryDocuments();
  const folders = useFolders();

  const tags = listTags(documents);
  const countsByFolderId = countBy(documents, (document) => document.folderId ?? '');
  const selectedFolder = folders.find(({ id }) => id === filter.folderId);
  const isGrid = libraryLayout === 'grid';

  async function selectSortKey(): Promise<void> {
    const options = LIBRARY_SORT_KEYS.map((value) => ({ value, label: t(value) }));
    const sortKey = await dialogs.selectOption({
      title: t('sortBy'),
      options,
      value: librarySortKey,
    });
    if (sortKey) {
      updateSettings({ librarySortKey: sortKey });
    }
  }

  return (
    <View>
      {folders.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          <FolderCard
            icon={Files}
            name={t('allDocuments')}
            documentCount={documents.length}
            isSelected={!selectedFolder}
            onPress={() => onChange({ ...filter, folderId: undefined })}
          />
          {folders.map((folder) => (
            <FolderCard
              key={folder.id}
              icon={FolderIcon}
              name={folder.name}
              documentCount={countsByFolderId[folder.id] ?? 0}
              isSelected={folder === selectedFolder}
              onPress={() => onChange({ ...filter, folderId: folder.id })}
              onLongPress={() => showFolderMenu(folder)}
            />
          ))}
        </ScrollView>
      )}
      {tags.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {tags.map((tag) => (
            <Chip
              key={tag}
              icon={Tag}
              label={tag}
              isSelected={tag === filter.tag}
              onPress={() => onChange({ ...filter, tag: tag === filter.tag ? undefined : tag })}
            />
          ))}
        </ScrollView>
      )}
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {selectedFolder?.name ?? t('allDocuments')}
        </AppText>
        {selectedFolder && (
          <IconButton
            variant="plain"
            icon={Ellipsis}
            label={t('folderMenu')}
            onPress={() => showFolderMenu(selectedFolder)}
          />
        )}
        <IconButton
          variant="plain"
          icon={ArrowDownWideNarrow}
          label={t('sortBy')}
          onPress={() => void selectSortKey()}
        />
        <IconButton
          variant="plain"
          icon={isGrid ? List : Grid2x2}
          label={t(isGrid ? 'showList' : 'showGrid')}
          onPress={() => updateSettings({ libraryLayout: isGrid ? 'list' : 'grid' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  title: { flex: 1 },
});
