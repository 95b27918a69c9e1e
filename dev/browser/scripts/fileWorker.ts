import { expose } from 'comlink';

import type { FileWorkerApi } from '../stand-ins/createBrowserFileStore';
import { ignoreMissingEntry, openDirectory, openFileHandle, openParent, readFile } from './opfs';

declare global {
  // Worker-only and Chromium-only parts of the API, which the DOM types omit.
  interface FileSystemFileHandle {
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
    createSyncAccessHandle(): Promise<{
      getSize(): number;
      write(bytes: Uint8Array, options: { at: number }): number;
      close(): void;
    }>;
  }
}

// In Chromium, `createSyncAccessHandle` never settles if its file handle is garbage collected.
const openingHandles = new Set<FileSystemFileHandle>();

const api: FileWorkerApi = {
  async getFileSize(uri) {
    return (await ignoreMissingEntry(readFile(uri)))?.size ?? null;
  },

  async listDirectory(uri) {
    const directory = await ignoreMissingEntry(openDirectory(uri));
    return directory ? Array.fromAsync(directory.keys()) : [];
  },

  async readBase64(uri, position, length) {
    const file = await readFile(uri);
    return new Uint8Array(await file.slice(position, position + length).arrayBuffer()).toBase64();
  },

  async appendBase64(uri, data) {
    const fileHandle = await openFileHandle(uri, true);
    openingHandles.add(fileHandle);
    const accessHandle = await fileHandle
      .createSyncAccessHandle()
      .finally(() => openingHandles.delete(fileHandle));
    try {
      accessHandle.write(Uint8Array.fromBase64(data), { at: accessHandle.getSize() });
    } finally {
      accessHandle.close();
    }
  },

  readText: async (uri) => (await readFile(uri)).text(),

  writeText: (uri, text) => api.writeBlob(uri, new Blob([text])),

  async writeBlob(uri, blob) {
    const writable = await (await openFileHandle(uri, true)).createWritable();
    await blob.stream().pipeTo(writable);
  },

  copyFile: async (sourceUri, destinationUri) =>
    api.writeBlob(destinationUri, await readFile(sourceUri)),

  async moveFile(sourceUri, destinationUri) {
    const { parent, name } = await openParent(destinationUri, true);
    await (await openFileHandle(sourceUri)).move(parent, name);
  },

  async deleteEntry(uri) {
    await ignoreMissingEntry(
      openParent(uri).then(({ parent, name }) => parent.removeEntry(name, { recursive: true })),
    );
  },
};

expose(api);
