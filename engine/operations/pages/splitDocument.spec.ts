import { splitDocument } from '../../../src/core/operations/splitDocument';
import { expect, test } from '../../../test/engine/engineTest';
import { createPhotoAlbumPdf, findPhotoIndexes } from '../../../test/fixtures/createPhotoAlbumPdf';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { createReportPdf } from '../../../test/fixtures/createReportPdf';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import {
  readAttachmentTexts,
  readBookmarks,
  readLayerVisibility,
  readTagDescriptions,
  readWidgetValues,
} from '../../../test/readers/documentStructure';
import { readPageTexts } from '../../../test/readers/pdfjs';

test.describe('each part of a report', () => {
  let parts;

  test.beforeAll(async ({ engine }) => {
    parts = (await engine.run(splitDocument, [await createReportPdf('Ana')], {})).outputFiles;
  });

  test('holds one page', { tag: '@webkit' }, async () => {
    expect(await Promise.all(parts.map(readPageTexts))).toEqual([['Ana 1'], ['Ana 2'], ['Ana 3']]);
  });

  test('holds only the bookmarks of its page', async () => {
    expect(await Promise.all(parts.map(readBookmarks))).toEqual([
      [['Cover', 0]],
      [['Chapter', 0]],
      [['Section', 0]],
    ]);
  });

  test('holds only the fields of its page', async () => {
    expect(await Promise.all(parts.map(readWidgetValues))).toEqual([
      { name: 'Ana' },
      { salary: "Ana's salary" },
      {},
    ]);
  });

  test('holds only the layers of its page', async () => {
    expect(await Promise.all(parts.map(readLayerVisibility))).toEqual([
      {},
      { "Ana's notes": false },
      {},
    ]);
  });

  test('holds the tags of its page', async () => {
    expect(await readTagDescriptions(parts[1])).toEqual(["Ana's figure 2"]);
  });

  test('holds no attachment of the document', async () => {
    expect(await Promise.all(parts.map(readAttachmentTexts))).toEqual([[], [], []]);
  });
});

test('gives each of ten linked pages with shared resources only its own photo', async ({
  engine,
}) => {
  const { outputFiles } = await engine.run(splitDocument, [await createPhotoAlbumPdf()], {});

  expect(outputFiles.map(findPhotoIndexes)).toEqual([
    [0],
    [1],
    [2],
    [3],
    [4],
    [5],
    [6],
    [7],
    [8],
    [9],
  ]);
});

for (const [description, formResources] of [
  ['shares the resources of all pages', '/Resources 6 0 R'],
  ['relies on the resources of its page', ''],
]) {
  test(`keeps only what a form draws when it ${description}`, async ({ engine }) => {
    const file = createRawPdf({
      ...MINIMAL_OBJECTS,
      2: '<</Type /Pages /Kids [3 0 R 5 0 R] /Count 2 /Resources 6 0 R>>',
      3: '<</Type /Page /Contents 4 0 R>>',
      4: toStreamSyntax('/Template Do'),
      5: '<</Type /Page>>',
      6: '<</XObject <</Template 7 0 R /Drawn 8 0 R /Other 9 0 R>>>>',
      7: toStreamSyntax('/Dr#61wn Do', `/Subtype /Form /BBox [0 0 1 1] ${formResources}`),
      8: toStreamSyntax('drawn image'),
      9: toStreamSyntax('other image'),
    });

    const { outputFiles } = await engine.run(splitDocument, [file], {});

    expect(
      Buffer.from(outputFiles[0].bytes)
        .toString()
        .match(/\w+ image/g),
    ).toEqual(['drawn image']);
  });
}

test('keeps only the colour spaces that apply to a page', async ({ engine }) => {
  const file = createRawPdf({
    ...MINIMAL_OBJECTS,
    2: '<</Type /Pages /Kids [3 0 R 5 0 R] /Count 2 /Resources 6 0 R>>',
    3: '<</Type /Page /Contents 4 0 R>>',
    4: toStreamSyntax('/Fill cs /Photo Do'),
    5: '<</Type /Page>>',
    6: `<</XObject <</Photo 7 0 R>> /ColorSpace <</Fill [/Pattern /Base] /Base [(base space)]
      /Palette [(image space)] /DefaultRGB [(default space)] /Other [(other space)]>>>>`,
    7: toStreamSyntax('', '/Subtype /Image /ColorSpace /Palette'),
  });

  const { outputFiles } = await engine.run(splitDocument, [file], {});

  const colorSpaces = Buffer.from(outputFiles[0].bytes)
    .toString()
    .match(/\w+(?= space)/g);
  expect(new Set(colorSpaces)).toEqual(new Set(['base', 'default', 'image']));
});

test('keeps only the headings of the layers on a page', async ({ engine }) => {
  const file = createRawPdf({
    1: `<</Type /Catalog /Pages 2 0 R /OCProperties <</OCGs [6 0 R 7 0 R]
      /D <</Order [[(own heading) 6 0 R] [(other heading) 7 0 R]]>>>>>>`,
    2: '<</Type /Pages /Kids [3 0 R 5 0 R] /Count 2>>',
    3: '<</Type /Page /Contents 4 0 R /Resources <</Properties <</Layer 6 0 R>>>>>>',
    4: toStreamSyntax('/OC /Layer BDC EMC'),
    5: '<</Type /Page>>',
    6: '<</Type /OCG /Name (Own)>>',
    7: '<</Type /OCG /Name (Other)>>',
  });

  const { outputFiles } = await engine.run(splitDocument, [file], {});

  expect(
    Buffer.from(outputFiles[0].bytes)
      .toString()
      .match(/\w+ heading/g),
  ).toEqual(['own heading']);
});

test('writes one file per page range', async ({ engine }) => {
  const file = await createTextPdf(['One', 'Two', 'Three', 'Four']);

  const { outputFiles } = await engine.run(splitDocument, [file], { pageRanges: '1 – 2; 4' });

  expect(await Promise.all(outputFiles.map(readPageTexts))).toEqual([['One', 'Two'], ['Four']]);
});

test('names the parts so that they sort in page order', async ({ engine }) => {
  const { outputFiles } = await engine.run(splitDocument, [await createPhotoAlbumPdf()], {
    pageRanges: '2-9, 10',
  });

  expect(outputFiles.map(({ name }) => name)).toEqual(['album (02-09).pdf', 'album (10).pdf']);
});

test('rejects a range past the last page', async ({ engine }) => {
  const file = await createTextPdf(['One']);

  await expect(engine.run(splitDocument, [file], { pageRanges: '1-2' })).rejects.toMatchObject({
    code: 'pageOutOfRange',
  });
});

test('protects every part of a protected document', async ({ engine }) => {
  const file = { ...(await createProtectedPdf(['One', 'Two'])), password: 'user' };

  const { outputFiles } = await engine.run(splitDocument, [file], {});

  await expect(readPageTexts(outputFiles[1])).rejects.toThrow('No password given');
  expect(await readPageTexts({ ...outputFiles[1], password: 'user' })).toEqual(['Two']);
});
