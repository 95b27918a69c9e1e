import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { getRectCenter } from '../../core/geometry/rectOverlap';
import type { Rect } from '../../core/geometry/shapes';

interface SharpViewProps {
  /** Where the view appears in its parent. */
  rect: Rect;
  /** How much the view's ancestors enlarge it. */
  zoom: number;
  mixBlendMode?: ViewStyle['mixBlendMode'];
  children: ReactNode;
}

/**
 * A phone rasterizes a view at its layout size and then stretches the bitmap. This view is laid
 * out at its size on screen and scaled down, so that it ends up with one pixel per screen pixel.
 */
export function SharpView({ rect, zoom, mixBlendMode, children }: SharpViewProps): ReactElement {
  const center = getRectCenter(rect);
  const width = rect.width * zoom;
  const height = rect.height * zoom;
  // Layout rounds `left` and `top` to pixels, an error that the zoom would multiply.
  const transform = [
    { translateX: center.x - width / 2 },
    { translateY: center.y - height / 2 },
    { scale: 1 / zoom },
  ];
  return (
    <View aria-hidden style={{ position: 'absolute', width, height, transform, mixBlendMode }}>
      {children}
    </View>
  );
}
