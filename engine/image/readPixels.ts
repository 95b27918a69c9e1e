import type { Size } from '../../src/core/geometry/shapes';
import { takeCanvasPixels } from '../runtime/canvas';
import type { RgbaImage } from '../runtime/ImageCodec';
import { drawOnNewCanvas, type DrawOptions } from './drawOnNewCanvas';
import type { InputImage } from './openInputImage';

/** Decodes `image` at `size`, which has at most MAX_CANVAS_PIXELS. */
export async function readPixels(
  image: InputImage,
  size: Size,
  options?: DrawOptions,
): Promise<RgbaImage> {
  const bitmap = await image.decode(size);
  const context = drawOnNewCanvas(bitmap, size, options);
  bitmap.close();
  return takeCanvasPixels(context);
}
