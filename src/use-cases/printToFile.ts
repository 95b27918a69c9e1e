import type { LocalFile } from '../core/ports/FileStore';
import type { HtmlPrintJob } from '../core/ports/Printer';
import type { Services } from '../core/ports/Services';

/** Prints HTML to a PDF at `uri`. */
export async function printToFile(
  { printer, fileStore }: Services,
  printJob: HtmlPrintJob,
  uri: string,
): Promise<Omit<LocalFile, 'name'>> {
  await fileStore.moveFile(await printer.printHtmlToPdf(printJob), uri);
  return { uri, sizeBytes: (await fileStore.getFileSize(uri)) ?? 0 };
}
