import { useEffect, useState } from 'react';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import {
  addTouch,
  moveTouches,
  type CanvasScene,
  type IdentifiedBox,
  type TouchState,
} from '../../core/annotations/canvasTouches';
import type { StrokePoint } from '../../core/annotations/strokePath';
import { getFitViewport, moveViewport, type Viewport } from '../../core/annotations/viewport';
import { EMPTY_STROKE, extendStroke, type StrokeDraft } from './LiveStroke';
import type { CanvasEdits } from './useCanvasEdits';

interface CanvasGesture {
  gesture: PanGesture;
  viewport: DerivedValue<Viewport>;
  draggedBox: DerivedValue<IdentifiedBox | undefined>;
  stroke: SharedValue<StrokeDraft>;
  /** The viewport after the last gesture. */
  settledViewport: Viewport;
  zoomBy: (zoomFactor: number) => void;
}

/** Follows touches on the UI thread. React renders once, when a gesture ends. */
export function useCanvasGesture(
  scene: CanvasScene,
  { hasUsedStylus, onStrokeSegment, onGestureEnd }: CanvasEdits,
): CanvasGesture {
  const [settledState, setSettledState] = useState<TouchState>(() => ({
    mode: 'idle',
    touches: [],
    tapPoint: undefined,
    draggedBox: undefined,
    viewport: getFitViewport(scene),
    hasUsedStylus,
  }));
  const state = useSharedValue(settledState);
  const stroke = useSharedValue(EMPTY_STROKE);

  // The live stroke and box stay until React has drawn their result, so that nothing flickers.
  useEffect(() => {
    if (settledState.touches.length > 0) {
      scheduleOnUI(() => {
        'worklet';
        if (state.get().mode === 'idle') {
          stroke.set(EMPTY_STROKE);
          state.set({ ...state.get(), draggedBox: undefined });
        }
      });
    }
  }, [settledState, state, stroke]);

  const settleGesture = (finalState: TouchState, strokePoints: StrokePoint[]): void => {
    onGestureEnd(finalState, strokePoints);
    setSettledState(finalState);
  };

  const endGesture = (finalState: TouchState): void => {
    'worklet';
    if (finalState.touches.length > 0) {
      scheduleOnRN(settleGesture, finalState, stroke.get().points);
      state.set({ ...finalState, mode: 'idle', touches: [] });
    }
  };

  const updateState = (nextState: TouchState): void => {
    'worklet';
    const currentStroke = state.get().mode === 'draw' ? stroke.get() : EMPTY_STROKE;
    const nextStroke =
      nextState.mode === 'draw' ? extendStroke(currentStroke, nextState.touches[0]) : EMPTY_STROKE;
    state.set(nextState);
    stroke.set(nextStroke);
    if (onStrokeSegment && nextStroke.points.length > currentStroke.points.length) {
      scheduleOnRN(onStrokeSegment, nextStroke.points.slice(-2), nextState.viewport);
    }
  };

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onTouchesDown(({ changedTouches, pointerType }) => {
      for (const touch of changedTouches) {
        const nextState = addTouch(state.get(), touch, pointerType === PointerType.STYLUS, scene);
        if (nextState.touches[0] === touch) {
          stroke.set(EMPTY_STROKE);
        }
        updateState(nextState);
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      updateState(moveTouches(state.get(), changedTouches, scene));
    })
    .onTouchesUp(({ changedTouches }) => {
      const current = state.get();
      const touches = current.touches.filter(
        (touch) => !changedTouches.some(({ id }) => id === touch.id),
      );
      if (touches.length > 0) {
        state.set({ ...current, touches });
      } else {
        endGesture(current);
      }
    })
    .onFinalize((_event, isSuccessful) => {
      endGesture(isSuccessful ? state.get() : { ...state.get(), mode: 'idle' });
    });

  return {
    gesture,
    viewport: useDerivedValue(() => state.get().viewport),
    draggedBox: useDerivedValue(() => state.get().draggedBox),
    stroke,
    settledViewport: settledState.viewport,
    zoomBy(zoomFactor) {
      const center = { x: scene.canvasSize.width / 2, y: scene.canvasSize.height / 2 };
      const movement = { from: center, to: center, zoomFactor };
      const viewport = moveViewport(settledState.viewport, scene, movement);
      state.set({ ...state.get(), viewport });
      setSettledState({ ...settledState, viewport });
    },
  };
}
