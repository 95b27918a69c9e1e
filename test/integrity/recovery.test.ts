import { noop } from 'es-toolkit';

import { unlockDocument } from '../../src/use-cases/passwords/unlockDocument';
import { describeStorage } from './support/describeStorage';
import { fillDisk } from './support/faults';
import { findInStorage } from './support/findInStorage';
import {
  createTestLibrary,
  deleteDocument,
  DOCUMENT_ID,
  protectDocument,
  readIndexedTexts,
  sanitizeDocument,
  splitIntoPages,
} from './support/testLibrary';

let device;
let runtime;

beforeEach(async () => {
  ({ device, runtime } = await createTestLibrary());
});

function failCalls(descriptionPattern) {
  device.onStorageCall = ({ description }) => {
    if (descriptionPattern.test(description)) {
      throw new Error('EIO: input/output error');
    }
  };
}

describe('on a full disk', () => {
  it('a document can be deleted', async () => {
    fillDisk(device);

    await deleteDocument(runtime);

    expect(await describeStorage(device, device)).toMatchObject({
      currentFiles: [],
      hasUniqueWord: false,
    });
  });

  it('a deletion that ends in process death leaves no entry without its file', async () => {
    const { fileStore } = device.services;
    const deleteEntry = fileStore.deleteEntry.bind(fileStore);
    fillDisk(device);
    fileStore.deleteEntry = (uri) => deleteEntry(uri).then(() => failCalls(/./));

    await deleteDocument(runtime).catch(noop);

    expect(await describeStorage(device, device)).toMatchObject({
      currentFiles: [],
      hasUniqueWord: false,
    });
  });

  it('the app launches and unlocks a protected document', async () => {
    await protectDocument(runtime);
    fillDisk(device);
    const relaunchedRuntime = await device.launchApp();

    await unlockDocument(relaunchedRuntime, DOCUMENT_ID, 'abcd');

    expect(await readIndexedTexts(relaunchedRuntime)).toEqual(['1', '2', '3']);
  });
});

it('does not list a document that the next launch will delete', async () => {
  failCalls(/^deleteValue/);

  await deleteDocument(runtime).catch(noop);

  expect(runtime.storage.documents.listDocuments()).toEqual([]);
});

it('finishes a purge although the deletion of another document keeps failing', async () => {
  const [part] = (await splitIntoPages(runtime)).documents;
  failCalls(/^deleteEntry/);
  await runtime.storage.documents.deleteDocuments([part.id]).catch(noop);
  await sanitizeDocument(runtime);

  failCalls(new RegExp(`^deleteEntry .*${part.id}`));
  await device.launchApp();

  expect(findInStorage(device, /zqxjvkw/)).toEqual([]);
});

it('keeps an output of a failed job that the user edited before its rollback', async () => {
  const { documents, toolJobs } = runtime.storage;
  const [part] = (await splitIntoPages(runtime)).documents;
  const splitJob = (await toolJobs.listJobs(['done'])).find(({ tool }) => tool === 'split');
  await toolJobs.updateJob(splitJob.id, { status: 'running' });
  const file = runtime.services.filePicker.copyToCache({ name: '', bytes: Buffer.from('edited') });
  const conditions = { expectedRevisionId: part.revisionId, historyMode: 'save' };
  await documents.commitRevision(part.id, { ...file, pdfSummary: part }, conditions);

  const { storage } = await device.launchApp();

  expect(storage.documents.listDocuments()).toMatchObject([{ id: DOCUMENT_ID }, { id: part.id }]);
});

// A power cut can persist a record and lose the unflushed data of the file that it names.
it('returns to the previous revision when the current file has lost its data', async () => {
  const { documents, files } = runtime.storage;
  const uri = files.getRevisionUri(documents.getDocument(DOCUMENT_ID));
  device.services.fileStore.writeBytes(uri, new Uint8Array());

  const relaunchedRuntime = await device.launchApp();

  expect(await readIndexedTexts(relaunchedRuntime)).toHaveLength(4);
});
