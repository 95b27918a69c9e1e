import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { SPACING } from '../../theme/tokens';
import { ITEM_WIDTH, PageStripItem, type PageDrag } from './PageStripItem';

interface PageStripProps<Page> {
  pages: Page[];
  /** Kept in view. Without it, the last page is. */
  selectedIndex?: number;
  getKey: (page: Page) => string;
  renderThumbnail: (page: Page) => ReactNode;
  onSelect: (page: Page) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** A row of numbered thumbnails. Holding one picks it up for reordering. */
export function PageStrip<Page>({
  pages,
  selectedIndex,
  getKey,
  renderThumbnail,
  onSelect,
  onMove,
}: PageStripProps<Page>): ReactElement {
  const listRef = useRef<FlatList<Page>>(null);
  const drag = useSharedValue<PageDrag | null>(null);
  const [contentWidth, setContentWidth] = useState(0);
  // Leaves the two pages before the selected one in view.
  const offset =
    selectedIndex === undefined
      ? contentWidth
      : Math.min(contentWidth, (selectedIndex - 2) * ITEM_WIDTH);
  useEffect(() => listRef.current?.scrollToOffset({ offset: Math.max(0, offset) }), [offset]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={pages}
      keyExtractor={getKey}
      getItemLayout={(_pages, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(width) => setContentWidth(width)}
      renderItem={({ item, index }) => (
        <PageStripItem
          pageIndex={index}
          pageCount={pages.length}
          isSelected={index === selectedIndex}
          drag={drag}
          onPress={() => onSelect(item)}
          onMove={onMove}
        >
          {renderThumbnail(item)}
        </PageStripItem>
      )}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { height: 76, flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
