import { randomUUID } from 'node:crypto';

import type { FilePicker } from '../../src/core/ports/FilePicker';
import type { LocalFile } from '../../src/core/ports/FileStore';
import type { TestFile } from '../engine/EngineHarness';
import type { MemoryFileStore } from './MemoryFileStore';

export class FakeFilePicker implements FilePicker {
  /** What the user picks next. While it is empty, they cancel. */
  nextFiles: TestFile[] = [];
  private readonly fileStore: MemoryFileStore;

  constructor(fileStore: MemoryFileStore) {
    this.fileStore = fileStore;
  }

  async pickFiles(): Promise<LocalFile[]> {
    return this.nextFiles.splice(0).map((file) => this.copyToCache(file));
  }

  copyToCache({ name, bytes }: TestFile): LocalFile {
    const uri = `${this.fileStore.cacheDirectoryUri}DocumentPicker/${randomUUID()}`;
    this.fileStore.writeBytes(uri, bytes);
    return { uri, name, sizeBytes: bytes.length };
  }
}
