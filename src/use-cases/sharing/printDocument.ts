import type { Document } from '../../core/entities/Document';
import type { DocumentRuntime } from '../Runtime';

export async function printDocument(
  { services, storage }: DocumentRuntime,
  document: Document,
): Promise<void> {
  // Android reads the file after the dialog has opened, when a save may have replaced the revision.
  const exportUri = storage.files.createExportUri(`${document.title}.pdf`);
  await services.fileStore.copyFile(storage.files.getRevisionUri(document), exportUri);
  await services.printer.printPdf(exportUri);
}
