import { FlashList } from '@shopify/flash-list';
import { chunk } from 'es-toolkit';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDocumentMenu } from '../../../components/documents/useDocumentMenu';
import { useShareDocuments } from '../../../components/documents/useShareDocuments';
import type { Document } from '../../../core/entities/Document';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { SPACING } from '../../../theme/tokens';
import { useIsGridLayout } from '../data/useIsGridLayout';
import { useLibraryMessages } from '../useLibraryMessages';
import { DocumentItem } from './DocumentItem';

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
  /** Has to be stable. */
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
  const showMenuRef = useRef(showMenu);
  useEffect(() => {
    showMenuRef.current = showMenu;
  });
  const showLatestMenu = useCallback((document: Document) => showMenuRef.current(document), []);

  const renderDocument = (document: Document, columnIndex: number): ReactElement => (
    <DocumentItem
      key={columnIndex}
      document={document}
      tileWidth={isGrid ? listWidth / columnCount : undefined}
      isSelected={selectedIds?.includes(document.id)}
      onToggle={onToggle}
      onShowMenu={showLatestMenu}
    />
  );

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
