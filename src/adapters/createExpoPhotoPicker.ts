import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FileStore } from '../core/ports/FileStore';
import type { PhotoPicker } from '../core/ports/PhotoPicker';
import { createPickerLauncher } from './createPickerLauncher';

/** Uses the system's picker, which shares only the chosen photos and needs no permission. */
export function createExpoPhotoPicker(fileStore: FileStore): PhotoPicker {
  const launchPicker = createPickerLauncher('photosDenied');
  return {
    async pickPhotos({ allowsMultiple }) {
      const assets = await launchPicker(() =>
        launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: allowsMultiple,
          orderedSelection: allowsMultiple,
        }),
      );
      return Promise.all(
        assets.map(async ({ uri, fileName }) => ({
          uri,
          name: fileName ?? uri.slice(uri.lastIndexOf('/') + 1),
          sizeBytes: (await fileStore.getFileSize(uri)) ?? 0,
        })),
      );
    },
  };
}
