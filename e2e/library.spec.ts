import JSZip from 'jszip';

import { createTextPdf } from '../test/fixtures/createTextPdf';
import { expect, test } from './support/appTest';
import { selectDocument } from './support/selectDocument';

async function importLeaseAndInvoice(app) {
  await app.importFiles([
    await createTextPdf(['Parties', 'Rent', 'Early termination'], { name: 'Lease.pdf' }),
    await createTextPdf(['Fee for the lease'], { name: 'Invoice.pdf' }),
  ]);
}

async function selectAllDocuments(app) {
  await selectDocument(app, 'Invoice');
  await app.tapButton('Select all');
}

test('names the file and the cause when one of several imports fails', async ({ app }) => {
  await app.importFiles([
    { name: 'Ticket.pdf', bytes: Buffer.from('<html></html>') },
    await createTextPdf(['Rent'], { name: 'Lease.pdf' }),
  ]);

  await expect(app.getByRole('dialog', '1 file was not imported')).toContainText(
    '“Ticket.pdf” is not a PDF.',
  );
});

test('lists title matches before page matches', async ({ app, page }) => {
  await importLeaseAndInvoice(app);

  await app.search('lease');

  await expect(page.getByRole('button', { name: /lease/i })).toHaveText([
    /^Lease/,
    /^InvoicePage 1/,
  ]);
});

test('opens the page of a search result despite a typo', async ({ app }) => {
  await importLeaseAndInvoice(app);

  await app.search('termnation');
  await app.tapButton(/Page 3 Early termination/);

  await expect(app.getByRole('button', 'Page 3 of 3')).toBeVisible();
});

test('keeps a new title over a relaunch', async ({ app }) => {
  await importLeaseAndInvoice(app);
  await app.tapButton('More for Lease');
  await app.tapButton('Rename');
  await app.fillField('Title', 'Flat 4B');
  await app.tapButton('Save');
  await app.getByRole('button', 'Flat 4B').waitFor();

  await app.relaunch();

  await expect(app.getByRole('button', 'Flat 4B')).toContainText('3 pages');
});

test('filters by a tag', async ({ app, page }) => {
  await importLeaseAndInvoice(app);
  await app.tapButton('More for Invoice');
  await app.tapButton('Edit tags');
  await app.fillField('New tag', 'tax, 2027');
  await app.tapButton('Save');

  await app.getByRole('checkbox', 'tax').tap();

  await expect(page.getByRole('button', { name: /^(Lease|Invoice)$/ })).toHaveText([/^Invoice/]);
});

test('keeps the documents of a deleted folder', async ({ app, page }) => {
  await importLeaseAndInvoice(app);
  await selectAllDocuments(app);
  await app.tapButton('Move');
  await app.getByRole('radio', 'New folder').tap();
  await app.fillField('Folder name', 'Home');
  await app.tapButton('Create');
  await app.getByRole('radio', 'Home 2 documents').tap();

  await app.tapButton('Folder options');
  await app.tapButton('Delete');
  await app.tapButton('Delete');
  await app.getByRole('radio', /^Home/).waitFor({ state: 'hidden' });

  await expect(page.getByRole('button', { name: /^(Lease|Invoice)$/ })).toHaveCount(2);
});

test('shares several documents as one ZIP', async ({ app }) => {
  await importLeaseAndInvoice(app);
  await selectAllDocuments(app);

  const { bytes } = await app.receiveSharedFile();

  expect(Object.keys((await JSZip.loadAsync(bytes)).files)).toEqual(['Invoice.pdf', 'Lease.pdf']);
});

test('deletes the selected documents after a confirmation', async ({ app }) => {
  await importLeaseAndInvoice(app);
  await selectAllDocuments(app);

  await app.tapButton('Delete');
  await app
    .getByRole('dialog', 'Delete 2 documents?')
    .getByRole('button', { name: 'Delete' })
    .tap();

  await expect(app.getByText('No documents yet')).toBeVisible();
});

test('ends the selection when a tool opens', async ({ app }) => {
  await importLeaseAndInvoice(app);
  await selectAllDocuments(app);

  await app.tapButton('Tools');
  await app.tapButton('Merge');
  await app.tapButton('Back');

  await expect(app.getByRole('button', 'Add to Library')).toBeVisible();
});
