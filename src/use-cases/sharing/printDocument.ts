import { isEngineUnavailable } from '../../core/engine/isEngineUnavailable';
import type { Document } from '../../core/entities/Document';
import { createPrintCopy } from '../../core/operations/createPrintCopy';
import { inspectDocument } from '../../core/operations/inspectDocument';
import { runOnDocuments } from '../documents/runOnDocuments';
import type { DocumentRuntime } from '../Runtime';

/** Print services cannot open an encrypted file, so they get a copy that lasts for the dialog. */
export async function printDocument(runtime: DocumentRuntime, document: Document): Promise<void> {
  const { fileStore, printer } = runtime.services;
  const { files } = runtime.storage;
  const isEncrypted = await hasEncryption(runtime, document);
  // The print job is named after the file.
  const printUri = files.createExportUri(`${document.title}.pdf`);
  try {
    if (isEncrypted) {
      await files.withTempDirectory(async (outputDirectoryUri) => {
        const { outputFiles } = await runOnDocuments(runtime, createPrintCopy, {
          documents: [document],
          options: {},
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

async function hasEncryption(runtime: DocumentRuntime, document: Document): Promise<boolean> {
  try {
    const request = { documents: [document], options: {} };
    return (await runOnDocuments(runtime, inspectDocument, request)).result.hasEncryption;
  } catch (error) {
    // Without the engine, the print service gets the stored file and applies its permissions.
    if (isEngineUnavailable(error) && !document.encrypted) {
      return false;
    }
    throw error;
  }
}
