import type { Printer } from '../../src/core/ports/Printer';
import type { MemoryFileStore } from './MemoryFileStore';

export class FakePrinter implements Printer {
  readonly printedPdfs: Uint8Array[] = [];
  private readonly fileStore: MemoryFileStore;

  constructor(fileStore: MemoryFileStore) {
    this.fileStore = fileStore;
  }

  async printPdf(uri: string): Promise<void> {
    this.printedPdfs.push(this.fileStore.readBytes(uri));
  }
}
