import { createLogoImage } from '../test/fixtures/createLogoImage';
import { createTextPdf } from '../test/fixtures/createTextPdf';
import { findInkBounds } from '../test/readers/findInkBounds';
import { decodeImage } from '../test/readers/images';
import { readPageTexts, renderWithPdfjs } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';
import { buyPro } from './support/buyPro';

test('adds a text to the chosen pages', async ({ app }) => {
  await buyPro(app);
  await app.importFiles([await createTextPdf(['One', 'Two'], { name: 'Lease.pdf' })]);
  await app.openTool('Watermark', ['Lease']);

  await app.fillField('Watermark text', 'COPY');
  await app.fillField('Pages', '2');
  await app.tapButton('Run');

  expect(await readPageTexts(await app.receiveSharedFile())).toEqual(['One', 'Two COPY']);
});

test('puts a rotated image where the preview shows it', async ({ app }) => {
  await buyPro(app);
  await app.importFiles([await createTextPdf([''], { name: 'Blank.pdf' })]);
  await app.openTool('Watermark', ['Blank']);
  await app.getByRole('radio', 'Image').tap();
  await app.pickFiles('Choose from Photos', [createLogoImage()]);
  await app.getByRole('slider', 'Rotation').tap({ position: { x: 135, y: 20 } });
  const preview = app.getByRole('img', 'Preview of the watermark');
  await expect(preview.locator('img').nth(1)).toHaveJSProperty('complete', true);
  await preview.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const expected = findInkBounds(await decodeImage(await preview.screenshot()));

  await app.tapButton('Run');

  const actual = findInkBounds(await renderWithPdfjs(await app.receiveSharedFile()));
  expect(actual).toEqual(expected.map((fraction) => expect.closeTo(fraction, 1.7)));
});
