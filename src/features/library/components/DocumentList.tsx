import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DocumentRow } from '../../../components/documents/DocumentRow';
import { useDocumentMenu } from '../../../components/documents/useDocumentMenu';
import { useShareDocuments } from '../../../components/documents/useShareDocuments';
import { EmptyState } from '../../../components/EmptyState';
import { playImpactHaptic } from '../../../components/haptics';
import { IconButton } from '../../../components/IconButton';
import { openDocument } from '../../../components/navigation';
import type { Document } from '../../../core/entities/Document';
import { useSettings } from '../../../hooks/useSettings';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { SPACING } from '../../../theme/tokens';
import { useLibraryMessages } from '../useLibraryMessages';
import { DocumentStatus } from './DocumentStatus';
import { DocumentTile } from './DocumentTile';

const MIN_GRID_COLUMN_COUNT = 2;
const PREFERRED_TILE_WIDTH = 180;
const LIST_PADDING = 10;

interface DocumentListProps {
  documents: Document[];
  /** Undefined outside selection mode. */
  selectedIds: string[] | undefined;
  header: ReactElement;
  onToggle: (documentId: string) => void;
}

export function DocumentList({
  documents,
  selectedIds,
  header,
  onToggle,
}: DocumentListProps): ReactElement {
  const t = useLibraryMessages();
  const common = useCommonMessages();
  const showDocumentMenu = useDocumentMenu();
  const shareDocuments = useShareDocuments();
  const isGrid = useSettings().libraryLayout === 'grid';
  const listWidth = useWindowDimensions().width - 2 * LIST_PADDING;
  const gridColumnCount = Math.max(
    MIN_GRID_COLUMN_COUNT,
    Math.floor(listWidth / PREFERRED_TILE_WIDTH),
  );
  const columnCount = isGrid ? gridColumnCount : 1;

  function showMenu(document: Document): void {
    showDocumentMenu(document, [
      { icon: Share, label: common('share'), onPress: () => shareDocuments.mutate([document]) },
      { icon: CircleCheck, label: t('select'), onPress: () => onToggle(document.id) },
    ]);
  }

  function renderDocument(document: Document, columnIndex: number): ReactElement {
    const itemProps = {
      document,
      isSelected: selectedIds?.includes(document.id),
      onPress: () => (selectedIds ? onToggle(document.id) : openDocument(document.id)),
      onLongPress: () => {
        playImpactHaptic();
        onToggle(document.id);
      },
      trailing: !selectedIds && (
        <IconButton
          variant="plain"
          icon={EllipsisVertical}
          label={t('documentMenu', { title: document.title })}
          onPress={() => showMenu(document)}
        />
      ),
      children: <DocumentStatus document={document} />,
    };
    return isGrid ? (
      <DocumentTile key={columnIndex} {...itemProps} width={listWidth / columnCount} />
    ) : (
      <DocumentRow key={columnIndex} {...itemProps} />
    );
  }

  return (
    <FlashList
      key={columnCount}
      // Each item is a whole row: with `numColumns`, tiles of unequal height overlap the next row.
      data={chunk(documents, columnCount)}
      renderItem={({ item }) => (
        <View style={isGrid && styles.gridRow}>{item.map(renderDocument)}</View>
      )}
      // Otherwise a new first document would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={isGrid && styles.gridHeader}
      ListEmptyComponent={
        <EmptyState
          icon={FolderOpen}
          title={t('emptyFilterTitle')}
          message={t('emptyFilterMessage')}
        />
      }
      contentContainerStyle={isGrid ? styles.grid : undefined}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: LIST_PADDING, paddingBottom: SPACING.md },
  gridRow: { flexDirection: 'row' },
  gridHeader: { marginHorizontal: -LIST_PADDING },
});
