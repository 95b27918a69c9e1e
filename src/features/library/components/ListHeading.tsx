import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useDialogs } from '../../../components/sheets/useDialogs';
import { LIBRARY_SORT_KEYS } from '../../../core/entities/Settings';
import { useFolders } from '../../../hooks/useFolders';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import { SPACING } from '../../../theme/tokens';
import { useWindowClass } from '../../../theme/useWindowClass';
import { useFolderActions } from '../data/useFolderActions';
import { useIsGridLayout } from '../data/useIsGridLayout';
import { useLibraryMessages } from '../useLibraryMessages';

/** The name of the open folder, with its menu and the sort and layout controls. */
export function ListHeading({ folderId }: { folderId: string | undefined }): ReactElement {
  const t = useLibraryMessages();
  const dialogs = useDialogs();
  const { showFolderMenu } = useFolderActions();
  const { librarySortKey } = useSettings();
  const updateSettings = useUpdateSettings();
  const { hasLargeText } = useWindowClass();
  const isGrid = useIsGridLayout();
  const folder = useFolders().find(({ id }) => id === folderId);

  async function selectSortKey(): Promise<void> {
    const sortKey = await dialogs.selectOption({
      title: t('sortBy'),
      options: LIBRARY_SORT_KEYS.map((value) => ({ value, label: t(value) })),
      value: librarySortKey,
    });
    if (sortKey) {
      updateSettings({ librarySortKey: sortKey });
    }
  }

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
        {folder?.name ?? t('allDocuments')}
      </AppText>
      {folder && (
        <IconButton
          variant="plain"
          icon={Ellipsis}
          label={t('folderMenu')}
          onPress={() => showFolderMenu(folder)}
        />
      )}
      <IconButton
        variant="plain"
        icon={ArrowDownWideNarrow}
        label={t('sortBy')}
        onPress={() => void selectSortKey()}
      />
      {!hasLargeText && (
        <IconButton
          variant="plain"
          icon={isGrid ? List : Grid2x2}
          label={t(isGrid ? 'showList' : 'showGrid')}
          onPress={() => updateSettings({ libraryLayout: isGrid ? 'list' : 'grid' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  title: { flex: 1 },
});
