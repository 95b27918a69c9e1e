import { setImmediate } from 'node:timers/promises';

import { listPages } from '../../src/core/pages/pageArrangement';
import { unlockDocument } from '../../src/use-cases/passwords/unlockDocument';
import { shareDocuments } from '../../src/use-cases/sharing/shareDocuments';
import { organizeTool } from '../../src/use-cases/tools/organizeTool';
import { describeStorage, listUnreferencedFiles } from './support/describeStorage';
import { interruptEachCall } from './support/interruptEachCall';
import { runAfterOperation } from './support/runAfterOperation';
import {
  createTestLibrary,
  deleteDocument,
  deleteFirstPage,
  DOCUMENT_ID,
  exportPages,
  protectDocument,
  readIndexedTexts,
  revertLastSave,
  runBackgroundOcr,
  runTool,
  splitIntoPages,
} from './support/testLibrary';

let initialDevice;

beforeAll(async () => {
  initialDevice = (await createTestLibrary()).device;
});

function launchApp() {
  return initialDevice.cloneStorage().launchApp();
}

function listPageCounts({ storage }) {
  return storage.documents.listDocuments().map(({ pageCount }) => pageCount);
}

describe.each([
  ['an edit', deleteFirstPage, [2]],
  ['a job with many outputs', splitIntoPages, [3, 1, 1, 1]],
  ['an export', exportPages, [3]],
])('at any stage of %s', (_jobName, runJob, newPageCounts) => {
  function cancelAtEachCall() {
    let controller;
    const runCancellableJob = (runtime) => {
      controller = new AbortController();
      return runJob(runtime, controller.signal);
    };
    return interruptEachCall(initialDevice, runCancellableJob, () => controller.abort());
  }

  it('Cancel either undoes the job or comes too late to affect it', async () => {
    for await (const { runtime, error } of cancelAtEachCall()) {
      expect([
        { code: 'cancelled', pageCounts: [3] },
        { code: undefined, pageCounts: newPageCounts },
      ]).toContainEqual({ code: error?.code, pageCounts: listPageCounts(runtime) });
    }
  });

  it('a cancelled job leaves no file', async () => {
    const leftoverUris = [];

    for await (const { runtime, error } of cancelAtEachCall()) {
      leftoverUris.push(...(error ? listUnreferencedFiles(runtime) : []));
    }

    expect(leftoverUris).toEqual([]);
  });

  it('a retry after the death of the WebView applies the job once', async () => {
    const endWebView = ({ runtime }) => runtime.engine.connection.disconnect();

    for await (const { runtime, error } of interruptEachCall(initialDevice, runJob, endWebView)) {
      if (error?.code === 'engineCrashed') {
        await runJob(runtime);
      }
      expect(listPageCounts(runtime)).toEqual(newPageCounts);
    }
  });

  it('deleting the input leaves neither its record nor a file of it', async () => {
    const runs = interruptEachCall(initialDevice, runJob, ({ runtime }) => deleteDocument(runtime));

    for await (const { runtime } of runs) {
      expect(runtime.storage.documents.findDocument(DOCUMENT_ID)).toBeUndefined();
      expect(listUnreferencedFiles(runtime)).toEqual([]);
    }
  });
});

it('keeps both a save and a rename at any stage of it', async () => {
  const renameDocument = ({ runtime }) =>
    runtime.storage.documents.updateDocument(DOCUMENT_ID, { title: 'Renamed' });

  const runs = interruptEachCall(initialDevice, deleteFirstPage, renameDocument);

  for await (const { device } of runs) {
    const { storage } = await device.launchApp();
    expect(storage.documents.listDocuments()).toMatchObject([{ title: 'Renamed', pageCount: 2 }]);
  }
});

it('keeps both the text of OCR and an edit that starts at any stage of it', async () => {
  const editDocument = ({ runtime }) => deleteFirstPage(runtime);

  const runs = interruptEachCall(initialDevice, runBackgroundOcr, editDocument);

  for await (const { runtime } of runs) {
    expect(await readIndexedTexts(runtime)).toEqual(['Invoice\n2', 'Invoice\n3']);
  }
});

it('keeps an edit when the recovery of a launch runs at any stage of it', async () => {
  const runRecovery = ({ runtime }) => runtime.storage.recovery.reconcileFiles('Recovered');

  for await (const { device } of interruptEachCall(initialDevice, deleteFirstPage, runRecovery)) {
    const { currentFiles } = await describeStorage(device, initialDevice);
    expect(currentFiles).toEqual(['new, pageCount 2']);
  }
});

it('shares a scan whose OCR finishes meanwhile', async () => {
  const runtime = await launchApp();
  runAfterOperation(runtime, 'flattenDocument', () => runBackgroundOcr(runtime));

  await shareDocuments(runtime, runtime.storage.documents.listDocuments());

  expect(runtime.services.fileSharer.sharedFiles).toMatchObject([{ name: 'Lease.pdf' }]);
});

it('queues OCR again when a scan is reverted to a revision from before OCR', async () => {
  const runtime = await launchApp();
  await runBackgroundOcr(runtime);

  expect(await revertLastSave(runtime)).toMatchObject({ ocrStatus: 'pending' });
});

it('cancels a queued job without waiting for the running one', async () => {
  const runtime = await launchApp();
  await runtime.jobQueue.acquire();
  const controller = new AbortController();
  const queuedJob = deleteFirstPage(runtime, controller.signal);

  controller.abort();

  await expect(queuedJob).rejects.toMatchObject({ code: 'cancelled' });
});

it('refuses to save over a revert that happened during the job', async () => {
  const runtime = await launchApp();
  runAfterOperation(runtime, 'organizePages', () => revertLastSave(runtime));

  await expect(deleteFirstPage(runtime)).rejects.toMatchObject({ code: 'revisionConflict' });
});

describe('the indexer', () => {
  it('ends on the current text after a revert at any stage', async () => {
    const runs = interruptEachCall(initialDevice, readIndexedTexts, ({ runtime }) =>
      revertLastSave(runtime),
    );

    for await (const { runtime } of runs) {
      expect(await readIndexedTexts(runtime)).toEqual(['The code is zqxjvkw.', '1', '2', '3']);
    }
  });

  it('misses no page when a save is reverted and reapplied between two batches', async () => {
    const runtime = await launchApp();
    const [page] = listPages({ id: DOCUMENT_ID, pageCount: 1 });
    await runTool(runtime, organizeTool, Array(101).fill(page));
    async function revertTwice() {
      await revertLastSave(runtime);
      void readIndexedTexts(runtime);
      await setImmediate();
      await revertLastSave(runtime);
    }
    runAfterOperation(runtime, 'extractText', async () =>
      runAfterOperation(runtime, 'extractText', revertTwice),
    );

    expect(await readIndexedTexts(runtime)).toHaveLength(101);
  });

  it('stores nothing after a deletion at any stage', async () => {
    const runs = interruptEachCall(initialDevice, readIndexedTexts, ({ runtime }) =>
      deleteDocument(runtime),
    );

    for await (const { device } of runs) {
      expect(device.database.prepare('SELECT * FROM documents').all()).toEqual([]);
      expect(device.services.fileStore.listUris()).toEqual([]);
    }
  });

  it('stores no text of a document that is protected meanwhile', async () => {
    const device = initialDevice.cloneStorage();
    const runtime = await device.launchApp();
    runAfterOperation(runtime, 'extractText', async () => {
      await protectDocument(runtime);
      await unlockDocument(runtime, DOCUMENT_ID, 'abcd');
    });

    await readIndexedTexts(runtime);

    expect(device.database.prepare('SELECT * FROM page_texts').all()).toEqual([]);
  });

  it('stores the text of a document that is decrypted meanwhile', async () => {
    const device = initialDevice.cloneStorage();
    const runtime = await device.launchApp();
    await protectDocument(runtime);
    await unlockDocument(runtime, DOCUMENT_ID, 'abcd');
    runAfterOperation(runtime, 'extractText', () => protectDocument(runtime, null));

    await readIndexedTexts(runtime);

    const storedTexts = device.database.prepare('SELECT text FROM page_texts').pluck().all();
    expect(storedTexts).toEqual(['1', '2', '3']);
  });
});
