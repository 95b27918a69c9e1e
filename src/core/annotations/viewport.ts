import type { Point, Rect, Size } from '../geometry/shapes';

const PAGE_MARGIN = 8;
const MAX_ZOOM = 8;

/** Maps a page onto the canvas: a canvas point is the page point times `scale`, plus `x` and `y`. */
export interface Viewport extends Point {
  scale: number;
}

export interface CanvasLayout {
  canvasSize: Size;
  pageSize: Size;
}

export function getFitScale({ canvasSize, pageSize }: CanvasLayout): number {
  'worklet';
  return Math.min(
    (canvasSize.width - 2 * PAGE_MARGIN) / pageSize.width,
    (canvasSize.height - 2 * PAGE_MARGIN) / pageSize.height,
  );
}

export function toPagePoint({ x, y, scale }: Viewport, canvasPoint: Point): Point {
  'worklet';
  return { x: (canvasPoint.x - x) / scale, y: (canvasPoint.y - y) / scale };
}

/** Centres a page that fits on this axis, and keeps a larger one against the canvas's edges. */
function constrainOffset(offset: number, pageLength: number, canvasLength: number): number {
  'worklet';
  const centeredOffset = (canvasLength - pageLength) / 2;
  const range = Math.max(0, PAGE_MARGIN - centeredOffset);
  return Math.min(Math.max(offset, centeredOffset - range), centeredOffset + range);
}

/** Zooms by `zoomFactor` about `from`, and moves the page point there to `to`. */
export function moveViewport(
  viewport: Viewport,
  layout: CanvasLayout,
  { from, to, zoomFactor }: { from: Point; to: Point; zoomFactor: number },
): Viewport {
  'worklet';
  const { canvasSize, pageSize } = layout;
  const fitScale = getFitScale(layout);
  const scale = Math.min(Math.max(viewport.scale * zoomFactor, fitScale), fitScale * MAX_ZOOM);
  const anchor = toPagePoint(viewport, from);
  return {
    x: constrainOffset(to.x - anchor.x * scale, pageSize.width * scale, canvasSize.width),
    y: constrainOffset(to.y - anchor.y * scale, pageSize.height * scale, canvasSize.height),
    scale,
  };
}

export function getFitViewport(layout: CanvasLayout): Viewport {
  const origin = { x: 0, y: 0 };
  const viewport = { ...origin, scale: getFitScale(layout) };
  return moveViewport(viewport, layout, { from: origin, to: origin, zoomFactor: 1 });
}

/** Returns the part of the page within `margin` of the canvas, in view space. */
export function getVisibleRect(viewport: Viewport, layout: CanvasLayout, margin = 0): Rect {
  const { canvasSize, pageSize } = layout;
  const start = toPagePoint(viewport, { x: -margin, y: -margin });
  const end = toPagePoint(viewport, {
    x: canvasSize.width + margin,
    y: canvasSize.height + margin,
  });
  const x = Math.max(0, start.x);
  const y = Math.max(0, start.y);
  return {
    x,
    y,
    width: Math.min(pageSize.width, end.x) - x,
    height: Math.min(pageSize.height, end.y) - y,
  };
}
