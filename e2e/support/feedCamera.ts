import type { Page } from '@playwright/test';

import type { TestFile } from '../../test/engine/EngineHarness';

/** Grants the camera permission and makes the camera see `picture` until the next reload. */
export async function feedCamera(page: Page, picture: TestFile): Promise<void> {
  await page.context().grantPermissions(['camera']);
  await page.evaluate(async (base64) => {
    const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
    const bitmap = await createImageBitmap(blob);
    navigator.mediaDevices.getUserMedia = async () => {
      const { width, height } = bitmap;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d', { willReadFrequently: true });
      const stream = canvas.captureStream();
      // A canvas emits a video frame only when it is drawn on.
      const timer = setInterval(
        () => (stream.active ? context?.drawImage(bitmap, 0, 0) : clearInterval(timer)),
        500,
      );
      return stream;
    };
  }, Buffer.from(picture.bytes).toString('base64'));
}
