import { useImperativeHandle, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getFitScale, getVisibleRect } from '../../core/annotations/viewport';
import { isBoxAnnotation, isStroke } from '../../core/entities/Annotation';
import { getRectCenter } from '../../core/geometry/rectOverlap';
import type { Size } from '../../core/geometry/shapes';
import { usePageImage } from '../../hooks/usePageImage';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { PAPER_COLOR } from '../../theme/tokens';
import { ErrorState, LoadingState } from '../QueryView';
import { BoxView } from './BoxView';
import { CanvasImage } from './CanvasImage';
import { DetailTile } from './DetailTile';
import { LiveStroke } from './LiveStroke';
import { SelectionFrame } from './SelectionFrame';
import { StrokeLayer } from './StrokeLayer';
import type { CanvasEditor } from './useCanvasEditor';
import { ERASER_RADIUS, type CanvasEdits, type CanvasTool } from './useCanvasEdits';
import { useCanvasGesture } from './useCanvasGesture';
import { useCanvasMessages } from './useCanvasMessages';
import { toIdentifiedBox } from './useLiveBox';

// The image of the whole page is sharp up to this zoom. Beyond it, a tile covers the visible part.
const PAGE_IMAGE_ZOOM = 1.25;
// Strokes are drawn this far beyond the canvas's edges, so that they are there when it pans.
const STROKE_LAYER_MARGIN = 120;
const ZOOM_STEP = 1.5;
const ERASER_STYLE = { color: '#9ca3af', width: 2 * ERASER_RADIUS, opacity: 0.35 };

interface PageCanvasProps {
  editor: CanvasEditor;
  tool: CanvasTool;
  edits: CanvasEdits;
  canvasSize: Size;
}

/** One page under its annotations. Mount it again for another page or size. */
export function PageCanvas({ editor, tool, edits, canvasSize }: PageCanvasProps): ReactElement {
  const t = useCanvasMessages();
  const common = useCommonMessages();
  const { document, pageIndex, pageSize, savedIds, selection, canvasRef } = editor;
  const annotations = editor.pageAnnotations.filter(({ id }) => !edits.erasedIds.includes(id));
  const boxAnnotations = annotations.filter(isBoxAnnotation);
  const scene = {
    canvasSize,
    pageSize,
    boxes: tool.kind === 'select' ? boxAnnotations.map(toIdentifiedBox).reverse() : [],
    selectedId: selection?.id,
    canDraw: tool.kind !== 'select',
  };
  const { gesture, viewport, draggedBox, stroke, settledViewport, zoomBy } = useCanvasGesture(
    scene,
    edits,
  );

  const fitScale = getFitScale(scene);
  const zoom = settledViewport.scale / fitScale;
  const visibleRect = getVisibleRect(settledViewport, scene);
  const width = PixelRatio.roundToNearestPixel(pageSize.width * fitScale);
  const height = PixelRatio.roundToNearestPixel(pageSize.height * fitScale);
  const pageImage = usePageImage(document, {
    pageIndex,
    widthPx: Math.max(1, PixelRatio.getPixelSizeForLayoutSize(width * PAGE_IMAGE_ZOOM)),
    hiddenAnnotationIds: savedIds,
  });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    const liveZoom = scale / fitScale;
    // A view scales about its centre.
    return {
      transform: [
        { translateX: x + (width * (liveZoom - 1)) / 2 },
        { translateY: y + (height * (liveZoom - 1)) / 2 },
        { scale: liveZoom },
      ],
    };
  });
  useImperativeHandle(canvasRef, () => ({ getVisibleCenter: () => getRectCenter(visibleRect) }));

  if (pageImage.isError) {
    return <ErrorState error={pageImage.error} onRetry={() => void pageImage.refetch()} />;
  }
  const scales = { fitScale, zoom };
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        // A tap can open a sheet, which must not receive the same tap as a click.
        onTouchEnd={(event) => event.preventDefault()}
        style={[styles.canvas, canvasSize]}
      >
        <Animated.View style={[styles.page, { width, height }, zoomStyle]}>
          <View
            accessible
            role="img"
            aria-label={common('pageNumber', { pageNumber: pageIndex + 1 })}
            aria-busy={pageImage.isPending}
            accessibilityActions={[
              { name: 'zoomIn', label: t('zoomIn') },
              { name: 'zoomOut', label: t('zoomOut') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              zoomBy(nativeEvent.actionName === 'zoomIn' ? ZOOM_STEP : 1 / ZOOM_STEP)
            }
            style={StyleSheet.absoluteFill}
          >
            {pageImage.data ? <CanvasImage uri={pageImage.data.uri} /> : <LoadingState />}
          </View>
          {zoom > PAGE_IMAGE_ZOOM && (
            <DetailTile editor={editor} visibleRect={visibleRect} {...scales} />
          )}
          {['highlight', 'ink'].map((kind) => (
            <StrokeLayer
              key={kind}
              strokes={annotations.filter(isStroke).filter((item) => item.kind === kind)}
              rect={getVisibleRect(settledViewport, scene, STROKE_LAYER_MARGIN)}
              {...scales}
            />
          ))}
          {boxAnnotations.map((annotation) => (
            <BoxView
              key={annotation.id}
              editor={editor}
              annotation={annotation}
              draggedBox={draggedBox}
              {...scales}
            />
          ))}
        </Animated.View>
        {tool.kind === 'draw' && (
          <LiveStroke
            stroke={stroke}
            color={tool.color}
            width={tool.width * settledViewport.scale}
            opacity={tool.opacity}
          />
        )}
        {tool.kind === 'erase' && <LiveStroke stroke={stroke} {...ERASER_STYLE} />}
        {selection && (
          <SelectionFrame annotation={selection} viewport={viewport} draggedBox={draggedBox} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', overflow: 'hidden' },
  page: {
    position: 'absolute',
    overflow: 'hidden',
    backgroundColor: PAPER_COLOR,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.2)',
  },
});
