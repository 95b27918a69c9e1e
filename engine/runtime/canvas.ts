import { AppError } from '../../src/core/AppError';
import type { RgbaImage } from './ImageCodec';

/** Returns the 2D context of a new canvas. Pass its canvas to `releaseCanvas` when done. */
export function createCanvasContext(
  width: number,
  height: number,
): OffscreenCanvasRenderingContext2D {
  // Every canvas is read back, which is faster from a software canvas than from the GPU.
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new AppError('outOfMemory', `cannot allocate a ${width}x${height} canvas`);
  }
  return context;
}

/**
 * Returns the pixels of a canvas, and releases it. Do not pass them to `releaseBytes`: Chromium
 * keeps the memory of an ImageData until it is collected, and a detached one is collected later.
 */
export function takeCanvasPixels(context: OffscreenCanvasRenderingContext2D): RgbaImage {
  const { width, height } = context.canvas;
  const { data } = context.getImageData(0, 0, width, height);
  releaseCanvas(context.canvas);
  return { data, width, height };
}

/** Frees the pixels now: WebKit caps total canvas memory and collects canvases late. */
export function releaseCanvas(canvas: OffscreenCanvas | HTMLCanvasElement): void {
  canvas.width = 0;
  canvas.height = 0;
}
