import path from 'node:path';

import type { Page } from '@playwright/test';
import { kebabCase } from 'es-toolkit';

import { PROJECT_DIRECTORY } from '../../scripts/paths';
import { test } from '../support/aiTest';
import { followSystemTheme } from '../support/followSystemTheme';
import { TOURS_BY_AREA } from '../support/tours/toursByArea';
import { DEFAULT_DEVICE, DEVICES, emulateDevice } from './devices';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const SCREEN_NAME_PATTERN = new RegExp(process.env.SCREEN ?? '', 'i');
const STABLE_LAYOUT = { idleMs: 250, timeoutMs: 2_000 };

/** Waits until the DOM stops changing. A screen with an endless animation ends at the timeout. */
function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async ({ idleMs, timeoutMs }) => {
    const deadlineMs = Date.now() + timeoutMs;
    let previousHtml = '';
    while (previousHtml !== document.body.innerHTML && Date.now() < deadlineMs) {
      previousHtml = document.body.innerHTML;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, idleMs));
    }
  }, STABLE_LAYOUT);
}

for (const [area, runTour] of Object.entries(TOURS_BY_AREA)) {
  test(`captures the ${area} screens`, async ({ app, page, context, provider }) => {
    const session = await context.newCDPSession(page);
    await emulateDevice(page, session, DEFAULT_DEVICE);
    await followSystemTheme(app);

    async function captureScreen(screenName: string): Promise<void> {
      const directory = path.join(OUTPUT_DIRECTORY, kebabCase(area), kebabCase(screenName));
      for (const [index, device] of DEVICES.entries()) {
        await emulateDevice(page, session, device);
        await waitForStableLayout(page);
        const fileName = `${index + 1}-${Object.values(device).join('-')}.png`;
        await page.screenshot({ path: path.join(directory, fileName) });
      }
      await emulateDevice(page, session, DEFAULT_DEVICE);
      await waitForStableLayout(page);
    }

    await runTour({
      app,
      provider,
      async inspectScreen(screenName, content) {
        await content.waitFor();
        if (SCREEN_NAME_PATTERN.test(screenName)) {
          await captureScreen(screenName);
        }
      },
    });
  });
}
