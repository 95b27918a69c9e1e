import { expect, test } from './support/aiTest';
import { findAccessibilityViolations } from './support/findAccessibilityViolations';
import { followSystemTheme } from './support/followSystemTheme';
import { TOURS_BY_AREA } from './support/tours/toursByArea';

test.beforeEach(({ app }) => followSystemTheme(app));

for (const [area, runTour] of Object.entries(TOURS_BY_AREA)) {
  test(`the ${area} screens have labelled controls and enough contrast`, async ({
    app,
    page,
    provider,
  }) => {
    test.slow(true, 'A tour checks about 20 screens in two themes.');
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
