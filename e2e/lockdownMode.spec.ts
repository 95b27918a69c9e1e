import { createTextPdf } from '../test/fixtures/createTextPdf';
import { expect, test } from './support/appTest';

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript('delete globalThis.WebAssembly');
  await app.relaunch();
  await app.importFiles([await createTextPdf(['One'], { name: 'Lease.pdf' })]);
});

test('opens and shares a document without WebAssembly', async ({ app }) => {
  await app.tapButton('Lease');

  expect((await app.receiveSharedFile()).name).toBe('Lease.pdf');
});

test('names Lockdown Mode as the reason that a job cannot run', async ({ app }) => {
  await app.tapButton(/^No backup yet/);

  await app.tapButton('Back up now');

  await expect(app.getByText(/cannot run in Lockdown Mode/)).toBeVisible();
});
