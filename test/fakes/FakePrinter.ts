import type { HtmlPrintJob, Printer } from '../../src/core/ports/Printer';
import { createTextPdf } from '../fixtures/createTextPdf';
import type { MemoryFileStore } from './MemoryFileStore';

export class FakePrinter implements Printer {
  readonly printedPdfs: Uint8Array[] = [];
  readonly htmlJobs: HtmlPrintJob[] = [];
  private readonly fileStore: MemoryFileStore;

  constructor(fileStore: MemoryFileStore) {
    this.fileStore = fileStore;
  }

  async printPdf(uri: string): Promise<void> {
    this.printedPdfs.push(this.fileStore.readBytes(uri));
  }

  /** Writes one page that reads "Job 1", "Job 2" and so on. */
  async printHtmlToPdf(job: HtmlPrintJob): Promise<string> {
    const jobNumber = this.htmlJobs.push(job);
    const uri = `${this.fileStore.cacheDirectoryUri}Print/${jobNumber}.pdf`;
    const { bytes } = await createTextPdf([`Job ${jobNumber}`]);
    this.fileStore.writeBytes(uri, bytes);
    return uri;
  }
}
