import { degrees, grayscale } from '@cantoo/pdf-lib';

import { exportDocument } from '../../../src/core/operations/exportDocument';
import { previewExport } from '../../../src/core/operations/previewExport';
import { expect } from '../../../test/engine/engineTest';
import { test } from '../../../test/engine/exportTest';
import { createLayoutPdf, layOutRows } from '../../../test/fixtures/createLayoutPdf';

const HEADER = ['Item', 'Debit', 'Credit'];
const ROWS = [HEADER, ['Rent', '900', ''], ['Salary', '', '2500']];

test('keeps the empty cells of an unruled table in their columns', async ({ exportText }) => {
  const file = await createLayoutPdf([layOutRows(ROWS)]);

  expect(await exportText(file, 'csv')).toBe('Item,Debit,Credit\r\nRent,900,\r\nSalary,,2500');
});

test('keeps a wrapped cell in its row', async ({ exportText }) => {
  const file = await createLayoutPdf([
    layOutRows([HEADER, ['Rent for\nMarch', '900', '0'], ['Fee', '5', '0']]),
  ]);

  expect(await exportText(file, 'csv')).toBe(
    'Item,Debit,Credit\r\nRent for March,900,0\r\nFee,5,0',
  );
});

test('separates a figure from the text that nearly touches it', async ({ exportText }) => {
  const file = await createLayoutPdf([
    [700, 688, 676].flatMap((y) => [
      { text: 'Bolt', y },
      { text: '37', x: 200, y },
      { text: 'kg', x: 213.5, y },
    ]),
  ]);

  expect(await exportText(file, 'csv')).toBe('Bolt,37,kg\r\nBolt,37,kg\r\nBolt,37,kg');
});

test('takes sideways labels for the header row', async ({ exportText }) => {
  const file = await createLayoutPdf(
    [
      layOutRows([
        ['Rent', '9', '0'],
        ['Fee', '5', '0'],
      ]),
    ],
    (document) => {
      const options = { y: 715, size: 10, rotate: degrees(90) };
      document.getPage(0).drawText('Debit', { ...options, x: 198 });
      document.getPage(0).drawText('Credit', { ...options, x: 318 });
    },
  );

  expect(await exportText(file, 'csv')).toBe(',Debit,Credit\r\nRent,9,0\r\nFee,5,0');
});

test('puts a merged cell of a ruled table in its first row', async ({ exportText }) => {
  const texts = layOutRows([
    ['', 'Oslo'],
    ['Norway', 'Bergen'],
    ['', 'Molde'],
  ]);
  const file = await createLayoutPdf([texts], (document) => {
    drawFrame(document, { x: 65, y: 630, width: 120, height: 90 });
    for (const y of [630, 660, 690]) {
      drawFrame(document, { x: 185, y, width: 120, height: 30 });
    }
  });

  expect(await exportText(file, 'csv')).toBe('Norway,Oslo\r\n,Bergen\r\n,Molde');
});

test('finds the rows of a table that rules only its columns', async ({ exportText }) => {
  const texts = layOutRows([
    ['Rent', '900'],
    ['Water', '40'],
    ['Power', '75'],
  ]);
  const file = await createLayoutPdf([texts], (document) => {
    drawFrame(document, { x: 65, y: 630, width: 120, height: 90 });
    drawFrame(document, { x: 185, y: 630, width: 120, height: 90 });
  });

  expect(await exportText(file, 'csv')).toBe('Rent,900\r\nWater,40\r\nPower,75');
});

test('keeps labels without borders in the rows of a ruled table', async ({ exportText }) => {
  const file = await createLayoutPdf([layOutRows(ROWS)], (document) => {
    for (const y of [630, 660, 690]) {
      drawFrame(document, { x: 185, y, width: 120, height: 30 });
      drawFrame(document, { x: 305, y, width: 120, height: 30 });
    }
  });

  expect(await exportText(file, 'csv')).toBe('Item,Debit,Credit\r\nRent,900,\r\nSalary,,2500');
});

test('puts a centred year above the right-aligned figures of its column', async ({
  exportText,
}) => {
  const header = layOutRows([['Item', '2025', '2026']]);
  const body = layOutRows(
    [
      ['Rent', '9', '8'],
      ['Fee', '5', '4'],
      ['Tax', '3', '2'],
    ],
    670,
  );
  const file = await createLayoutPdf([
    [...header, ...body.map((cell) => ({ ...cell, x: cell.x === 72 ? 72 : Number(cell.x) + 40 }))],
  ]);

  expect(await exportText(file, 'csv')).toBe('Item,2025,2026\r\nRent,9,8\r\nFee,5,4\r\nTax,3,2');
});

test('joins a table across pages without its repeated header', async ({ exportText }) => {
  const file = await createLayoutPdf([
    layOutRows(ROWS, 150),
    layOutRows([HEADER, ['Fee', '5', '0']]),
  ]);

  expect(await exportText(file, 'csv')).toBe(
    'Item,Debit,Credit\r\nRent,900,\r\nSalary,,2500\r\nFee,5,0',
  );
});

test('writes one file per table', async ({ engine }) => {
  const file = await createLayoutPdf([[...layOutRows(ROWS, 700), ...layOutRows(ROWS, 500)]]);

  const { outputFiles } = await engine.run(exportDocument, [file], { format: 'csv' });

  expect(outputFiles.map(({ name }) => name)).toEqual(['Report-1-p1.csv', 'Report-2-p1.csv']);
});

test('finds no table in a numbered list', async ({ exportText }) => {
  const file = await createLayoutPdf([
    layOutRows([
      ['1.', 'Wash'],
      ['2.', 'Rinse'],
      ['3.', 'Dry'],
    ]),
  ]);

  await expect(exportText(file, 'csv')).rejects.toMatchObject({ code: 'noTableFound' });
});

test('previews the rows of each table', { tag: '@webkit' }, async ({ engine }) => {
  const file = await createLayoutPdf([layOutRows(ROWS)]);

  const { result } = await engine.run(previewExport, [file], { format: 'csv' });

  expect(result.tables).toEqual([{ pageIndex: 0, rowCount: 3, columnCount: 3, rows: ROWS }]);
});

function drawFrame(document, rect) {
  document.getPage(0).drawRectangle({ ...rect, borderWidth: 1, borderColor: grayscale(0) });
}
