import { createTextPdf } from '../test/fixtures/createTextPdf';
import { expect, test } from './support/appTest';

test('keeps the focused field in view when the keyboard shortens a form', async ({ app, page }) => {
  await page.goto('/settings/profile');
  const field = app.getByRole('textbox', 'Year');
  await field.tap();

  await page.setViewportSize({ width: 390, height: 400 });

  await expect(field).toBeInViewport({ ratio: 1 });
});

test("shows every button of the Viewer's toolbar on a small phone in Spanish", async ({
  app,
  page,
}) => {
  await app.importFiles([await createTextPdf(['One'])]);
  await app.openTab('Settings');
  await app.tapButton(/^Language/);
  await app.getByRole('radio', 'Español').tap();
  await page.setViewportSize({ width: 320, height: 568 });

  await app.openTab('Biblioteca');
  await app.tapButton('document');

  await expect(page.getByRole('toolbar')).toBeInViewport({ ratio: 1 });
});
