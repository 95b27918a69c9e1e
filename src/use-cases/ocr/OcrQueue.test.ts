import { createRecognizedLine } from '../../../test/fixtures/createRecognizedLine';
import { createTextPdf } from '../../../test/fixtures/createTextPdf';
import { startOcrRuntime } from '../../../test/startOcrRuntime';
import { startTestRuntime } from '../../../test/testRuntime';

async function importPendingScan(pageTexts = ['1']) {
  const setup = await startOcrRuntime(await createTextPdf(pageTexts));
  await setup.runtime.storage.documents.updateDocument(setup.id, { ocrStatus: 'pending' });
  return setup;
}

function waitUntilIdle({ ocrQueue: { progress } }) {
  return new Promise((resolve) => progress.subscribe(() => !progress.getValue() && resolve()));
}

function drainQueue(runtime) {
  runtime.ocrQueue.start();
  return waitUntilIdle(runtime);
}

it('makes a pending document searchable', async () => {
  const { runtime, id } = await importPendingScan();

  await drainQueue(runtime);

  expect(await runtime.indexer.getPageTexts(id)).toMatchObject([
    { text: 'Invoice\n1', fromOcr: true },
  ]);
});

it('reports progress after each page', async () => {
  const { runtime } = await importPendingScan(['1', '2']);
  const fractions = [];
  runtime.ocrQueue.progress.subscribe(() =>
    fractions.push(runtime.ocrQueue.progress.getValue()?.fraction),
  );

  await drainQueue(runtime);

  expect(fractions).toEqual([0, 0.5, 1, undefined]);
});

it('does not count as a save', async () => {
  const { runtime, id } = await importPendingScan();
  const { updatedAt } = runtime.storage.documents.getDocument(id);

  await drainQueue(runtime);

  expect(runtime.storage.documents.getDocument(id)).toMatchObject({
    updatedAt,
    previousRevision: null,
  });
});

it('resumes after a relaunch', async () => {
  const { runtime, id } = await importPendingScan();
  const relaunchedRuntime = await startTestRuntime(runtime.services);

  await drainQueue(relaunchedRuntime);

  expect(relaunchedRuntime.storage.documents.getDocument(id).ocrStatus).toBe('done');
});

it('reads the language from the settings', async () => {
  const { runtime, recognizeText } = await importPendingScan();
  await runtime.storage.settings.updateValue((settings) => ({ ...settings, ocrLanguage: 'es' }));

  await drainQueue(runtime);

  expect(recognizeText).toHaveBeenCalledWith(expect.anything(), 'es');
});

it('keeps the file and records the failure when recognition fails', async () => {
  const { runtime, id, recognizeText } = await importPendingScan();
  const { revisionId } = runtime.storage.documents.getDocument(id);
  recognizeText.mockRejectedValue(new Error('Text recognition failed'));

  await drainQueue(runtime);

  expect(runtime.storage.documents.getDocument(id)).toMatchObject({
    revisionId,
    ocrStatus: 'failed',
  });
});

it('keeps an edit that was saved during recognition', async () => {
  const { runtime, id, recognizeText } = await importPendingScan();
  const { documents } = runtime.storage;
  recognizeText.mockImplementationOnce(async () => {
    const document = documents.getDocument(id);
    const file = runtime.services.filePicker.copyToCache(await createTextPdf(['Edited']));
    const conditions = { expectedRevisionId: document.revisionId, historyMode: 'save' };
    await documents.commitRevision(id, { ...file, pdfSummary: document }, conditions);
    return [createRecognizedLine(['Outdated'])];
  });

  await drainQueue(runtime);

  expect(await runtime.indexer.getPageTexts(id)).toMatchObject([{ text: 'Invoice\nEdited' }]);
});

it('stops reading a document that is deleted', async () => {
  const { runtime, id, recognizeText } = await importPendingScan(['1', '2']);
  recognizeText.mockImplementationOnce(() =>
    runtime.storage.documents.deleteDocuments([id]).then(() => []),
  );

  await drainQueue(runtime);

  expect(recognizeText).toHaveBeenCalledTimes(1);
});

it('holds one page image on the disk at a time', async () => {
  const { runtime, recognizeText } = await importPendingScan(['1', '2']);
  const tempFileCounts = [];
  recognizeText.mockImplementation(async () => {
    tempFileCounts.push(
      runtime.services.fileStore.listUris().filter((uri) => uri.includes('/temp/')).length,
    );
    return [];
  });

  await drainQueue(runtime);

  expect(tempFileCounts).toEqual([1, 1]);
});
