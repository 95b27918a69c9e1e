import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useCommonMessages } from '../../i18n/useCommonMessages';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { getShiftedIndex } from '../getShiftedIndex';
import { playImpactHaptic } from '../haptics';
import { MAX_BAR_FONT_SCALE } from '../Header';
import { Touchable } from '../Touchable';

export const ITEM_WIDTH = 60;
const HOLD_DURATION_MS = 250;
const SHIFT_ANIMATION = { duration: 120 };

export interface PageDrag {
  fromIndex: number;
  toIndex: number;
  translationX: number;
}

interface PageStripItemProps {
  pageIndex: number;
  pageCount: number;
  isSelected: boolean;
  /** Shared by the items of a strip. Null while nothing is dragged. */
  drag: SharedValue<PageDrag | null>;
  onPress: () => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  children: ReactNode;
}

export function PageStripItem({
  pageIndex,
  pageCount,
  isSelected,
  drag,
  onPress,
  onMove,
  children,
}: PageStripItemProps): ReactElement {
  const styles = useStyles();
  const t = useCommonMessages();

  function dropPage(toIndex: number): void {
    playImpactHaptic();
    onMove(pageIndex, toIndex);
  }

  const dragGesture = Gesture.Pan()
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(() => {
      drag.set({ fromIndex: pageIndex, toIndex: pageIndex, translationX: 0 });
      scheduleOnRN(playImpactHaptic);
    })
    .onUpdate(({ translationX }) => {
      const hoveredIndex = pageIndex + Math.round(translationX / ITEM_WIDTH);
      const toIndex = Math.min(Math.max(hoveredIndex, 0), pageCount - 1);
      drag.set({ fromIndex: pageIndex, toIndex, translationX });
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted) {
        scheduleOnRN(dropPage, drag.get()?.toIndex ?? pageIndex);
      }
      drag.set(null);
    });

  const dragStyle = useAnimatedStyle(() => {
    const currentDrag = drag.get();
    if (!currentDrag) {
      return { transform: [{ translateX: 0 }, { scale: 1 }] };
    }
    if (currentDrag.fromIndex === pageIndex) {
      return { transform: [{ translateX: currentDrag.translationX }, { scale: 1.12 }] };
    }
    const shownIndex = getShiftedIndex(pageIndex, currentDrag.fromIndex, currentDrag.toIndex);
    const shift = (shownIndex - pageIndex) * ITEM_WIDTH;
    return { transform: [{ translateX: withTiming(shift, SHIFT_ANIMATION) }, { scale: 1 }] };
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.item, dragStyle]}>
        <Touchable
          aria-label={t('pageNumber', { pageNumber: pageIndex + 1 })}
          onPress={() => onPress()}
          style={[styles.thumbnail, isSelected && styles.selected]}
        >
          <View style={styles.image}>{children}</View>
          <View style={styles.badge}>
            <AppText variant="label" color="onButton" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {pageIndex + 1}
            </AppText>
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  item: { width: ITEM_WIDTH, padding: SPACING.xs },
  thumbnail: {
    height: 64,
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  image: { flex: 1, pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderTopLeftRadius: 6,
    backgroundColor: colors.button,
  },
}));
