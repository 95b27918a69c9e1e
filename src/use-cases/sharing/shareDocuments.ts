import type { Document } from '../../core/entities/Document';
import { MAX_JOB_INPUT_BYTES } from '../../core/limits';
import { flattenDocument, type FlattenScope } from '../../core/operations/flattenDocument';
import type { LocalFile } from '../../core/ports/FileStore';
import { runOnDocuments, toEngineInput } from '../documents/runOnDocuments';
import type { DocumentRuntime } from '../Runtime';
import { shareFiles } from './shareFiles';

/** Shares copies of documents under their titles, with `scope` flattened into their pages. */
export function shareDocuments(
  runtime: DocumentRuntime,
  documents: Document[],
  scope: FlattenScope = 'signatures',
): Promise<void> {
  const createCopy = scope === 'all' ? flattenEverything : flattenSignatures;
  return runtime.storage.files.withTempDirectory(async (directoryUri) => {
    const files: LocalFile[] = [];
    for (const { id } of documents) {
      files.push(
        await createCopy(runtime, runtime.storage.documents.getDocument(id), directoryUri),
      );
    }
    await shareFiles(runtime, files, documents[0].title);
  });
}

async function flattenEverything(
  runtime: DocumentRuntime,
  document: Document,
  outputDirectoryUri: string,
): Promise<LocalFile> {
  const { outputFiles } = await runOnDocuments(runtime, flattenDocument, {
    documents: [document],
    options: { scope: 'all' },
    outputDirectoryUri,
  });
  return outputFiles[0];
}

/**
 * Returns the stored file where it has no signature or the engine cannot change it, because a
 * document must always be able to leave the app. Its signatures are then standard annotations.
 */
async function flattenSignatures(
  runtime: DocumentRuntime,
  document: Document,
  outputDirectoryUri: string,
): Promise<LocalFile> {
  const storedFile = toEngineInput(runtime, document);
  if (runtime.passwords.isLocked(document) || document.sizeBytes > MAX_JOB_INPUT_BYTES) {
    return storedFile;
  }
  try {
    const { outputFiles } = await runtime.engine.run(flattenDocument, {
      inputFiles: [storedFile],
      options: { scope: 'signatures' },
      outputDirectoryUri,
      // That thread usually holds the file already, and no job makes it wait.
      thread: 'render',
    });
    return outputFiles.at(0) ?? storedFile;
  } catch {
    return storedFile;
  }
}
