import { difference } from 'es-toolkit';

import type { TestRuntime } from '../../testRuntime';
import { findInStorage } from './findInStorage';
import type { TestDevice } from './TestDevice';
import { UNIQUE_WORD } from './testLibrary';

/**
 * Relaunches the app on a clone of `device` and describes what it holds, without random ids. A PDF
 * is "old" when it has the bytes that it had on `initialDevice`.
 */
export async function describeStorage(device: TestDevice, initialDevice: TestDevice) {
  const clone = device.cloneStorage();
  const runtime = await clone.launchApp();
  const { services, storage } = runtime;
  // The indexer counts the pages of a recovered document.
  for (const { id } of storage.documents.listDocuments().filter(({ pageCount }) => !pageCount)) {
    await runtime.indexer.waitUntilIndexed(id);
  }
  const countRows = (table) => clone.database.prepare(`SELECT * FROM ${table}`).all().length;

  function describeRevision(revision) {
    const uri = storage.files.getRevisionUri(revision);
    const bytes = readFileOrEmpty(clone, uri);
    if (bytes.length !== revision.sizeBytes || !bytes.subarray(-10).includes('%%EOF')) {
      return 'damaged';
    }
    const age = bytes.equals(readFileOrEmpty(initialDevice, uri)) ? 'old' : 'new';
    return `${age}, pageCount ${revision.pageCount}${revision.encrypted ? ', encrypted' : ''}`;
  }

  const documents = storage.documents.listDocuments();
  return {
    currentFiles: documents.map(describeRevision),
    earlierFiles: documents.map((document) => listEarlierRevisions(document).map(describeRevision)),
    folders: storage.folders.listRecords().map(({ id, name }) => ({
      name,
      documentCount: documents.filter(({ folderId }) => folderId === id).length,
    })),
    fontCount: storage.fonts.listRecords().length,
    aiRowCounts: ['chat_messages', 'summaries', 'page_translations'].map(countRows),
    hasUniqueWord: findInStorage(clone, new RegExp(UNIQUE_WORD)).length > 0,
    leftovers: [
      ...listUnreferencedFiles(runtime),
      ...(await services.keyValueStore.listKeys()).filter((key) => key.startsWith('deletion:')),
      ...(await storage.toolJobs.listJobs()).map(({ tool }) => `unfinished job ${tool}`),
    ],
  };
}

/** Returns the files that are neither a bundled asset nor part of a record. */
export function listUnreferencedFiles({ services: { fileStore }, storage }: TestRuntime): string[] {
  const { files, scanDraft } = storage;
  const documents = storage.documents.listDocuments();
  const records = [
    ...documents,
    ...documents.flatMap(listEarlierRevisions),
    ...storage.fonts.listRecords(),
  ];
  const referencedUris = [
    ...records.map(({ filePath }) => fileStore.documentDirectoryUri + filePath),
    ...documents.map((document) => files.getCoverUri(document)),
    ...scanDraft.draft.getValue().pages.map((page) => scanDraft.getPhoto(page).uri),
  ];
  const referencedDirectoryUris = [
    'file:///bundle/',
    ...documents.map(({ id }) => `${files.draftsDirectoryUri}${id}/`),
  ];
  return difference(fileStore.listUris(), referencedUris).filter(
    (uri) => !referencedDirectoryUris.some((directoryUri) => uri.startsWith(directoryUri)),
  );
}

function listEarlierRevisions({ originalRevision, previousRevision }) {
  return [originalRevision, previousRevision].filter((revision) => revision !== null);
}

function readFileOrEmpty({ services: { fileStore } }: TestDevice, uri: string): Buffer {
  return fileStore.listUris().includes(uri) ? fileStore.readBytes(uri) : Buffer.alloc(0);
}
