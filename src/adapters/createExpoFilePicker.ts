import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '../core/ports/FilePicker';
import type { FileStore } from '../core/ports/FileStore';
import { createPickerLauncher } from './createPickerLauncher';

export function createExpoFilePicker(fileStore: FileStore): FilePicker {
  const launchPicker = createPickerLauncher('filesDenied');
  return {
    async pickFiles({ mimeTypes, allowsMultiple }) {
      const assets = await launchPicker(() =>
        getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple, copyToCacheDirectory: true }),
      );
      // The size that a provider reports can be missing or outdated, so the copy is measured.
      return Promise.all(
        assets.map(async ({ uri, name }) => ({
          uri,
          name,
          sizeBytes: (await fileStore.getFileSize(uri)) ?? 0,
        })),
      );
    },
  };
}
