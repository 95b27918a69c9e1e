import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../theme/tokens';
import { useFrameDrag, type FrameControls } from '../data/useFrameDrag';
import { dragFrame, type Edge } from '../dragFrame';
import { useCropMessages } from '../useCropMessages';

const ADJUSTMENT_STEP = 4;

interface FrameHandleProps {
  controls: FrameControls;
  /** One edge, or the two of a corner. */
  edges: Edge[];
  /** The position of each edge, from 0 at the top left of the page to 1. */
  edgeFractions: Record<Edge, number>;
}

export function FrameHandle({ controls, edges, edgeFractions }: FrameHandleProps): ReactElement {
  const t = useCropMessages();
  const styles = useStyles();
  const { frame, limits, onDrop } = controls;
  const gesture = useFrameDrag(controls, edges);
  const xFraction = getFraction(edges, 'left', 'right');
  const yFraction = getFraction(edges, 'top', 'bottom');
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    return {
      transform: [{ translateX: x + xFraction * width }, { translateY: y + yFraction * height }],
    };
  });

  const isCorner = edges.length === 2;
  const sliderProps: ViewProps = {
    accessible: true,
    role: 'slider',
    'aria-label': t(`${edges[0]}Edge`),
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(edgeFractions[edges[0]] * 100),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const step = nativeEvent.actionName === 'increment' ? ADJUSTMENT_STEP : -ADJUSTMENT_STEP;
      onDrop(dragFrame(frame.get(), edges, { x: step, y: step }, limits));
    },
  };
  const barStyle = xFraction === 0.5 ? styles.horizontalBar : styles.verticalBar;
  return (
    <GestureDetector gesture={gesture}>
      <Animated.View {...(isCorner ? {} : sliderProps)} style={[styles.target, positionStyle]}>
        <View style={[styles.knob, !isCorner && barStyle]} />
      </Animated.View>
    </GestureDetector>
  );
}

function getFraction(edges: Edge[], startEdge: Edge, endEdge: Edge): number {
  if (edges.includes(startEdge)) {
    return 0;
  }
  return edges.includes(endEdge) ? 1 : 0.5;
}

const useStyles = createStyles((colors) => ({
  target: {
    position: 'absolute',
    left: -MIN_TOUCH_SIZE / 2,
    top: -MIN_TOUCH_SIZE / 2,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.onButton,
    backgroundColor: colors.button,
  },
  horizontalBar: { width: 28, height: 10 },
  verticalBar: { width: 10, height: 28 },
}));
