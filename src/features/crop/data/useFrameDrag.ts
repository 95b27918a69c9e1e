import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rect } from '../../../core/geometry/shapes';
import { dragFrame, type Edge } from '../dragFrame';

/** Rectangles are in the layout units of the preview. */
export interface FrameControls {
  frame: SharedValue<Rect>;
  limits: Rect;
  onDrop: (frame: Rect) => void;
}

export function useFrameDrag({ frame, limits, onDrop }: FrameControls, edges: Edge[]): PanGesture {
  const startFrame = useSharedValue(limits);
  const startPoint = useSharedValue({ x: 0, y: 0 });
  return Gesture.Pan()
    .minDistance(0)
    .onBegin(({ absoluteX, absoluteY }) => {
      startFrame.set(frame.get());
      startPoint.set({ x: absoluteX, y: absoluteY });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      const translation = { x: absoluteX - startPoint.get().x, y: absoluteY - startPoint.get().y };
      frame.set(dragFrame(startFrame.get(), edges, translation, limits));
    })
    .onEnd(() => scheduleOnRN(onDrop, frame.get()));
}
