import type { IncomingFile, IncomingFileSource } from '../../../src/core/ports/IncomingFileSource';
import type { BrowserFileStore } from './createBrowserFileStore';

type Listener = Parameters<IncomingFileSource['subscribe']>[0];

/** Files that are dropped on the page stand in for those that another app shares. */
export function createDroppedFileSource(fileStore: BrowserFileStore): IncomingFileSource {
  async function deliverFiles(droppedFiles: File[], listener: Listener): Promise<void> {
    const directoryUri = `${fileStore.cacheDirectoryUri}dropped/${crypto.randomUUID()}/`;
    const files: IncomingFile[] = [];
    for (const [index, file] of droppedFiles.entries()) {
      const uri = `${directoryUri}${index}`;
      await fileStore.writeBlob(uri, file);
      files.push({ uri, name: file.name, mimeType: file.type });
    }
    await listener(files).finally(() => fileStore.deleteEntry(directoryUri));
  }

  return {
    subscribe(listener) {
      const controller = new AbortController();
      const options = { signal: controller.signal };
      const receiveDrop = (event: DragEvent): void => {
        event.preventDefault();
        void deliverFiles(Array.from(event.dataTransfer?.files ?? []), listener);
      };
      window.addEventListener('dragover', (event) => event.preventDefault(), options);
      window.addEventListener('drop', receiveDrop, options);
      return () => controller.abort();
    },
  };
}
