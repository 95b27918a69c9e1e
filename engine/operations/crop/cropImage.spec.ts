import { PDFDocument } from '@cantoo/pdf-lib';
import { createCanvas } from '@napi-rs/canvas';

import type { TestFile } from '../../../test/engine/EngineHarness';
import { expect, test } from '../../../test/engine/engineTest';
import { keepLeftHalf } from '../../../test/engine/keepLeftHalf';
import { createContentPdf } from '../../../test/fixtures/createContentPdf';
import { createImagePdf, toFaxSyntax, toImageSyntax } from '../../../test/fixtures/createImagePdf';
import { toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { countDarkPixels, getPixel } from '../../../test/readers/images';
import { renderWithPdfjs } from '../../../test/readers/pdfjs';
import { encodeUntransformedJpeg } from '../../image/jpeg/encodeUntransformedJpeg';

/** What someone does to see whether the cropped-away content is still there. */
async function restoreMediaBox(file: TestFile): Promise<TestFile> {
  const document = await PDFDocument.load(file.bytes);
  document.getPage(0).setMediaBox(0, 0, 200, 200);
  return { name: file.name, bytes: await document.save() };
}

test('blanks the outside pixels of a JPEG scan', { tag: '@webkit' }, async ({ engine }) => {
  const blackJpeg = createCanvas(200, 200).toBuffer('image/jpeg').toString('latin1');
  const entries = `/Subtype /Image /Width 200 /Height 200 /ColorSpace /DeviceRGB
    /BitsPerComponent 8 /Filter /DCTDecode`;
  const file = createContentPdf('0 200 -200 0 200 0 cm /X Do', {
    resources: '/XObject <</X 5 0 R>>',
    objects: { 5: toStreamSyntax(blackJpeg, entries) },
  });

  const output = await keepLeftHalf(engine, file);

  const image = await renderWithPdfjs(await restoreMediaBox(output));
  // The 100 kept columns, and a copy of the last one.
  expect([countDarkPixels(image), getPixel(image, 50, 50)]).toEqual([20_200, [0, 0, 0, 255]]);
});

test('blanks the outside pixels of a fax stencil, which keeps its fill colour', async ({
  engine,
}) => {
  const file = createImagePdf([toFaxSyntax('/ImageMask true')], {
    4: toStreamSyntax('1 0 0 rg 400 0 0 200 -200 0 cm /Image10 Do'),
  });

  const output = await keepLeftHalf(engine, file);

  const image = await renderWithPdfjs(await restoreMediaBox(output));
  expect([getPixel(image, 50, 50), getPixel(image, 190, 50)]).toEqual([
    [255, 0, 0, 255],
    [255, 255, 255, 255],
  ]);
});

const NON_RGB_IMAGES = {
  CMYK: { entries: '/ColorSpace /DeviceCMYK', components: [200, 40, 120, 60] },
  'inverted CMYK': {
    entries: '/ColorSpace /DeviceCMYK /Decode [1 0 1 0 1 0 1 0]',
    components: [55, 215, 135, 195],
  },
  Lab: {
    entries: '/ColorSpace [/Lab <</WhitePoint [0.96 1 0.82] /Range [-50 50 -50 50]>>]',
    components: [150, 220, 60],
  },
};

for (const [description, { entries, components }] of Object.entries(NON_RGB_IMAGES)) {
  const samples = Buffer.alloc(32 * 8 * components.length, Buffer.from(components));
  const layout = { width: 32, height: 8, channelCount: components.length, bitsPerComponent: 8 };
  const jpeg = encodeUntransformedJpeg({ ...layout, samples });
  const jpegEntries = `${entries} /BitsPerComponent 8 /Filter /DCTDecode`;
  const file = createImagePdf([toImageSyntax(32, 8, jpegEntries, jpeg)]);

  test(`keeps the colour of a cut JPEG in ${description}`, async ({ engine }) => {
    const output = await keepLeftHalf(engine, file);

    const expectedColor = getPixel(await renderWithPdfjs(file), 20, 50);
    expect(getPixel(await renderWithPdfjs(output), 20, 50)).toEqual(expectedColor);
  });

  test(`blanks the outside pixels of a JPEG in ${description}`, async ({ engine }) => {
    const output = await keepLeftHalf(engine, file);

    const image = await renderWithPdfjs(await restoreMediaBox(output));
    const [keptColor, outsideColor] = [getPixel(image, 20, 50), getPixel(image, 190, 50)];
    const differences = keptColor.map((sample, index) => Math.abs(sample - outsideColor[index]));
    expect(Math.max(...differences)).toBeGreaterThan(30);
  });
}
