import { wrap } from 'comlink';

import type { FileStore } from '../../../src/core/ports/FileStore';
import { FILE_URI_PREFIX } from '../scripts/opfs';

export interface BrowserFileStore extends FileStore {
  /** For other stand-ins, which receive their files from the browser. */
  writeBlob(uri: string, blob: Blob): Promise<void>;
}

export type FileWorkerApi = Omit<BrowserFileStore, 'documentDirectoryUri' | 'cacheDirectoryUri'>;

/**
 * Keeps files in the origin-private file system. A service worker serves them at their URIs, so
 * that images and viewers load them as they load `file://` URIs on a phone.
 */
export async function createBrowserFileStore(): Promise<BrowserFileStore> {
  const worker = wrap<FileWorkerApi>(new Worker('/fileWorker.js', { type: 'module' }));
  await startServiceWorker();
  return {
    documentDirectoryUri: `${location.origin}${FILE_URI_PREFIX}data/`,
    cacheDirectoryUri: `${location.origin}${FILE_URI_PREFIX}cache/`,
    getFileSize: (uri) => worker.getFileSize(uri),
    listDirectory: (uri) => worker.listDirectory(uri),
    readBase64: (uri, position, length) => worker.readBase64(uri, position, length),
    appendBase64: (uri, data) => worker.appendBase64(uri, data),
    readText: (uri) => worker.readText(uri),
    writeText: (uri, text) => worker.writeText(uri, text),
    writeBlob: (uri, blob) => worker.writeBlob(uri, blob),
    copyFile: (sourceUri, destinationUri) => worker.copyFile(sourceUri, destinationUri),
    moveFile: (sourceUri, destinationUri) => worker.moveFile(sourceUri, destinationUri),
    deleteEntry: (uri) => worker.deleteEntry(uri),
  };
}

async function startServiceWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileServiceWorker.js', { type: 'module' });
  const { active } = await serviceWorker.ready;
  // The first load and a hard reload both start without a controller.
  if (!serviceWorker.controller) {
    await new Promise((resolve) => {
      serviceWorker.addEventListener('controllerchange', resolve, { once: true });
      active?.postMessage('claim');
    });
  }
}
