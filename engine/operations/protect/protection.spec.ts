import { PDFDocument } from '@cantoo/pdf-lib';

import { createPrintCopy } from '../../../src/core/operations/createPrintCopy';
import { decryptDocument } from '../../../src/core/operations/decryptDocument';
import { encryptDocument } from '../../../src/core/operations/encryptDocument';
import { expect, test } from '../../../test/engine/engineTest';
import { createRawPdf, MINIMAL_OBJECTS } from '../../../test/fixtures/createRawPdf';
import { createReportPdf } from '../../../test/fixtures/createReportPdf';
import {
  readAttachmentTexts,
  readTitle,
  readWidgetValues,
} from '../../../test/readers/documentStructure';
import { openWithPdfjs, readPageTexts } from '../../../test/readers/pdfjs';

const PASSWORDS = { userPassword: 'user', ownerPassword: 'owner' };

async function encryptFile(engine, options = {}, file = createRawPdf(MINIMAL_OBJECTS)) {
  const { outputFiles } = await engine.run(encryptDocument, [file], { ...PASSWORDS, ...options });
  return { ...outputFiles[0], password: 'user' };
}

test.describe('encryptDocument', () => {
  for (const password of ['user', 'owner']) {
    test(
      `writes a file that opens with the ${password} password`,
      { tag: '@webkit' },
      async ({ engine }) => {
        expect(await readPageTexts({ ...(await encryptFile(engine)), password })).toEqual([
          'Hello',
        ]);
      },
    );
  }

  test('writes a file that opens with no other password', async ({ engine }) => {
    const output = await encryptFile(engine);

    await expect(readPageTexts({ ...output, password: 'User' })).rejects.toThrow(
      'Incorrect Password',
    );
  });

  test('keeps the title, field values and attachments', async ({ engine }) => {
    const output = await encryptFile(engine, {}, await createReportPdf('Ana'));

    expect(await readTitle(output)).toBe('Report by Ana');
    expect(await readWidgetValues(output)).toEqual({ name: 'Ana', salary: "Ana's salary" });
    expect(await readAttachmentTexts(output)).toEqual(['Ana']);
  });

  test('encrypts strings as well as streams', async ({ engine }) => {
    const file = createRawPdf({
      ...MINIMAL_OBJECTS,
      1: '<</Type /Catalog /Pages 2 0 R /Lang (secret)>>',
    });

    const { bytes } = await encryptFile(engine, {}, file);

    expect(Buffer.from(bytes).toString()).not.toMatch(/Hello|secret/);
  });

  test('withholds only the permissions that are switched off', async ({ engine }) => {
    const output = await encryptFile(engine, { permissions: { print: false, copy: false } });

    // Modify, annotate, fill forms, extract for accessibility and assemble.
    expect(await (await openWithPdfjs(output)).getPermissions()).toEqual([8, 32, 256, 512, 1024]);
  });

  for (const [description, password] of [
    ['in any script', 'contraseña 密码 🔑'],
    ['of 128 characters', 'p'.repeat(128)],
  ]) {
    test(`accepts a password ${description}`, async ({ engine }) => {
      const output = await encryptFile(engine, { userPassword: password });

      expect(await readPageTexts({ ...output, password })).toEqual(['Hello']);
    });
  }

  test('rejects a password of three characters', async ({ engine }) => {
    await expect(encryptFile(engine, { userPassword: 'abc' })).rejects.toMatchObject({
      code: 'invalidOptions',
    });
  });

  test('needs the owner password to replace restrictions', async ({ engine }) => {
    const file = await encryptFile(engine, { permissions: { copy: false } });

    await expect(encryptFile(engine, {}, file)).rejects.toMatchObject({
      code: 'ownerPasswordRequired',
    });
  });
});

test.describe('decryptDocument', () => {
  test(
    'accepts the user password of a file without restrictions',
    { tag: '@webkit' },
    async ({ engine }) => {
      const { outputFiles } = await engine.run(decryptDocument, [await encryptFile(engine)], {});

      expect(await readPageTexts(outputFiles[0])).toEqual(['Hello']);
    },
  );

  test('needs the owner password of a file with restrictions', async ({ engine }) => {
    const file = await encryptFile(engine, { permissions: { modify: false } });

    await expect(engine.run(decryptDocument, [file], {})).rejects.toMatchObject({
      code: 'ownerPasswordRequired',
    });
  });

  test('treats the user password as the owner password when that was left empty', async ({
    engine,
  }) => {
    const file = await encryptFile(engine, { ownerPassword: '', permissions: { modify: false } });

    const { outputFiles } = await engine.run(decryptDocument, [file], {});

    expect(await readPageTexts(outputFiles[0])).toEqual(['Hello']);
  });

  for (const algorithm of ['RC4-40', 'RC4-128', 'AES-128', 'AES-256']) {
    test(`removes ${algorithm} with the owner password`, async ({ engine }) => {
      const document = await PDFDocument.load(createRawPdf(MINIMAL_OBJECTS).bytes);
      document.encrypt({ ...PASSWORDS, algorithm, allowWeakCryptography: true });
      const file = { name: 'protected.pdf', bytes: await document.save(), password: 'owner' };

      const { outputFiles } = await engine.run(decryptDocument, [file], {});

      expect(await readPageTexts(outputFiles[0])).toEqual(['Hello']);
    });
  }
});

test.describe('createPrintCopy', () => {
  test('needs only the print permission', { tag: '@webkit' }, async ({ engine }) => {
    const file = await encryptFile(engine, { permissions: { modify: false } });

    const { outputFiles } = await engine.run(createPrintCopy, [file], {});

    expect(await readPageTexts(outputFiles[0])).toEqual(['Hello']);
  });

  test('needs the owner password of a file that forbids printing', async ({ engine }) => {
    const file = await encryptFile(engine, { permissions: { print: false } });

    await expect(engine.run(createPrintCopy, [file], {})).rejects.toMatchObject({
      code: 'ownerPasswordRequired',
    });
  });
});
