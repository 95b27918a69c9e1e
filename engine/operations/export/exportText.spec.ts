import { degrees } from '@cantoo/pdf-lib';
import { chunk, range } from 'es-toolkit';

import { exportDocument } from '../../../src/core/operations/exportDocument';
import { expect } from '../../../test/engine/engineTest';
import { test } from '../../../test/engine/exportTest';
import { createContentPdf, toTextSyntax } from '../../../test/fixtures/createContentPdf';
import { createLayoutPdf, layOutRows } from '../../../test/fixtures/createLayoutPdf';
import { toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';

const LEFT_LINES = [
  'The tenant pays the rent on the first',
  'day of each month, and keeps all the',
  'rooms clean and in good repair for as',
  'long as this agreement lasts, unless',
];
const RIGHT_LINES = [
  'the landlord agrees in writing to take',
  'over some of these duties, in which',
  'case both parties sign an appendix',
  'that lists the duties one by one.',
];
const SENTENCE = [...LEFT_LINES, ...RIGHT_LINES].join(' ');
const WIDE_LINES = chunk([...LEFT_LINES, ...RIGHT_LINES], 2).map((pair) => pair.join(' '));

test('rejoins a paragraph across two columns', { tag: '@webkit' }, async ({ exportText }) => {
  const file = await createLayoutPdf([
    [
      { text: RIGHT_LINES.join('\n'), x: 260, y: 700 },
      { text: LEFT_LINES.join('\n'), x: 72, y: 700 },
    ],
  ]);

  expect(await exportText(file, 'txt')).toBe(SENTENCE);
});

test('reads columns in order when they are painted line by line', async ({ exportText }) => {
  const file = await createLayoutPdf([
    LEFT_LINES.flatMap((text, index) => [
      { text, x: 72, y: 700 - 12 * index },
      { text: RIGHT_LINES[index], x: 260, y: 700 - 12 * index },
    ]),
  ]);

  expect(await exportText(file, 'txt')).toBe(SENTENCE);
});

test('reads two columns in order directly below a table', async ({ exportText }) => {
  const [leftLines, rightLines] = [LEFT_LINES, RIGHT_LINES].map((lines) => [...lines, ...lines]);
  const file = await createLayoutPdf([
    [
      ...layOutRows([
        ['Item', 'Debit', 'Credit'],
        ['Rent', '900', '0'],
        ['Fee', '5', '0'],
      ]),
      { text: leftLines.join('\n'), x: 72, y: 620 },
      { text: rightLines.join('\n'), x: 260, y: 620 },
    ],
  ]);

  expect(await exportText(file, 'txt')).toContain(SENTENCE);
});

test('rejoins a paragraph that is spaced wider than the others', async ({ exportText }) => {
  const file = await createLayoutPdf([
    [
      { text: 'Ada Lovelace\n12 Long Meadow Road\nLondon\nEngland', y: 700 },
      ...WIDE_LINES.map((text, index) => ({ text, y: 600 - 20 * index })),
    ],
  ]);

  expect(await exportText(file, 'txt')).toContain(SENTENCE);
});

test('rejoins the short lines beside a picture', async ({ exportText }) => {
  const lines = [...WIDE_LINES.slice(0, 2), WIDE_LINES.slice(2).join(' ')];
  const file = await createLayoutPdf([[{ text: lines.join('\n'), y: 700, size: 8 }]]);

  expect(await exportText(file, 'txt')).toBe(SENTENCE);
});

test('leaves out characters that have no width', async ({ exportText }) => {
  expect(await exportText(createMappedPdf('rentA due', '200B'), 'txt')).toBe('rent due');
});

test('rejoins a paragraph across pages', async ({ exportText }) => {
  const file = await createLayoutPdf([
    [{ text: LEFT_LINES.join('\n'), y: 150 }],
    [{ text: RIGHT_LINES.join('\n'), y: 680 }],
  ]);

  expect(await exportText(file, 'txt')).toBe(SENTENCE);
});

test('reads a page that is displayed sideways', async ({ exportText }) => {
  const file = await createLayoutPdf([[{ text: LEFT_LINES.join('\n'), y: 700 }]], (document) =>
    document.getPage(0).setRotation(degrees(90)),
  );

  expect(await exportText(file, 'txt')).toBe(LEFT_LINES.join(' '));
});

test('keeps the line breaks of an address', async ({ exportText }) => {
  const file = await createLayoutPdf([
    [{ text: 'Ada Lovelace\n12 Long Meadow Road\nLondon', y: 700 }],
  ]);

  expect(await exportText(file, 'txt')).toBe('Ada Lovelace\n12 Long Meadow Road\nLondon');
});

test('removes the hyphen that splits a word', async ({ exportText }) => {
  const file = await createLayoutPdf([
    [{ text: 'There is a fee for early termi-\nnation.', y: 700 }],
  ]);

  expect(await exportText(file, 'txt')).toBe('There is a fee for early termination.');
});

test('keeps the hyphen of a compound that the document uses elsewhere', async ({ exportText }) => {
  const file = await createLayoutPdf([
    [{ text: 'A long-term lease has a long-\nterm cost.', y: 700 }],
  ]);

  expect(await exportText(file, 'txt')).toBe('A long-term lease has a long-term cost.');
});

test('keeps the number of a footnote apart from a figure', async ({ exportText }) => {
  const file = createContentPdf('BT /F1 12 Tf 20 100 Td (Total 250) Tj /F1 7 Tf 5 Ts (1) Tj ET');

  expect(await exportText(file, 'txt')).toBe('Total 250¹');
});

test('expands ligatures', async ({ exportText }) => {
  expect(await exportText(createMappedPdf('oAce', 'FB03'), 'txt')).toBe('office');
});

test('writes right-to-left text in logical order', async ({ exportText }) => {
  expect(await exportText(createMappedPdf('FED 25 CBA', '05D0'), 'txt')).toBe('אבג 25 דהו');
});

test('puts a field value after its label', async ({ exportText }) => {
  const file = await createLayoutPdf(
    [
      [
        { text: 'Name:', y: 700 },
        { text: 'Thank you', y: 600 },
      ],
    ],
    (document) => {
      const field = document.getForm().createTextField('name');
      field.setText('Ada');
      field.addToPage(document.getPage(0), { x: 110, y: 695, width: 100, height: 16 });
    },
  );

  expect(await exportText(file, 'txt')).toBe('Name: Ada\n\nThank you');
});

test('leaves out text outside the crop box', async ({ exportText }) => {
  const content = toTextSyntax('Visible', 20, 50) + toTextSyntax('Cropped', 20, 150);
  const file = createContentPdf(content, { page: '/CropBox [0 0 200 100]' });

  expect(await exportText(file, 'txt')).toBe('Visible');
});

test('leaves out text on a hidden layer', async ({ exportText }) => {
  const content = `${toTextSyntax('Visible', 20, 50)} /OC /Notes BDC ${toTextSyntax('Hidden', 20, 150)} EMC`;
  const file = createContentPdf(content, {
    catalog: '/OCProperties <</OCGs [5 0 R] /D <</OFF [5 0 R]>>>>',
    resources: '/Properties <</Notes 5 0 R>>',
    objects: { 5: '<</Type /OCG /Name (Notes)>>' },
  });

  expect(await exportText(file, 'txt')).toBe('Visible');
});

test(
  'keeps the order of pages that several threads read',
  { tag: '@webkit' },
  async ({ exportText }) => {
    const pageTexts = range(70).map((index) => `Clause ${index}.`);
    const file = await createLayoutPdf(pageTexts.map((text) => [{ text, y: 400 }]));

    expect(await exportText(file, 'txt')).toBe(pageTexts.join('\n\n'));
  },
);

test('lists the pages without text', async ({ engine }) => {
  const file = await createTextPdf(['First', '', 'Third']);

  const { result } = await engine.run(exportDocument, [file], { format: 'txt' });

  expect(result.pageIndexesWithoutText).toEqual([1]);
});

test('rejects a document without text', async ({ exportText }) => {
  await expect(exportText(await createTextPdf(['']), 'txt')).rejects.toMatchObject({
    code: 'noTextToExport',
  });
});

test('needs the owner password when copying is not permitted', async ({ exportText }) => {
  await expect(exportText(await createUncopyablePdf(), 'txt')).rejects.toMatchObject({
    code: 'ownerPasswordRequired',
  });
});

test('lets the owner export when copying is not permitted', async ({ exportText }) => {
  const file = { ...(await createUncopyablePdf()), password: 'owner' };

  expect(await exportText(file, 'txt')).toBe('Secret');
});

function createUncopyablePdf() {
  return createLayoutPdf([[{ text: 'Secret', y: 700 }]], (document) =>
    document.encrypt({ ownerPassword: 'owner', permissions: { copying: false } }),
  );
}

/** The letters from "A" on stand for the code points from `firstCodePoint` on. */
function createMappedPdf(text, firstCodePoint) {
  return createContentPdf(toTextSyntax(text, 20, 100), {
    font: '<</Type /Font /Subtype /Type1 /BaseFont /Helvetica /ToUnicode 5 0 R>>',
    objects: { 5: toStreamSyntax(`1 beginbfrange <41> <46> <${firstCodePoint}> endbfrange`) },
  });
}
