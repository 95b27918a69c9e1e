import type { PhotoPicker } from '../../../src/core/ports/PhotoPicker';
import { createBrowserFilePicker } from './createBrowserFilePicker';
import type { BrowserFileStore } from './createBrowserFileStore';

export function createBrowserPhotoPicker(fileStore: BrowserFileStore): PhotoPicker {
  const filePicker = createBrowserFilePicker(fileStore);
  return { pickPhotos: (options) => filePicker.pickFiles({ ...options, mimeTypes: ['image/*'] }) };
}
