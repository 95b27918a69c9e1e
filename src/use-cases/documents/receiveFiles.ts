import { toAppError, toFileError } from '../../core/AppError';
import type { Document } from '../../core/entities/Document';
import { classifyIncomingFile } from '../../core/files/classifyIncomingFile';
import type { LocalFile } from '../../core/ports/FileStore';
import type { IncomingFile } from '../../core/ports/IncomingFileSource';
import type { DocumentRuntime } from '../Runtime';
import { findIdenticalDocument } from './findIdenticalDocument';
import { importDocuments, type ImportFailure } from './importDocuments';

export interface ReceivedFiles {
  documents: Document[];
  /** Copies that wait for their conversion. */
  images: LocalFile[];
  officeFiles: LocalFile[];
  failures: ImportFailure[];
}

/** Imports another app's PDFs and copies its images and Office files. A failure stops no other. */
export function receiveFiles(
  runtime: DocumentRuntime,
  incomingFiles: IncomingFile[],
): Promise<ReceivedFiles> {
  const { files } = runtime.storage;
  return files.withTempDirectory(async (tempDirectoryUri) => {
    const received: ReceivedFiles = { documents: [], images: [], officeFiles: [], failures: [] };
    const newPdfs: LocalFile[] = [];
    for (const file of incomingFiles.map(classifyIncomingFile)) {
      try {
        // Unlike the temp directory, that of exports is also cleared when a document is deleted.
        if (file.kind === 'image') {
          received.images.push(await copyFile(runtime, file, files.exportsDirectoryUri));
        } else if (file.kind === 'office') {
          received.officeFiles.push(await copyFile(runtime, file, files.exportsDirectoryUri));
        } else {
          const copy = await copyFile(runtime, file, tempDirectoryUri);
          // Opening the same attachment again leads to the document that the Library has already.
          const document = await findIdenticalDocument(runtime, copy);
          if (document) {
            received.documents.push(document);
          } else {
            newPdfs.push(copy);
          }
        }
      } catch (error) {
        received.failures.push({ fileName: file.name, error: toAppError(error) });
      }
    }
    const { documents, failures } = await importDocuments(runtime, newPdfs);
    received.documents.push(...documents);
    received.failures.push(...failures);
    return received;
  });
}

async function copyFile(
  { services: { createId, fileStore } }: DocumentRuntime,
  { uri: sourceUri, name }: IncomingFile,
  directoryUri: string,
): Promise<LocalFile> {
  const uri = directoryUri + createId();
  try {
    await fileStore.copyFile(sourceUri, uri);
  } catch (error) {
    throw toFileError(error, name, 'fileUnreadable');
  }
  return { uri, name, sizeBytes: (await fileStore.getFileSize(uri)) ?? 0 };
}
