import { Image } from 'expo-image';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '../../../components/Icon';
import type { Size } from '../../../core/geometry/shapes';
import type { Corner } from '../../../core/scan/corners';
import { createStyles } from '../../../theme/createStyles';
import { HANDLE_SIZE } from './CornerHandle';

const DIAMETER = 112;
const ZOOM = 3;

interface MagnifierProps {
  photoUri: string;
  photoSize: Size;
  /** Null hides the magnifier. */
  corner: SharedValue<Corner | null>;
}

/** Shows what lies under the finger, on the side of the photo that the finger is not on. */
export function Magnifier({ photoUri, photoSize, corner }: MagnifierProps): ReactElement {
  const styles = useStyles();
  const width = ZOOM * photoSize.width;
  const height = ZOOM * photoSize.height;
  const rightOffset = photoSize.width + HANDLE_SIZE - DIAMETER;

  const lensStyle = useAnimatedStyle(() => {
    const position = corner.get();
    const isFingerAtLeft = position !== null && position[0] < 0.5;
    return {
      opacity: position ? 1 : 0,
      transform: [{ translateX: isFingerAtLeft ? rightOffset : 0 }],
    };
  });
  const photoStyle = useAnimatedStyle(() => {
    const [x, y] = corner.get() ?? [0, 0];
    return {
      transform: [
        { translateX: DIAMETER / 2 - x * width },
        { translateY: DIAMETER / 2 - y * height },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.lens, lensStyle]}>
      <Animated.View style={[styles.photo, { width, height }, photoStyle]}>
        <Image source={{ uri: photoUri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      </Animated.View>
      <View style={styles.rim}>
        <Icon icon={Plus} color="button" size={40} />
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  lens: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: DIAMETER,
    height: DIAMETER,
    overflow: 'hidden',
    borderRadius: DIAMETER / 2,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  photo: { position: 'absolute', top: 0, left: 0 },
  rim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DIAMETER / 2,
    borderWidth: 3,
    borderColor: colors.onButton,
  },
}));
