import { test as baseTest } from '@playwright/test';

import { createEngineHarness, type EngineHarness } from './EngineHarness';
import { hostEngineInChromium } from './hostEngineInChromium';
import { hostEngineInWebKit } from './hostEngineInWebKit';

export { expect } from '@playwright/test';

/** Adds the `engine` fixture. A test tagged `@webkit` also runs in WebKitGTK. */
export const test = baseTest.extend<object, { engine: EngineHarness }>({
  engine: [
    async ({ browser }, provide, { project }) => {
      const engine = createEngineHarness((connection) =>
        project.name === 'webkit'
          ? hostEngineInWebKit(connection)
          : hostEngineInChromium(browser, connection),
      );
      await provide(engine);
      await engine.close();
    },
    { scope: 'worker' },
  ],
});
