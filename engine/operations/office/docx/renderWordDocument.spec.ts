import { range } from 'es-toolkit';

import { expect, findTextBox, test } from '../../../../test/engine/officeTest';
import {
  createDocx,
  createParagraph,
  createRun,
  createWordPart,
} from '../../../../test/fixtures/office/createDocx';
import {
  createOfficePackage,
  createPartXml,
} from '../../../../test/fixtures/office/createOfficePackage';
import {
  CACHED_SERIES,
  CHART_GRAPHIC,
  createChartPart,
  createRedPicturePart,
  EXTENT,
  PICTURE_FILL,
} from '../../../../test/fixtures/office/graphics';
import { getPixel } from '../../../../test/readers/images';
import { renderWithPdfjs } from '../../../../test/readers/pdfjs';

const PICTURE_GRAPHIC = `<a:graphic><a:graphicData><pic:pic><pic:blipFill>${PICTURE_FILL}</pic:blipFill><pic:spPr/></pic:pic></a:graphicData></a:graphic>`;

const HIDDEN_RUN = '<w:r><w:rPr><w:vanish/></w:rPr><w:t>hidden</w:t></w:r>';
const WHITE = [255, 255, 255, 255];

/** Returns a paragraph with one full block character of 100 points. */
function createBlockGlyph(runProperties: string) {
  return `<w:p><w:r><w:rPr><w:sz w:val="200"/>${runProperties}</w:rPr><w:t>█</w:t></w:r></w:p>`;
}

function createInlineDrawing(graphic: string) {
  return `<w:p><w:r><w:drawing><wp:inline><wp:extent ${EXTENT}/>${graphic}</wp:inline></w:drawing></w:r></w:p>`;
}

function createListItem(text: string, levelIndex: number) {
  return createParagraph(
    text,
    `<w:numPr><w:ilvl w:val="${levelIndex}"/><w:numId w:val="1"/></w:numPr>`,
  );
}

function createNumberingPart(levels: string) {
  return createWordPart(
    'numbering',
    `<w:abstractNum w:abstractNumId="0">${levels}</w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>`,
  );
}

test('applies the formatting that a style inherits', async ({ convertFile }) => {
  const styles = createWordPart(
    'styles',
    `
    <w:style w:styleId="Base"><w:rPr><w:sz w:val="48"/></w:rPr></w:style>
    <w:style w:styleId="Title"><w:basedOn w:val="Base"/></w:style>`,
  );

  const { pdf } = await convertFile(
    createDocx(createParagraph('Report', '<w:pStyle w:val="Title"/>'), { styles }),
  );

  expect((await findTextBox(pdf, 'Report')).fontSize).toBeCloseTo(24, 0);
});

test('restarts the numbers of a sublist under each item', async ({ convertFile }) => {
  const numbering = createNumberingPart(`
    <w:lvl w:ilvl="0"><w:numFmt w:val="upperRoman"/><w:lvlText w:val="%1."/></w:lvl>
    <w:lvl w:ilvl="1"><w:numFmt w:val="lowerLetter"/><w:lvlText w:val="%1.%2"/></w:lvl>`);
  const items = [0, 1, 1, 0, 1].map((levelIndex) => createListItem('item', levelIndex));

  const { pageTexts } = await convertFile(createDocx(items.join(''), { numbering }));

  expect(pageTexts).toEqual(['I. item I.a item I.b item II. item II.a item']);
});

test('maps a bullet in the Symbol font to Unicode', async ({ convertFile }) => {
  const numbering = createNumberingPart(
    '<w:lvl w:ilvl="0"><w:lvlText w:val="\uF0B7"/><w:rPr><w:rFonts w:ascii="Symbol"/></w:rPr></w:lvl>',
  );

  const { pageTexts } = await convertFile(createDocx(createListItem('Milk', 0), { numbering }));

  expect(pageTexts).toEqual(['• Milk']);
});

test('prints tracked changes as accepted', async ({ convertFile }) => {
  const body = `<w:p><w:ins>${createRun('inserted')}</w:ins><w:del><w:r><w:delText>deleted</w:delText></w:r></w:del></w:p>`;

  expect((await convertFile(createDocx(body))).pageTexts).toEqual(['inserted']);
});

test('prints the text of a content control', async ({ convertFile }) => {
  const body = `<w:p><w:sdt><w:sdtContent>${createRun('filled')}</w:sdtContent></w:sdt></w:p>`;

  expect((await convertFile(createDocx(body))).pageTexts).toEqual(['filled']);
});

test('leaves out hidden text', async ({ convertFile }) => {
  const body = `<w:p>${createRun('shown')}${HIDDEN_RUN}</w:p>`;

  expect((await convertFile(createDocx(body))).pageTexts).toEqual(['shown']);
});

test('leaves out the number of a hidden list item', async ({ convertFile }) => {
  const numbering = createNumberingPart('<w:lvl w:ilvl="0"><w:lvlText w:val="%1."/></w:lvl>');
  const body = `<w:p><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr><w:rPr><w:vanish/></w:rPr></w:pPr>${HIDDEN_RUN}</w:p>`;

  expect((await convertFile(createDocx(body, { numbering }))).pageTexts).toEqual(['']);
});

test('draws text of automatic colour in white on dark shading', async ({ convertFile }) => {
  const { pdf } = await convertFile(createDocx(createBlockGlyph('<w:shd w:fill="000080"/>')));

  expect(getPixel(await renderWithPdfjs(pdf), 100, 120)).toEqual(WHITE);
});

test('draws text of automatic colour in white on a dark page', async ({ convertFile }) => {
  const content = createPartXml(
    'w:document',
    `<w:background w:color="000080"/><w:body>${createBlockGlyph('')}</w:body>`,
  );

  const { pdf } = await convertFile(
    createOfficePackage('Dark.docx', { path: 'word/document.xml', content }),
  );

  expect(getPixel(await renderWithPdfjs(pdf), 100, 120)).toEqual(WHITE);
});

test('aligns the decimal points of amounts at a decimal tab stop', async ({ convertFile }) => {
  const lines = ['12.5', '12.375'].map(
    (amount) =>
      `<w:p><w:pPr><w:tabs><w:tab w:val="decimal" w:pos="5760"/></w:tabs></w:pPr><w:r><w:tab/></w:r>${createRun(amount)}</w:p>`,
  );

  const { pdf } = await convertFile(createDocx(lines.join('')));

  expect((await findTextBox(pdf, '12.5')).left).toBeCloseTo(349.5, 0);
  expect((await findTextBox(pdf, '12.375')).left).toBeCloseTo(349.5, 0);
});

test('ends text at a right-aligned tab stop', async ({ convertFile }) => {
  const body = `<w:p><w:pPr><w:tabs><w:tab w:val="right" w:pos="5760"/></w:tabs></w:pPr>
    ${createRun('Total')}<w:r><w:tab/></w:r>${createRun('120.00')}</w:p>`;

  const { pdf } = await convertFile(createDocx(body));

  expect((await findTextBox(pdf, '120.00')).right).toBeCloseTo(359.5, 0);
});

test('starts a right-to-left paragraph at the right margin', async ({ convertFile }) => {
  const { pdf } = await convertFile(createDocx(createParagraph('שלום', '<w:bidi/>')));

  expect((await findTextBox(pdf, 'ש')).right).toBeCloseTo(523.3, 0);
});

test('draws a picture', { tag: '@webkit' }, async ({ convertFile }) => {
  const { pdf } = await convertFile(
    createDocx(createInlineDrawing(PICTURE_GRAPHIC), { picture: createRedPicturePart() }),
  );

  expect(getPixel(await renderWithPdfjs(pdf), 200, 200)).toEqual([255, 0, 0, 255]);
});

test('frames and reports a picture that is only linked', async ({ convertFile }) => {
  const picture = { type: 'image', path: '../Pictures/logo.png' };

  const { pageTexts, omissions } = await convertFile(
    createDocx(createInlineDrawing(PICTURE_GRAPHIC), { picture }),
  );

  expect(pageTexts).toEqual(['Picture not converted']);
  expect(omissions).toEqual([{ kind: 'picture', pageIndex: 0 }]);
});

test('draws a chart with its labels as text', async ({ convertFile }) => {
  const { pageTexts } = await convertFile(
    createDocx(createInlineDrawing(CHART_GRAPHIC), { chart: createChartPart(CACHED_SERIES) }),
  );

  expect(pageTexts[0]).toContain('Apples');
});

test('wraps body text beside a floating text box', async ({ convertFile }) => {
  const textBox = `<w:r><w:drawing><wp:anchor><wp:extent ${EXTENT}/><wp:wrapSquare/><a:graphic><a:graphicData>
    <wps:wsp><wps:spPr/><wps:txbx><w:txbxContent>${createParagraph('Inside')}</w:txbxContent></wps:txbx></wps:wsp>
    </a:graphicData></a:graphic></wp:anchor></w:drawing></w:r>`;

  const { pdf } = await convertFile(createDocx(`<w:p>${textBox}${createRun('Beside')}</w:p>`));

  expect((await findTextBox(pdf, 'Inside')).left).toBeCloseTo(79.2, 0);
  expect((await findTextBox(pdf, 'Beside')).left).toBeCloseTo(369, 0);
});

test('keeps a subscript inside its word in the text of the PDF', async ({ convertFile }) => {
  const subscript = '<w:r><w:rPr><w:vertAlign w:val="subscript"/></w:rPr><w:t>2</w:t></w:r>';

  const { pageTexts } = await convertFile(
    createDocx(`<w:p>${createRun('H')}${subscript}${createRun('O')}</w:p>`),
  );

  expect(pageTexts[0].replaceAll(' ', '')).toBe('H2O');
});

test('keeps both scripts of an equation', async ({ convertFile }) => {
  const [base, subscript, superscript] = ['x', '1', '2'].map(
    (text) => `<m:r><m:t>${text}</m:t></m:r>`,
  );
  const equation = `<m:oMath><m:sSubSup><m:e>${base}</m:e><m:sub>${subscript}</m:sub><m:sup>${superscript}</m:sup></m:sSubSup></m:oMath>`;

  const { pageTexts } = await convertFile(createDocx(`<w:p>${equation}</w:p>`));

  expect(pageTexts).toEqual(['x 1 2']);
});

test('flows text into a second column', async ({ convertFile }) => {
  const lines = range(70).map((index) => createParagraph(`line${index}`));

  const { pdf } = await convertFile(
    createDocx(`${lines.join('')}<w:sectPr><w:cols w:num="2"/></w:sectPr>`),
  );

  expect((await findTextBox(pdf, 'line69')).left).toBeCloseTo(315.6, 0);
});
