import type { Document } from '../../core/entities/Document';
import { createPrintCopy } from '../../core/operations/createPrintCopy';
import { inspectDocument } from '../../core/operations/inspectDocument';
import { runOnDocuments } from '../documents/runOnDocuments';
import type { DocumentRuntime } from '../Runtime';

/** Print services cannot open an encrypted file, so they get a copy that lasts for the dialog. */
export async function printDocument(runtime: DocumentRuntime, document: Document): Promise<void> {
  const { fileStore, printer } = runtime.services;
  const { files } = runtime.storage;
  const request = { documents: [document], options: {} };
  const { result } = await runOnDocuments(runtime, inspectDocument, request);
  // The print job is named after the file.
  const printUri = files.createExportUri(`${document.title}.pdf`);
  try {
    if (result.hasEncryption) {
      await files.withTempDirectory(async (outputDirectoryUri) => {
        const { outputFiles } = await runOnDocuments(runtime, createPrintCopy, {
          ...request,
          outputDirectoryUri,
        });
        await fileStore.moveFile(outputFiles[0].uri, printUri);
      });
    } else {
      await fileStore.copyFile(files.getRevisionUri(document), printUri);
    }
    await printer.printPdf(printUri);
  } finally {
    await fileStore.deleteEntry(printUri);
  }
}
