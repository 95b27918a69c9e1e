import type { Locator, Page } from '@playwright/test';
import { delay, range } from 'es-toolkit';

import type { Point } from '../../src/core/geometry/shapes';

const STEPS_PER_MOVE = 8;
/** Chromium takes a finger that lifts sooner for a fling, and spends the next tap on stopping it. */
const RELEASE_DELAY_MS = 150;

export interface Touch {
  /** Moves each finger in a straight line to its point. */
  moveTo(...points: Point[]): Promise<void>;
  release(): Promise<void>;
}

export async function getCenter(locator: Locator): Promise<Point> {
  // A trial tap waits until the element is visible and has stopped moving.
  await locator.tap({ trial: true });
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Puts one finger on each point. */
export async function startTouch(page: Page, ...startPoints: Point[]): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });

  let currentPoints = startPoints;
  await dispatchTouch('touchStart', currentPoints);
  return {
    async moveTo(...points) {
      for (const step of range(1, STEPS_PER_MOVE + 1)) {
        const fraction = step / STEPS_PER_MOVE;
        const stepPoints = currentPoints.map(({ x, y }, index) => ({
          x: x + (points[index].x - x) * fraction,
          y: y + (points[index].y - y) * fraction,
        }));
        await dispatchTouch('touchMove', stepPoints);
      }
      currentPoints = points;
    },
    async release() {
      await delay(RELEASE_DELAY_MS);
      await dispatchTouch('touchEnd', []);
    },
  };
}
