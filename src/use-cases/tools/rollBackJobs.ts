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
  await storage.documents.deleteDocuments(job.outputIds.filter((id) => directoryNames.has(id)));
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
  await storage.toolJobs.deleteFinishedJobs();
  for (const job of await storage.toolJobs.listJobs()) {
    await rollBackJob(storage, job.id, 'jobInterrupted');
  }
}
