import { createProtectedPdf, createTextPdf } from '../../../test/fixtures/createTextPdf';
import {
  importTestFile,
  readDocumentFile,
  startRuntimeWithoutEngine,
  startTestRuntime,
} from '../../../test/testRuntime';
import { serializeMessage } from '../../core/engine/messageFraming';
import { importDocuments } from './importDocuments';

const NOT_A_PDF = { name: 'notes.pdf', bytes: Buffer.from('plain text') };

it('lists a PDF under its file name, with its page count', async () => {
  const runtime = await startTestRuntime();

  await importTestFile(runtime, await createTextPdf(['One', 'Two'], { name: 'Lease 2027.PDF' }));

  expect(runtime.storage.documents.listDocuments()).toMatchObject([
    { title: 'Lease 2027', pageCount: 2, source: 'import', encrypted: false },
  ]);
});

it('keeps the exact bytes over a relaunch', async () => {
  const runtime = await startTestRuntime();
  const file = await createTextPdf(['One']);
  const { id } = await importTestFile(runtime, file);

  const relaunchedRuntime = await startTestRuntime(runtime.services);

  expect(readDocumentFile(relaunchedRuntime, id).bytes).toEqual(Buffer.from(file.bytes));
});

it('imports a protected PDF without asking for its password', async () => {
  const runtime = await startTestRuntime();

  const document = await importTestFile(runtime, await createProtectedPdf(['Secret']));

  expect(document.encrypted).toBe(true);
});

it('imports the other files when one fails', async () => {
  const runtime = await startTestRuntime();
  runtime.services.filePicker.nextFiles = [NOT_A_PDF, await createTextPdf(['One'])];

  const result = await importDocuments(runtime, await runtime.services.filePicker.pickFiles());

  expect(result).toMatchObject({
    documents: [{ title: 'document' }],
    failures: [{ fileName: 'notes.pdf', error: { code: 'notPdf' } }],
  });
});

it('leaves no file behind for a rejected input', async () => {
  const runtime = await startTestRuntime();

  await importDocuments(runtime, [runtime.services.filePicker.copyToCache(NOT_A_PDF)]);

  expect(runtime.services.fileStore.listUris()).toEqual([]);
});

it('refuses a file above 300 MB without reading it', async () => {
  const runtime = await startTestRuntime();
  const unreadableFile = { uri: 'file:///cache/missing', name: 'huge.pdf', sizeBytes: 300_000_001 };

  const { failures } = await importDocuments(runtime, [unreadableFile]);

  expect(failures[0].error).toMatchObject({ code: 'fileTooLarge', details: { limit: 300 } });
});

it('reports a full disk', async () => {
  const runtime = await startTestRuntime();
  runtime.services.keyValueStore.setValues = () =>
    Promise.reject(new Error('database or disk is full'));

  const importing = importTestFile(runtime, await createTextPdf(['One']));

  await expect(importing).rejects.toMatchObject({ code: 'diskFull' });
});

it('imports a PDF on a phone whose WebView cannot run the engine', async () => {
  const runtime = await startRuntimeWithoutEngine();
  const { hostMount } = runtime.engine.connection;
  hostMount.subscribe(() => {
    hostMount
      .getValue()
      .onMessage(serializeMessage({ type: 'unsupported', missingFeature: 'WebAssembly' }));
  });

  const document = await importTestFile(runtime, await createTextPdf(['One']));

  expect(runtime.storage.documents.listDocuments()).toEqual([document]);
});
