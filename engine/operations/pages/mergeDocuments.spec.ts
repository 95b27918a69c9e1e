import { range } from 'es-toolkit';

import { inspectDocument } from '../../../src/core/operations/inspectDocument';
import { mergeDocuments } from '../../../src/core/operations/mergeDocuments';
import { expect, test } from '../../../test/engine/engineTest';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { createReportPdf } from '../../../test/fixtures/createReportPdf';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import {
  readAttachmentTexts,
  readBookmarks,
  readLayerVisibility,
  readLinkTargets,
  readTagDescriptions,
  readTitle,
  readWidgetValues,
} from '../../../test/readers/documentStructure';
import { readPageTexts } from '../../../test/readers/pdfjs';

async function mergeFiles(engine, files) {
  const { outputFiles } = await engine.run(mergeDocuments, files, {});
  return outputFiles[0];
}

test.describe('two copies of one report', () => {
  let output;

  test.beforeAll(async ({ engine }) => {
    output = await mergeFiles(engine, [await createReportPdf('Ana'), await createReportPdf('Ben')]);
  });

  test('have their pages in input order', { tag: '@webkit' }, async () => {
    expect(await readPageTexts(output)).toEqual([
      'Ana 1',
      'Ana 2',
      'Ana 3',
      'Ben 1',
      'Ben 2',
      'Ben 3',
    ]);
  });

  test('keep their bookmarks', async () => {
    expect(await readBookmarks(output)).toEqual([
      ['Cover', 0],
      ['Chapter', 1, ['Section', 2]],
      ['Cover', 3],
      ['Chapter', 4, ['Section', 5]],
    ]);
  });

  test('keep links with the same destination name apart', async () => {
    expect(await readLinkTargets(output)).toEqual([2, 5]);
  });

  test('keep their own field values under distinct names', async () => {
    expect(await readWidgetValues(output)).toEqual({
      name: 'Ana',
      salary: "Ana's salary",
      name_2: 'Ben',
      salary_2: "Ben's salary",
    });
  });

  test('keep their layers hidden', async () => {
    expect(await readLayerVisibility(output)).toEqual({
      "Ana's notes": false,
      "Ben's notes": false,
    });
  });

  test('keep attachments with the same name', async () => {
    expect(await readAttachmentTexts(output)).toEqual(['Ana', 'Ben']);
  });

  test('keep the tags of each page', async () => {
    expect((await readTagDescriptions(output)).slice(2, 4)).toEqual([
      "Ana's figure 3",
      "Ben's figure 1",
    ]);
  });

  test('take the title of the first', async () => {
    expect(await readTitle(output)).toBe('Report by Ana');
  });
});

test('renames a form font whose name means another font in an earlier input', async ({
  engine,
}) => {
  const files = ['Helvetica', 'Courier'].map((baseFont) =>
    createRawPdf({
      ...MINIMAL_OBJECTS,
      1: `<</Type /Catalog /Pages 2 0 R /AcroForm <</Fields [5 0 R] /DA (/F1 9 Tf)
        /DR <</Font <</F1 <</BaseFont /${baseFont}>>>>>>>>>>`,
      5: '<</FT /Tx /T (name)>>',
    }),
  );

  const { bytes } = await mergeFiles(engine, files);

  expect(Buffer.from(bytes).toString('latin1')).toMatch(
    /F1_2 <<\/BaseFont \/Courier.*\/DA \(\/F1_2 9 Tf\)/s,
  );
});

test('gives copied annotations new ids', async ({ engine }) => {
  const file = createRawPdf({
    ...MINIMAL_OBJECTS,
    3: '<</Type /Page /Annots [<</Subtype /Ink /NM (same id)>>]>>',
  });

  const { bytes } = await mergeFiles(engine, [file, file]);

  expect(
    new Set(
      Buffer.from(bytes)
        .toString()
        .match(/\/NM \(.*?\)/g),
    ).size,
  ).toBe(2);
});

test('drops the PDF/A claim of the first input', async ({ engine }) => {
  const file = createRawPdf({
    ...MINIMAL_OBJECTS,
    1: '<</Type /Catalog /Pages 2 0 R /Metadata 5 0 R>>',
    5: toStreamSyntax('<rdf:Description><pdfaid:part>2</pdfaid:part></rdf:Description>'),
  });

  const { bytes } = await mergeFiles(engine, [file, await createTextPdf(['Other'])]);

  expect(Buffer.from(bytes).toString()).toContain('<rdf:Description></rdf:Description>');
});

test('inherits the passwords of the first input that needs one', async ({ engine }) => {
  const protectedFile = { ...(await createProtectedPdf(['Secret'])), password: 'user' };

  const output = await mergeFiles(engine, [await createTextPdf(['Public']), protectedFile]);

  const { result } = await engine.run(inspectDocument, [{ ...output, password: 'owner' }], {});
  expect(result).toMatchObject({ pageCount: 2, encrypted: true, hasOwnerAccess: true });
});

test('names the input whose permissions forbid assembly', async ({ engine }) => {
  const restrictedFile = await createTextPdf(['Restricted'], {
    name: 'restricted.pdf',
    customize: (document) => document.encrypt({ ownerPassword: 'owner' }),
  });

  await expect(
    mergeFiles(engine, [await createTextPdf(['Public']), restrictedFile]),
  ).rejects.toMatchObject({
    code: 'ownerPasswordRequired',
    details: { fileName: 'restricted.pdf', inputIndex: 1 },
  });
});

test('rejects a single input', async ({ engine }) => {
  await expect(mergeFiles(engine, [await createTextPdf(['One'])])).rejects.toMatchObject({
    code: 'tooFewInputs',
  });
});

test('rejects a result with more than 10,000 pages', async ({ engine }) => {
  const kids = range(5001)
    .map(() => '3 0 R')
    .join(' ');
  const file = createRawPdf({
    ...MINIMAL_OBJECTS,
    2: `<</Type /Pages /Kids [${kids}] /Count 5001>>`,
  });

  await expect(mergeFiles(engine, [file, file])).rejects.toMatchObject({
    code: 'tooManyOutputPages',
  });
});
