import type { Browser } from '@playwright/test';

import { createEngineHarness, type EngineHarness } from '../test/engine/EngineHarness';
import { hostEngineInChromium } from '../test/engine/hostEngineInChromium';
import { withChromium } from './chromium';

export interface EngineSession {
  engine: EngineHarness;
  browser: Browser;
}

/** Calls `callback` with the built engine in a new browser, and closes both afterwards. */
export function withEngine<Result>(
  callback: (session: EngineSession) => Promise<Result>,
): Promise<Result> {
  return withChromium(async (browser) => {
    const engine = createEngineHarness((connection) => hostEngineInChromium(browser, connection));
    try {
      return await callback({ engine, browser });
    } finally {
      await engine.close();
    }
  });
}
