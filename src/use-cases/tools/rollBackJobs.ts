import { noop } from 'es-toolkit';

import type { ErrorCode } from '../../core/errorCodes';
import type { Storage } from '../../storage/Storage';
import { deleteFolder } from '../folders';

/** Deletes the documents and folders that an unfinished job created, and records why it ended. */
export async function rollBackJob(
  storage: Storage,
  jobId: string,
  errorCode: ErrorCode,
): Promise<void> {
  const job = (await storage.toolJobs.listJobs()).find(({ id }) => id === jobId);
  if (!job) {
    return;
  }
  // A directory without its record counts too: recovery would otherwise list it.
  const directoryNames = new Set(await storage.files.listDocumentDirectories());
  const documentIds = job.outputIds
    .filter((id) => directoryNames.has(id))
    // After a failed rollback the outputs stay in the Library, where the user can edit them.
    .filter((id) => !storage.documents.findDocument(id)?.previousRevision);
  await storage.documents.deleteDocuments(documentIds);
  for (const folderId of job.outputIds.filter((id) => storage.folders.findRecord(id))) {
    await deleteFolder(storage, folderId);
  }
  await storage.toolJobs.updateJob(jobId, {
    status: errorCode === 'cancelled' ? 'cancelled' : 'failed',
    error: errorCode === 'cancelled' ? null : errorCode,
    outputIds: [],
  });
}

export async function rollBackInterruptedJobs(storage: Storage): Promise<void> {
  // On a full disk this fails, and the rollbacks are what frees space.
  await storage.toolJobs.deleteFinishedJobs().catch(noop);
  for (const job of await storage.toolJobs.listJobs()) {
    await rollBackJob(storage, job.id, 'jobInterrupted');
  }
}
