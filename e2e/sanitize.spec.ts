import { createTextPdf } from '../test/fixtures/createTextPdf';
import { openWithPdfjs } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';
import { buyPro } from './support/buyPro';

test('removes what it found, except the kind that is switched off', async ({ app }) => {
  const file = await createTextPdf(['Offer'], {
    name: 'Offer.pdf',
    customize: async (document) => {
      document.setAuthor('Ada Lovelace');
      await document.attach(Buffer.from('1,2'), 'prices.csv');
    },
  });
  await buyPro(app);
  await app.importFiles([file]);
  await app.openTool('Sanitize', ['Offer']);
  await expect(app.getByText('Ada Lovelace')).toBeVisible();

  await app.getByRole('switch', 'Attachments').tap();
  await app.tapButton('Run');

  const output = await openWithPdfjs(await app.receiveSharedFile());
  expect((await output.getMetadata()).info).not.toHaveProperty('Author');
  expect(await output.getAttachments()).not.toBeNull();
});
