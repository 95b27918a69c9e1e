import { expect, test } from './support/aiTest';
import { findAccessibilityViolations } from './support/findAccessibilityViolations';
import { tourAi } from './support/tours/tourAi';
import { tourEditors } from './support/tours/tourEditors';
import { tourFreeTools } from './support/tours/tourFreeTools';
import { tourLibrary } from './support/tours/tourLibrary';
import { tourProTools } from './support/tours/tourProTools';
import { tourScanner } from './support/tours/tourScanner';
import { tourSettings } from './support/tours/tourSettings';

const TOURS_BY_AREA = {
  Library: tourLibrary,
  Scanner: tourScanner,
  'Viewer and editor': tourEditors,
  'free tool': tourFreeTools,
  'Pro tool': tourProTools,
  AI: tourAi,
  Settings: tourSettings,
};

test.beforeEach(async ({ app }) => {
  await app.openTab('Settings');
  await app.tapButton(/^Theme/);
  await app.getByRole('radio', 'System').tap();
  await app.openTab('Library');
});

for (const [area, runTour] of Object.entries(TOURS_BY_AREA)) {
  test(`the ${area} screens have labelled controls and enough contrast`, async ({
    app,
    page,
    provider,
  }) => {
    await runTour({
      app,
      provider,
      async inspectScreen(screenName, content) {
        await content.waitFor();
        for (const theme of ['light', 'dark'] as const) {
          const violations = await findAccessibilityViolations(page, theme);
          expect.soft(violations, `${screenName}, ${theme}`).toEqual([]);
        }
      },
    });
  });
}

test('the check finds faint text on the background gradient', async ({ app, page }) => {
  await app
    .getByText('No documents yet')
    .evaluate((text) => text.style.setProperty('opacity', '0.3'));

  expect(await findAccessibilityViolations(page, 'dark')).toEqual([
    expect.stringContaining('color-contrast'),
  ]);
});
