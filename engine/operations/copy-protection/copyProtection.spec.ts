import { copyProtection } from '../../../src/core/operations/copyProtection';
import { expect, test } from '../../../test/engine/engineTest';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { readPageTexts } from '../../../test/readers/pdfjs';

test('protects a PDF with the password of another', { tag: '@webkit' }, async ({ engine }) => {
  const source = { ...(await createProtectedPdf(['Source'])), password: 'user' };
  const inputFiles = [source, await createTextPdf(['Summary'])];

  const { outputFiles } = await engine.run(copyProtection, inputFiles, {});

  expect(await readPageTexts({ ...outputFiles[0], password: 'user' })).toEqual(['Summary']);
  await expect(readPageTexts({ ...outputFiles[0], password: undefined })).rejects.toThrow(
    /password/i,
  );
});
