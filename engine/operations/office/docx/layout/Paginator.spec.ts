import { range } from 'es-toolkit';

import { expect, test } from '../../../../../test/engine/officeTest';
import {
  createDocx,
  createParagraph,
  createRun,
  createWordPart,
} from '../../../../../test/fixtures/office/createDocx';
import { readPages } from '../../../../../test/readers/pdfjs';

const PAGE_BREAK = '<w:p><w:r><w:br w:type="page"/></w:r></w:p>';
// On A4 with the default font and margins.
const LINES_PER_PAGE = 60;
const LONG_TEXT = range(1500)
  .map((index) => `word${index}`)
  .join(' ');

function createRow(cells: string[], properties = '') {
  return `<w:tr><w:trPr>${properties}</w:trPr>${cells.map((cell) => `<w:tc>${cell}</w:tc>`).join('')}</w:tr>`;
}

test(
  'breaks a long paragraph across pages without losing a word',
  { tag: '@webkit' },
  async ({ convertFile }) => {
    const { pageTexts } = await convertFile(createDocx(createParagraph(LONG_TEXT)));

    expect(pageTexts).toHaveLength(3);
    expect(pageTexts.join(' ')).toBe(LONG_TEXT);
  },
);

test(
  'breaks a table row that is taller than a page',
  { tag: '@webkit' },
  async ({ convertFile }) => {
    const { pageTexts } = await convertFile(
      createDocx(`<w:tbl>${createRow([createParagraph(LONG_TEXT)])}</w:tbl>`),
    );

    expect(pageTexts).toHaveLength(3);
    expect(pageTexts.join(' ')).toBe(LONG_TEXT);
  },
);

test('continues a vertically merged cell on the next page', async ({ convertFile }) => {
  const firstRow = createRow([
    `<w:tcPr><w:vMerge w:val="restart"/></w:tcPr>${createParagraph(LONG_TEXT)}`,
    '<w:p/>',
  ]);
  const mergedRows = createRow(['<w:tcPr><w:vMerge/></w:tcPr><w:p/>', '<w:p/>']).repeat(3);

  const { pageTexts } = await convertFile(createDocx(`<w:tbl>${firstRow}${mergedRows}</w:tbl>`));

  expect(pageTexts.join(' ')).toBe(LONG_TEXT);
});

test('repeats the header row of a table once on every page', async ({ convertFile }) => {
  const rows = range(150).map((index) => createRow([createParagraph(`row${index}`)]));
  const table = `<w:tbl>${createRow([createParagraph('Heading')], '<w:tblHeader/>')}${rows.join('')}</w:tbl>`;

  const { pageTexts } = await convertFile(createDocx(table));

  expect(pageTexts.map((text) => text.replace(/( row\d+)+/, ' rows'))).toEqual([
    'Heading rows',
    'Heading rows',
    'Heading rows',
  ]);
});

test('moves a heading to the page of the paragraph that it is kept with', async ({
  convertFile,
}) => {
  const body =
    createParagraph('line').repeat(LINES_PER_PAGE - 1) +
    createParagraph('Heading', '<w:keepNext/>') +
    createParagraph('Body');

  expect((await convertFile(createDocx(body))).pageTexts[1]).toBe('Heading Body');
});

test('fills the page number and count in a footer', async ({ convertFile }) => {
  const footer = createWordPart(
    'footer',
    `<w:p><w:fldSimple w:instr="PAGE"/>${createRun(' of ')}<w:fldSimple w:instr="NUMPAGES"/></w:p>`,
  );
  const body = `${PAGE_BREAK}<w:p/><w:sectPr><w:footerReference w:type="default" r:id="footer"/></w:sectPr>`;

  expect((await convertFile(createDocx(body, { footer }))).pageTexts).toEqual(['1 of 2', '2 of 2']);
});

test('gives first, even and odd pages their own headers', async ({ convertFile }) => {
  const types = ['first', 'even', 'default'];
  const headers = Object.fromEntries(
    types.map((type) => [type, createWordPart('header', createParagraph(type), type)]),
  );
  const references = types.map((type) => `<w:headerReference w:type="${type}" r:id="${type}"/>`);
  const body = `${PAGE_BREAK.repeat(2)}<w:p/><w:sectPr>${references.join('')}<w:titlePg/></w:sectPr>`;
  const settings = createWordPart('settings', '<w:evenAndOddHeaders/>');

  expect((await convertFile(createDocx(body, { ...headers, settings }))).pageTexts).toEqual([
    'first',
    'even',
    'default',
  ]);
});

test('prints a footnote on the page of its reference', async ({ convertFile }) => {
  const footnotes = createWordPart(
    'footnotes',
    `<w:footnote w:id="7"><w:p><w:r><w:footnoteRef/></w:r>${createRun(' Source')}</w:p></w:footnote>`,
  );
  const body = `<w:p>${createRun('Claim ')}<w:r><w:footnoteReference w:id="7"/></w:r></w:p>${PAGE_BREAK}${createParagraph('End')}`;

  expect((await convertFile(createDocx(body, { footnotes }))).pageTexts).toEqual([
    'Claim 1 1 Source',
    'End',
  ]);
});

test('continues a footnote that is longer than its page', async ({ convertFile }) => {
  const footnotes = createWordPart(
    'footnotes',
    `<w:footnote w:id="1">${createParagraph(LONG_TEXT)}</w:footnote>`,
  );

  const { pageTexts } = await convertFile(
    createDocx('<w:p><w:r><w:footnoteReference w:id="1"/></w:r></w:p>', { footnotes }),
  );

  expect(pageTexts.join(' ')).toBe(`1 ${LONG_TEXT}`);
});

for (const [restart, expectedNumbers] of Object.entries({
  newPage: ['40', '40'],
  continuous: ['40', '80'],
})) {
  test(`numbers every 40th line with the restart rule ${restart}`, async ({ convertFile }) => {
    const section = `<w:sectPr><w:lnNumType w:countBy="40" w:restart="${restart}"/></w:sectPr>`;

    const { pageTexts } = await convertFile(
      createDocx(createParagraph('line').repeat(LINES_PER_PAGE + 40) + section),
    );

    expect(pageTexts.join(' ').match(/\d+/g)).toEqual(expectedNumbers);
  });
}

test('gives each section its own page size', async ({ convertFile }) => {
  const portrait = createParagraph(
    'Portrait',
    '<w:sectPr><w:pgSz w:w="12240" w:h="15840"/></w:sectPr>',
  );
  const landscape = `${createParagraph('Landscape')}<w:sectPr><w:pgSz w:w="15840" w:h="12240"/></w:sectPr>`;

  const { pdf } = await convertFile(createDocx(portrait + landscape));

  expect((await readPages(pdf)).map((page) => page.view)).toEqual([
    [0, 0, 612, 792],
    [0, 0, 792, 612],
  ]);
});
