import { range } from 'es-toolkit';

import { expect, findTextBox, test } from '../../../../test/engine/officeTest';
import { createPartXml } from '../../../../test/fixtures/office/createOfficePackage';
import { createXlsx } from '../../../../test/fixtures/office/createXlsx';
import { CHART_GRAPHIC, createChartPart, EXTENT } from '../../../../test/fixtures/office/graphics';
import { getPixel } from '../../../../test/readers/images';
import { renderWithPdfjs } from '../../../../test/readers/pdfjs';

const RED = [255, 0, 0, 255];
const NUMBER_STYLES = `<numFmts><numFmt numFmtId="164" formatCode="yyyy-mm-dd"/></numFmts>
  <cellXfs><xf/><xf numFmtId="4"/><xf numFmtId="9"/><xf numFmtId="164"/></cellXfs>`;

test(
  'prints every visible sheet and no hidden one',
  { tag: '@webkit' },
  async ({ convertFile }) => {
    const file = createXlsx([
      { rows: [['First']] },
      { rows: [['Secret']], state: 'hidden' },
      { rows: [['Third']] },
    ]);

    expect((await convertFile(file)).pageTexts).toEqual(['First', 'Third']);
  },
);

test('leaves out a hidden column', async ({ convertFile }) => {
  const file = createXlsx([
    {
      rows: [['Name', 'Salary', 'Team']],
      markup: '<cols><col min="2" max="2" hidden="1"/></cols>',
    },
  ]);

  expect((await convertFile(file)).pageTexts).toEqual(['Name Team']);
});

test('applies number and date formats', async ({ convertFile }) => {
  const cells = [
    '<c s="1"><v>1234.5</v></c>',
    '<c s="2"><v>0.25</v></c>',
    '<c s="3"><v>45352</v></c>',
  ];

  const { pageTexts } = await convertFile(
    createXlsx([{ rows: [cells] }], { styles: NUMBER_STYLES }),
  );

  expect(pageTexts).toEqual(['1,234.50 25% 2024-03-01']);
});

test('counts days from 1904 in a workbook that asks for it', async ({ convertFile }) => {
  const file = createXlsx([{ rows: [['<c s="3"><v>1</v></c>']] }], {
    styles: NUMBER_STYLES,
    markup: '<workbookPr date1904="1"/>',
  });

  expect((await convertFile(file)).pageTexts).toEqual(['1904-01-02']);
});

test('loses no column of a wide sheet', async ({ convertFile }) => {
  const headings = range(80).map((index) => `col${index}`);

  const { pageTexts } = await convertFile(createXlsx([{ rows: [headings] }]));

  expect(pageTexts.join(' ')).toBe(headings.join(' '));
});

test('shrinks a wide sheet no further than 60%', async ({ convertFile }) => {
  const { pdf } = await convertFile(createXlsx([{ rows: [['First', ...range(80)]] }]));

  expect((await findTextBox(pdf, 'First')).fontSize).toBeCloseTo(6.6, 1);
});

test('repeats print titles on every page', async ({ convertFile }) => {
  const markup =
    '<definedNames><definedName name="_xlnm.Print_Titles">Sheet1!$1:$1</definedName></definedNames>';

  const { pageTexts } = await convertFile(
    createXlsx([{ rows: [['Amount'], ...range(70).map((index) => [index])] }], { markup }),
  );

  expect(pageTexts.map((text) => text.split(' ')[0])).toEqual(['Amount', 'Amount']);
});

test('prints only the print area', async ({ convertFile }) => {
  const markup =
    '<definedNames><definedName name="_xlnm.Print_Area">Sheet1!$A$1:$A$2</definedName></definedNames>';

  const { pageTexts } = await convertFile(
    createXlsx([{ rows: [['Invoice', 'Margin'], ['Total'], ['Notes']] }], { markup }),
  );

  expect(pageTexts).toEqual(['Invoice Total']);
});

test('adds one page for a cell at the far corner of a sheet', async ({ convertFile }) => {
  const file = createXlsx([{ rows: [['Start', '<c r="XFD1"><v>7</v></c>']] }]);

  expect((await convertFile(file)).pageTexts).toEqual(['Start', '7']);
});

test('fills the whole of a merged cell', async ({ convertFile }) => {
  const styles =
    '<fills><fill/><fill><patternFill patternType="solid"><fgColor rgb="FFFF0000"/></patternFill></fill></fills><cellXfs><xf/><xf fillId="1"/></cellXfs>';
  const sheet = {
    rows: [['<c s="1"><v>1</v></c>']],
    markup: '<mergeCells><mergeCell ref="A1:C4"/></mergeCells>',
  };

  const { pdf } = await convertFile(createXlsx([sheet], { styles }));

  expect(getPixel(await renderWithPdfjs(pdf), 170, 90)).toEqual(RED);
});

test('applies a conditional format only to the cells that meet it', async ({ convertFile }) => {
  const styles =
    '<dxfs><dxf><fill><patternFill><bgColor rgb="FFFF0000"/></patternFill></fill></dxf></dxfs>';
  const markup =
    '<conditionalFormatting sqref="A1:B1"><cfRule type="cellIs" operator="greaterThan" dxfId="0"><formula>5</formula></cfRule></conditionalFormatting>';

  const image = await renderWithPdfjs(
    (await convertFile(createXlsx([{ rows: [[9, 1]], markup }], { styles }))).pdf,
  );

  expect([getPixel(image, 60, 60), getPixel(image, 115, 60)]).toEqual([RED, [255, 255, 255, 255]]);
});

test('draws a chart without saved values from the cells that it refers to', async ({
  convertFile,
}) => {
  const chart = createChartPart(
    '<c:cat><c:strRef><c:f>Sheet2!$A$1</c:f></c:strRef></c:cat><c:val><c:numRef><c:f>Sheet2!$B$1</c:f></c:numRef></c:val>',
  );
  const anchor = `<xdr:oneCellAnchor><xdr:from/><xdr:ext ${EXTENT}/><xdr:graphicFrame>${CHART_GRAPHIC}</xdr:graphicFrame></xdr:oneCellAnchor>`;
  const drawing = {
    type: 'drawing',
    path: 'xl/drawings/drawing1.xml',
    content: createPartXml('xdr:wsDr', anchor),
    parts: { chart },
  };

  const { pageTexts } = await convertFile(
    createXlsx([
      { rows: [], parts: { drawing } },
      { rows: [['Pears', 3]], state: 'hidden' },
    ]),
  );

  expect(pageTexts).toEqual([expect.stringContaining('Pears')]);
});

test('prints a check box with its state', async ({ convertFile }) => {
  const content = `<xml><shape><textbox>Paid<br>in full</textbox>
    <ClientData ObjectType="Checkbox"><Anchor>0, 0, 0, 0, 3, 0, 1, 0</Anchor><Checked>1</Checked></ClientData></shape></xml>`;
  const controls = { type: 'vmlDrawing', path: 'xl/drawings/vmlDrawing1.vml', content };

  const { pageTexts } = await convertFile(createXlsx([{ rows: [], parts: { controls } }]));

  expect(pageTexts).toEqual(['☒ Paid in full']);
});

test('refuses a workbook with nothing to print', async ({ convertFile }) => {
  await expect(convertFile(createXlsx([{ rows: [] }]))).rejects.toMatchObject({
    code: 'emptyOfficeFile',
  });
});
