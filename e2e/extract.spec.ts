import { unzipSync } from 'fflate';

import { BROCHURE_PHOTO, createBrochurePdf } from '../test/fixtures/createBrochurePdf';
import {
  createImagePdf,
  JPEG_ENTRIES,
  toImageSyntax,
  toPhotoSyntax,
} from '../test/fixtures/createImagePdf';
import { expect, test } from './support/appTest';

test.describe('a brochure', () => {
  test.beforeEach(async ({ app }) => {
    await app.importFiles([await createBrochurePdf()]);
    await app.openTool('Extract', ['Brochure']);
  });

  test('shares the original photo from its preview', async ({ app }) => {
    await app.tapButton('Image 2');
    await app.tapButton('Previous image');

    const file = await app.receiveSharedFile();

    expect(file.name).toBe('Brochure-p1-1.jpg');
    expect(Buffer.compare(file.bytes, BROCHURE_PHOTO)).toBe(0);
  });

  test('shares a selection without the hidden decorations as a ZIP', async ({ app }) => {
    await app.tapButton('Select all');
    await app.getByRole('switch', 'Hide tiny images').tap();
    await app.getByRole('radio', 'Attachments (2)').tap();
    await app.getByRole('checkbox', 'Select Prices.csv').tap();

    const archive = await app.receiveSharedFile('Share 2 selected');

    expect(Object.keys(unzipSync(archive.bytes))).toEqual(['Brochure-p1-1.jpg', 'Prices.csv']);
  });

  test('adds an attached PDF to the Library', async ({ app }) => {
    await app.getByRole('radio', 'Attachments (2)').tap();
    await app.tapButton('Terms.pdf');
    await app.tapButton('Add to Library');
    await app.getByText('“Terms” is now in your Library.').waitFor();

    await app.relaunch();

    await expect(app.getByRole('button', 'Terms')).toBeVisible();
  });
});

test('explains a damaged image and shares the other one', async ({ app }) => {
  const damagedImage = toImageSyntax(80, 60, JPEG_ENTRIES, [1, 2, 3]);
  await app.importFiles([createImagePdf([damagedImage, toPhotoSyntax(80, 60)])]);
  await app.openTool('Extract', ['Photos']);
  await expect(app.getByRole('button', 'Image 1')).toContainText('This image is damaged');

  const file = await app.receiveSharedFile('Share 2 images');

  expect(file.name).toBe('Photos-p1-2.jpg');
  await expect(app.getByText('1 item was left out')).toBeVisible();
});
