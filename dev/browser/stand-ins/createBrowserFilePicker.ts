import type { FilePicker } from '../../../src/core/ports/FilePicker';
import type { LocalFile } from '../../../src/core/ports/FileStore';
import type { BrowserFileStore } from './createBrowserFileStore';

export function createBrowserFilePicker(fileStore: BrowserFileStore): FilePicker {
  async function copyToCache(file: File): Promise<LocalFile> {
    const uri = `${fileStore.cacheDirectoryUri}DocumentPicker/${crypto.randomUUID()}`;
    await fileStore.writeBlob(uri, file);
    return { uri, name: file.name, sizeBytes: file.size };
  }

  return {
    async pickFiles({ mimeTypes, allowsMultiple }) {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = mimeTypes.join(',');
      input.multiple = allowsMultiple;
      input.hidden = true;
      document.body.append(input);
      await new Promise((resolve) => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      input.remove();
      return Promise.all(Array.from(input.files ?? [], copyToCache));
    },
  };
}
