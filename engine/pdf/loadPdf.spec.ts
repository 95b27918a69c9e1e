import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { loadFile, rewriteFile } from '../../test/engine/loadFile';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../test/fixtures/createRawPdf';
import { createReportPdf } from '../../test/fixtures/createReportPdf';
import { createProtectedPdf, createTextPdf } from '../../test/fixtures/createTextPdf';
import { mutateBytes } from '../../test/fixtures/mutateBytes';
import { replaceText } from '../../test/fixtures/replaceText';
import { readPageTexts } from '../../test/readers/pdfjs';
import { copyPages } from './copier/copyPages';
import { SourceDocument } from './copier/SourceDocument';
import { createPdf } from './createPdf';
import { getPageGeometry } from './getPageGeometry';
import { serializePdf } from './savePdf';

test.describe('a damaged file', () => {
  for (const [description, pattern, replacement] of [
    ['junk before the header', /^/, 'HTTP/1.1 200 OK\n\n'],
    ['a wrong startxref', /startxref\n\d+/, 'startxref\n7'],
    ['wrong object offsets', '1 0 obj', '% inserted text\n1 0 obj'],
    ['no cross-reference and no trailer', /xref.*/s, '%%EOF'],
    ['a wrong stream length', /\/Length \d+/, '/Length 11'],
    ['a page without a type', '/Type /Page /', '            /'],
    ['an unclosed dictionary', '/Count 1>>', '/Count 1  '],
    ['a page tree that contains itself', '[3 0 R]', '[2 0 R 3 0 R]'],
  ]) {
    test(`is repaired when it has ${description}`, async () => {
      const file = replaceText(createRawPdf(MINIMAL_OBJECTS), pattern, replacement);

      expect(await readPageTexts(await rewriteFile(file))).toEqual(['Hello']);
    });
  }

  test('is recovered without the objects of a PDF that it embeds', async () => {
    const embeddedFile = `4 0 obj ${toStreamSyntax('BT /F1 12 Tf (Embedded) Tj ET')} endobj`;
    const stream = `<</Length 6 0 R>>\nstream\n${embeddedFile}\nendstream`;
    const file = createRawPdf({ ...MINIMAL_OBJECTS, 5: stream, 6: String(embeddedFile.length) });

    expect(await readPageTexts(await rewriteFile(replaceText(file, 'startxref', '')))).toEqual([
      'Hello',
    ]);
  });

  test('is rejected as truncated when it ends before its pages', async () => {
    const file = replaceText(createRawPdf(MINIMAL_OBJECTS), /3 0 obj.*/s, '');

    await expect(loadFile(file)).rejects.toMatchObject({
      code: 'truncatedPdf',
      details: { fileName: 'raw.pdf' },
    });
  });

  test('gives a result or a typed error, whichever bytes are changed', async () => {
    const report = await loadFile(await createReportPdf('Ana'));
    const originals = [
      await serializePdf(report),
      await report.document.save({ useObjectStreams: false }),
    ];
    const mutations = fc.array(
      fc.tuple(fc.nat(), fc.constantFrom(...Buffer.from('0129 -.<>[]()/R\\%\xFF'))),
      { minLength: 5, maxLength: 40, size: 'max' },
    );

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...originals), mutations, async (original, changes) => {
        const bytes = mutateBytes(
          original,
          changes.map(([offset, byte]) => [offset % original.length, byte]),
        );
        try {
          const source = new SourceDocument(
            (await loadFile({ name: 'mutated.pdf', bytes })).document,
          );
          const output = await createPdf();
          copyPages(output.document, [{ source, pageIndex: 0 }], new Map([[source, 'edited']]));
          await serializePdf(output);
        } catch (error) {
          expect(['notPdf', 'damagedPdf', 'truncatedPdf'], error.stack).toContain(error.code);
        }
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

test.describe('a protected file', () => {
  for (const [password, code] of [
    [undefined, 'passwordRequired'],
    ['guess', 'wrongPassword'],
  ]) {
    test(`is rejected with ${code}`, async () => {
      const file = { ...(await createProtectedPdf(['Secret'])), password };

      await expect(loadFile(file)).rejects.toMatchObject({ code });
    });
  }

  test('opens only for the changes that it permits', async () => {
    const file = await createTextPdf(['Form'], {
      customize: (document) =>
        document.encrypt({ ownerPassword: 'owner', permissions: { fillingForms: true } }),
    });

    await expect(loadFile(file, 'fillForms')).resolves.toHaveProperty(
      'encryption.needsPassword',
      false,
    );
    await expect(loadFile(file, 'annotate')).rejects.toMatchObject({
      code: 'ownerPasswordRequired',
    });
  });
});

test('page geometry follows inherited, indirect and inverted boxes', async () => {
  const { document } = await loadFile(
    createRawPdf({
      ...MINIMAL_OBJECTS,
      2: '<</Kids [3 0 R] /Count 1 /CropBox 5 0 R /Rotate -90>>',
      5: '[500 80 10 20]',
    }),
  );

  expect(getPageGeometry(document.getPage(0))).toEqual({
    visibleBox: { x: 10, y: 20, width: 190, height: 60 },
    rotation: 270,
    userUnit: 1,
  });
});
