import { expose } from 'comlink';

import type { EncodeBitmap } from '../stand-ins/createBrowserImageScaler';

const encodeBitmap: EncodeBitmap = (bitmap, { width, height }, encoding) => {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob(encoding);
};

expose(encodeBitmap);
