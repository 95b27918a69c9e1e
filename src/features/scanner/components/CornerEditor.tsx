import { Image } from 'expo-image';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { playImpactHaptic } from '../../../components/haptics';
import { fitSize, type Size } from '../../../core/geometry/shapes';
import {
  FULL_FRAME_CORNERS,
  isValidOutline,
  type Corner,
  type Corners,
} from '../../../core/scan/corners';
import { useTheme } from '../../../theme/useTheme';
import { toOutlinePath } from '../toOutlinePath';
import { useScannerMessages } from '../useScannerMessages';
import { CornerHandle, HANDLE_SIZE } from './CornerHandle';
import { Magnifier } from './Magnifier';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CornerEditorProps {
  photoUri: string;
  photoSize: Size;
  /** The space for the photo and its handles. */
  bounds: Size;
  corners: Corners;
  onChange: (corners: Corners) => void;
}

/** A photo with four handles. A drag that would fold the outline springs back. */
export function CornerEditor({
  photoUri,
  photoSize,
  bounds,
  corners,
  onChange,
}: CornerEditorProps): ReactElement {
  const t = useScannerMessages();
  const { colors } = useTheme();
  const shownCorners = useSharedValue(corners);
  const draggedCorner = useSharedValue<Corner | null>(null);
  useEffect(() => shownCorners.set(corners), [shownCorners, corners]);

  const size = fitSize(photoSize, {
    width: bounds.width - HANDLE_SIZE,
    height: bounds.height - HANDLE_SIZE,
  });
  const framePath = toOutlinePath(FULL_FRAME_CORNERS, size);
  const outlineProps = useAnimatedProps(() => ({ d: toOutlinePath(shownCorners.get(), size) }));
  const scrimProps = useAnimatedProps(() => ({
    d: framePath + toOutlinePath(shownCorners.get(), size),
  }));

  function commitCorners(nextCorners: Corners): void {
    playImpactHaptic();
    if (isValidOutline(nextCorners)) {
      onChange(nextCorners);
    } else {
      shownCorners.set(corners);
    }
  }

  return (
    <View style={styles.container}>
      <View aria-hidden style={size}>
        <Image source={{ uri: photoUri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <AnimatedPath animatedProps={scrimProps} fill={colors.scrim} fillRule="evenodd" />
          <AnimatedPath
            animatedProps={outlineProps}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
          />
        </Svg>
      </View>
      {CORNER_NAMES.map((name, cornerIndex) => (
        <CornerHandle
          key={name}
          label={t(name)}
          cornerIndex={cornerIndex}
          photoSize={size}
          corners={shownCorners}
          draggedCorner={draggedCorner}
          onDrop={commitCorners}
        />
      ))}
      <Magnifier photoUri={photoUri} photoSize={size} corner={draggedCorner} />
    </View>
  );
}

// Android delivers no touch to the part of a handle that is outside its parent.
const styles = StyleSheet.create({ container: { padding: HANDLE_SIZE / 2 } });
