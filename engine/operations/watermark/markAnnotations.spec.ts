import { addWatermark } from '../../../src/core/operations/addWatermark';
import { renderPages } from '../../../src/core/operations/renderPages';
import type { EngineHarness } from '../../../test/engine/EngineHarness';
import { expect, test } from '../../../test/engine/engineTest';
import { createLogoImage } from '../../../test/fixtures/createLogoImage';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { readWidgetValues } from '../../../test/readers/documentStructure';
import { decodeImage, getPixel } from '../../../test/readers/images';
import { renderWithPdfjs } from '../../../test/readers/pdfjs';

// The logo fills the page, so the page's top-left quadrant is 20% red.
const OPTIONS = { position: 'center', rotationDeg: 0, scale: 1, opacity: 0.2 } as const;
const MARK_OVER_BLUE = [51, 0, 204, 255];
const MARK_OVER_WHITE = [255, 204, 204, 255];

const STAMP = '/Subtype /Stamp /AP <</N 6 0 R>>';
const TEXT_FIELD =
  '/Subtype /Widget /FT /Tx /T (name) /V (Ada) /DA (/Helv 8 Tf) /MK <</BG [0 0 1]>>';
const CHECKBOX = '/Subtype /Widget /FT /Btn /T (agree) /V /Yes /AS /Yes /AP <</N <</Yes 6 0 R>>>>';

/** The annotation covers the page. Object 6 is an appearance whose left quarter is blue. */
async function markPage(engine: EngineHarness, annotation: string, { form = '', page = '' } = {}) {
  const fields = annotation.includes('/Widget') ? '5 0 R' : '';
  const file = createRawPdf({
    ...MINIMAL_OBJECTS,
    1: `<</Type /Catalog /Pages 2 0 R /AcroForm <</Fields [${fields}] ${form}>>>>`,
    3: `<</Type /Page /Parent 2 0 R /MediaBox [0 0 200 200] /Annots [5 0 R] ${page}>>`,
    5: `<</Type /Annot /Rect [0 0 200 200] /F 4 ${annotation}>>`,
    6: toStreamSyntax('0 0 1 rg 0 0 1 4 re f', '/BBox [0 0 4 4]'),
  });
  return (await engine.run(addWatermark, [file, createLogoImage()], OPTIONS)).outputFiles[0];
}

for (const [name, annotation] of Object.entries({
  'a stamp': STAMP,
  'an opaque text field': `${TEXT_FIELD} /AP <</N 6 0 R>>`,
  'an opaque text field without an appearance': TEXT_FIELD,
  'a checkbox': CHECKBOX,
})) {
  test(`pdf.js shows the mark above ${name}`, async ({ engine }) => {
    const output = await markPage(engine, annotation);

    expect(getPixel(await renderWithPdfjs(output), 25, 25)).toEqual(MARK_OVER_BLUE);
  });

  test(`PDFium shows the mark above ${name}`, async ({ engine }) => {
    const output = await markPage(engine, annotation);

    const { outputFiles } = await engine.run(renderPages, [output], {
      widthPx: 200,
      format: 'png',
    });

    expect(getPixel(await decodeImage(outputFiles[0].bytes), 25, 25)).toEqual(MARK_OVER_BLUE);
  });
}

test('lies above a field that the file leaves to the reader', async ({ engine }) => {
  const output = await markPage(engine, TEXT_FIELD, { form: '/NeedAppearances true' });

  expect(getPixel(await renderWithPdfjs(output), 25, 25)).toEqual(MARK_OVER_BLUE);
});

test('is no darker where an annotation is transparent', async ({ engine }) => {
  const output = await markPage(engine, STAMP);

  expect(getPixel(await renderWithPdfjs(output), 75, 25)).toEqual(MARK_OVER_WHITE);
});

test('lies above a stamp that stays upright on a rotated page', async ({ engine }) => {
  const uprightStamp = `${STAMP} /F 20 /Rect [0 -199 200 1]`;

  const output = await markPage(engine, uprightStamp, { page: '/Rotate 90' });

  const { outputFiles } = await engine.run(renderPages, [output], { widthPx: 200, format: 'png' });
  expect(getPixel(await decodeImage(outputFiles[0].bytes), 25, 25)).toEqual(MARK_OVER_BLUE);
});

test('keeps a marked field and its value', async ({ engine }) => {
  const output = await markPage(engine, TEXT_FIELD);

  expect(await readWidgetValues(output)).toEqual({ name: 'Ada' });
});
