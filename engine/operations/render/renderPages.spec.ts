import { degrees, PDFName, PDFString, rgb } from '@cantoo/pdf-lib';

import { renderPages } from '../../../src/core/operations/renderPages';
import { expect, test } from '../../../test/engine/engineTest';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { countDarkPixels, decodeImage, getPixel } from '../../../test/readers/images';

const RED = rgb(1, 0, 0);

test('renders one image per page at the given width', { tag: '@webkit' }, async ({ engine }) => {
  const file = await createTextPdf(['Portrait', 'Landscape'], {
    customize: (document) => document.getPage(1).setRotation(degrees(90)),
  });

  const { outputFiles } = await engine.run(renderPages, [file], { widthPx: 306 });

  const images = await Promise.all(outputFiles.map(({ bytes }) => decodeImage(bytes)));
  expect(images.map(({ width, height }) => [width, height])).toEqual([
    [306, 396],
    [306, 236],
  ]);
});

test('renders only the given region', async ({ engine }) => {
  const file = await createTextPdf([''], {
    customize: (document) =>
      document.getPage(0).drawRectangle({ x: 306, y: 0, width: 306, height: 396, color: RED }),
  });
  const region = { x: 0.5, y: 0.5, width: 0.5, height: 0.5 };

  const { outputFiles } = await engine.run(renderPages, [file], { region, format: 'png' });

  expect(getPixel(await decodeImage(outputFiles[0].bytes), 2, 2)).toEqual([255, 0, 0, 255]);
});

test('draws form fields in their own colours', async ({ engine }) => {
  const file = await createTextPdf([''], {
    customize: (document) => {
      const bounds = { x: 0, y: 692, width: 100, height: 100, backgroundColor: RED };
      document.getForm().createTextField('name').addToPage(document.getPage(0), bounds);
    },
  });

  const { outputFiles } = await engine.run(renderPages, [file], { widthPx: 612, format: 'png' });

  expect(getPixel(await decodeImage(outputFiles[0].bytes), 50, 50)).toEqual([255, 0, 0, 255]);
});

for (const [language, ordering, encoding, codes] of [
  ['Chinese', 'GB1', 'UniGB-UCS2-H', '6C498BED'],
  ['Japanese', 'Japan1', 'UniJIS-UCS2-H', '304230A2'],
  ['Korean', 'Korea1', 'UniKS-UCS2-H', 'D55CAE00'],
]) {
  test(`draws ${language} text whose font is not embedded`, async ({ engine }) => {
    const file = await createNonEmbeddedFontPdf(ordering, encoding, codes);

    const { outputFiles } = await engine.run(renderPages, [file], { widthPx: 612 });

    expect(countDarkPixels(await decodeImage(outputFiles[0].bytes))).toBeGreaterThan(1000);
  });
}

test('reduces an image that would exceed the canvas limit of iOS', async ({ engine }) => {
  const file = await createTextPdf([''], {
    customize: (document) => document.getPage(0).setSize(500, 500),
  });

  const { result } = await engine.run(renderPages, [file], { widthPx: 10_000 });

  expect(result.pages).toEqual([{ pageIndex: 0, widthPx: 4096, heightPx: 4096 }]);
});

function createNonEmbeddedFontPdf(ordering, encoding, codes) {
  return createTextPdf([''], {
    customize: (document) => {
      const { context } = document;
      const descendantFont = {
        Type: 'Font',
        Subtype: 'CIDFontType0',
        BaseFont: 'Missing',
        FontDescriptor: { Type: 'FontDescriptor', FontName: 'Missing', Flags: 4 },
        CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(ordering) },
      };
      const font = context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: 'Missing',
        Encoding: encoding,
        DescendantFonts: [descendantFont],
      });
      const content = context.stream(`BT /CJK 72 Tf 72 600 Td <${codes}> Tj ET`);
      const { node } = document.getPage(0);
      node.setFontDictionary(PDFName.of('CJK'), context.register(font));
      node.addContentStream(context.register(content));
    },
  });
}
