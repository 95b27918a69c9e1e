import type { LocalFile } from './FileStore';

export interface FilePicker {
  /**
   * Returns copies in the cache directory, which the caller moves or deletes, or an empty array
   * when the user cancels.
   */
  pickFiles(options: { mimeTypes: string[]; allowsMultiple: boolean }): Promise<LocalFile[]>;
}
