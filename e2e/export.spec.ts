import { strFromU8, unzipSync } from 'fflate';

import { createLayoutPdf, layOutRows } from '../test/fixtures/createLayoutPdf';
import { createTextPdf } from '../test/fixtures/createTextPdf';
import { expect, test } from './support/appTest';

test('shares the table that it previews', async ({ app }) => {
  const rows = [
    ['Item', 'Change', 'Note'],
    ['Rent', '-900', '=A1'],
  ];
  await app.importFiles([await createLayoutPdf([layOutRows(rows)])]);
  await app.openTool('Export', ['Report']);
  await app.getByRole('radio', 'CSV').tap();
  await app.getByRole('cell', '-900').waitFor();
  await app.tapButton('Run');

  const file = await app.receiveSharedFile();

  expect(strFromU8(file.bytes)).toBe(`Item,Change,Note\r\nRent,-900,"'=A1"\r\n`);
});

test('offers the lines as rows when there is no table', async ({ app }) => {
  await app.importFiles([await createTextPdf(['First', 'Second'])]);
  await app.openTool('Export', ['document']);
  await app.getByRole('radio', 'CSV').tap();
  await app.tapButton('Use lines as rows');
  await app.tapButton('Run');

  const file = await app.receiveSharedFile();

  expect(strFromU8(file.bytes)).toBe('First\r\nSecond\r\n');
});

test('shares the images of a page range as a ZIP', async ({ app }) => {
  await app.importFiles([await createTextPdf(['One', 'Two', 'Three'])]);
  await app.openTool('Export', ['document']);
  await app.getByRole('radio', 'Images').tap();
  await app.fillField('Pages', '2-');
  await app.tapButton('Run');

  const archive = await app.receiveSharedFile();

  expect(Object.keys(unzipSync(archive.bytes))).toEqual(['document-p2.png', 'document-p3.png']);
});

test('offers OCR for a document without text', async ({ app, page }) => {
  await app.importFiles([await createTextPdf([''])]);
  await app.openTool('Export', ['document']);

  await app.tapButton('Recognize text');

  await expect(page).toHaveURL(/\/tools\/ocr/);
});
