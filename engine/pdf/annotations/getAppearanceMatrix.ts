import type { PDFStream } from '@cantoo/pdf-lib';

import { transformRect, type Matrix } from '../../../src/core/geometry/matrix';
import type { Rect } from '../../../src/core/geometry/shapes';
import { toMatrix } from '../content/GraphicsTracker';
import { lookupRect } from '../getPageGeometry';
import { lookupNumbers } from '../lookups';

/**
 * Returns the transform that stretches an appearance, after its own /Matrix, over the annotation's
 * `rect` (ISO 32000-2, 12.5.5). It is not finite for a singular /Matrix.
 */
export function getAppearanceMatrix({ dict }: PDFStream, rect: Rect): Matrix {
  const formBox = lookupRect(dict, 'BBox') ?? rect;
  const { x, y, width, height } = transformRect(toMatrix(lookupNumbers(dict, 'Matrix')), formBox);
  const [xScale, yScale] = [rect.width / width, rect.height / height];
  return [xScale, 0, 0, yScale, rect.x - x * xScale, rect.y - y * yScale];
}
