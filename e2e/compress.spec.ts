import { createBrochurePdf } from '../test/fixtures/createBrochurePdf';
import { readPageTexts } from '../test/readers/pdfjs';
import { expect, test } from './support/appTest';

test('previews the saving and saves a smaller copy', async ({ app }) => {
  const original = await createBrochurePdf();
  await app.importFiles([original]);
  await app.openTool('Compress', ['Brochure']);
  await expect(app.getByText(/^\d+% smaller$/)).toBeVisible();
  await expect(app.getByRole('img', 'After')).toBeVisible();

  await app.tapButton('Run');
  const copy = await app.receiveSharedFile();

  expect(copy.name).toBe('Brochure (compressed).pdf');
  expect(copy.bytes.length).toBeLessThan(original.bytes.length / 2);
  expect(await readPageTexts(copy)).toEqual(['Spring offers']);
});

test('keeps a file that is already optimized', async ({ app }) => {
  await app.importFiles([await createBrochurePdf()]);
  await app.openTool('Compress', ['Brochure']);
  await app.getByRole('switch', 'Replace original').tap();
  await app.tapButton('Run');
  await app.tapButton('Back to options');

  await app.tapButton('Run');

  await expect(app.getByRole('heading', 'Nothing was changed')).toBeVisible();
  await expect(app.getByText('Already optimized')).toBeVisible();
});
