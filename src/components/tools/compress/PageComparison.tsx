import { Image } from 'expo-image';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { fitSize, type Point, type Size } from '../../../core/geometry/shapes';
import { PAPER_COLOR, SPACING } from '../../../theme/tokens';
import { AppText } from '../../AppText';
import { Chip } from '../../Chip';
import { useCompressMessages } from './useCompressMessages';

const MAGNIFICATION = 4;
const SIDES = ['before', 'after'] as const;

interface PageComparisonProps {
  uris: Record<(typeof SIDES)[number], string>;
  pageSize: Size;
  bounds: Size;
}

/** A page before and after. A tap magnifies the same point of both. */
export function PageComparison({ uris, pageSize, bounds }: PageComparisonProps): ReactElement {
  const t = useCompressMessages();
  const [focus, setFocus] = useState<Point>();
  const { width, height } = fitSize(pageSize, {
    ...bounds,
    width: (bounds.width - SPACING.sm) / 2,
  });
  const magnifiedFrame = focus && {
    left: focus.x * (1 - MAGNIFICATION),
    top: focus.y * (1 - MAGNIFICATION),
    width: width * MAGNIFICATION,
    height: height * MAGNIFICATION,
  };
  const toggleFocus = ({ x, y }: Point): void => setFocus(focus ? undefined : { x, y });

  return (
    <>
      <View style={styles.sides}>
        {SIDES.map((side) => (
          <View key={side} style={styles.side}>
            <AppText variant="captionStrong">{t(side)}</AppText>
            <GestureDetector
              touchAction="pan-y"
              gesture={Gesture.Tap().runOnJS(true).onStart(toggleFocus)}
            >
              <View
                accessible
                role="img"
                aria-label={t(side)}
                style={[styles.page, { width, height }]}
              >
                <Image
                  aria-hidden
                  source={{ uri: uris[side] }}
                  cachePolicy="none"
                  allowDownscaling={!focus}
                  style={magnifiedFrame ?? { width, height }}
                />
              </View>
            </GestureDetector>
          </View>
        ))}
      </View>
      <View style={styles.zoomToggle}>
        <Chip
          icon={ZoomIn}
          label={t('zoom')}
          isSelected={focus !== undefined}
          onPress={() => toggleFocus({ x: width / 2, y: height / 2 })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: SPACING.sm },
  side: { alignItems: 'center', gap: SPACING.xs },
  page: { overflow: 'hidden', borderRadius: 4, backgroundColor: PAPER_COLOR },
  zoomToggle: { marginTop: SPACING.sm, marginBottom: -SPACING.md },
});
