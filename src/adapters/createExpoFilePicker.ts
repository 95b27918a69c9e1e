import { noop } from 'es-toolkit';
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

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
      if (Platform.OS === 'ios' && assets.length > 0) {
        // The next pick repeats a failed clean-up.
        await deleteSystemCopies(fileStore).catch(noop);
      }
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

/** iOS delivers a picked file in `tmp/<bundleId>-Inbox`, where the library copies and leaves it. */
async function deleteSystemCopies(fileStore: FileStore): Promise<void> {
  const tempDirectoryUri = fileStore.documentDirectoryUri.replace(/[^/]+\/$/, 'tmp/');
  for (const name of await fileStore.listDirectory(tempDirectoryUri)) {
    if (name.endsWith('-Inbox')) {
      await fileStore.deleteEntry(tempDirectoryUri + name);
    }
  }
}
