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

test('draws a sparkline in its cell', async ({ convertFile }) => {
  const markup = `<extLst><ext><sparklineGroup type="column"><colorSeries rgb="FFFF0000"/>
    <sparkline><f>Sheet1!B1:B1</f><sqref>A1</sqref></sparkline></sparklineGroup></ext></extLst>`;

  const { pdf } = await convertFile(createXlsx([{ rows: [['', 5]], markup }]));

  expect(getPixel(await renderWithPdfjs(pdf), 75, 61)).toEqual(RED);
});

test('leaves out zeros on a sheet that hides them', async ({ convertFile }) => {
  const markup = '<sheetViews><sheetView showZeros="0"/></sheetViews>';

  const { pageTexts } = await convertFile(createXlsx([{ rows: [[10, 0, 20]], markup }]));

  expect(pageTexts).toEqual(['10 20']);
});

test('strikes through a cell that has a diagonal border', async ({ convertFile }) => {
  const styles = `<borders><border diagonalDown="1"><diagonal style="thick"><color rgb="FFFF0000"/></diagonal></border></borders>
    <cellXfs><xf borderId="0"/></cellXfs>`;

  const { pdf } = await convertFile(createXlsx([{ rows: [[1]] }], { styles }));

  expect(getPixel(await renderWithPdfjs(pdf), 75, 61)).toEqual(RED);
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
