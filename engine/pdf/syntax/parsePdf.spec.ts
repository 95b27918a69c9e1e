import { deflateSync } from 'node:zlib';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { rewriteFile } from '../../../test/engine/loadFile';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../../test/fixtures/createRawPdf';

const ERROR_CODES = [
  'damagedPdf',
  'notPdf',
  'truncatedPdf',
  'unsupportedEncryption',
  'wrongPassword',
];
const TOKEN_PATTERN = /\b\d+\b|\/\w+|<<|>>|[[\]]/g;
const REPLACEMENT_TOKENS = [
  '',
  '0',
  '1',
  '2',
  '-1',
  '0.5',
  '2147483648',
  '99999999999',
  'null',
  '[',
  '<<',
  '()',
  '1 0 R',
];

/** Has its catalog and page tree in an object stream, and a predicted cross-reference stream. */
function createCompressedPdf() {
  const header = `1 0 2 ${MINIMAL_OBJECTS[1].length} `;
  const objects = [
    MINIMAL_OBJECTS[3],
    MINIMAL_OBJECTS[4],
    toStreamSyntax(
      header + MINIMAL_OBJECTS[1] + MINIMAL_OBJECTS[2],
      `/Type /ObjStm /N 2 /First ${header.length}`,
    ),
  ];
  let text = '%PDF-1.5\n';
  // Each row is a PNG filter type, the entry type, a two-byte offset or stream number, and an index.
  const rows = [0, 2, 0, 5, 0, 0, 2, 0, 5, 1];
  for (const [index, syntax] of objects.entries()) {
    rows.push(0, 1, text.length >> 8, text.length & 0xff, 0);
    text += `${index + 3} 0 obj\n${syntax}\nendobj\n`;
  }
  const crossReference = toStreamSyntax(
    deflateSync(Buffer.from(rows)).toString('latin1'),
    `/Type /XRef /Root 1 0 R /Size 7 /Index [1 5] /W [1 2 1] /Filter /FlateDecode
     /DecodeParms <</Predictor 12 /Columns 4 /Colors 1 /BitsPerComponent 8>>`,
  );
  text += `6 0 obj\n${crossReference}\nendobj\nstartxref\n${text.length}\n%%EOF\n`;
  return { bytes: Buffer.from(text, 'latin1') };
}

function createUpdatedPdf() {
  return createRawPdf(MINIMAL_OBJECTS, { 4: '<</Length 5 0 R>>\nstream\nq Q\nendstream', 5: '3' });
}

/** Has fixed keys, which qpdf derived for the password "user", so that every run is the same. */
function createEncryptedPdf() {
  const { bytes } = createRawPdf({
    ...MINIMAL_OBJECTS,
    5: `<</Filter /Standard /V 4 /R 4 /Length 128 /P -4 /StmF /StdCF /StrF /StdCF
      /CF <</StdCF <</CFM /AESV2 /Length 16>>>>
      /O <0ba3835f88f90388e74e54584125ce142be0de24c6b0d37746e075b891756671>
      /U <763f954d16622015ee88b60b3eb8f7590122456a91bae5134273a6db134c87c4> >>`,
  });
  const trailerEntries = '/Encrypt 5 0 R /ID [<31415926535897932384626433832795> <00>] /Root';
  return { bytes: Buffer.from(bytes.toString().replace('/Root', trailerEntries)) };
}

function rewritePdf(text) {
  return rewriteFile({ name: '', password: 'user', bytes: Buffer.from(text, 'latin1') });
}

for (const [structureName, createFile] of [
  ['object streams', createCompressedPdf],
  ['an incremental update', createUpdatedPdf],
  ['encryption', createEncryptedPdf],
]) {
  test(`gives a result or a typed error for mutated tokens in a file with ${structureName}`, async () => {
    const text = createFile().bytes.toString('latin1');
    await rewritePdf(text);
    const mutations = fc.array(
      fc.tuple(fc.nat(text.match(TOKEN_PATTERN).length), fc.constantFrom(...REPLACEMENT_TOKENS)),
      { minLength: 1, maxLength: 3 },
    );

    const property = fc.asyncProperty(mutations, async (changes) => {
      const tokensByIndex = new Map(changes);
      let tokenIndex = 0;
      const mutatedText = text.replace(
        TOKEN_PATTERN,
        (token) => tokensByIndex.get(tokenIndex++) ?? token,
      );
      await rewritePdf(mutatedText).catch((error) =>
        expect(ERROR_CODES, error.stack).toContain(error.code),
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 500, unbiased: true });
  });
}
