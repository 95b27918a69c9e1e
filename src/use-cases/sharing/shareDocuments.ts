import { isEngineUnavailable } from '../../core/engine/isEngineUnavailable';
import type { Document } from '../../core/entities/Document';
import { MAX_JOB_INPUT_BYTES } from '../../core/limits';
import { flattenDocument, type FlattenScope } from '../../core/operations/flattenDocument';
import type { LocalFile } from '../../core/ports/FileStore';
import { ensureUnlocked, runOnDocuments, toEngineInput } from '../documents/runOnDocuments';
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
 * The Sign tool has not touched an unchanged import, so that is shared even when it is locked or
 * the engine fails on it. Any other document is shared unflattened only if the engine cannot run.
 */
async function flattenSignatures(
  runtime: DocumentRuntime,
  document: Document,
  outputDirectoryUri: string,
): Promise<LocalFile> {
  if (document.sizeBytes > MAX_JOB_INPUT_BYTES) {
    return toEngineInput(runtime, document);
  }
  const isUnchangedImport =
    document.source === 'import' && document.updatedAt === document.createdAt;
  const newPassword = runtime.passwords.newPasswordsByRevisionId.get(document.revisionId);
  if (!isUnchangedImport && newPassword === undefined) {
    await ensureUnlocked(runtime, document);
  }
  const storedFile = toEngineInput(runtime, document);
  try {
    const { outputFiles } = await runtime.engine.run(flattenDocument, {
      inputFiles: [{ ...storedFile, password: storedFile.password ?? newPassword }],
      options: { scope: 'signatures' },
      outputDirectoryUri,
      // That thread usually holds the file already, and no job makes it wait.
      thread: 'render',
    });
    return outputFiles.at(0) ?? storedFile;
  } catch (error) {
    if (isUnchangedImport || isEngineUnavailable(error)) {
      return storedFile;
    }
    throw error;
  }
}
