import type { Size } from '../../src/core/geometry/shapes';
import { createCanvasContext } from '../runtime/canvas';

export interface DrawOptions {
  /** What shows through the bitmap's transparency. Defaults to white. */
  background?: 'white' | 'transparent';
  /** Defaults to 'medium'. 'low' is bilinear, and so skips pixels below half the size. */
  smoothingQuality?: ImageSmoothingQuality;
}

/** Scales `bitmap` onto a canvas of `size`, which the caller releases. */
export function drawOnNewCanvas(
  bitmap: ImageBitmap,
  { width, height }: Size,
  { background = 'white', smoothingQuality = 'medium' }: DrawOptions = {},
): OffscreenCanvasRenderingContext2D {
  const context = createCanvasContext(width, height);
  context.fillStyle = background;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = smoothingQuality;
  context.drawImage(bitmap, 0, 0, width, height);
  return context;
}
