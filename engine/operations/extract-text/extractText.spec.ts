import { PDFHexString, setTextRenderingMode, TextRenderingMode } from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';

import { extractText } from '../../../src/core/operations/extractText';
import { expect, test } from '../../../test/engine/engineTest';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';

test('returns the text of every page', { tag: '@webkit' }, async ({ engine }) => {
  const file = await createTextPdf(['First', 'Second']);

  const { result } = await engine.run(extractText, [file], {});

  expect(result.pages).toEqual([
    { pageIndex: 0, text: 'First', fromOcr: false },
    { pageIndex: 1, text: 'Second', fromOcr: false },
  ]);
});

test(
  'returns the pages of a long protected file in order',
  { tag: '@webkit' },
  async ({ engine }) => {
    const pageTexts = range(100).map((pageIndex) => `Page ${pageIndex}`);
    const file = { ...(await createProtectedPdf(pageTexts)), password: 'user' };

    const { result } = await engine.run(extractText, [file], {});

    expect(result.pages.map(({ text }) => text)).toEqual(pageTexts);
  },
);

test('joins a word that a line-end hyphen splits', async ({ engine }) => {
  const file = await createTextPdf(['early termi-\nnation fee']);

  const { result } = await engine.run(extractText, [file], {});

  expect(result.pages[0].text).toBe('early termination fee');
});

test('includes field values', async ({ engine }) => {
  const file = await createFormPdf({ isPassword: false });

  const { result } = await engine.run(extractText, [file], {});

  expect(result.pages[0].text).toBe('Label\nAda Lovelace');
});

test('omits the value of a password field', async ({ engine }) => {
  const file = await createFormPdf({ isPassword: true });

  const { result } = await engine.run(extractText, [file], {});

  expect(result.pages[0].text).toBe('Label');
});

test('includes text annotations', async ({ engine }) => {
  const file = await createTextPdf(['Body'], {
    customize: (document) => {
      const annotation = document.context.obj({
        Subtype: 'FreeText',
        Rect: [72, 72, 200, 100],
        Contents: PDFHexString.fromText('Call Łukasz'),
      });
      document.getPage(0).node.addAnnot(document.context.register(annotation));
    },
  });

  const { result } = await engine.run(extractText, [file], {});

  expect(result.pages[0].text).toBe('Body\nCall Łukasz');
});

test('marks an invisible text layer as OCR text', async ({ engine }) => {
  const file = await createTextPdf([''], {
    customize: (document) => {
      const page = document.getPage(0);
      page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      page.drawText('Recognized words', { x: 72, y: 600 });
    },
  });

  const { result } = await engine.run(extractText, [file], {});

  expect(result.pages[0].fromOcr).toBe(true);
});

test('rejects a page index past the last page', async ({ engine }) => {
  const file = await createTextPdf(['Only page']);

  await expect(engine.run(extractText, [file], { pageIndexes: [1] })).rejects.toMatchObject({
    code: 'pageOutOfRange',
  });
});

function createFormPdf({ isPassword }) {
  return createTextPdf(['Label'], {
    customize: (document) => {
      const field = document.getForm().createTextField('name');
      field.setText('Ada Lovelace');
      field.addToPage(document.getPage(0));
      if (isPassword) {
        field.enablePassword();
      }
    },
  });
}
