import { PDFString } from '@cantoo/pdf-lib';

import { expect } from '../../../test/engine/engineTest';
import { test } from '../../../test/engine/exportTest';
import { createLayoutPdf, layOutRows } from '../../../test/fixtures/createLayoutPdf';

const BODY = 'Sales rose in every region this year.';

test('ranks headings by their size', async ({ exportText }) => {
  const file = await createLayoutPdf([
    [
      { text: 'Report', y: 700, size: 20 },
      { text: 'Sales', y: 670, font: 'HelveticaBold' },
      { text: BODY, y: 655 },
    ],
  ]);

  expect(await exportText(file, 'md')).toBe(`# Report\n\n## Sales\n\n${BODY}`);
});

test('nests list items by their indent', async ({ exportText }) => {
  const file = await createLayoutPdf([
    [
      { text: '1. Fruit', y: 700 },
      { text: '• Apples\n• Pears', x: 90, y: 688 },
      { text: '2. Bread', y: 664 },
    ],
  ]);

  expect(await exportText(file, 'md')).toBe('1. Fruit\n    - Apples\n    - Pears\n2. Bread');
});

test('takes a drawn disc for a bullet', async ({ exportText }) => {
  const file = await createLayoutPdf([[{ text: 'Apples', y: 700 }]], (document) =>
    document.getPage(0).drawCircle({ x: 63, y: 703, size: 2 }),
  );

  expect(await exportText(file, 'md')).toBe('- Apples');
});

test('keeps bold and italic words', async ({ exportText }) => {
  const file = await createLayoutPdf([
    [
      { text: 'Pay', y: 700 },
      { text: 'now', x: 92, y: 700, font: 'HelveticaBold' },
      { text: 'please', x: 115, y: 700, font: 'HelveticaOblique' },
    ],
  ]);

  expect(await exportText(file, 'md')).toBe('Pay **now** *please*');
});

test('fences source code with its indents', async ({ exportText }) => {
  const file = await createLayoutPdf([
    [{ text: 'if (x) {\n  y = 2 * x;\n}', y: 700, font: 'Courier' }],
  ]);

  expect(await exportText(file, 'md')).toBe('```\nif (x) {\n  y = 2 * x;\n}\n```');
});

test('keeps a web link', async ({ exportText }) => {
  const file = await createLinkPdf('https://example.com/a b');

  expect(await exportText(file, 'md')).toBe('[Terms](https://example.com/a%20b)');
});

test('drops a link that would run a script', async ({ exportText }) => {
  expect(await exportText(await createLinkPdf('javascript:void 0'), 'md')).toBe('Terms');
});

test('writes a table', async ({ exportText }) => {
  const file = await createLayoutPdf([
    layOutRows([
      ['Item', 'Size', 'Price'],
      ['Tea', 'S|M', '3'],
    ]),
  ]);

  expect(await exportText(file, 'md')).toBe(
    '| Item | Size | Price |\n| --- | --- | --- |\n| Tea | S\\|M | 3 |',
  );
});

test('leaves out running headers and page numbers', async ({ exportText }) => {
  const file = await createLayoutPdf(
    ['1', '2'].map((pageNumber) => [
      { text: 'Annual report', y: 760 },
      { text: BODY, y: 500 },
      { text: pageNumber, y: 30 },
    ]),
  );

  expect(await exportText(file, 'md')).toBe(`${BODY}\n\n${BODY}`);
});

test('keeps a year at the foot of a title page', async ({ exportText }) => {
  const file = await createLayoutPdf([
    [
      { text: BODY, y: 500 },
      { text: '2027', y: 100 },
    ],
  ]);

  expect(await exportText(file, 'md')).toBe(`${BODY}\n\n2027`);
});

test('keeps a subtotal at the foot of each page', async ({ exportText }) => {
  const file = await createLayoutPdf(
    ['Subtotal 120', 'Subtotal 345'].map((text) => [
      { text: BODY, y: 500 },
      { text, y: 30 },
    ]),
  );

  expect(await exportText(file, 'md')).toContain('Subtotal 345');
});

function createLinkPdf(url) {
  return createLayoutPdf([[{ text: 'Terms', y: 700 }]], (document) => {
    const link = document.context.obj({
      Subtype: 'Link',
      Rect: [70, 695, 110, 712],
      A: { S: 'URI', URI: PDFString.of(url) },
    });
    document.getPage(0).node.addAnnot(document.context.register(link));
  });
}
