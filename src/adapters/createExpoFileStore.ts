import { Paths } from 'expo-file-system';
// Only the legacy API reads a range as base64 and appends without blocking the JS thread.
import * as FileSystem from 'expo-file-system/legacy';

import { AppError } from '../core/AppError';
import type { FileStore } from '../core/ports/FileStore';

const MIN_FREE_BYTES = 5_000_000;

export function createExpoFileStore(): FileStore {
  const { documentDirectory, cacheDirectory } = FileSystem;
  if (!documentDirectory || !cacheDirectory) {
    throw new Error('expo-file-system has no documentDirectory or cacheDirectory');
  }
  return {
    documentDirectoryUri: documentDirectory,
    cacheDirectoryUri: cacheDirectory,

    async getFileSize(uri) {
      const info = await FileSystem.getInfoAsync(uri);
      return info.exists && !info.isDirectory ? info.size : null;
    },

    async listDirectory(uri) {
      try {
        return await FileSystem.readDirectoryAsync(uri);
      } catch (error) {
        // Checked afterwards, because `getInfoAsync` adds up the size of a whole directory.
        if ((await FileSystem.getInfoAsync(uri)).exists) {
          throw error;
        }
        return [];
      }
    },

    readBase64: (uri, position, length) =>
      FileSystem.readAsStringAsync(uri, { encoding: 'base64', position, length }),

    async appendBase64(uri, data) {
      // iOS appends with `FileHandle.write`, which ends the process when the disk is full.
      if (Paths.availableDiskSpace < MIN_FREE_BYTES) {
        throw new AppError('diskFull', `availableDiskSpace is below ${MIN_FREE_BYTES}`);
      }
      await createParentDirectory(uri);
      await FileSystem.writeAsStringAsync(uri, data, { encoding: 'base64', append: true });
    },

    readText: (uri) => FileSystem.readAsStringAsync(uri),

    async writeText(uri, text) {
      await createParentDirectory(uri);
      await FileSystem.writeAsStringAsync(uri, text);
    },

    async copyFile(sourceUri, destinationUri) {
      await createParentDirectory(destinationUri);
      await FileSystem.copyAsync({ from: sourceUri, to: destinationUri });
    },

    async moveFile(sourceUri, destinationUri) {
      await createParentDirectory(destinationUri);
      await FileSystem.moveAsync({ from: sourceUri, to: destinationUri });
    },

    deleteEntry: (uri) => FileSystem.deleteAsync(uri, { idempotent: true }),
  };
}

function createParentDirectory(uri: string): Promise<void> {
  return FileSystem.makeDirectoryAsync(uri.slice(0, uri.lastIndexOf('/')), { intermediates: true });
}
