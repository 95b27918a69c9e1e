import { AppError } from '../../src/core/AppError';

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

/** Frees the pixels now: WebKit caps total canvas memory and collects canvases late. */
export function releaseCanvas(canvas: OffscreenCanvas): void {
  canvas.width = 0;
  canvas.height = 0;
}
