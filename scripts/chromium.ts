import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser, type LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each new browser context would spend a second of CPU time on its address bar's popups.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, so it repeats the entries that keep Chromium off the network
  // and its pages controllable.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Returns the options that start the installed Chromium: CHROMIUM_PATH, or the one on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  }
  return { executablePath, args: [`--disable-features=${DISABLED_FEATURES.join()}`] };
}

/** Calls `callback` with a new browser, and closes the browser afterwards. */
export async function withChromium<Result>(
  callback: (browser: Browser) => Promise<Result>,
): Promise<Result> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    return await callback(browser);
  } finally {
    await browser.close();
  }
}
