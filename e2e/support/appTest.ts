import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect };

/**
 * Adds the `app` fixture: a fresh install, open at the Library. Every test also fails on an
 * uncaught error and on a request to any host but loopback.
 */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context }, provide) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(`uncaught error: ${error.stack}`));
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== '127.0.0.1' && hostname !== 'localhost') {
        problems.push(`request to ${request.url()}`);
      }
    });

    await page.goto('/');
    await page.getByRole('tablist').waitFor();
    await provide(new AppDriver(page));

    expect(problems).toEqual([]);
  },
});
