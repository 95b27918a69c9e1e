import { degrees, PDFName, PDFNumber, rgb } from '@cantoo/pdf-lib';

import { addWatermark } from '../../../src/core/operations/addWatermark';
import { renderWatermark } from '../../../src/core/operations/renderWatermark';
import { expect, test } from '../../../test/engine/engineTest';
import { createLogoImage } from '../../../test/fixtures/createLogoImage';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { decodeImage, getPixel } from '../../../test/readers/images';
import { readPageTexts, renderWithPdfjs } from '../../../test/readers/pdfjs';

const RED = [255, 0, 0, 255];
const OPAQUE_CORNER = { position: 'topLeft', rotationDeg: 0, scale: 0.25, opacity: 1 } as const;

test('adds the text to every page', { tag: '@webkit' }, async ({ engine }) => {
  const file = await createTextPdf(['One', 'Two']);

  const { outputFiles } = await engine.run(addWatermark, [file], { text: 'COPY' });

  expect(await readPageTexts(outputFiles[0])).toEqual(['One COPY', 'Two COPY']);
});

test('marks each chosen page once', async ({ engine }) => {
  const file = await createTextPdf(['One', 'Two']);

  const options = { text: 'COPY', pageIndexes: [1, 1] };
  const { outputFiles } = await engine.run(addWatermark, [file], options);

  expect(await readPageTexts(outputFiles[0])).toEqual(['One', 'Two COPY']);
});

test('keeps the value of several lines in other scripts', async ({ engine }) => {
  const file = await createTextPdf(['']);

  const { outputFiles } = await engine.run(addWatermark, [file], { text: 'Копия\n机密' });

  expect(await readPageTexts(outputFiles[0])).toEqual(['Копия 机密']);
});

test('keeps a letter that was part of an accented one in an earlier job', async ({ engine }) => {
  const file = await createTextPdf(['']);
  await engine.run(addWatermark, [file], { text: 'Ŵ' });

  const { outputFiles } = await engine.run(addWatermark, [file], { text: 'W' });

  expect(await readPageTexts(outputFiles[0])).toEqual(['W']);
});

test('blends over opaque page content', async ({ engine }) => {
  const file = await createTextPdf([''], {
    customize: (document) =>
      document.getPage(0).drawRectangle({ width: 612, height: 792, color: rgb(0, 0, 1) }),
  });

  const options = { ...OPAQUE_CORNER, opacity: 0.2 };
  const { outputFiles } = await engine.run(addWatermark, [file, createLogoImage()], options);

  expect(getPixel(await renderWithPdfjs(outputFiles[0]), 40, 40)).toEqual([51, 0, 204, 255]);
});

test('leaves the page visible behind transparent pixels', async ({ engine }) => {
  const files = [await createTextPdf(['']), createLogoImage()];

  const { outputFiles } = await engine.run(addWatermark, files, OPAQUE_CORNER);

  expect(getPixel(await renderWithPdfjs(outputFiles[0]), 140, 40)).toEqual([255, 255, 255, 255]);
});

for (const rotation of [90, 180, 270]) {
  test(`stays upright on a cropped, scaled page with /Rotate ${rotation}`, async ({ engine }) => {
    const file = await createTextPdf([''], {
      customize: (document) => {
        const page = document.getPage(0);
        page.setRotation(degrees(rotation));
        page.setCropBox(100, 200, 300, 300);
        page.node.set(PDFName.of('UserUnit'), PDFNumber.of(2));
      },
    });

    const files = [file, createLogoImage()];
    const { outputFiles } = await engine.run(addWatermark, files, OPAQUE_CORNER);

    expect(getPixel(await renderWithPdfjs(outputFiles[0]), 40, 40)).toEqual(RED);
  });
}

test('ignores graphics state that the page does not restore', async ({ engine }) => {
  const file = createRawPdf({ ...MINIMAL_OBJECTS, 4: toStreamSyntax('0.1 0 0 0.1 0 0 cm q q') });

  const { outputFiles } = await engine.run(addWatermark, [file, createLogoImage()], OPAQUE_CORNER);

  expect(getPixel(await renderWithPdfjs(outputFiles[0]), 8, 8)).toEqual(RED);
});

test('writes a resource dictionary that the pages share only once', async ({ engine }) => {
  const file = createRawPdf({
    ...MINIMAL_OBJECTS,
    2: '<</Type /Pages /Kids [3 0 R 5 0 R] /Count 2 /Resources <</XObject <</Shared 4 0 R>>>>>>',
    3: '<</Type /Page>>',
    5: '<</Type /Page>>',
  });

  const { outputFiles } = await engine.run(addWatermark, [file], { text: 'COPY' });

  expect(
    Buffer.from(outputFiles[0].bytes)
      .toString()
      .match(/Shared/g),
  ).toEqual(['Shared']);
});

test('keeps the password', async ({ engine }) => {
  const file = { ...(await createProtectedPdf(['One'])), password: 'user' };

  const { outputFiles } = await engine.run(addWatermark, [file], { text: 'COPY' });

  await expect(readPageTexts(outputFiles[0])).rejects.toThrow('No password given');
});

test('rejects an image file that is no image', async ({ engine }) => {
  const files = [await createTextPdf(['']), { name: 'logo.png', bytes: Buffer.from('text') }];

  const response = engine.run(addWatermark, files, {});

  await expect(response).rejects.toMatchObject({ code: 'unreadableImage' });
});

test('renders the mark on a transparent background', { tag: '@webkit' }, async ({ engine }) => {
  const { outputFiles } = await engine.run(renderWatermark, [createLogoImage()], {});

  const image = await decodeImage(outputFiles[0].bytes);
  expect([getPixel(image, 10, 10), getPixel(image, 800, 10)]).toEqual([RED, [0, 0, 0, 0]]);
});
