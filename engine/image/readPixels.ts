import { limitPixelCount } from '../../src/core/images/imageScaling';
import { MAX_CANVAS_PIXELS } from '../../src/core/limits';
import { createCanvasContext, releaseCanvas } from '../runtime/canvas';
import type { RgbaImage } from '../runtime/ImageCodec';

/** Returns `bitmap` with its transparency on white, scaled down where it has more pixels. */
export function readPixels(
  bitmap: ImageBitmap,
  maxPixelCount = MAX_CANVAS_PIXELS,
  quality: ImageSmoothingQuality = 'medium',
): RgbaImage {
  const { width, height } = limitPixelCount(bitmap, Math.min(maxPixelCount, MAX_CANVAS_PIXELS));
  const context = createCanvasContext(width, height);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = quality;
  context.drawImage(bitmap, 0, 0, width, height);
  const { data } = context.getImageData(0, 0, width, height);
  releaseCanvas(context.canvas);
  return { data, width, height };
}
