import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { toAppError } from '../../../src/core/AppError';
import { convertOfficeDocument } from '../../../src/core/operations/convertOfficeDocument';
import { expect, test } from '../../../test/engine/officeTest';
import { createDocx, createParagraph, createRun } from '../../../test/fixtures/office/createDocx';
import { createXlsx } from '../../../test/fixtures/office/createXlsx';
import { readPages } from '../../../test/readers/pdfjs';

function createCompoundFile(streamName: string) {
  const bytes = Buffer.alloc(1024);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.write(streamName, 512, 'utf16le');
  bytes.set([2 * streamName.length + 2, 0, 2], 512 + 64);
  return bytes;
}

const UNSUPPORTED_FILES = {
  'Word 97–2003 (.doc)': createCompoundFile('WordDocument'),
  'Excel 97–2003 (.xls)': createCompoundFile('Workbook'),
  'PowerPoint 97–2003 (.ppt)': createCompoundFile('PowerPoint Document'),
  'OpenDocument (.ods)': zipSync({
    mimetype: strToU8('application/vnd.oasis.opendocument.spreadsheet'),
  }),
  'Rich Text (.rtf)': strToU8('{\\rtf1 Text}'),
};

for (const [format, bytes] of Object.entries(UNSUPPORTED_FILES)) {
  test(`names the format ${format} whatever the file is called`, async ({ convertFile }) => {
    await expect(convertFile({ name: 'Renamed.docx', bytes })).rejects.toMatchObject({
      code: 'unsupportedOfficeFormat',
      details: { format },
    });
  });
}

const REFUSED_FILES = {
  encryptedOfficeFile: createCompoundFile('EncryptedPackage'),
  damagedOfficeFile: createDocx(createParagraph('Text')).bytes.slice(0, -40),
  notOfficeFile: zipSync({ 'notes.txt': strToU8('Text') }),
  emptyFile: new Uint8Array(),
  fileTooLarge: new Uint8Array(100_000_001),
};

for (const [code, bytes] of Object.entries(REFUSED_FILES)) {
  test(`refuses a file with ${code}`, async ({ convertFile }) => {
    await expect(convertFile({ name: 'Letter.docx', bytes })).rejects.toMatchObject({ code });
  });
}

test('refuses an archive entry that decodes to more than 256 MB', async ({ convertFile }) => {
  const bytes = Buffer.from(zipSync({ 'word/document.xml': strToU8('<document/>') }, { level: 0 }));
  const uncompressedSizeOffset = bytes.indexOf('PK\x01\x02', 0, 'latin1') + 24;
  bytes.writeUInt32LE(256_000_001, uncompressedSizeOffset);

  await expect(convertFile({ name: 'Letter.docx', bytes })).rejects.toMatchObject({
    code: 'officeContentTooLarge',
    details: { limit: 256 },
  });
});

test('keeps markup in text and font names from becoming elements', async ({ convertFile }) => {
  const markup = '&lt;/style>&lt;script>print()&lt;/script>';

  const { html, pageTexts } = await convertFile(
    createDocx(
      `<w:p><w:r><w:rPr><w:rFonts w:ascii="${markup}"/></w:rPr><w:t>${markup}</w:t></w:r></w:p>`,
    ),
  );

  expect(html).not.toContain('<script');
  expect(pageTexts).toEqual(['</style><script>print()</script>']);
});

test(
  'embeds only the substitute font that the text uses',
  { tag: '@webkit' },
  async ({ convertFile }) => {
    const body =
      '<w:p><w:r><w:rPr><w:rFonts w:ascii="Calibri"/><w:b/></w:rPr><w:t>Title</w:t></w:r></w:p>';

    const { html } = await convertFile(createDocx(body));

    expect(html.match(/@font-face\{[^;]+;[^;]+/g)).toEqual([
      '@font-face{font-family:Carlito;font-weight:bold',
    ]);
  },
);

test('keeps web links and drops script and file links', async ({ convertFile }) => {
  const urls = {
    web: 'https://example.com/',
    script: 'javascript:print()',
    local: 'notes/private.docx',
  };
  const links = Object.keys(urls).map(
    (id) => `<w:p><w:hyperlink r:id="${id}">${createRun(id)}</w:hyperlink></w:p>`,
  );
  const parts = Object.fromEntries(
    Object.entries(urls).map(([id, path]) => [id, { type: 'hyperlink', path }]),
  );

  const [page] = await readPages((await convertFile(createDocx(links.join(''), parts))).pdf);

  expect(await page.getAnnotations()).toMatchObject([{ url: 'https://example.com/' }]);
});

const MUTATED_FILES = [
  createDocx(`${createParagraph('Text '.repeat(40), '<w:ind w:left="720" w:hanging="360"/><w:spacing w:before="120" w:line="240"/>')}
    <w:tbl><w:tblGrid><w:gridCol w:w="2000"/></w:tblGrid><w:tr><w:trPr><w:trHeight w:val="300"/><w:gridBefore w:val="0"/></w:trPr>
    <w:tc><w:tcPr><w:gridSpan w:val="1"/></w:tcPr><w:p><w:r><w:rPr><w:sz w:val="22"/></w:rPr><w:tab/><w:t>Cell</w:t></w:r></w:p></w:tc></w:tr></w:tbl>
    <w:sectPr><w:pgSz w:w="11906" w:h="16838"/><w:pgMar w:top="1440" w:left="1440"/><w:cols w:num="2"/></w:sectPr>`),
  createXlsx([
    {
      rows: [
        ['Name', '<c r="B1" s="0"><v>5</v></c>'],
        [1, 2],
      ],
      markup: `<sheetFormatPr defaultRowHeight="15" defaultColWidth="9"/><cols><col min="1" max="2" width="12"/></cols>
      <mergeCells><mergeCell ref="A2:B2"/></mergeCells><pageMargins left="1" top="1"/><pageSetup scale="90" paperSize="9"/>`,
    },
  ]),
];

for (const { name, bytes } of MUTATED_FILES) {
  test(`gives a result or a typed error for mutated numbers in ${name}`, async ({ engine }) => {
    const replacement = fc.option(
      fc.constantFrom('', '0', '-1', '0.5', '1e300', '99999999999', 'NaN', '<'),
      { freq: 2, nil: undefined },
    );
    const mutations = fc.sample(
      fc.tuple(fc.nat(7), fc.array(replacement, { minLength: 4, maxLength: 4 })),
      { seed: 7, numRuns: 24 },
    );
    for (const [remainder, replacements] of mutations) {
      const entries = unzipSync(bytes);
      const partPath =
        Object.keys(entries).find((path) => /(document|Sheet1)\.xml$/.test(path)) ?? '';
      let numberIndex = 0;
      entries[partPath] = strToU8(
        strFromU8(entries[partPath]).replace(/\d+(?=["<])/g, (digits) => {
          numberIndex += 1;
          return numberIndex % 8 === remainder ? (replacements.pop() ?? digits) : digits;
        }),
      );

      const outcome = await engine
        .run(convertOfficeDocument, [{ name, bytes: zipSync(entries) }], {})
        .catch(toAppError);

      expect(outcome).not.toMatchObject({ code: 'unexpected' });
    }
  });
}
