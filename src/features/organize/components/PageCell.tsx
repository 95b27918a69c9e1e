import { noop } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { getShiftedIndex } from '../../../components/getShiftedIndex';
import { MAX_BAR_FONT_SCALE } from '../../../components/Header';
import { SelectionMark } from '../../../components/SelectionMark';
import { Touchable } from '../../../components/Touchable';
import type { ArrangedPage } from '../../../core/pages/pageArrangement';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { DRAG_DELAY_MS } from '../data/usePageDrag';
import { getCellOrigin, type GridLayout } from '../gridLayout';
import { useOrganizeMessages } from '../useOrganizeMessages';
import { PagePreview } from './PagePreview';

const SHIFT_ANIMATION = { duration: 180 };

interface PageCellProps {
  page: ArrangedPage;
  index: number;
  layout: GridLayout;
  isSelected: boolean;
  /** Whether the page moves with the current drag. */
  isLifted: boolean;
  draggedIndex: number | null;
  targetIndex: SharedValue<number>;
  onToggle: (pageId: string) => void;
}

export const PageCell = memo(function PageCell(props: PageCellProps): ReactElement {
  const { page, index, layout, isSelected, isLifted, draggedIndex, targetIndex, onToggle } = props;
  const t = useOrganizeMessages();
  const common = useCommonMessages();
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => {
    const shownIndex =
      draggedIndex === null ? index : getShiftedIndex(index, draggedIndex, targetIndex.get());
    const { x, y } = getCellOrigin(layout, shownIndex);
    return {
      transform: [
        { translateX: withTiming(x, SHIFT_ANIMATION) },
        { translateY: withTiming(y, SHIFT_ANIMATION) },
      ],
    };
  });
  const labelParts = [
    common('pageNumber', { pageNumber: index + 1 }),
    page.isBlank && t('blankPage'),
    page.rotation !== 0 && t('rotatedBy', { degrees: page.rotation }),
  ];

  return (
    <Animated.View style={[styles.cell, layout.cellSize, isLifted && styles.lifted, positionStyle]}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => onToggle(page.id)}
        // A long press starts a drag. Having a handler keeps its release from counting as a tap.
        onLongPress={noop}
        delayLongPress={DRAG_DELAY_MS}
        style={[styles.tile, isSelected && styles.selected]}
      >
        <PagePreview page={page} bounds={layout.pageBounds} />
        <AppText
          variant="captionStrong"
          color={isSelected ? 'accent' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {index + 1}
        </AppText>
        {isSelected && (
          <View style={styles.mark}>
            <SelectionMark isSelected />
          </View>
        )}
      </Touchable>
    </Animated.View>
  );
});

const useStyles = createStyles((colors) => ({
  cell: { position: 'absolute', top: 0, left: 0, padding: 2 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 2,
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  lifted: { opacity: 0.3 },
  mark: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
