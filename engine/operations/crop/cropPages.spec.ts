import fc from 'fast-check';

import { cropPages } from '../../../src/core/operations/cropPages';
import { readPageSizes } from '../../../src/core/operations/readPageSizes';
import type { TestFile } from '../../../test/engine/EngineHarness';
import { expect, test } from '../../../test/engine/engineTest';
import { keepLeftHalf } from '../../../test/engine/keepLeftHalf';
import {
  createContentPdf,
  toFormSyntax,
  toTextSyntax,
} from '../../../test/fixtures/createContentPdf';
import { toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { mutateBytes } from '../../../test/fixtures/mutateBytes';
import { dumpObjects } from '../../../test/readers/dumpObjects';
import { countDarkPixels } from '../../../test/readers/images';
import { readPages, readPageTexts, renderWithPdfjs } from '../../../test/readers/pdfjs';

const KEPT_AND_SECRET = toTextSyntax('Kept', 10, 100) + toTextSyntax('Secret', 120, 100);
const GRAY_ROW = '/Subtype /Image /Width 12 /Height 1 /ColorSpace /DeviceGray /BitsPerComponent 8';
const JAPANESE_FONT = `<</Type /Font /Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /UniJIS-UCS2-H
  /DescendantFonts [<</Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3 /W [1 95 500]
  /FontDescriptor <</Type /FontDescriptor /FontName /HeiseiMin-W3 /Flags 6 /Ascent 880 /Descent -120>>
  /CIDSystemInfo <</Registry (Adobe) /Ordering (Japan1) /Supplement 2>>>>]>>`;

async function readViewportSizes(file: TestFile) {
  const viewports = (await readPages(file)).map((page) => page.getViewport({ scale: 1 }));
  return viewports.map(({ width, height }) => [width, height]);
}

test('crops only the chosen pages', async ({ engine }) => {
  const file = await createTextPdf(['One', 'Two']);

  const options = { margins: { left: 12, top: 92 }, pageIndexes: [1] };
  const { outputFiles } = await engine.run(cropPages, [file], options);

  expect(await readViewportSizes(outputFiles[0])).toEqual([
    [612, 792],
    [600, 700],
  ]);
});

test('measures margins on the page as it is displayed', async ({ engine }) => {
  const file = createContentPdf(KEPT_AND_SECRET, { page: '/Rotate 90 /UserUnit 2' });

  const { outputFiles } = await engine.run(cropPages, [file], { margins: { bottom: 200 } });

  expect(await readPageTexts(outputFiles[0])).toEqual(['Kept']);
});

test('reports page sizes as they are displayed', { tag: '@webkit' }, async ({ engine }) => {
  const file = createContentPdf('', { page: '/CropBox [0 0 200 50] /Rotate 90 /UserUnit 2' });

  const { result } = await engine.run(readPageSizes, [file], {});

  expect(result.pageSizes).toEqual([{ width: 100, height: 400 }]);
});

test('pads to a larger page size without revealing what lay beyond the edge', async ({
  engine,
}) => {
  const file = createContentPdf('-100 -100 400 400 re f');

  const options = { pageSize: { width: 300, height: 100 } };
  const { outputFiles } = await engine.run(cropPages, [file], options);

  const image = await renderWithPdfjs(outputFiles[0]);
  expect([image.width, image.height, countDarkPixels(image)]).toEqual([300, 100, 20_000]);
});

test('rejects margins that leave nothing', async ({ engine }) => {
  const options = { margins: { left: 100, right: 100 } };

  const response = engine.run(cropPages, [createContentPdf('')], options);

  await expect(response).rejects.toMatchObject({ code: 'cropAreaTooSmall' });
});

const FILES_WITH_SECRET = {
  'a line of text': createContentPdf(KEPT_AND_SECRET),
  'the end of a line': createContentPdf(toTextSyntax('Kept Secret', 73, 100)),
  'a form': createContentPdf('/X Do', {
    resources: '/XObject <</X 5 0 R>>',
    objects: { 5: toFormSyntax(KEPT_AND_SECRET) },
  }),
  'an image': createContentPdf('200 0 0 200 0 0 cm /X Do', {
    resources: '/XObject <</X 5 0 R>>',
    objects: { 5: toStreamSyntax('Kept  Secret', GRAY_ROW) },
  }),
  'the soft mask of an image': createContentPdf('200 0 0 200 0 0 cm /X Do', {
    resources: '/XObject <</X 5 0 R>>',
    objects: {
      5: toStreamSyntax('............', `${GRAY_ROW} /SMask 6 0 R`),
      6: toStreamSyntax('Kept  Secret', GRAY_ROW),
    },
  }),
  'a mirrored inline image': createContentPdf(
    '-200 0 0 200 200 0 cm BI /W 12 /H 1 /CS /G /BPC 8 ID Secret  Kept EI',
  ),
  'a pattern': createContentPdf('/Pattern cs /P scn 0 0 200 200 re f', {
    resources: '/Pattern <</P 5 0 R>>',
    objects: { 5: toStreamSyntax(KEPT_AND_SECRET, '/BBox [0 0 200 200] /XStep 200 /YStep 200') },
  }),
  'a soft mask': createContentPdf('/G gs 0 0 200 200 re f', {
    resources: '/ExtGState <</G <</SMask <</S /Alpha /G 5 0 R>>>>>>',
    objects: { 5: toFormSyntax(KEPT_AND_SECRET) },
  }),
  'replacement text': createContentPdf(`/Span <</ActualText (Secret)>> BDC ${KEPT_AND_SECRET} EMC`),
  'a tag': createContentPdf(`/P <</MCID 0>> BDC ${KEPT_AND_SECRET} EMC`, {
    catalog: '/StructTreeRoot <</K <</S /P /Pg 3 0 R /K 0 /Alt (Secret)>>>>',
  }),
  'the page thumbnail': createContentPdf(KEPT_AND_SECRET, {
    page: '/Thumb 5 0 R',
    objects: { 5: toStreamSyntax('Kept  Secret', GRAY_ROW) },
  }),
  'a note and its reply': createContentPdf('', {
    page: '/Annots [5 0 R 6 0 R 7 0 R]',
    objects: {
      5: '<</Subtype /Text /Rect [10 10 30 30] /Contents (Kept)>>',
      6: '<</Subtype /Text /Rect [150 10 170 30] /Contents (Secret)>>',
      7: '<</Subtype /Text /Rect [10 10 30 30] /IRT 6 0 R /Contents (Secret)>>',
    },
  }),
  'a form field': createContentPdf('', {
    catalog: '/AcroForm <</Fields [5 0 R 6 0 R] /CO [6 0 R] /XFA [(Secret)]>>',
    page: '/Annots [5 0 R 7 0 R]',
    objects: {
      5: '<</Subtype /Widget /FT /Tx /T (a) /Rect [10 10 30 30] /V (Kept)>>',
      6: '<</FT /Tx /T (b) /V (Secret) /Kids [7 0 R]>>',
      7: '<</Subtype /Widget /Rect [150 10 170 30] /Parent 6 0 R>>',
    },
  }),
  'a field whose widgets have different depths': createContentPdf('', {
    catalog: '/AcroForm <</Fields [5 0 R 6 0 R]>>',
    page: '/Annots [5 0 R 7 0 R 9 0 R]',
    objects: {
      5: '<</Subtype /Widget /FT /Tx /T (a) /Rect [10 10 30 30] /V (Kept)>>',
      6: '<</FT /Tx /T (b) /V (Secret) /Kids [7 0 R 8 0 R]>>',
      7: '<</Subtype /Widget /Rect [150 10 170 30] /Parent 6 0 R>>',
      8: '<</Parent 6 0 R /Kids [9 0 R]>>',
      9: '<</Subtype /Widget /Rect [150 40 170 60] /Parent 8 0 R>>',
    },
  }),
  'a text box that the edge cuts': createContentPdf('', {
    page: '/Annots [<</Subtype /FreeText /Rect [0 0 200 200] /Contents (Secret) /AP <</N 5 0 R>>>>]',
    objects: {
      5: toFormSyntax(KEPT_AND_SECRET, '/Resources <</Font <</F1 <</BaseFont /Helvetica>>>>>>'),
    },
  }),
  'the tag of a text box that the edge cuts': createContentPdf('', {
    catalog: '/StructTreeRoot <</K <</S /Annot /K <</Type /OBJR /Obj 6 0 R>> /Alt (Secret)>>>>',
    page: '/Annots [6 0 R]',
    objects: {
      5: toFormSyntax(KEPT_AND_SECRET, '/Resources <</Font <</F1 <</BaseFont /Helvetica>>>>>>'),
      6: '<</Subtype /FreeText /Rect [0 0 200 200] /AP <</N 5 0 R>>>>',
    },
  }),
};

for (const [description, file] of Object.entries(FILES_WITH_SECRET)) {
  test(`removes the outside part of ${description} from the file`, async ({ engine }) => {
    const output = await keepLeftHalf(engine, file);

    expect((await dumpObjects(output)).match(/Kept|Secret/g)).toEqual(['Kept']);
  });
}

test('removes an image that an uncropped page only lists', async ({ engine }) => {
  const resources = '/XObject <</X 5 0 R>>';
  const file = createContentPdf('50 0 0 50 150 0 cm /X Do', {
    resources,
    objects: {
      2: '<</Type /Pages /Kids [3 0 R 6 0 R] /Count 2>>',
      5: toStreamSyntax('      Secret', GRAY_ROW),
      6: `<</Type /Page /Parent 2 0 R /MediaBox [0 0 200 200] /Resources <<${resources}>>>>`,
    },
  });

  const options = { margins: { right: 100 }, pageIndexes: [0] };
  const { outputFiles } = await engine.run(cropPages, [file], options);

  expect(await dumpObjects(outputFiles[0])).not.toContain('Secret');
});

test('removes the outside value of a cut field that has no appearance', async ({ engine }) => {
  const file = createContentPdf('', {
    catalog: '/AcroForm <</Fields [5 0 R]>>',
    page: '/Annots [5 0 R]',
    objects: { 5: '<</Subtype /Widget /FT /Tx /T (a) /Q 2 /Rect [0 0 180 16] /V (Secret)>>' },
  });

  expect(await dumpObjects(await keepLeftHalf(engine, file))).not.toContain('Secret');
});

test('removes the outside points of a drawing', async ({ engine }) => {
  const file = createContentPdf('10 10 m 120 20 l 177 77 l 120 40 l 10 50 l 188 88 9 9 re S');

  const output = await keepLeftHalf(engine, file);

  expect(await dumpObjects(output)).not.toMatch(/177 77|188 88/);
});

test('leaves kept glyphs where they were', async ({ engine }) => {
  const content = `BT /F1 12 Tf 90 Tz 20 TL 10 150 Td [(Gone) -9000 (Kept)] TJ
    90 1 (Gone Kept) " (, too) Tj (Gone ) ' (Kept) Tj ET`;

  const options = { margins: { left: 100 } };
  const { outputFiles } = await engine.run(cropPages, [createContentPdf(content)], options);

  const expected = await renderWithPdfjs(
    createContentPdf(content, { page: '/CropBox [100 0 200 200]' }),
  );
  const actual = await renderWithPdfjs(outputFiles[0]);
  expect(Buffer.compare(Buffer.from(actual.data), Buffer.from(expected.data))).toBe(0);
});

test('shows the sliver of a cut line without keeping its text', async ({ engine }) => {
  const file = createContentPdf('BT /F1 60 Tf 0 100 Td (gypsy) Tj ET');

  const { outputFiles } = await engine.run(cropPages, [file], { margins: { top: 102 } });

  expect(await readPageTexts(outputFiles[0])).toEqual(['']);
  expect(countDarkPixels(await renderWithPdfjs(outputFiles[0]))).toBeGreaterThan(200);
});

test('rasterizes a page whose cut text has no widths, with a text layer', async ({ engine }) => {
  const content = 'BT /F1 20 Tf 60 100 Td <516c958b79d85bc6> Tj ET';

  const output = await keepLeftHalf(engine, createContentPdf(content, { font: JAPANESE_FONT }));

  expect([output.rasterizedPageCount, await readPageTexts(output)]).toEqual([1, ['公開']]);
});

test('keeps text without widths that ends before the edge', async ({ engine }) => {
  const content = 'BT /F1 20 Tf 50 100 Td <004b006500700074> Tj ET';

  const output = await keepLeftHalf(engine, createContentPdf(content, { font: JAPANESE_FONT }));

  expect([output.rasterizedPageCount, await readPageTexts(output)]).toEqual([0, ['Kept']]);
});

test('finishes on a form that paints itself', async ({ engine }) => {
  const file = createContentPdf(`${KEPT_AND_SECRET} /X Do`, {
    resources: '/XObject <</X 5 0 R>>',
    objects: { 5: toFormSyntax('/X Do') },
  });

  expect(await readPageTexts(await keepLeftHalf(engine, file))).toEqual(['Kept']);
});

test('crops a mutated page or reports it as damaged', async ({ engine }) => {
  const { bytes } = createContentPdf(`${KEPT_AND_SECRET} q 0 0 m 150 9 l W n /X Do Q`, {
    font: '<</Subtype /Type0 /Encoding 7 0 R /DescendantFonts [<</W [1 [500 600] 3 99 700]>>]>>',
    resources: '/XObject <</X 5 0 R /Y 6 0 R>>',
    objects: {
      5: toFormSyntax('200 0 0 200 0 0 cm /Y Do'),
      6: toStreamSyntax('Kept  Secret', GRAY_ROW),
      7: toStreamSyntax('<00> <ff> endcodespacerange <20> <7e> 1 endcidrange <80> 5 endcidchar'),
    },
  });
  const offsets = fc.integer({
    min: Buffer.from(bytes).indexOf('/Resources'),
    max: Buffer.from(bytes).indexOf('xref'),
  });
  const mutations = fc.array(fc.tuple(offsets, fc.constantFrom(...Buffer.from('09-. /[<('))));

  for (const changes of fc.sample(mutations, { seed: 1, numRuns: 40 })) {
    const file = { name: 'mutated.pdf', bytes: mutateBytes(bytes, changes) };

    const outcome = await keepLeftHalf(engine, file).then(
      () => 'cropped',
      (error) => error.code,
    );

    expect(outcome).toMatch(/^(cropped|damagedPdf|damagedPage)$/);
  }
});
