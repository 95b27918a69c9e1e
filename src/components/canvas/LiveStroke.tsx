import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { getPathEnd, getPathSegment, type StrokePoint } from '../../core/annotations/strokePath';
import type { Point } from '../../core/geometry/shapes';

// Closer points record only the jitter of the touch screen.
const MIN_POINT_DISTANCE = 1.5;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The stroke under the finger, in the coordinates of the view that it is drawn on. */
export interface StrokeDraft {
  points: StrokePoint[];
  svgPath: string;
}

export const EMPTY_STROKE: StrokeDraft = { points: [], svgPath: '' };

export function extendStroke(stroke: StrokeDraft, { x, y }: Point): StrokeDraft {
  'worklet';
  const lastPoint = stroke.points.at(-1);
  if (lastPoint && Math.hypot(x - lastPoint[0], y - lastPoint[1]) < MIN_POINT_DISTANCE) {
    return stroke;
  }
  const points: StrokePoint[] = [...stroke.points, [x, y]];
  return { points, svgPath: stroke.svgPath + getPathSegment(points, points.length - 1) };
}

interface LiveStrokeProps {
  stroke: SharedValue<StrokeDraft>;
  color: string;
  width: number;
  opacity?: number;
}

/** Fills its parent and follows `stroke` on the UI thread. */
export function LiveStroke({ stroke, color, width, opacity }: LiveStrokeProps): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const { points, svgPath } = stroke.get();
    const lastPoint = points.at(-1);
    return { d: lastPoint ? svgPath + getPathEnd(lastPoint) : 'M0 0' };
  });
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.layer}>
      <AnimatedPath
        animatedProps={animatedProps}
        fill="none"
        stroke={color}
        strokeWidth={width}
        strokeOpacity={opacity}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
