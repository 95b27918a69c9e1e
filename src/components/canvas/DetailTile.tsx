import { useState, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { scaleRect } from '../../core/geometry/scaleRect';
import type { Rect } from '../../core/geometry/shapes';
import { usePageImage } from '../../hooks/usePageImage';
import { CanvasImage } from './CanvasImage';
import { SharpView } from './SharpView';
import type { CanvasEditor } from './useCanvasEditor';

interface DetailTileProps {
  editor: CanvasEditor;
  /** In view space. */
  visibleRect: Rect;
  fitScale: number;
  zoom: number;
}

/** The visible part of a zoomed page at screen resolution. The last tile stays until the next. */
export function DetailTile({ editor, visibleRect, fitScale, zoom }: DetailTileProps): ReactNode {
  const { document, pageIndex, pageSize, savedIds } = editor;
  const [tile, setTile] = useState<{ uri: string; rect: Rect; zoom: number }>();
  const { data } = usePageImage(document, {
    pageIndex,
    widthPx: Math.max(1, PixelRatio.getPixelSizeForLayoutSize(visibleRect.width * fitScale * zoom)),
    region: scaleRect(visibleRect, 1 / pageSize.width, 1 / pageSize.height),
    hiddenAnnotationIds: savedIds,
  });
  if (data && data.uri !== tile?.uri) {
    setTile({ uri: data.uri, rect: scaleRect(visibleRect, fitScale), zoom });
  }
  return (
    tile && (
      // A reused image view would show the old tile at the new position until it has decoded.
      <SharpView key={JSON.stringify(tile.rect)} rect={tile.rect} zoom={tile.zoom}>
        <CanvasImage uri={tile.uri} />
      </SharpView>
    )
  );
}
