import type { TestFile } from '../../../../../test/engine/EngineHarness';
import { expect, test } from '../../../../../test/engine/officeTest';
import { createXlsx } from '../../../../../test/fixtures/office/createXlsx';
import { getPixel } from '../../../../../test/readers/images';
import { renderWithPdfjs } from '../../../../../test/readers/pdfjs';

const RED = [255, 0, 0, 255];
const WHITE = [255, 255, 255, 255];
const RED_FILL = '<dxf><fill><patternFill><bgColor rgb="FFFF0000"/></patternFill></fill></dxf>';
const STYLES = `<dxfs>${RED_FILL}<dxf><numFmt formatCode=";;;"/></dxf></dxfs>`;

/** `rules` apply to A1:B1. */
function createWorkbook(rows: (string | number)[][], rules: string) {
  const markup = `<conditionalFormatting sqref="A1:B1">${rules}</conditionalFormatting>`;
  return createXlsx([{ rows, markup }], { styles: STYLES });
}

function createFormulaRule(formula: string, attributes = 'dxfId="0"') {
  return `<cfRule type="expression" ${attributes}><formula>${formula}</formula></cfRule>`;
}

/** Returns the colours of A1 and B1. */
async function readFills({ pdf }: { pdf: TestFile }) {
  const image = await renderWithPdfjs(pdf);
  return [getPixel(image, 85, 60), getPixel(image, 135, 60)];
}

test('formats only the cells that meet a comparison', async ({ convertFile }) => {
  const rule =
    '<cfRule type="cellIs" operator="greaterThan" dxfId="0"><formula>5</formula></cfRule>';

  expect(await readFills(await convertFile(createWorkbook([[9, 1]], rule)))).toEqual([RED, WHITE]);
});

test('evaluates a formula relative to each cell', { tag: '@webkit' }, async ({ convertFile }) => {
  const file = createWorkbook([[], ['Paid', 'Late']], createFormulaRule('A2="late"'));

  expect(await readFills(await convertFile(file))).toEqual([WHITE, RED]);
});

test('applies a rule that reads another sheet', async ({ convertFile }) => {
  const markup = `<extLst><ext><conditionalFormatting><cfRule type="expression"><f>A1>Sheet2!$A$1</f>${RED_FILL}</cfRule>
    <sqref>A1:B1</sqref></conditionalFormatting></ext></extLst>`;

  const file = createXlsx([{ rows: [[9, 1]], markup }, { rows: [[5]] }]);

  expect(await readFills(await convertFile(file))).toEqual([RED, WHITE]);
});

test('applies a rule that reads a table column through a name', async ({ convertFile }) => {
  const content = `<table displayName="Costs" ref="A2:A3"><tableColumns><tableColumn name="Amount"/></tableColumns></table>`;
  const sheet = {
    rows: [[9, 1], ['Amount'], [5]],
    markup: `<conditionalFormatting sqref="A1:B1">${createFormulaRule('A1>Total')}</conditionalFormatting>`,
    parts: { table: { type: 'table', path: 'xl/tables/table1.xml', content } },
  };
  const markup =
    '<definedNames><definedName name="Total">SUM(Costs[Amount])</definedName></definedNames>';

  expect(
    await readFills(await convertFile(createXlsx([sheet], { styles: STYLES, markup }))),
  ).toEqual([RED, WHITE]);
});

test('skips the weaker rules after one that stops if true', async ({ convertFile }) => {
  const rules =
    createFormulaRule('TRUE', 'dxfId="0" priority="2"') +
    createFormulaRule('A1=1', 'stopIfTrue="1" priority="1"');

  expect(await readFills(await convertFile(createWorkbook([[1, 2]], rules)))).toEqual([WHITE, RED]);
});

test('hides a value through the number format of a rule', async ({ convertFile }) => {
  const file = createWorkbook([[900, 1]], createFormulaRule('A1>5', 'dxfId="1"'));

  expect((await convertFile(file)).pageTexts).toEqual(['1']);
});

test('draws the icon of the band that a value is in', async ({ convertFile }) => {
  const thresholds = [0, 33, 67].map((percent) => `<cfvo type="percent" val="${percent}"/>`);
  const rule = `<cfRule type="iconSet"><iconSet iconSet="3Arrows" showValue="0">${thresholds.join('')}</iconSet></cfRule>`;

  expect((await convertFile(createWorkbook([[9, 1]], rule))).pageTexts).toEqual(['▲ ▼']);
});

test('draws data bars in proportion to their values', async ({ convertFile }) => {
  const rule =
    '<cfRule type="dataBar"><dataBar><cfvo type="min"/><cfvo type="max"/><color rgb="FFFF0000"/></dataBar></cfRule>';

  const fills = await readFills(await convertFile(createWorkbook([[4, 8]], rule)));

  expect(fills).toEqual([WHITE, [255, 77, 77, 255]]);
});

test('frames and reports cells whose rule cannot be evaluated', async ({ convertFile }) => {
  const file = createWorkbook([[9, 1]], createFormulaRule('CELL("protect",A1)'));

  const { pageTexts, omissions } = await convertFile(file);

  expect(pageTexts).toEqual(['9 1 Conditional format not applied']);
  expect(omissions).toEqual([{ kind: 'formatting', pageIndex: 0 }]);
});
