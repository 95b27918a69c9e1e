import { PDFHexString, PDFName } from '@cantoo/pdf-lib';

import { inspectDocument } from '../../../src/core/operations/inspectDocument';
import { expect, test } from '../../../test/engine/engineTest';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';

test('describes a plain PDF', { tag: '@webkit' }, async ({ engine }) => {
  const file = await createTextPdf(['One', 'Two']);

  const { result } = await engine.run(inspectDocument, [file], {});

  expect(result).toEqual({
    pageCount: 2,
    encrypted: false,
    hasEncryption: false,
    hasOwnerAccess: true,
    hasDigitalSignature: false,
    hasForm: false,
  });
});

for (const [description, content, code] of [
  ['an empty file', '', 'emptyFile'],
  ['a file that is not a PDF', '<html>Sign in</html>', 'notPdf'],
  ['a PDF without pages', '%PDF-1.7\n%%EOF', 'damagedPdf'],
]) {
  test(`rejects ${description} by name`, async ({ engine }) => {
    const file = { name: 'input.pdf', bytes: Buffer.from(content) };

    await expect(engine.run(inspectDocument, [file], {})).rejects.toMatchObject({
      code,
      details: { fileName: 'input.pdf' },
    });
  });
}

test('rejects a truncated PDF', async ({ engine }) => {
  const { name, bytes } = await createTextPdf(['One', 'Two']);
  const file = { name, bytes: bytes.subarray(0, bytes.length / 2) };

  await expect(engine.run(inspectDocument, [file], {})).rejects.toMatchObject({
    code: 'truncatedPdf',
  });
});

test('opens a PDF whose startxref offset is wrong', async ({ engine }) => {
  const source = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 100 100]>> endobj
trailer <</Root 1 0 R>>
startxref
7
%%EOF`;
  const file = { name: 'damaged.pdf', bytes: Buffer.from(source) };

  const { result } = await engine.run(inspectDocument, [file], {});

  expect(result.pageCount).toBe(1);
});

test('requires a password for a protected PDF', async ({ engine }) => {
  const file = await createProtectedPdf(['Secret']);

  await expect(engine.run(inspectDocument, [file], {})).rejects.toMatchObject({
    code: 'passwordRequired',
  });
});

test('rejects a wrong password', async ({ engine }) => {
  const file = { ...(await createProtectedPdf(['Secret'])), password: 'guess' };

  await expect(engine.run(inspectDocument, [file], {})).rejects.toMatchObject({
    code: 'wrongPassword',
  });
});

for (const [password, hasOwnerAccess] of [
  ['user', false],
  ['owner', true],
]) {
  test(`reports hasOwnerAccess ${hasOwnerAccess} for the ${password} password`, async ({
    engine,
  }) => {
    const file = { ...(await createProtectedPdf(['Secret'])), password };

    const { result } = await engine.run(inspectDocument, [file], {});

    expect(result).toMatchObject({ encrypted: true, hasOwnerAccess });
  });
}

test('opens a PDF with only an owner password without one', async ({ engine }) => {
  const file = await createTextPdf(['Public'], {
    customize: (document) => document.encrypt({ ownerPassword: 'owner' }),
  });

  const { result } = await engine.run(inspectDocument, [file], {});

  expect(result).toMatchObject({ encrypted: false, hasEncryption: true });
});

test('accepts a password that is longer than the 127 bytes that AES-256 uses', async ({
  engine,
}) => {
  const password = 'p'.repeat(128);
  const file = await createTextPdf(['Secret'], {
    customize: (document) => document.encrypt({ userPassword: password, ownerPassword: 'owner' }),
  });

  const { result } = await engine.run(inspectDocument, [{ ...file, password }], {});

  expect(result.pageCount).toBe(1);
});

for (const [description, value, hasDigitalSignature] of [
  ['a signed', { Contents: PDFHexString.of('3082') }, true],
  ['an empty', undefined, false],
]) {
  test(`reports hasDigitalSignature ${hasDigitalSignature} for ${description} signature field`, async ({
    engine,
  }) => {
    const file = await createTextPdf(['Contract'], {
      customize: ({ context, catalog }) => {
        const field = context.register(context.obj({ FT: 'Sig', V: value }));
        catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [field] }));
      },
    });

    const { result } = await engine.run(inspectDocument, [file], {});

    expect(result.hasDigitalSignature).toBe(hasDigitalSignature);
  });
}
