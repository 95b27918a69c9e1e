import * as z from 'zod';

import { applyStyle } from '../../html/elements';

const axisPositionSchema = z.object({
  /** A `relativeFrom` value of DrawingML, such as "page", "margin", "column" or "paragraph". */
  relativeFrom: z.string(),
  /** "left", "top", "center", "right" or "bottom". Without it, `offsetPx` applies. */
  alignment: z.string().optional(),
  offsetPx: z.number(),
});

const anchorSchema = z.object({
  horizontal: axisPositionSchema,
  vertical: axisPositionSchema,
  /** Whether text runs through the object, beside it, or only above and below it. */
  wrap: z.enum(['none', 'sides', 'topAndBottom']),
});

export type AxisPosition = z.infer<typeof axisPositionSchema>;

/** The position of a floating object. It is kept in an attribute, as headers are cloned. */
export type Anchor = z.infer<typeof anchorSchema>;

export const ANCHORED_SELECTOR = '[data-anchor]';

const MAX_Z_INDEX = 2 ** 31 - 1;

export function setAnchor(
  element: HTMLElement,
  anchor: Anchor,
  zOrder: number,
  isBehindText: boolean,
): void {
  element.dataset.anchor = JSON.stringify(anchor);
  const zIndex = isBehindText ? Math.min(-1, zOrder - MAX_Z_INDEX) : zOrder;
  applyStyle(element, { position: 'absolute', left: '0', top: '0', zIndex: String(zIndex) });
}

export function getAnchor(element: HTMLElement): Anchor {
  return anchorSchema.parse(JSON.parse(element.dataset.anchor ?? ''));
}
