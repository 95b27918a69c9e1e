import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DocumentRow } from '../../../components/documents/DocumentRow';
import { useDocumentMenu } from '../../../components/documents/useDocumentMenu';
import { useShareDocuments } from '../../../components/documents/useShareDocuments';
import { playImpactHaptic } from '../../../components/haptics';
import { IconButton } from '../../../components/IconButton';
import { openDocument } from '../../../components/navigation';
import type { Document } from '../../../core/entities/Document';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { SPACING } from '../../../theme/tokens';
import { useIsGridLayout } from '../data/useIsGridLayout';
import { useLibraryMessages } from '../useLibraryMessages';
import { DocumentStatus } from './DocumentStatus';
import { DocumentTile } from './DocumentTile';

const MIN_GRID_COLUMN_COUNT = 2;
const PREFERRED_TILE_WIDTH = 160;
const LIST_PADDING = 10;

interface DocumentListProps {
  documents: Document[];
  width: number;
  /** Undefined outside selection mode. */
  selectedIds: string[] | undefined;
  header: ReactElement;
  emptyState: ReactElement;
  onToggle: (documentId: string) => void;
}

export function DocumentList({
  documents,
  width,
  selectedIds,
  header,
  emptyState,
  onToggle,
}: DocumentListProps): ReactElement {
  const t = useLibraryMessages();
  const common = useCommonMessages();
  const showDocumentMenu = useDocumentMenu();
  const shareDocuments = useShareDocuments();
  const isGrid = useIsGridLayout();
  const listWidth = width - 2 * LIST_PADDING;
  const gridColumnCount = Math.max(
    MIN_GRID_COLUMN_COUNT,
    Math.floor(listWidth / PREFERRED_TILE_WIDTH),
  );
  const columnCount = isGrid ? gridColumnCount : 1;

  function showMenu(document: Document): void {
    showDocumentMenu(document, [
      { icon: CircleCheck, label: t('select'), onPress: () => onToggle(document.id) },
      { icon: Share, label: common('share'), onPress: () => shareDocuments.mutate([document]) },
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
        <View style={isGrid ? styles.gridRow : styles.listRow}>{item.map(renderDocument)}</View>
      )}
      // Otherwise a new first document would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListHeaderComponentStyle={isGrid && styles.gridHeader}
      ListEmptyComponent={emptyState}
      contentContainerStyle={isGrid ? styles.grid : undefined}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: LIST_PADDING, paddingBottom: SPACING.md },
  gridRow: { flexDirection: 'row' },
  listRow: { paddingLeft: SPACING.xs },
  gridHeader: { marginHorizontal: -LIST_PADDING },
});
