import type { Rect } from '../../../../../src/core/geometry/shapes';
import { toPx, toSizeStyle, type Style } from '../../html/elements';

/** Returns `rect` relative to the corner of `bounds`. */
export function toLocalRect(rect: Rect, bounds: Rect): Rect {
  return { ...rect, x: rect.x - bounds.x, y: rect.y - bounds.y };
}

/** `rect.x` runs from the first column, which is on the right in a right-to-left sheet. */
export function toSheetRectStyle(rect: Rect): Style {
  return { insetInlineStart: toPx(rect.x), top: toPx(rect.y), ...toSizeStyle(rect) };
}
