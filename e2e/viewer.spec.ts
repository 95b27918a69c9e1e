import { range } from 'es-toolkit';

import { addOutline } from '../test/fixtures/addOutline';
import { createProtectedPdf, createTextPdf } from '../test/fixtures/createTextPdf';
import { expect, test } from './support/appTest';

function createManual() {
  const pageTexts = range(12).map((pageIndex) => (pageIndex === 4 ? 'Warranty terms' : 'Other'));
  return createTextPdf(pageTexts, {
    name: 'Manual #2 100%.pdf',
    customize: (document) => addOutline(document, [{ title: 'Care', pageIndex: 7 }]),
  });
}

test('finds a word in the document', async ({ app }) => {
  await app.openFile(await createManual());

  await app.tapButton('Find in document');
  await app.getByRole('searchbox', 'Find in document').fill('warranty');
  await app.tapButton('Page 5 Warranty terms');

  await expect(app.getByRole('button', 'Page 5 of 12')).toBeVisible();
});

test('jumps to an entry of the table of contents', async ({ app }) => {
  await app.openFile(await createManual());

  await app.tapButton('More');
  await app.tapButton('Table of contents');
  await app.tapButton('Care 8');

  await expect(app.getByRole('button', 'Page 8 of 12')).toBeVisible();
});

test('resumes at the last page', async ({ app }) => {
  await app.openFile(await createManual());
  await app.tapButton('Page 1 of 12');
  await app.fillField('Page number', '9');
  await app.tapButton('Go');

  await app.tapButton('Back');
  await app.tapButton('Manual #2 100%');

  await expect(app.getByRole('button', 'Page 9 of 12')).toBeVisible();
});

test("shares the unchanged file under the document's title", async ({ app }) => {
  const file = await createManual();
  await app.openFile(file);

  const sharedFile = await app.receiveSharedFile();

  expect(sharedFile).toEqual({ name: 'Manual #2 100%.pdf', bytes: Buffer.from(file.bytes) });
});

test('hides the controls on a tap', async ({ app, page }) => {
  await app.openFile(await createManual());

  await page.frameLocator('iframe[title="PDF"]').locator('.page').first().tap();

  await expect(page.getByRole('toolbar')).toBeHidden();
});

test('opens a protected document with its password', async ({ app }) => {
  await app.openFile(await createProtectedPdf(['One', 'Two']));

  await app.fillField('Password', 'user');
  await app.tapButton('Unlock');

  await expect(app.getByRole('button', 'Page 1 of 2')).toBeVisible();
});

test('makes the user wait after five wrong passwords', async ({ app }) => {
  await app.openFile(await createProtectedPdf(['Secret']));

  for (const guess of ['1', '2', '3', '4', '5']) {
    await app.fillField('Password', guess);
    await app.tapButton('Unlock');
    await app.getByText(/Wrong password|Too many tries/).waitFor();
  }

  await expect(app.getByText(/Too many tries\. Wait \d+ s\./)).toBeVisible();
});

test('steps to the next page that matches', async ({ app }) => {
  await app.openFile(await createTextPdf(['Deposit paid', 'Rent', 'Deposit returned']));
  await app.tapButton('Find in document');
  await app.getByRole('searchbox', 'Find in document').fill('deposit');
  await app.tapButton('Page 1 Deposit paid');

  await app.tapButton('Next result');

  await expect(app.getByRole('button', 'Page 3 of 3')).toBeVisible();
});

test("continues the Library's search at a page beyond the first batch of matches", async ({
  app,
}) => {
  const pageTexts = range(60).map((pageIndex) =>
    pageIndex === 54 ? 'Valve valve' : 'Valve and pump',
  );
  await app.importFiles([await createTextPdf(pageTexts)]);
  await app.search('valve');

  await app.tapButton(/Page 55/);

  await expect(app.getByText('Result 55 of 60')).toBeVisible();
});

test('points to text recognition when a scan has no match', async ({ app }) => {
  await app.openFile(await createTextPdf(['']));

  await app.tapButton('Find in document');
  await app.getByRole('searchbox', 'Find in document').fill('deposit');

  await expect(app.getByText('1 page has no text to search.')).toBeVisible();
});

test('goes to a page by its thumbnail', async ({ app }) => {
  await app.openFile(await createManual());

  await app.tapButton('Page 1 of 12');
  await app.tapButton('Page 6');

  await expect(app.getByRole('button', 'Page 6 of 12')).toBeVisible();
});
