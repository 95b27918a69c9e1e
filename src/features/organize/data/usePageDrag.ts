import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playImpactHaptic } from '../../../components/haptics';
import type { Point } from '../../../core/geometry/shapes';
import { getAutoScrollSpeed, getIndexAtPoint, type GridLayout } from '../gridLayout';

export const DRAG_DELAY_MS = 250;
// Lifting a page near an edge must not scroll by itself.
const MIN_AUTO_SCROLL_TRANSLATION = 12;
// After a stalled frame the grid must not jump past what the user can follow.
const MAX_FRAME_DURATION_MS = 50;

export type DropHandler = (fromIndex: number, toIndex: number) => void;

interface PageDrag {
  gesture: PanGesture;
  onScroll: ScrollHandlerProcessed;
  scrollOffset: SharedValue<number>;
  /** Null while no page is lifted. */
  draggedIndex: number | null;
  targetIndex: SharedValue<number>;
  /** Relative to the viewport. */
  fingerPosition: SharedValue<Point>;
}

/** Lifts a page on a long press, follows the finger and scrolls at the edges, on the UI thread. */
export function usePageDrag(
  layout: GridLayout,
  scrollRef: AnimatedRef<Animated.ScrollView>,
  onDrop: DropHandler | undefined,
): PageDrag {
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const sourceIndex = useSharedValue<number | null>(null);
  const targetIndex = useSharedValue(0);
  const fingerPosition = useSharedValue({ x: 0, y: 0 });
  const isAutoScrolling = useSharedValue(false);
  const scrollOffset = useSharedValue(0);

  // During a drag the offset is set here, and scroll events only report it late.
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    if (sourceIndex.get() === null) {
      scrollOffset.set(contentOffset.y);
    }
  });

  const trackFinger = ({ x, y }: Point): number => {
    'worklet';
    const index = getIndexAtPoint(layout, {
      x,
      y: clamp(y, 0, layout.viewportHeight) + scrollOffset.get(),
    });
    fingerPosition.set({ x, y });
    targetIndex.set(Math.min(index, layout.cellCount - 1));
    return index;
  };

  const scrollUntilDrop = (): void => {
    'worklet';
    let previousFrameMs: number | undefined;
    const scrollOneFrame = (frameMs: number): void => {
      if (!isAutoScrolling.get()) {
        return;
      }
      const speed = getAutoScrollSpeed(layout, fingerPosition.get().y);
      if (speed !== 0) {
        const durationMs = Math.min(frameMs - (previousFrameMs ?? frameMs), MAX_FRAME_DURATION_MS);
        scrollOffset.set(clamp(scrollOffset.get() + speed * durationMs, 0, layout.maxScrollOffset));
        scrollTo(scrollRef, 0, scrollOffset.get(), false);
        trackFinger(fingerPosition.get());
      }
      previousFrameMs = frameMs;
      requestAnimationFrame(scrollOneFrame);
    };
    requestAnimationFrame(scrollOneFrame);
  };
  useEffect(() => () => isAutoScrolling.set(false), [isAutoScrolling]);

  function startDrag(index: number): void {
    playImpactHaptic();
    setDraggedIndex(index);
  }

  /** The new order and the end of the drag reach the cells in one render, so none jumps back. */
  function finishDrag(fromIndex: number, toIndex: number): void {
    setDraggedIndex(null);
    if (toIndex !== fromIndex) {
      playImpactHaptic();
      onDrop?.(fromIndex, toIndex);
    }
  }

  const gesture = Gesture.Pan()
    .enabled(onDrop !== undefined)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart((event) => {
      const index = trackFinger(event);
      if (index < layout.cellCount) {
        sourceIndex.set(index);
        scheduleOnRN(startDrag, index);
      }
    })
    .onUpdate((event) => {
      trackFinger(event);
      const hasMoved = Math.abs(event.translationY) > MIN_AUTO_SCROLL_TRANSLATION;
      if (hasMoved && sourceIndex.get() !== null && !isAutoScrolling.get()) {
        isAutoScrolling.set(true);
        scrollUntilDrop();
      }
    })
    .onEnd((_event, isCompleted) => {
      const fromIndex = sourceIndex.get();
      sourceIndex.set(null);
      isAutoScrolling.set(false);
      if (fromIndex !== null) {
        scheduleOnRN(finishDrag, fromIndex, isCompleted ? targetIndex.get() : fromIndex);
      }
    });

  return { gesture, onScroll, scrollOffset, draggedIndex, targetIndex, fingerPosition };
}
