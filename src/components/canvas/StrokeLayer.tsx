import { memo, type ReactElement, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { createStrokePath, HIGHLIGHT_OPACITY } from '../../core/annotations/strokePath';
import { getLineCap, type Stroke } from '../../core/entities/Annotation';
import { scaleRect } from '../../core/geometry/scaleRect';
import type { Rect } from '../../core/geometry/shapes';
import { SharpView } from './SharpView';

interface StrokeLayerProps {
  /** All of one kind. */
  strokes: Stroke[];
  /** The part of the page to draw, in view space. */
  rect: Rect;
  fitScale: number;
  zoom: number;
}

export function StrokeLayer({ strokes, rect, fitScale, zoom }: StrokeLayerProps): ReactNode {
  if (strokes.length === 0) {
    return null;
  }
  const mixBlendMode = strokes[0].kind === 'highlight' ? 'multiply' : undefined;
  return (
    <SharpView rect={scaleRect(rect, fitScale)} zoom={zoom} mixBlendMode={mixBlendMode}>
      <Svg width="100%" height="100%" viewBox={`${rect.x} ${rect.y} ${rect.width} ${rect.height}`}>
        {strokes.map((stroke) => (
          <StrokePath key={stroke.id} stroke={stroke} />
        ))}
      </Svg>
    </SharpView>
  );
}

const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }): ReactElement {
  return (
    <Path
      d={createStrokePath(stroke.points)}
      fill="none"
      stroke={stroke.color}
      strokeWidth={stroke.width}
      strokeOpacity={stroke.kind === 'highlight' ? HIGHLIGHT_OPACITY : 1}
      strokeLinecap={getLineCap(stroke)}
      strokeLinejoin="round"
    />
  );
});
