import { concatTransformationMatrix, degrees } from '@cantoo/pdf-lib';

import { addTextLayer } from '../../../src/core/operations/addTextLayer';
import { extractText } from '../../../src/core/operations/extractText';
import { expect, test } from '../../../test/engine/engineTest';
import { createRecognizedLine } from '../../../test/fixtures/createRecognizedLine';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { countDarkPixels } from '../../../test/readers/images';
import { readPages, readPageTexts, renderWithPdfjs } from '../../../test/readers/pdfjs';

async function addLines(engine, file, ...lines) {
  const options = { pages: [{ pageIndex: 0, lines }] };
  return (await engine.run(addTextLayer, [file], options)).outputFiles[0];
}

/** Returns where the first word's baseline starts, in fractions of the displayed page. */
async function readWordOrigin(file) {
  const [page] = await readPages(file);
  const viewport = page.getViewport({ scale: 1 });
  const [{ transform }] = (await page.getTextContent()).items;
  const [x, y] = viewport.convertToViewportPoint(transform[4], transform[5]);
  return [x / viewport.width, y / viewport.height].map((value) => Number(value.toFixed(3)));
}

test('adds words that another reader extracts', { tag: '@webkit' }, async ({ engine }) => {
  const line = createRecognizedLine(['Invoice', 'total']);

  const output = await addLines(engine, await createTextPdf(['']), line);

  expect(await readPageTexts(output)).toEqual(['Invoice total']);
});

test('draws nothing', async ({ engine }) => {
  const output = await addLines(engine, await createTextPdf(['']), createRecognizedLine(['Word']));

  expect(countDarkPixels(await renderWithPdfjs(output))).toBe(0);
});

for (const word of ['Łódź', 'Привет', '請求書', '𠮷野家', '영수증', 'भारत', 'فاتورة', 'שלום']) {
  test(`holds the word ${word}`, async ({ engine }) => {
    const output = await addLines(engine, await createTextPdf(['']), createRecognizedLine([word]));

    expect(await readPageTexts(output)).toEqual([word]);
  });
}

test('puts no space between Japanese words', async ({ engine }) => {
  const line = createRecognizedLine(['東京', 'タワー']);
  const output = await addLines(engine, await createTextPdf(['']), line);

  const { result } = await engine.run(extractText, [output], {});

  expect(result.pages).toEqual([{ pageIndex: 0, text: '東京タワー', fromOcr: true }]);
});

for (const rotation of [0, 90, 180, 270]) {
  test(`positions a word on a cropped page with rotation ${rotation}`, async ({ engine }) => {
    const file = await createTextPdf([''], {
      customize(document) {
        document.getPage(0).setRotation(degrees(rotation));
        document.getPage(0).setCropBox(40, 90, 400, 600);
      },
    });

    const output = await addLines(engine, file, createRecognizedLine(['Word'], 0.25, 0.6));

    expect(await readWordOrigin(output)).toEqual([0.25, 0.616]);
  });
}

test('positions a word on a page that leaves its transform unrestored', async ({ engine }) => {
  const file = await createTextPdf([''], {
    customize: (document) =>
      document.getPage(0).pushOperators(concatTransformationMatrix(2, 0, 0, 2, 30, 30)),
  });

  const output = await addLines(engine, file, createRecognizedLine(['Word'], 0.25, 0.6));

  expect(await readWordOrigin(output)).toEqual([0.25, 0.616]);
});

test('adds nothing on a second run', async ({ engine }) => {
  const line = createRecognizedLine(['Invoice', 'total']);
  const firstOutput = await addLines(engine, await createTextPdf(['']), line);

  const secondOutput = await addLines(engine, firstOutput, line);

  expect(await readPageTexts(secondOutput)).toEqual(['Invoice total']);
});

test('does not repeat a stamp that is already text', async ({ engine }) => {
  const stamp = createRecognizedLine(['A-0017'], 72 / 612, 77 / 792);

  const output = await addLines(
    engine,
    await createTextPdf(['A-0017']),
    stamp,
    createRecognizedLine(['Body']),
  );

  expect(await readPageTexts(output)).toEqual(['Body A-0017']);
});

test('adds a word that lies under a text watermark', async ({ engine }) => {
  const file = await createTextPdf([''], {
    customize: (document) => document.getPage(0).drawText('DRAFT', { x: 90, y: 350, size: 120 }),
  });

  const output = await addLines(engine, file, createRecognizedLine(['Body']));

  expect(await readPageTexts(output)).toEqual(['Body DRAFT']);
});

test('keeps the password', async ({ engine }) => {
  const file = { ...(await createProtectedPdf([''])), password: 'user' };

  const output = await addLines(engine, file, createRecognizedLine(['Secret']));

  await expect(readPageTexts(output)).rejects.toMatchObject({ name: 'PasswordException' });
});
