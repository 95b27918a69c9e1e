import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import type { Point, Size } from '../../../core/geometry/shapes';
import type { ArrangedPage } from '../../../core/pages/pageArrangement';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { PagePreview } from './PagePreview';

interface LiftedPageProps {
  page: ArrangedPage;
  /** How many pages move together. */
  pageCount: number;
  bounds: Size;
  fingerPosition: SharedValue<Point>;
}

/** The page that follows the finger during a drag. */
export function LiftedPage({
  page,
  pageCount,
  bounds,
  fingerPosition,
}: LiftedPageProps): ReactElement {
  const styles = useStyles();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: fingerPosition.get().x - bounds.width / 2 },
      { translateY: fingerPosition.get().y - bounds.height / 2 },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.card, positionStyle]}>
      <PagePreview page={page} bounds={bounds} />
      {pageCount > 1 && (
        <View style={styles.badge}>
          <AppText variant="captionStrong" color="onButton">
            {pageCount}
          </AppText>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    position: 'absolute',
    top: -SPACING.xs,
    left: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  badge: {
    position: 'absolute',
    top: -SPACING.sm,
    right: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.button,
  },
}));
