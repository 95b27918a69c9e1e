import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { HANDLE_OFFSET, type IdentifiedBox } from '../../core/annotations/canvasTouches';
import type { Viewport } from '../../core/annotations/viewport';
import type { BoxAnnotation } from '../../core/entities/Annotation';
import { createStyles } from '../../theme/createStyles';
import { RADIUS } from '../../theme/tokens';
import { Icon } from '../Icon';
import { useLiveBox } from './useLiveBox';

const HANDLE_SIZE = 26;
const HANDLE_INSET = -HANDLE_OFFSET - HANDLE_SIZE / 2;

interface SelectionFrameProps {
  annotation: BoxAnnotation;
  viewport: DerivedValue<Viewport>;
  draggedBox: DerivedValue<IdentifiedBox | undefined>;
}

/** The outline and handles of the selection. The canvas's gesture handles their touches. */
export function SelectionFrame({
  annotation,
  viewport,
  draggedBox,
}: SelectionFrameProps): ReactElement {
  const styles = useStyles();
  const liveBox = useLiveBox(annotation, draggedBox);
  const placementStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    const box = liveBox.get();
    return {
      width: box.width * scale,
      height: box.height * scale,
      transform: [
        { translateX: x + box.x * scale },
        { translateY: y + box.y * scale },
        { rotate: `${box.rotationDeg}deg` },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.frame, placementStyle]}>
      <View style={styles.outline} />
      <View style={[styles.handle, { top: HANDLE_INSET }]}>
        <Icon icon={RotateCw} color="onButton" size={14} />
      </View>
      <View style={[styles.handle, { bottom: HANDLE_INSET }]}>
        <Icon icon={MoveDiagonal2} color="onButton" size={14} />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { position: 'absolute' },
  outline: {
    position: 'absolute',
    inset: -3,
    borderWidth: 1.5,
    borderRadius: 4,
    borderColor: colors.button,
  },
  handle: {
    position: 'absolute',
    right: HANDLE_INSET,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.button,
  },
}));
