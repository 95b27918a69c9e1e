import { expect, type Locator } from '@playwright/test';

import type { Point } from '../../src/core/geometry/shapes';
import type { AppDriver } from './AppDriver';
import { getCenter, startTouch } from './touch';

const PAGE_WIDTH = 612;

/** Waits for a Letter page on the canvas, and returns the map from its points to the screen's. */
export async function locatePage(
  app: AppDriver,
  pageNumber = 1,
): Promise<(x: number, y: number) => Point> {
  const image = app.getByRole('img', `Page ${pageNumber}`);
  await expect(image).toHaveAttribute('aria-busy', 'false');
  const { left, top, width } = await image.evaluate((element) => element.getBoundingClientRect());
  return (x, y) => ({ x: left + (x * width) / PAGE_WIDTH, y: top + (y * width) / PAGE_WIDTH });
}

export async function dragThrough(app: AppDriver, [start, ...points]: Point[]): Promise<void> {
  const touch = await startTouch(app.page, start);
  for (const point of points) {
    await touch.moveTo(point);
  }
  await touch.release();
}

export async function pinch(app: AppDriver, from: Point[], to: Point[]): Promise<void> {
  const touch = await startTouch(app.page, ...from);
  await touch.moveTo(...to);
  await touch.release();
}

/** Draws on the open pad and saves the signature. */
export async function drawSignature(app: AppDriver, name: string): Promise<void> {
  const { x, y } = await getCenter(app.getByRole('img', 'Signature pad'));
  await dragThrough(app, [
    { x: x - 100, y: y + 30 },
    { x: x - 60, y: y - 30 },
    { x: x + 100, y: y + 20 },
  ]);
  await app.fillField('Name', name);
  await app.tapButton('Save signature');
}

/** Saves the open editor and waits for the Viewer. */
export async function saveEditor(app: AppDriver): Promise<void> {
  await app.tapButton('Save');
  await app.getByRole('button', 'Annotate').waitFor();
}

/** Returns the centre, width and angle of a box on the screen, in whole pixels and degrees. */
export function measureBox(box: Locator): Promise<Point & { width: number; rotationDeg: number }> {
  return box.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const { a, b } = new DOMMatrix(getComputedStyle(element).transform);
    return {
      x: Math.round(x + width / 2),
      y: Math.round(y + height / 2),
      width: Math.round(element.clientWidth * Math.hypot(a, b)),
      rotationDeg: Math.round((Math.atan2(b, a) * 180) / Math.PI),
    };
  });
}
