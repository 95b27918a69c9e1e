import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
// Only the legacy API reads a range as base64 and appends without blocking the JS thread.
import * as FileSystem from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { AppError } from '../core/AppError';
import type { FileStore } from '../core/ports/FileStore';

const MIN_FREE_BYTES = 5_000_000;
/** expo-file-system declares `position` as a Kotlin `Int`. */
const MAX_ANDROID_READ_POSITION = 2 ** 31 - 1;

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
      Platform.OS === 'android' && position > MAX_ANDROID_READ_POSITION
        ? readThroughSlice(uri, position, length, `${cacheDirectory}temp/${randomUUID()}`)
        : FileSystem.readAsStringAsync(uri, { encoding: 'base64', position, length }),

    async appendBase64(uri, data) {
      // iOS appends with `FileHandle.write`, which ends the process when the disk is full.
      assertFreeSpace();
      await createParentDirectory(uri);
      await FileSystem.writeAsStringAsync(uri, data, { encoding: 'base64', append: true });
    },

    readText: (uri) => FileSystem.readAsStringAsync(uri),

    writeText: (uri, text) => createFile(uri, () => FileSystem.writeAsStringAsync(uri, text)),

    copyFile: (from, to) => createFile(to, () => FileSystem.copyAsync({ from, to })),

    moveFile: (from, to) => createFile(to, () => FileSystem.moveAsync({ from, to })),

    deleteEntry: (uri) => FileSystem.deleteAsync(uri, { idempotent: true }),
  };
}

async function createFile(uri: string, writeFile: () => Promise<void>): Promise<void> {
  try {
    await createParentDirectory(uri);
    await writeFile();
  } catch (error) {
    // Android gives no cause when it cannot create a directory or rename a file.
    assertFreeSpace();
    throw error;
  }
}

function assertFreeSpace(): void {
  if (Paths.availableDiskSpace < MIN_FREE_BYTES) {
    throw new AppError('diskFull', `availableDiskSpace is below ${MIN_FREE_BYTES}`);
  }
}

/** Copies the range to `sliceUri` with react-native-blob-util, which takes 64-bit positions. */
async function readThroughSlice(
  uri: string,
  position: number,
  length: number,
  sliceUri: string,
): Promise<string> {
  await createParentDirectory(sliceUri);
  try {
    await BlobUtil.fs.slice(uri, sliceUri, position, position + length);
    return await FileSystem.readAsStringAsync(sliceUri, { encoding: 'base64' });
  } finally {
    await FileSystem.deleteAsync(sliceUri, { idempotent: true });
  }
}

function createParentDirectory(uri: string): Promise<void> {
  return FileSystem.makeDirectoryAsync(uri.slice(0, uri.lastIndexOf('/')), { intermediates: true });
}
