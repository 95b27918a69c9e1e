import { deflateSync } from 'node:zlib';

import fc from 'fast-check';

import { diagnoseDocument } from '../../../src/core/operations/diagnoseDocument';
import { encryptDocument } from '../../../src/core/operations/encryptDocument';
import type { EngineHarness, TestFile } from '../../../test/engine/EngineHarness';
import { expect, test } from '../../../test/engine/engineTest';
import {
  createImagePdf,
  GRAY_ENTRIES,
  toImageSyntax,
  toPageSyntax,
} from '../../../test/fixtures/createImagePdf';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../../test/fixtures/createRawPdf';
import { mutateBytes } from '../../../test/fixtures/mutateBytes';

const INTACT_TEXT = Buffer.from(createRawPdf(MINIMAL_OBJECTS).bytes).toString('latin1');

function toFile(text: string): TestFile {
  return { name: 'damaged.pdf', bytes: Buffer.from(text, 'latin1') };
}

function replaceObjects(objects: Record<number, string>): TestFile {
  return createRawPdf({ ...MINIMAL_OBJECTS, ...objects });
}

async function diagnoseFile(engine: EngineHarness, file: TestFile) {
  return (await engine.run(diagnoseDocument, [file], {})).result;
}

test('finds no problem in an intact file', { tag: '@webkit' }, async ({ engine }) => {
  expect((await diagnoseFile(engine, toFile(INTACT_TEXT))).problems).toEqual([]);
});

const TRUNCATED_DATA = deflateSync('BT /F1 12 Tf (Hello) Tj ET').toString('latin1', 0, 12);
const PROBLEM_CASES = [
  {
    title: 'data before the header',
    file: toFile(`junk\n${INTACT_TEXT}`),
    expected: [{ kind: 'dataBeforeHeader', severity: 'warning' }],
  },
  {
    title: 'a missing header',
    file: toFile(INTACT_TEXT.replace('%PDF', '%XXX')),
    expected: [{ kind: 'missingHeader', severity: 'error' }],
  },
  {
    title: 'a cross-reference that is not where the file says',
    file: toFile(INTACT_TEXT.replace(/startxref\n\d+/, 'startxref\n20')),
    expected: [{ kind: 'brokenCrossReference', offset: 20 }],
  },
  {
    title: 'an object that is not where the cross-reference says',
    file: toFile(INTACT_TEXT.replace('0000000009', '0000000020')),
    expected: [{ kind: 'misplacedObject', objectNumber: 1, offset: 20 }],
  },
  {
    title: 'a wrong stream length',
    file: toFile(INTACT_TEXT.replace(/Length \d\d/, 'Length 10')),
    expected: [{ kind: 'wrongStreamLength', objectNumber: 4, offset: INTACT_TEXT.indexOf('BT') }],
  },
  {
    title: 'an unclosed array',
    file: toFile(INTACT_TEXT.replace('[3 0 R]', '[3 0 R ')),
    expected: [{ kind: 'invalidSyntax', offset: INTACT_TEXT.indexOf('[') }],
  },
  {
    title: 'a corrupt stream',
    file: replaceObjects({ 4: toStreamSyntax('xx\xFF\xFF\xFF', '/Filter /FlateDecode') }),
    expected: [{ kind: 'undecodableStream', objectNumber: 4 }],
  },
  {
    title: 'a stream that ends early',
    file: replaceObjects({ 4: toStreamSyntax(TRUNCATED_DATA, '/Filter /FlateDecode') }),
    expected: [{ kind: 'truncatedStream', objectNumber: 4 }],
  },
  {
    title: 'a page that is listed but absent',
    file: replaceObjects({ 2: '<</Type /Pages /Kids [3 0 R 7 0 R] /Count 2>>' }),
    expected: [{ kind: 'missingPages' }],
  },
  {
    title: 'a reference to a missing object',
    file: replaceObjects({ 1: '<</Type /Catalog /Pages 2 0 R /Outlines 7 0 R>>' }),
    expected: [{ kind: 'missingObject', severity: 'warning', objectNumber: 7 }],
  },
  {
    title: 'a file that is cut off before its first page',
    file: toFile(INTACT_TEXT.slice(0, INTACT_TEXT.indexOf('3 0 obj'))),
    expected: [{ kind: 'missingEndMarker' }, { kind: 'brokenCrossReference' }, { kind: 'noPages' }],
  },
  {
    title: 'certificate encryption',
    file: toFile(INTACT_TEXT.replace('/Root', '/Encrypt <</Filter /Adobe.PubSec>> /Root')),
    expected: [{ kind: 'unsupportedEncryption' }],
  },
];
for (const { title, file, expected } of PROBLEM_CASES) {
  test(`reports ${title}`, async ({ engine }) => {
    expect((await diagnoseFile(engine, file)).problems).toMatchObject(expected);
  });
}

test('rejects a file that is no PDF', async ({ engine }) => {
  await expect(diagnoseFile(engine, toFile('<html></html>'))).rejects.toMatchObject({
    code: 'notPdf',
  });
});

test('lists each font with the pages that use it', async ({ engine }) => {
  const file = replaceObjects({
    2: '<</Type /Pages /Kids [3 0 R 5 0 R] /Count 2>>',
    3: toPageSyntax('/Font 7 0 R'),
    5: toPageSyntax('/Font 7 0 R', '', 6),
    6: toStreamSyntax('BT /F1 9 Tf /F2 9 Tf ET'),
    7: `<</F1 <</Subtype /Type1 /BaseFont /Helvetica>> /F2 <</Subtype /Type0 /BaseFont /ABCDEF+Inter
      /DescendantFonts [<</Subtype /CIDFontType2 /FontDescriptor <</FontFile2 8 0 R>>>>]>>>>`,
    8: toStreamSyntax(''),
  });

  expect((await diagnoseFile(engine, file)).fonts).toEqual([
    { name: 'Helvetica', type: 'Type 1', isEmbedded: false, isSubset: false, pageIndexes: [0, 1] },
    {
      name: 'ABCDEF+Inter',
      type: 'CID TrueType',
      isEmbedded: true,
      isSubset: true,
      pageIndexes: [1],
    },
  ]);
});

test('gives the size of a page as it is displayed', async ({ engine }) => {
  const file = replaceObjects({
    3: MINIMAL_OBJECTS[3].replace('/Contents', '/Rotate 90 /Contents'),
  });

  const { structure } = await diagnoseFile(engine, file);

  expect(structure?.pageSizes).toEqual([{ width: 100, height: 200, pageIndexes: [0] }]);
});

test('describes the latest revision', async ({ engine }) => {
  const file = createRawPdf(MINIMAL_OBJECTS, {
    1: `<</Type /Catalog /Pages 2 0 R /Version /2.0 /MarkInfo <</Marked true>> /OCProperties <</OCGs [<<>>]>>
      /AcroForm <</Fields [<</T (name) /FT /Tx>> <</T (seal) /FT /Sig /V <</ByteRange [0 1 2 3]>>>>]>>>>`,
  });

  expect((await diagnoseFile(engine, file)).structure).toMatchObject({
    revisionCount: 2,
    version: '2.0',
    isTagged: true,
    layerCount: 1,
    fieldCount: 2,
    signatureCount: 1,
  });
});

test('describes the encryption, also to the owner', async ({ engine }) => {
  const options = { userPassword: 'user', ownerPassword: 'owner', permissions: { print: false } };
  const { outputFiles } = await engine.run(encryptDocument, [toFile(INTACT_TEXT)], options);

  const { structure } = await diagnoseFile(engine, { ...outputFiles[0], password: 'owner' });

  expect(structure?.encryption).toEqual({
    cipher: 'AES-256',
    needsPassword: true,
    withheldPermissions: ['print'],
  });
});

test('measures the space that images take', async ({ engine }) => {
  const file = createImagePdf([toImageSyntax(100, 50, GRAY_ENTRIES, Buffer.alloc(5000))]);

  expect((await diagnoseFile(engine, file)).structure?.bytesByCategory.images).toBe(5000);
});

test('reports on any mutation of a file', async ({ engine }) => {
  const syntaxBytes = fc.constantFrom(...Buffer.from('<>[]()/%0199 R\n\xFF', 'latin1'));
  const mutations = fc.array(fc.tuple(fc.nat(INTACT_TEXT.length - 1), syntaxBytes), {
    maxLength: 8,
  });
  const property = fc.asyncProperty(mutations, async (changes) => {
    const { name, bytes } = toFile(INTACT_TEXT);
    const file = { name, bytes: mutateBytes(bytes, changes) };
    const { structure, errorCount } = await diagnoseFile(engine, file);
    return structure !== null || errorCount > 0;
  });

  const details = await fc.check(property, { seed: 8, numRuns: 150 });

  expect(fc.defaultReportMessage(details)).toBeUndefined();
});
