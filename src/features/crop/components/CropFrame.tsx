import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { playImpactHaptic } from '../../../components/haptics';
import type { PreviewedPage } from '../../../components/tools/PagePreview';
import { invertMatrix, transformRect, type Matrix } from '../../../core/geometry/matrix';
import { getOverlap } from '../../../core/geometry/rectOverlap';
import { fitSize, type Rect } from '../../../core/geometry/shapes';
import { uniteRects } from '../../../core/geometry/uniteRects';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_SIZE, PAPER_COLOR } from '../../../theme/tokens';
import { useFrameDrag } from '../data/useFrameDrag';
import type { Edge } from '../dragFrame';
import { FrameHandle } from './FrameHandle';

/** Android delivers no touch to the part of a handle that overhangs its parent. */
const OVERHANG = MIN_TOUCH_SIZE / 2;
const HANDLES: Edge[][] = [
  ['left'],
  ['top'],
  ['right'],
  ['bottom'],
  ['left', 'top'],
  ['right', 'top'],
  ['right', 'bottom'],
  ['left', 'bottom'],
];

interface CropFrameProps {
  page: PreviewedPage;
  /** Like `box`, in the page's view space. */
  pageRect: Rect;
  box: Rect;
  onChange: (box: Rect) => void;
}

/** A page with the draggable frame around what stays of it. */
export function CropFrame({ page, pageRect, box, onChange }: CropFrameProps): ReactElement {
  const styles = useStyles();
  const paper = uniteRects([pageRect, box]);
  const scale = fitSize(paper, page.bounds).width / paper.width;
  const [pageLeft, pageTop] = [-paper.x * scale, -paper.y * scale];
  const viewToLayout: Matrix = [scale, 0, 0, scale, OVERHANG + pageLeft, OVERHANG + pageTop];
  const limits = transformRect(viewToLayout, paper);
  const { x, y, width, height } = transformRect(viewToLayout, box);
  const frame = useSharedValue({ x, y, width, height });
  useEffect(() => frame.set({ x, y, width, height }), [frame, x, y, width, height]);

  function dropFrame(droppedFrame: Rect): void {
    playImpactHaptic();
    onChange(transformRect(invertMatrix(viewToLayout), droppedFrame));
  }

  const controls = { frame, limits, onDrop: dropFrame };
  // A frame that covers the page cannot move, and lets a drag scroll the screen.
  const moveGesture = useFrameDrag(controls, []).enabled(getOverlap(paper, box) !== 'inside');
  const shadeStyle = useAnimatedStyle(() => {
    const rect = frame.get();
    return {
      borderLeftWidth: Math.max(0, rect.x - limits.x),
      borderTopWidth: Math.max(0, rect.y - limits.y),
      borderRightWidth: Math.max(0, limits.x + limits.width - rect.x - rect.width),
      borderBottomWidth: Math.max(0, limits.y + limits.height - rect.y - rect.height),
    };
  });
  const outlineStyle = useAnimatedStyle(() => {
    const rect = frame.get();
    return { left: rect.x, top: rect.y, width: rect.width, height: rect.height };
  });

  const edgeFractions = {
    left: (box.x - paper.x) / paper.width,
    top: (box.y - paper.y) / paper.height,
    right: (box.x + box.width - paper.x) / paper.width,
    bottom: (box.y + box.height - paper.y) / paper.height,
  };
  const pageSize = { width: pageRect.width * scale, height: pageRect.height * scale };
  return (
    <View style={styles.stage}>
      <View style={[styles.paper, { width: limits.width, height: limits.height }]}>
        <View style={[pageSize, { marginLeft: pageLeft, marginTop: pageTop }]}>{page.image}</View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.shade, shadeStyle]} />
      </View>
      <GestureDetector gesture={moveGesture}>
        <Animated.View style={[styles.outline, outlineStyle]} />
      </GestureDetector>
      {HANDLES.map((edges) => (
        <FrameHandle
          key={edges.join()}
          controls={controls}
          edges={edges}
          edgeFractions={edgeFractions}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { margin: -OVERHANG, padding: OVERHANG },
  paper: { backgroundColor: PAPER_COLOR, pointerEvents: 'none' },
  shade: { borderColor: colors.scrim },
  outline: { position: 'absolute', borderWidth: 2, borderColor: colors.button },
}));
