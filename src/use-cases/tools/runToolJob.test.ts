import { noop } from 'es-toolkit';

import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { importTestFile, startTestRuntime } from '../../../test/testRuntime';
import { inspectDocument } from '../../core/operations/inspectDocument';
import { runToolJob } from './runToolJob';
import { splitTool } from './splitTool';

/** Replaces its input with a new one-page PDF that says "Edited". */
const editTool = {
  id: 'organize',
  async execute({ runtime, documents: [document], runOperation }) {
    await runOperation(inspectDocument, {});
    const file = runtime.services.filePicker.copyToCache(await createTextPdf(['Edited']));
    return { outputs: [{ kind: 'revision', file, document }] };
  },
};

async function importOriginal() {
  const runtime = await startTestRuntime();
  const { id } = await importTestFile(
    runtime,
    await createTextPdf(['Original'], { name: 'Lease.pdf' }),
  );
  return { runtime, id, request: { inputIds: [id], options: {} } };
}

it('indexes the new revision after a job', async () => {
  const { runtime, id, request } = await importOriginal();
  await runtime.indexer.waitUntilIndexed(id);

  await runToolJob(runtime, editTool, request);

  expect(await runtime.indexer.getPageTexts(id)).toMatchObject([{ text: 'Edited' }]);
});

it('indexes the earlier revision again after the job is reverted', async () => {
  const { runtime, id, request } = await importOriginal();
  await runtime.indexer.waitUntilIndexed(id);
  await runToolJob(runtime, editTool, request);
  await runtime.indexer.waitUntilIndexed(id);

  await runtime.storage.documents.restoreRevision(id, 'previousRevision');

  expect(await runtime.indexer.getPageTexts(id)).toMatchObject([{ text: 'Original' }]);
});

it('saves the edit of a digitally signed document as a copy', async () => {
  const { runtime, id, request } = await importOriginal();
  const signedDocument = await runtime.storage.documents.updateDocument(id, {
    hasDigitalSignature: true,
  });

  await runToolJob(runtime, editTool, request);

  expect(runtime.storage.documents.listDocuments()).toMatchObject([
    signedDocument,
    { title: 'Lease (2)' },
  ]);
});

it('queues OCR for the output of a document that still waits for OCR', async () => {
  const { runtime, id, request } = await importOriginal();
  await runtime.storage.documents.updateDocument(id, { ocrStatus: 'pending' });

  const { documents } = await runToolJob(runtime, splitTool, request);

  expect(documents).toMatchObject([{ ocrStatus: 'pending' }]);
});

it('refuses a Pro tool without the entitlement', async () => {
  const { runtime, request } = await importOriginal();

  const job = runToolJob(runtime, { ...editTool, id: 'watermark' }, request);

  await expect(job).rejects.toMatchObject({ code: 'proRequired' });
});

it('refuses a merge of one document', async () => {
  const { runtime, request } = await importOriginal();

  const job = runToolJob(runtime, { ...editTool, id: 'merge' }, request);

  await expect(job).rejects.toMatchObject({ code: 'tooFewInputs', details: { limit: 2 } });
});

it('refuses more than 150 MB of input', async () => {
  const { runtime, id, request } = await importOriginal();
  await runtime.storage.documents.updateDocument(id, { sizeBytes: 150_000_001 });

  const job = runToolJob(runtime, editTool, request);

  await expect(job).rejects.toMatchObject({ code: 'jobInputTooLarge', details: { limit: 150 } });
});

it('records a cancelled job as cancelled', async () => {
  const { runtime, request } = await importOriginal();

  await runToolJob(runtime, editTool, { ...request, signal: AbortSignal.abort() }).catch(noop);

  expect(await runtime.storage.toolJobs.listJobs(['cancelled'])).toHaveLength(1);
});

it('stores no text option with the job', async () => {
  const { runtime, request } = await importOriginal();

  await runToolJob(runtime, editTool, { ...request, options: { password: 'abcd', quality: 60 } });

  const [job] = await runtime.storage.toolJobs.listJobs(['done']);
  expect(job.options).toEqual({ quality: 60 });
});
