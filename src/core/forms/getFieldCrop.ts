import { clamp } from 'es-toolkit';

import type { FieldLocation } from '../entities/FormField';
import type { Point, Size } from '../geometry/shapes';

/** At this width, 8-point print is legible on a phone. */
const MIN_CROP_WIDTH_PT = 300;
const CONTEXT_WIDTH_PT = 190;
const MAX_SCALE = 1.6;
/** Labels mostly stand to the left of a field, so that side gets more of the free space. */
const LEFT_SHARE = 0.7;

/** `x` and `y` are the offset of the scaled page in the viewport. */
export interface FieldCrop extends Point {
  scale: number;
}

/** Positions a page so that the field and its surroundings, or the page's width, fill `viewport`. */
export function getFieldCrop(
  { rect, pageSize }: FieldLocation,
  viewport: Size,
  showsPageWidth: boolean,
): FieldCrop {
  const contextWidth = Math.max(
    MIN_CROP_WIDTH_PT,
    rect.width + CONTEXT_WIDTH_PT,
    viewport.width / MAX_SCALE,
  );
  const width = showsPageWidth ? pageSize.width : Math.min(contextWidth, pageSize.width);
  const scale = viewport.width / width;
  const height = viewport.height / scale;
  const left = clamp(rect.x - (width - rect.width) * LEFT_SHARE, 0, pageSize.width - width);
  const spaceAbove = Math.max((height - rect.height) / 2, height / 4);
  const top = clamp(rect.y - spaceAbove, 0, Math.max(0, pageSize.height - height));
  return { scale, x: -left * scale, y: -top * scale };
}
