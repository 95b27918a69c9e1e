import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useExtractMessages } from '../useExtractMessages';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const ACCESSIBILITY_ZOOM_FACTOR = 2;

/** Lets the user pinch, double-tap and drag its content. */
export function ZoomableView({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const t = useExtractMessages();
  const size = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ x: 0, y: 0, scale: 1 });

  /** Keeps the content's edges outside the view. */
  function setTransform(x: number, y: number, scale: number): void {
    'worklet';
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    transform.set({ x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale });
  }

  /** Keeps the content at the focal point where it is. */
  function zoomContent(factor: number, focalX: number, focalY: number): void {
    'worklet';
    const { x, y, scale } = transform.get();
    const newScale = clamp(scale * factor, 1, MAX_SCALE);
    const ratio = newScale / scale;
    const offsetX = focalX - size.get().width / 2;
    const offsetY = focalY - size.get().height / 2;
    setTransform(offsetX + (x - offsetX) * ratio, offsetY + (y - offsetY) * ratio, newScale);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => zoomContent(event.scaleChange, event.focalX, event.focalY)),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      setTransform(x + changeX, y + changeY, scale);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(({ x, y }) => {
        const { scale } = transform.get();
        zoomContent(scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, x, y);
      }),
  );
  const contentStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={[
          { name: 'zoomIn', label: t('zoomIn') },
          { name: 'zoomOut', label: t('zoomOut') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => {
          const factor =
            nativeEvent.actionName === 'zoomIn'
              ? ACCESSIBILITY_ZOOM_FACTOR
              : 1 / ACCESSIBILITY_ZOOM_FACTOR;
          zoomContent(factor, size.get().width / 2, size.get().height / 2);
        }}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
