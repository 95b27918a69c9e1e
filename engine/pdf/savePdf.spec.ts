import { CHUNK_SIZE_BYTES } from '../../src/core/engine/protocol';
import { encryptDocument } from '../../src/core/operations/encryptDocument';
import { organizePages } from '../../src/core/operations/organizePages';
import { expect, test } from '../../test/engine/engineTest';
import { loadFile, rewriteFile } from '../../test/engine/loadFile';
import { createContentPdf, toTextSyntax } from '../../test/fixtures/createContentPdf';
import { createRawPdf, MINIMAL_OBJECTS, toStreamSyntax } from '../../test/fixtures/createRawPdf';
import { createTextPdf } from '../../test/fixtures/createTextPdf';
import { replaceText } from '../../test/fixtures/replaceText';
import { readTitle } from '../../test/readers/documentStructure';
import { readPageTexts } from '../../test/readers/pdfjs';
import { serializePdf } from './savePdf';

test('holds only the latest revision of an object', async () => {
  const file = createRawPdf(MINIMAL_OBJECTS, {
    4: toStreamSyntax('BT /F1 12 Tf (Revised) Tj ET'),
  });

  expect((await rewriteFile(file)).bytes.toString().match(/Hello|Revised/g)).toEqual(['Revised']);
});

test('holds no unreachable object', async () => {
  const file = createRawPdf({ ...MINIMAL_OBJECTS, 5: '(orphan)' });

  expect((await rewriteFile(file)).bytes.toString()).not.toContain('orphan');
});

test('holds no usage rights', async () => {
  const file = createRawPdf({ ...MINIMAL_OBJECTS, 1: '<</Pages 2 0 R /Perms <</UR3 <<>>>>>>' });

  expect((await rewriteFile(file)).bytes.toString()).not.toContain('UR3');
});

test('keeps escapes and numbers', async () => {
  const values = '[/A#20#2341 (a\\)b) <0F> -0.5 0.000001 12345678901 true null]';
  const file = createRawPdf({ ...MINIMAL_OBJECTS, 1: `<</Pages 2 0 R /Values ${values}>>` });

  expect((await rewriteFile(file)).bytes.toString()).toContain(values);
});

test('does not bind a dangling reference to a new object', async () => {
  const file = createRawPdf({ ...MINIMAL_OBJECTS, 1: '<</Pages 2 0 R /Dangling 5 0 R>>' });

  expect((await rewriteFile(file)).bytes.toString()).toContain('/Dangling null');
});

for (const algorithm of ['RC4-40', 'RC4-128', 'AES-128', 'AES-256']) {
  test(`keeps the owner password of ${algorithm} when edited with the user password`, async () => {
    const options = {
      userPassword: 'user',
      ownerPassword: 'owner',
      algorithm,
      allowWeakCryptography: true,
    };
    const file = await createTextPdf(['Secret'], {
      customize: (document) => document.encrypt(options),
    });
    const pdf = await loadFile({
      ...replaceText(file, '%PDF-1.7', '%PDF-1.4'),
      password: 'user',
    });
    pdf.document.setTitle('New (title\\');

    const output = { name: 'output.pdf', bytes: await serializePdf(pdf), password: 'owner' };

    expect([await readTitle(output), await readPageTexts(output)]).toEqual([
      'New (title\\',
      ['Secret'],
    ]);
  });
}

test.describe('a file of several chunks', () => {
  const lines = ['One', 'Two', 'Three'].map((text, index) =>
    toTextSyntax(text, 10, 90 - 20 * index),
  );
  const file = createContentPdf(lines.join(' '.repeat(CHUNK_SIZE_BYTES)));

  test('keeps a stream that spans them', { tag: '@webkit' }, async ({ engine }) => {
    const { outputFiles } = await engine.run(organizePages, [file], {});

    expect(await readPageTexts(outputFiles[0])).toEqual(['One Two Three']);
  });

  test('keeps an encrypted stream that spans them', async ({ engine }) => {
    const { outputFiles } = await engine.run(encryptDocument, [file], { userPassword: 'user' });

    expect(await readPageTexts({ ...outputFiles[0], password: 'user' })).toEqual(['One Two Three']);
  });

  test('gives the offset of its cross-reference', async ({ engine }) => {
    const { outputFiles } = await engine.run(organizePages, [file], {});

    const text = Buffer.from(outputFiles[0].bytes).toString('latin1');
    expect(Number(/startxref\n(\d+)/.exec(text)[1])).toBe(text.indexOf('xref\n'));
  });
});
