import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { applyBox, changeBox } from '../../core/annotations/boxEdits';
import type { IdentifiedBox } from '../../core/annotations/canvasTouches';
import { getTextContent } from '../../core/annotations/textContent';
import type { BoxAnnotation, TextAnnotation } from '../../core/entities/Annotation';
import type { Document } from '../../core/entities/Document';
import { getRectCenter } from '../../core/geometry/rectOverlap';
import { fitSize } from '../../core/geometry/shapes';
import { useRuntime } from '../../hooks/useRuntime';
import { renderTextImage } from '../../use-cases/documents/renderTextImage';
import { useMoveActions } from '../useMoveActions';
import { CanvasImage } from './CanvasImage';
import { SharpView } from './SharpView';
import { SignatureImage } from './SignatureImage';
import type { CanvasEditor } from './useCanvasEditor';
import { useCanvasMessages } from './useCanvasMessages';
import { useLiveBox } from './useLiveBox';

// Resizing changes only the view's transform, so its layout size is arbitrary.
const LAYOUT_LENGTH = 400;
// Bounds the bitmap of a large box on a zoomed page.
const MAX_CONTENT_ZOOM = 2.5;
const MOVE_STEP_FRACTION = 0.02;

interface BoxViewProps {
  editor: CanvasEditor;
  annotation: BoxAnnotation;
  draggedBox: DerivedValue<IdentifiedBox | undefined>;
  fitScale: number;
  zoom: number;
}

/** A text or a signature on the page. */
export function BoxView({
  editor,
  annotation,
  draggedBox,
  fitScale,
  zoom,
}: BoxViewProps): ReactElement {
  const t = useCanvasMessages();
  const liveBox = useLiveBox(annotation, draggedBox);
  const size = fitSize(annotation, { width: LAYOUT_LENGTH, height: LAYOUT_LENGTH });
  const placementStyle = useAnimatedStyle(() => {
    const box = liveBox.get();
    const center = getRectCenter(box);
    return {
      transform: [
        { translateX: center.x * fitScale - size.width / 2 },
        { translateY: center.y * fitScale - size.height / 2 },
        { rotate: `${box.rotationDeg}deg` },
        { scale: (box.width * fitScale) / size.width },
      ],
    };
  });

  const moves = useMoveActions(editor.pageSize.width * MOVE_STEP_FRACTION);

  function runAction(actionName: string): void {
    const move = moves.find(({ name }) => name === actionName);
    editor.selectAnnotation(annotation.id);
    if (move) {
      editor.putAnnotation(applyBox(annotation, changeBox(annotation, move, editor.pageSize)));
    }
  }

  const contentZoom = (annotation.width * fitScale * zoom) / size.width;
  return (
    <Animated.View
      accessible
      role="button"
      aria-label={annotation.kind === 'text' ? annotation.text : t('placedSignature')}
      accessibilityActions={[
        { name: 'activate' },
        ...moves.map(({ name, label }) => ({ name, label })),
      ]}
      onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
      style={[{ position: 'absolute' }, size, placementStyle]}
    >
      <SharpView rect={{ x: 0, y: 0, ...size }} zoom={Math.min(contentZoom, MAX_CONTENT_ZOOM)}>
        {annotation.kind === 'text' ? (
          <TextImage document={editor.document} annotation={annotation} />
        ) : (
          <SignatureImage svgPath={annotation.svgPath} color={annotation.color} />
        )}
      </SharpView>
    </Animated.View>
  );
}

function TextImage(props: { document: Document; annotation: TextAnnotation }): ReactNode {
  const { document, annotation } = props;
  const runtime = useRuntime();
  const content = getTextContent(annotation);
  const { data } = useQuery({
    queryKey: [document.id, 'textImage', content],
    queryFn: () => renderTextImage(runtime, document, annotation.id, content),
    placeholderData: keepPreviousData,
  });
  return data && <CanvasImage uri={data.uri} allowDownscaling />;
}
