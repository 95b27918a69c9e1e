/** Everyday jobs that pass through several features. */
import { range } from 'es-toolkit';

import { createApplicationForm } from '../dev/sample-documents/sampleDocuments';
import { createPagePhoto } from '../test/fixtures/createPagePhoto';
import { createTextPdf } from '../test/fixtures/createTextPdf';
import { readPageTexts } from '../test/readers/pdfjs';
import { readFieldValues } from '../test/readers/readFieldValues';
import { addProvider, expect, test } from './support/aiTest';
import { feedCamera } from './support/feedCamera';
import { drawSignature, locatePage, saveEditor } from './support/pageCanvas';

/** Starts in the Scanner and ends in the Viewer. */
async function scanPages(app, pageCount) {
  for (const pageNumber of range(1, pageCount + 1)) {
    await app.tapButton('Take picture');
    await app.getByRole('button', `Page ${pageNumber}`).waitFor();
  }
  await app.tapButton('Save');
  await app.tapButton('Save PDF');
  await app.getByRole('button', 'Print').waitFor({ timeout: 90_000 });
}

test('sends three receipts as one small PDF', async ({ app, page }) => {
  const pageSize = { width: 110, height: 240 };
  await feedCamera(page, createPagePhoto({ pageSize, lines: ['Coffee'], fontSizeMm: 10 }));

  await app.tapButton('Scan');
  await scanPages(app, 3);
  const file = await app.receiveSharedFile();

  expect(await readPageTexts(file)).toEqual(['Coffee', 'Coffee', 'Coffee']);
  expect(file.bytes.length).toBeLessThan(200_000);
});

test('returns a filled form after signing it', async ({ app, page }) => {
  await app.openFile(await createApplicationForm());

  await app.tapButton('Fill this form');
  await app.fillField('Full Name', 'Ada Moreno');
  await app.tapButton('Save');
  await app
    .getByRole('dialog', 'Your form is filled in')
    .getByRole('button', { name: 'Sign' })
    .tap();
  const { x, y } = (await locatePage(app))(190, 540);
  await page.touchscreen.tap(x, y);
  await drawSignature(app, 'Ada');
  await app.getByRole('button', 'Placed signature').waitFor();
  await saveEditor(app);

  expect(await readFieldValues(await app.receiveSharedFile())).toMatchObject({
    'Full Name': 'Ada Moreno',
  });
});

test('answers a question about a clause that was found in 200 pages', async ({ app, provider }) => {
  const pageTexts = range(200).map((pageIndex) =>
    pageIndex === 163 ? 'The warranty lasts five years.' : 'Routine maintenance.',
  );
  await addProvider(app, provider.baseUrl);
  await app.importFiles([await createTextPdf(pageTexts, { name: 'Manual.pdf' })]);

  await app.search('warranty');
  await app.tapButton(/Page 164/);
  await app.tapButton('AI');
  await app.tapButton(/^Chat/);
  await app.fillField('Ask about this document', 'How long is the warranty?');
  await app.tapButton('Send');
  await app.tapButton('Allow');

  await expect(app.getByText('The warranty lasts five years. [Page 164]')).toBeVisible();
});

test('sends a copy of an ID with a watermark and a password', async ({ app, page }) => {
  const pageSize = { width: 85.6, height: 54 };
  await feedCamera(page, createPagePhoto({ pageSize, distanceMm: 110, lines: [] }));
  await app.tapButton('Scan');
  await app.getByRole('switch', 'ID mode').tap();
  await scanPages(app, 2);

  await app.tapButton('More');
  await app.tapButton('Use a tool');
  await app.tapButton(/^Watermark/);
  await app.tapButton(/^Buy for/);
  await app.fillField('Watermark text', 'COPY');
  await app.tapButton('Run');
  await app.tapButton('Continue with another tool');
  await app.tapButton('Protect');
  await app.fillField('Password', 'abcd');
  await app.fillField('Repeat password', 'abcd');
  await app.tapButton('Run');
  await app.tapButton('Protect this document');
  const file = await app.receiveSharedFile();

  await expect(readPageTexts(file)).rejects.toThrow('No password given');
  expect(await readPageTexts({ ...file, password: 'abcd' })).toEqual([
    expect.stringContaining('COPY'),
  ]);
});
