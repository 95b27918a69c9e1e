import { toAppError } from '../core/AppError';
import type { Document, Revision } from '../core/entities/Document';
import type { FileStore } from '../core/ports/FileStore';
import type { AppFiles } from './AppFiles';
import type { Databases } from './database/Databases';
import type { RecordStore } from './RecordStore';

interface Dependencies {
  fileStore: FileStore;
  files: AppFiles;
  databases: Databases;
  documentStore: RecordStore<Document>;
  /** The ids of the documents whose deletion has started and not finished. */
  deletionStore: RecordStore<{ id: string }>;
}

/**
 * Erases documents and their leftovers. Each erasure is recorded before it starts and can be
 * repeated, so that the next launch finishes an interrupted one. Callers hold the documents' locks.
 */
export class DocumentEraser {
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  listUnfinishedDeletions(): string[] {
    return this.dependencies.deletionStore.listRecords().map(({ id }) => id);
  }

  async startDeletions(documentIds: string[]): Promise<void> {
    const { files, documentStore } = this.dependencies;
    await this.recordDeletions(documentIds);
    // The next launch would finish the deletions, so the documents must not stay editable.
    documentStore.unloadRecords(documentIds);
    // Files go first: on a full disk, deleting a record or a row needs the space that they free.
    await files.deleteEntries(files.documentsDirectoryUri, documentIds);
    await files.deleteEntries(files.thumbnailsDirectoryUri, documentIds);
    await this.deleteDerivedContent(documentIds);
    await documentStore.deleteRecords(documentIds);
  }

  /** Needs no lock. */
  async finishDeletions(documentIds: string[]): Promise<void> {
    await this.dependencies.databases.eraseDeletedContent();
    await this.dependencies.deletionStore.deleteRecords(documentIds);
  }

  /** Deletes unused revisions, and carries out the purge that the record asks for. */
  async eraseObsoleteData(document: Document, retainedRevision?: Revision): Promise<void> {
    const { files, databases, documentStore } = this.dependencies;
    await files.deleteUnusedFiles(document, retainedRevision);
    if (!document.isPurgePending) {
      return;
    }
    await this.deleteDerivedContent([document.id]);
    await databases.eraseDeletedContent();
    await documentStore.putRecord({ ...document, isPurgePending: false });
  }

  private async recordDeletions(documentIds: string[]): Promise<void> {
    const { files, deletionStore } = this.dependencies;
    const deletions = documentIds
      .filter((id) => !deletionStore.findRecord(id))
      .map((id) => ({ id }));
    try {
      await deletionStore.putRecords(deletions);
    } catch (error) {
      if (toAppError(error).code !== 'diskFull') {
        throw error;
      }
      // Deleting documents is how the user frees space, so it has to work without any.
      await files.deleteEntries(files.documentsDirectoryUri, documentIds);
      await deletionStore.putRecords(deletions);
    }
  }

  /** Deletes shared copies, drafts, page texts, chats, summaries and translations. */
  private async deleteDerivedContent(documentIds: string[]): Promise<void> {
    const { fileStore, files, databases } = this.dependencies;
    await fileStore.deleteEntry(files.exportsDirectoryUri);
    await files.deleteEntries(files.draftsDirectoryUri, documentIds);
    await databases.deleteDocumentRows(documentIds);
  }
}
