import { Mutex } from 'async-mutex';
import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../core/ports/FilePicker';
import type { FileStore } from '../core/ports/FileStore';

export function createExpoFilePicker(fileStore: FileStore): FilePicker {
  const pickerMutex = new Mutex();
  return {
    async pickFiles({ mimeTypes, allowsMultiple }) {
      // A double tap would open a second picker, which the library rejects.
      if (pickerMutex.isLocked()) {
        return [];
      }
      const { assets } = await pickerMutex.runExclusive(() =>
        getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple, copyToCacheDirectory: true }),
      );
      // The size that a provider reports can be missing or outdated, so the copy is measured.
      return Promise.all(
        (assets ?? []).map(async ({ uri, name }) => ({
          uri,
          name,
          sizeBytes: (await fileStore.getFileSize(uri)) ?? 0,
        })),
      );
    },
  };
}
