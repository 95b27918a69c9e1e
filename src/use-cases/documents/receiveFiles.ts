import mime from 'mime';

import { AppError, toAppError } from '../../core/AppError';
import type { Document } from '../../core/entities/Document';
import { getMimeType } from '../../core/files/getMimeType';
import { OFFICE_MIME_TYPES } from '../../core/files/officeMimeTypes';
import type { LocalFile } from '../../core/ports/FileStore';
import type { IncomingFile } from '../../core/ports/IncomingFileSource';
import type { DocumentRuntime } from '../Runtime';
import { findIdenticalDocument } from './findIdenticalDocument';
import { importDocuments, type ImportFailure, type ImportResult } from './importDocuments';

export interface ReceivedFiles {
  documents: Document[];
  /** Copies that wait for their conversion. */
  images: LocalFile[];
  officeFiles: LocalFile[];
  failures: ImportFailure[];
}

/** Imports another app's PDFs and copies its images and Office files. A failure stops no other. */
export async function receiveFiles(
  runtime: DocumentRuntime,
  incomingFiles: IncomingFile[],
): Promise<ReceivedFiles> {
  const { exportsDirectoryUri } = runtime.storage.files;
  const received: ReceivedFiles = { documents: [], images: [], officeFiles: [], failures: [] };
  for (const file of incomingFiles.map(addMissingExtension)) {
    const mimeType = getMimeType(file.name);
    try {
      // Unlike the temp directory, this one is also cleared when a document is deleted.
      if (mimeType.startsWith('image/')) {
        received.images.push(await copyFile(runtime, file, exportsDirectoryUri));
      } else if (OFFICE_MIME_TYPES.includes(mimeType)) {
        received.officeFiles.push(await copyFile(runtime, file, exportsDirectoryUri));
      } else {
        const { documents, failures } = await importUnlessPresent(runtime, file);
        received.documents.push(...documents);
        received.failures.push(...failures);
      }
    } catch (error) {
      received.failures.push({ fileName: file.name, error: toAppError(error) });
    }
  }
  return received;
}

/** An Android provider can name a file "IMG 12" and give its type separately. */
function addMissingExtension(file: IncomingFile): IncomingFile {
  const isTypeKnown = file.mimeType !== 'application/octet-stream';
  const extension = isTypeKnown && mime.getExtension(file.mimeType ?? '');
  return extension && !mime.getType(file.name)
    ? { ...file, name: `${file.name}.${extension}` }
    : file;
}

/** Opening the same attachment again leads to the document that the Library has already. */
function importUnlessPresent(runtime: DocumentRuntime, file: IncomingFile): Promise<ImportResult> {
  return runtime.storage.files.withTempDirectory(async (directoryUri) => {
    const copy = await copyFile(runtime, file, directoryUri);
    const document = await findIdenticalDocument(runtime, copy);
    return document ? { documents: [document], failures: [] } : importDocuments(runtime, [copy]);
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
    const { code, message } = toAppError(error);
    throw new AppError(code === 'unexpected' ? 'fileUnreadable' : code, message, {
      fileName: name,
    });
  }
  return { uri, name, sizeBytes: (await fileStore.getFileSize(uri)) ?? 0 };
}
