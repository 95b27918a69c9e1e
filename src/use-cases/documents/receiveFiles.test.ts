import type { TestFile } from '../../../test/engine/EngineHarness';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { startTestRuntime, type TestRuntime } from '../../../test/testRuntime';
import { receiveFiles } from './receiveFiles';

function offerFile({ services }: TestRuntime, { name, bytes }: TestFile, mimeType = null) {
  const uri = `content://mail/${services.createId()}`;
  services.fileStore.writeBytes(uri, bytes);
  return { uri, name, mimeType };
}

it('imports PDFs and sets images and Office files aside', async () => {
  const runtime = await startTestRuntime();
  const pdf = await createTextPdf(['One'], { name: 'Lease.pdf' });
  const others = ['a.HEIC', 'b.docx', 'c.txt'].map((name) => ({
    name,
    bytes: Buffer.from('text'),
  }));

  const received = await receiveFiles(
    runtime,
    [pdf, ...others].map((file) => offerFile(runtime, file)),
  );

  expect(received).toMatchObject({
    documents: [{ title: 'Lease' }],
    images: [{ name: 'a.HEIC', sizeBytes: 4 }],
    officeFiles: [{ name: 'b.docx' }],
    failures: [{ fileName: 'c.txt', error: { code: 'notPdf' } }],
  });
});

it('takes a missing extension from the MIME type', async () => {
  const runtime = await startTestRuntime();
  const file = offerFile(runtime, { name: 'IMG 12', bytes: Buffer.from('x') }, 'image/png');

  const { images } = await receiveFiles(runtime, [file]);

  expect(images).toMatchObject([{ name: 'IMG 12.png' }]);
});

it('keeps one document for a PDF that is opened twice', async () => {
  const runtime = await startTestRuntime();
  const file = offerFile(runtime, await createTextPdf(['One']));
  const first = await receiveFiles(runtime, [file]);

  const second = await receiveFiles(runtime, [file]);

  expect(second.documents).toEqual(first.documents);
  expect(runtime.storage.documents.listDocuments()).toHaveLength(1);
});

it('names a file that its app no longer provides', async () => {
  const file = { uri: 'content://mail/expired', name: 'Lease.pdf', mimeType: null };

  const { failures } = await receiveFiles(await startTestRuntime(), [file]);

  expect(failures).toMatchObject([{ fileName: 'Lease.pdf', error: { code: 'fileUnreadable' } }]);
});
