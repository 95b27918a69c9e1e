import type { Runtime } from '../Runtime';

/** Deletes thumbnails, which are rendered again on demand, and copies exchanged with other apps. */
export async function clearCaches({ services, storage }: Runtime): Promise<void> {
  await services.fileStore.deleteEntry(storage.files.thumbnailsDirectoryUri);
  await services.fileStore.deleteEntry(storage.files.exportsDirectoryUri);
}

/** Leaves every document with its current revision alone. */
export async function deleteEarlierRevisions({ storage }: Runtime): Promise<void> {
  for (const { id, originalRevision, previousRevision } of storage.documents.listDocuments()) {
    if (originalRevision ?? previousRevision) {
      await storage.documents.deleteEarlierRevisions(id);
    }
  }
}
