import { answerPasswordPrompts } from '../../../test/answerPasswordPrompts';
import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { unlockDocument } from '../passwords/unlockDocument';
import { printDocument } from './printDocument';

async function printProtectedPdf() {
  const runtime = await startTestRuntime();
  const document = await importTestFile(runtime, await createProtectedPdf(['Secret']));
  await unlockDocument(runtime, document.id, 'user');
  const printPdf = jest.spyOn(runtime.services.printer, 'printPdf');
  await printDocument(runtime, document);
  return { ...runtime.services, printedUri: printPdf.mock.calls[0][0] };
}

it('prints an unprotected file as it is', async () => {
  const runtime = await startTestRuntime();
  const file = await createTextPdf(['One']);

  await printDocument(runtime, await importTestFile(runtime, file));

  expect(Buffer.compare(runtime.services.printer.printedPdfs[0], file.bytes)).toBe(0);
});

it('gives the printer an unencrypted copy of a protected document', async () => {
  const { printer } = await printProtectedPdf();

  expect(
    Buffer.from(printer.printedPdfs[0])
      .toString()
      .match(/\/Root|\/Encrypt/g),
  ).toEqual(['/Root']);
});

it('deletes the unencrypted copy after printing', async () => {
  const { fileStore, printedUri } = await printProtectedPdf();

  expect(await fileStore.getFileSize(printedUri)).toBeNull();
});

it('refuses a document that forbids printing when the owner password is not given', async () => {
  const runtime = await startTestRuntime();
  const file = await createTextPdf(['Restricted'], {
    customize: (document) => document.encrypt({ ownerPassword: 'owner' }),
  });
  answerPasswordPrompts(runtime, null);

  await expect(printDocument(runtime, await importTestFile(runtime, file))).rejects.toMatchObject({
    code: 'ownerPasswordRequired',
  });
});
