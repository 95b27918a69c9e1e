import type { RgbaImage } from '../runtime/ImageCodec';

const STRIP_HEIGHT_PX = 16;

/**
 * Copies `image` to a canvas of its size. Chromium keeps a buffer that an ImageData has wrapped
 * until garbage collection, even after `releaseBytes`, so the pixels pass through a small one.
 */
export function putPixels(context: CanvasImageData, { data, width }: RgbaImage): void {
  const strip = context.createImageData(width, STRIP_HEIGHT_PX);
  const stripBytes = strip.data.length;
  for (let offset = 0; offset < data.length; offset += stripBytes) {
    strip.data.set(data.subarray(offset, offset + stripBytes));
    context.putImageData(strip, 0, (offset / stripBytes) * STRIP_HEIGHT_PX);
  }
}
