import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMoveActions } from '../../../components/useMoveActions';
import type { Size } from '../../../core/geometry/shapes';
import { clampCorner, type Corner, type Corners } from '../../../core/scan/corners';
import { createStyles } from '../../../theme/createStyles';
import { RADIUS } from '../../../theme/tokens';

export const HANDLE_SIZE = 48;
/** How far an accessibility action moves a corner, as a fraction of the photo. */
const MOVE_STEP_FRACTION = 0.02;

interface CornerHandleProps {
  label: string;
  cornerIndex: number;
  photoSize: Size;
  corners: SharedValue<Corners>;
  /** Holds this corner while it is dragged. */
  draggedCorner: SharedValue<Corner | null>;
  onDrop: (corners: Corners) => void;
}

/** A corner that is out of view starts from the photo's edge, where its handle is. */
function moveCorner(corners: Corners, cornerIndex: number, dx: number, dy: number): Corners {
  'worklet';
  const [x, y] = clampCorner(corners[cornerIndex]);
  const movedCorners: Corners = [corners[0], corners[1], corners[2], corners[3]];
  movedCorners[cornerIndex] = clampCorner([x + dx, y + dy]);
  return movedCorners;
}

export function CornerHandle({
  label,
  cornerIndex,
  photoSize,
  corners,
  draggedCorner,
  onDrop,
}: CornerHandleProps): ReactElement {
  const styles = useStyles();
  const actions = useMoveActions(MOVE_STEP_FRACTION);
  const { width, height } = photoSize;

  const dragGesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(() => draggedCorner.set(corners.get()[cornerIndex]))
    .onChange(({ changeX, changeY }) => {
      corners.set(moveCorner(corners.get(), cornerIndex, changeX / width, changeY / height));
      draggedCorner.set(corners.get()[cornerIndex]);
    })
    .onEnd(() => scheduleOnRN(onDrop, corners.get()))
    .onFinalize(() => draggedCorner.set(null));

  const positionStyle = useAnimatedStyle(() => {
    const [x, y] = clampCorner(corners.get()[cornerIndex]);
    return {
      transform: [{ translateX: x * width }, { translateY: y * height }],
    };
  });

  function runAction(actionName: string): void {
    const action = actions.find(({ name }) => name === actionName);
    if (action) {
      onDrop(moveCorner(corners.get(), cornerIndex, action.offset.x, action.offset.y));
    }
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
        style={[styles.target, positionStyle]}
      >
        <View style={styles.knob} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    padding: 12,
  },
  knob: {
    flex: 1,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.onButton,
    backgroundColor: colors.button,
  },
}));
