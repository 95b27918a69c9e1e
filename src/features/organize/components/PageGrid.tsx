import { range, union } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedRef } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '../../../core/geometry/shapes';
import type { ArrangedPage } from '../../../core/pages/pageArrangement';
import { usePageDrag, type DropHandler } from '../data/usePageDrag';
import type { PageSelection } from '../data/usePageSelection';
import { computeGridLayout, getCellOrigin } from '../gridLayout';
import { useOrganizeMessages } from '../useOrganizeMessages';
import { LiftedPage } from './LiftedPage';
import { PageCell } from './PageCell';

const OVERSCAN_ROW_COUNT = 2;

interface PageGridProps {
  pages: ArrangedPage[];
  selection: PageSelection;
  /** Each new object scrolls the page at `index` into view. */
  scrollRequest?: { index: number };
  /** Enables dragging. */
  onDrop?: DropHandler;
}

/**
 * A virtualised grid of pages. It is no FlashList, because a recycled cell could neither slide to
 * its page's new position nor stay mounted while its page is dragged across the document.
 */
export function PageGrid(props: PageGridProps): ReactElement {
  const t = useOrganizeMessages();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      role="group"
      aria-label={t('pages')}
      style={styles.fill}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
    >
      {viewport.width > 0 && <MeasuredPageGrid {...props} viewport={viewport} />}
    </View>
  );
}

function MeasuredPageGrid({
  pages,
  selection,
  scrollRequest,
  onDrop,
  viewport,
}: PageGridProps & { viewport: Size }): ReactElement {
  const { selectedIds, togglePage } = selection;
  const layout = useMemo(() => computeGridLayout(viewport, pages.length), [viewport, pages.length]);
  const rowHeight = layout.cellSize.height;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { gesture, onScroll, scrollOffset, draggedIndex, targetIndex, fingerPosition } =
    usePageDrag(layout, scrollRef, onDrop);

  const [topRowIndex, setTopRowIndex] = useState(0);
  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / rowHeight),
    (rowIndex, previousRowIndex) => {
      if (rowIndex !== previousRowIndex) {
        scheduleOnRN(setTopRowIndex, rowIndex);
      }
    },
  );

  const scrollToIndex = useEffectEvent((index: number) => {
    const { y } = getCellOrigin(layout, index);
    if (y < scrollOffset.get() || y + rowHeight > scrollOffset.get() + viewport.height) {
      scrollRef.current?.scrollTo({
        y: Math.max(0, y - (viewport.height - rowHeight) / 2),
        animated: false,
      });
    }
  });
  useEffect(() => {
    // The native view has its new content height only in the next frame.
    const frameId = requestAnimationFrame(() => scrollToIndex(scrollRequest?.index ?? 0));
    return () => cancelAnimationFrame(frameId);
  }, [scrollRequest]);
  // Deleting many pages can leave the viewport below the last row.
  useEffect(() => {
    if (scrollOffset.get() > layout.maxScrollOffset) {
      scrollOffset.set(layout.maxScrollOffset);
      scrollRef.current?.scrollTo({ y: layout.maxScrollOffset, animated: false });
    }
  }, [layout.maxScrollOffset, scrollOffset, scrollRef]);

  const endRowIndex = topRowIndex + Math.ceil(viewport.height / rowHeight) + 1 + OVERSCAN_ROW_COUNT;
  const visibleIndexes = range(
    Math.max(0, topRowIndex - OVERSCAN_ROW_COUNT) * layout.columnCount,
    Math.min(pages.length, endRowIndex * layout.columnCount),
  );
  const draggedPage = draggedIndex === null ? undefined : pages.at(draggedIndex);
  const mountedIndexes = union(
    visibleIndexes,
    draggedPage && draggedIndex !== null ? [draggedIndex] : [],
  ).sort((first, second) => first - second);
  const liftedIds =
    draggedPage && (selectedIds.has(draggedPage.id) ? selectedIds : new Set([draggedPage.id]));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.fill}>
        <Animated.ScrollView
          ref={scrollRef}
          scrollEnabled={!draggedPage}
          scrollEventThrottle={16}
          onScroll={onScroll}
          contentContainerStyle={{ height: layout.contentHeight }}
        >
          {mountedIndexes.map((index) => (
            <PageCell
              key={pages[index].id}
              page={pages[index]}
              index={index}
              layout={layout}
              isSelected={selectedIds.has(pages[index].id)}
              isLifted={liftedIds?.has(pages[index].id) ?? false}
              draggedIndex={draggedIndex}
              targetIndex={targetIndex}
              onToggle={togglePage}
            />
          ))}
        </Animated.ScrollView>
        {draggedPage && liftedIds && (
          <LiftedPage
            page={draggedPage}
            pageCount={liftedIds.size}
            bounds={layout.pageBounds}
            fingerPosition={fingerPosition}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
