import { chunk, noop } from 'es-toolkit';

import { AppError, throwIfCancelled, toAppError } from '../../core/AppError';
import { pdfSummarySchema } from '../../core/entities/Document';
import { extractBackupEntries } from '../../core/operations/extractBackupEntries';
import type { LocalFile } from '../../core/ports/FileStore';
import { deleteFiles } from '../deleteFiles';
import { addFont } from '../fonts';
import type { JobControls } from '../JobControls';
import type { Runtime } from '../Runtime';
import { rollBackJob } from '../tools/rollBackJobs';
import { findMissingDocuments } from './findMissingDocuments';
import { openBackup } from './openBackup';
import { planRestore, type RestorePlan } from './planRestore';

const EXTRACTION_PROGRESS_SHARE = 0.8;
/** Progress and Cancel take effect between two commits. */
const DOCUMENTS_PER_COMMIT = 200;

export interface RestoreResult {
  addedDocumentCount: number;
  /** The documents that the Library held already. */
  skippedDocumentCount: number;
}

/**
 * Adds what a backup holds and the Library lacks, then deletes the picked copy. Every file is
 * extracted and verified before the first record is written. Rejects with an `AppError`.
 */
export async function restoreBackup(
  runtime: Runtime,
  file: LocalFile,
  controls: JobControls = {},
): Promise<RestoreResult> {
  try {
    return await runtime.jobQueue.runExclusive(() =>
      runtime.storage.files.withTempDirectory((directoryUri) =>
        restoreArchive(runtime, file, directoryUri, controls),
      ),
    );
  } catch (error) {
    throw toAppError(error);
  } finally {
    await deleteFiles(runtime, [file]);
  }
}

async function restoreArchive(
  runtime: Runtime,
  pickedFile: LocalFile,
  directoryUri: string,
  { signal, onProgress = noop }: JobControls,
): Promise<RestoreResult> {
  // If the process dies, the next launch deletes the archive with the temp directory.
  const file = { ...pickedFile, uri: `${directoryUri}backup.zip` };
  await runtime.services.fileStore.moveFile(pickedFile.uri, file.uri);
  const backup = await openBackup(runtime, file, signal);

  // Restored documents keep their ids, so no erasure may be left to delete them at a later launch.
  await rollBackRestores(runtime);
  await runtime.storage.recovery.finishErasures();
  const missingDocuments = await findMissingDocuments(runtime, backup, signal);
  const plan = planRestore(runtime, backup.manifest, missingDocuments);
  const { outputFiles } = await runtime.engine.run(extractBackupEntries, {
    inputFiles: [file],
    options: { entryPaths: [...plan.documents, ...plan.fonts].map(({ entryPath }) => entryPath) },
    outputDirectoryUri: directoryUri,
    signal,
    onProgress: (fraction) => onProgress(fraction * EXTRACTION_PROGRESS_SHARE),
  });

  await commitRestore(runtime, plan, outputFiles, {
    signal,
    onProgress: (fraction) =>
      onProgress(EXTRACTION_PROGRESS_SHARE + fraction * (1 - EXTRACTION_PROGRESS_SHARE)),
  });
  return {
    addedDocumentCount: plan.documents.length,
    skippedDocumentCount: backup.manifest.documents.length - plan.documents.length,
  };
}

/** Runs as a job, so that the documents and folders are added all together or not at all. */
async function commitRestore(
  runtime: Runtime,
  plan: RestorePlan,
  files: LocalFile[],
  controls: JobControls,
): Promise<void> {
  const { documents, folders, toolJobs } = runtime.storage;
  const outputIds = [...plan.documents, ...plan.folders].map(({ id }) => id);
  // A rollback deletes whatever has one of these ids, be it a document or a folder.
  const usedId = outputIds.find((id) => documents.findDocument(id) ?? folders.findRecord(id));
  if (usedId !== undefined) {
    throw new AppError('damagedBackup', `id ${usedId} belongs to a record of another kind`);
  }
  const jobId = runtime.services.createId();
  try {
    await toolJobs.addJob({
      id: jobId,
      tool: 'restore',
      inputIds: [],
      options: {},
      status: 'running',
      progress: 0,
      outputIds,
      error: null,
    });
    await addDocuments(runtime, plan, files, controls);
    await addPersonalRecords(runtime, plan, files.slice(plan.documents.length));
    await toolJobs.updateJob(jobId, { status: 'done', progress: 1 });
  } catch (error) {
    // If the rollback fails too, the next launch repeats it.
    await rollBackJob(runtime.storage, jobId, toAppError(error).code).catch(noop);
    throw error;
  }
}

async function addDocuments(
  { services, storage }: Runtime,
  { documents, folders }: RestorePlan,
  files: LocalFile[],
  { signal, onProgress = noop }: JobControls,
): Promise<void> {
  await storage.folders.putRecords(folders);
  const pendingDocuments = documents.map((fields, index) => ({
    fields,
    pdf: { ...files[index], pdfSummary: pdfSummarySchema.parse(fields) },
  }));
  const batches = chunk(pendingDocuments, DOCUMENTS_PER_COMMIT);
  for (const [index, batch] of batches.entries()) {
    await storage.documents.createDocuments(batch);
    throwIfCancelled(signal);
    onProgress((index + 1) / batches.length);
  }
  for (const { id: documentId, chat } of documents) {
    if (chat) {
      const thread = { id: services.createId(), documentId, providerId: chat.providerId };
      await storage.chats.addThread(thread, chat.messages);
    }
  }
}

async function addPersonalRecords(
  runtime: Runtime,
  { fonts, profileFields, signatures }: RestorePlan,
  fontFiles: LocalFile[],
): Promise<void> {
  const { storage } = runtime;
  for (const [index, font] of fonts.entries()) {
    await addFont(runtime, font, fontFiles[index].uri);
  }
  await storage.signatures.putRecords(signatures);
  await storage.profile.updateValue(({ fields }) => ({ fields: { ...fields, ...profileFields } }));
}

async function rollBackRestores({ storage }: Runtime): Promise<void> {
  for (const job of await storage.toolJobs.listJobs()) {
    if (job.tool === 'restore') {
      await rollBackJob(storage, job.id, 'jobInterrupted');
    }
  }
}
