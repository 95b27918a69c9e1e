import { expect, test } from './support/appTest';

test('acceptance check 8: Watermark opens after a purchase and stays unlocked offline', async ({
  app,
  page,
}) => {
  await app.openTool('Watermark');
  await expect(app.getByRole('heading', 'Ownleaf Pro')).toBeVisible();

  await app.tapButton('Buy for $14.99');
  await expect(app.getByRole('heading', 'Watermark')).toBeVisible();

  // The preview itself comes over loopback, so only the store's view of the network goes down.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await app.relaunch();
  await app.openTab('Settings');
  await app.tapButton('Restore purchase');
  await expect(app.getByText('The store cannot be reached')).toBeVisible();
  await app.openTool('Watermark');
  await expect(app.getByRole('heading', 'Watermark')).toBeVisible();
});

test('a deep link to a Pro tool meets the Paywall', async ({ app, page }) => {
  await page.goto('/tools/ai-match');

  await expect(app.getByRole('button', 'Buy for $14.99')).toBeVisible();
});
