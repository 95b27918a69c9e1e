import fc from 'fast-check';

import { organizePages } from '../../../src/core/operations/organizePages';
import { expect, test } from '../../../test/engine/engineTest';
import { createPhotoAlbumPdf, findPhotoIndexes } from '../../../test/fixtures/createPhotoAlbumPdf';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { createReportPdf } from '../../../test/fixtures/createReportPdf';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import {
  readAttachmentTexts,
  readBookmarks,
  readLinkTargets,
  readWidgetValues,
} from '../../../test/readers/documentStructure';
import { openWithPdfjs, readPages, readPageTexts } from '../../../test/readers/pdfjs';

async function organizeFiles(engine, files, pages) {
  const { outputFiles } = await engine.run(organizePages, files, { pages });
  return outputFiles[0];
}

function keepPages(engine, file, pageIndexes) {
  return organizeFiles(
    engine,
    [file],
    pageIndexes.map((pageIndex) => ({ pageIndex })),
  );
}

test('reorders, deletes and inserts pages', { tag: '@webkit' }, async ({ engine }) => {
  const files = [await createTextPdf(['One', 'Two', 'Three']), await createTextPdf(['A', 'B'])];
  const pages = [
    { pageIndex: 2 },
    { isBlank: true },
    { inputIndex: 1, pageIndex: 1 },
    { pageIndex: 0 },
  ];

  const output = await organizeFiles(engine, files, pages);

  expect(await readPageTexts(output)).toEqual(['Three', '', 'B', 'One']);
});

test('adds a rotation to the one that a page inherits', async ({ engine }) => {
  const file = createRawPdf({
    ...MINIMAL_OBJECTS,
    2: '<</Type /Pages /Kids [3 0 R] /Count 1 /Rotate 270>>',
  });

  const [page] = await readPages(await organizeFiles(engine, [file], [{ rotation: 180 }]));

  expect(page.rotate).toBe(90);
});

test('gives a blank page the displayed size of the page that it names', async ({ engine }) => {
  const pages = [{ pageIndex: 0 }, { pageIndex: 0, rotation: 90, isBlank: true }];

  const [, blankPage] = await readPages(
    await organizeFiles(engine, [createRawPdf(MINIMAL_OBJECTS)], pages),
  );

  expect(blankPage.view).toEqual([0, 0, 100, 200]);
});

test('keeps exactly the photos of the remaining pages', async ({ engine }) => {
  const file = await createPhotoAlbumPdf();
  const selections = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7, 8, 9], { minLength: 1 });

  await fc.assert(
    fc.asyncProperty(selections, async (pageIndexes) => {
      expect(findPhotoIndexes(await keepPages(engine, file, pageIndexes))).toEqual(
        pageIndexes.toSorted((first, second) => first - second),
      );
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('makes a link follow its page', async ({ engine }) => {
  const output = await keepPages(engine, await createReportPdf('Ana'), [1, 2, 0]);

  expect(await readLinkTargets(output)).toEqual([1]);
});

test('leaves a link to a deleted page without a target', async ({ engine }) => {
  const output = await keepPages(engine, await createReportPdf('Ana'), [0, 1]);

  expect(await readLinkTargets(output)).toEqual([null]);
});

test('replaces the bookmark of a deleted page with its children', async ({ engine }) => {
  const output = await keepPages(engine, await createReportPdf('Ana'), [0, 2]);

  expect(await readBookmarks(output)).toEqual([
    ['Cover', 0],
    ['Section', 1],
  ]);
});

test('makes a label follow its page', async ({ engine }) => {
  const output = await keepPages(engine, await createReportPdf('Ana'), [2, 0, 1]);

  expect(await (await openWithPdfjs(output)).getPageLabels()).toEqual(['iii', 'i', 'ii']);
});

test('keeps its own attachments and takes none from an inserted page', async ({ engine }) => {
  const files = [await createReportPdf('Ana'), await createReportPdf('Ben')];

  const output = await organizeFiles(engine, files, [{ inputIndex: 1 }, { inputIndex: 0 }]);

  expect(await readAttachmentTexts(output)).toEqual(['Ana']);
});

test('gives a repeated page fields of its own', async ({ engine }) => {
  const output = await keepPages(engine, await createReportPdf('Ana'), [0, 0]);

  expect(await readWidgetValues(output)).toEqual({ name: 'Ana', name_2: 'Ana' });
});

for (const [description, catalogEntries] of [
  ['field value', '/AcroForm <</Fields [6 0 R]>>'],
  ['XFA data', '/AcroForm <</Fields [] /XFA 7 0 R>>'],
  ['bookmark', '/Outlines <</First <</Title (secret) /Dest [5 0 R /Fit]>>>>'],
  ['named destination', '/Dests <</secret [5 0 R /Fit]>>'],
  ['tag', '/StructTreeRoot <</K <</S /Figure /Pg 5 0 R /K 0 /Alt (secret)>>>>'],
  ['content that an open action leads to', '/OpenAction [5 0 R /Fit]'],
  ['XMP thumbnail', '/Metadata 8 0 R'],
]) {
  test(`leaves no ${description} of a deleted page in the file`, async ({ engine }) => {
    const file = createRawPdf({
      ...MINIMAL_OBJECTS,
      1: `<</Type /Catalog /Pages 2 0 R ${catalogEntries}>>`,
      2: '<</Type /Pages /Kids [3 0 R 5 0 R] /Count 2>>',
      5: '<</Type /Page /Contents 7 0 R /Annots [6 0 R]>>',
      6: '<</Subtype /Widget /FT /Tx /T (salary) /V (secret)>>',
      7: toStreamSyntax('secret'),
      8: toStreamSyntax('<xmp:Thumbnails>secret</xmp:Thumbnails>'),
    });

    const { bytes } = await keepPages(engine, file, [0]);

    expect(
      Buffer.from(bytes)
        .toString()
        .match(/Hello|secret/g),
    ).toEqual(['Hello']);
  });
}

test('keeps an XFA form when pages are only rotated', async ({ engine }) => {
  const file = createRawPdf({
    ...MINIMAL_OBJECTS,
    1: '<</Type /Catalog /Pages 2 0 R /AcroForm <</Fields [] /XFA 5 0 R>>>>',
    5: toStreamSyntax('<xdp/>'),
  });

  const { bytes } = await organizeFiles(engine, [file], [{ rotation: 90 }]);

  expect(Buffer.from(bytes).toString()).toContain('<xdp/>');
});

test('protects a document that receives a page of a protected one', async ({ engine }) => {
  const files = [
    await createTextPdf(['Public']),
    { ...(await createProtectedPdf(['Secret'])), password: 'user' },
  ];

  const output = await organizeFiles(engine, files, [{ inputIndex: 0 }, { inputIndex: 1 }]);

  await expect(readPageTexts(output)).rejects.toThrow('No password given');
});

test('rejects a page index past the last page', async ({ engine }) => {
  await expect(keepPages(engine, await createTextPdf(['One']), [1])).rejects.toMatchObject({
    code: 'pageOutOfRange',
  });
});
