import { readFileSync } from 'node:fs';

import fontkit from '@cantoo/fontkit';
import { degrees } from '@cantoo/pdf-lib';
import { range } from 'es-toolkit';

import { compareDocuments } from '../../../src/core/operations/compareDocuments';
import { expect, test } from '../../../test/engine/engineTest';
import { createRawPdf } from '../../../test/fixtures/createRawPdf';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';

async function comparePages(engine, original, revised) {
  const { result } = await engine.run(compareDocuments, [await original, await revised], {
    includesChanges: true,
  });
  return result.pages;
}

function createChinesePdf(text) {
  return createTextPdf([''], {
    async customize(document) {
      document.registerFontkit(fontkit);
      const fontBytes = readFileSync(
        require.resolve('../../../assets/fonts/DroidSansFallback.ttf'),
      );
      const font = await document.embedFont(fontBytes, { subset: true });
      document.getPage(0).drawText(text, { x: 72, y: 600, font });
    },
  });
}

function createFilledForm({ name, choice }) {
  return createTextPdf(['Application'], {
    customize(document) {
      const form = document.getForm();
      const page = document.getPage(0);
      const nameField = form.createTextField('name');
      nameField.setText(name);
      nameField.addToPage(page, { y: 500 });
      const group = form.createRadioGroup('married');
      group.addOptionToPage('yes', page, { y: 400 });
      group.addOptionToPage('no', page, { y: 300 });
      group.select(choice);
    },
  });
}

test('counts the words of known edits', { tag: '@webkit' }, async ({ engine }) => {
  const pages = await comparePages(
    engine,
    createTextPdf(['The rent is 900 a month and is due on Monday']),
    createTextPdf(['The basic rent is 950 a month and is due']),
  );

  expect(pages).toMatchObject([{ insertions: 2, deletions: 3, unchanged: 8, changeCount: 3 }]);
});

test('marks an added page as fully inserted', async ({ engine }) => {
  const pages = await comparePages(
    engine,
    createTextPdf(['Same']),
    createTextPdf(['Same', 'New last page']),
  );

  expect(pages[1]).toMatchObject({ insertions: 3, deletions: 0, unchanged: 0 });
});

test('marks a removed page as fully deleted', async ({ engine }) => {
  const pages = await comparePages(
    engine,
    createTextPdf(['Same', 'Old page']),
    createTextPdf(['Same']),
  );

  expect(pages[1]).toMatchObject({ insertions: 0, deletions: 2, unchanged: 0 });
});

test('finds the one changed page among many', async ({ engine }) => {
  const pageTexts = range(70).map((index) => `Clause ${index}`);

  const pages = await comparePages(
    engine,
    createTextPdf(pageTexts),
    createTextPdf(pageTexts.with(40, 'Void')),
  );

  expect(pages.filter(({ changeCount }) => changeCount > 0)).toMatchObject([{ pageIndex: 40 }]);
});

test('names a page that cannot be read instead of counting it as empty', async ({ engine }) => {
  const damaged = createRawPdf({
    1: '<</Type /Catalog /Pages 2 0 R>>',
    2: '<</Type /Pages /Count 2 /Kids [3 0 R 9 0 R]>>',
    3: '<</Type /Page /Parent 2 0 R /MediaBox [0 0 200 200]>>',
  });

  await expect(comparePages(engine, createTextPdf(['', 'Rent']), damaged)).rejects.toMatchObject({
    code: 'damagedPage',
    details: { pageNumber: 2 },
  });
});

test('finds no change in text that only flows differently', async ({ engine }) => {
  const pages = await comparePages(
    engine,
    createTextPdf(['early termi-\nnation by a self-\nemployed tenant']),
    createTextPdf(['early\ntermination by a self-employed\ntenant']),
  );

  expect(pages).toMatchObject([{ changeCount: 0, unchanged: 6 }]);
});

test('compares Chinese character by character', async ({ engine }) => {
  const pages = await comparePages(
    engine,
    createChinesePdf('租金每月九百元。'),
    createChinesePdf('租金每年一万元。'),
  );

  expect(pages).toMatchObject([{ insertions: 3, deletions: 3, unchanged: 5 }]);
});

test('compares the values of two filled copies of a form', async ({ engine }) => {
  const pages = await comparePages(
    engine,
    createFilledForm({ name: 'Ada Byron', choice: 'yes' }),
    createFilledForm({ name: 'Ada King Lovelace', choice: 'yes' }),
  );

  expect(pages).toMatchObject([{ insertions: 2, deletions: 1 }]);
});

test('reports a tick that moved to another option', async ({ engine }) => {
  const pages = await comparePages(
    engine,
    createFilledForm({ name: 'Ada', choice: 'yes' }),
    createFilledForm({ name: 'Ada', choice: 'no' }),
  );

  expect(pages).toMatchObject([{ insertions: 1, deletions: 1 }]);
});

test('quotes a change with the words around it', async ({ engine }) => {
  const [page] = await comparePages(
    engine,
    createTextPdf(['Pay 900 monthly']),
    createTextPdf(['Pay 950 monthly']),
  );

  expect(page.changes).toMatchObject([
    {
      textBefore: 'Pay ',
      deleted: { text: '900 ' },
      inserted: { text: '950 ' },
      textAfter: 'monthly ',
    },
  ]);
});

test('locates a change on the displayed page when it is rotated', async ({ engine }) => {
  const revised = createTextPdf(['Added'], {
    customize: (document) => document.getPage(0).setRotation(degrees(90)),
  });

  const [page] = await comparePages(engine, createTextPdf(['']), revised);

  expect(page.changes[0].inserted.boxes).toMatchObject([
    { x: expect.closeTo(696 / 792, 2), y: expect.closeTo(72 / 612, 2) },
  ]);
});
