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
 * repeated, so that the next launch finishes an interrupted one. Callers hold the document's lock.
 */
export class DocumentEraser {
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  listUnfinishedDeletions(): string[] {
    return this.dependencies.deletionStore.listRecords().map(({ id }) => id);
  }

  async startDeletion(documentId: string): Promise<void> {
    const { fileStore, files, documentStore } = this.dependencies;
    await this.recordDeletion(documentId);
    // The next launch would finish the deletion, so the document must not stay editable.
    documentStore.unloadRecord(documentId);
    // Files go first: on a full disk, deleting a record or a row needs the space that they free.
    await fileStore.deleteEntry(files.documentsDirectoryUri + documentId);
    await fileStore.deleteEntry(files.thumbnailsDirectoryUri + documentId);
    await fileStore.deleteEntry(files.exportsDirectoryUri);
    await this.deleteRowsAndDrafts(documentId);
    await documentStore.deleteRecord(documentId);
  }

  async finishDeletions(documentIds: string[]): Promise<void> {
    for (const documentId of documentIds) {
      await this.dependencies.deletionStore.deleteRecord(documentId);
    }
  }

  /** Deletes unused revisions, and carries out the purge that the record asks for. */
  async eraseObsoleteData(document: Document, retainedRevision?: Revision): Promise<void> {
    const { fileStore, files, databases, documentStore } = this.dependencies;
    await files.deleteUnusedFiles(document, retainedRevision);
    if (!document.isPurgePending) {
      return;
    }
    await fileStore.deleteEntry(files.exportsDirectoryUri);
    // Chats, summaries, translations and drafts quote the earlier revisions.
    await this.deleteRowsAndDrafts(document.id);
    await databases.eraseDeletedContent();
    await documentStore.putRecord({ ...document, isPurgePending: false });
  }

  private async recordDeletion(documentId: string): Promise<void> {
    const { fileStore, files, deletionStore } = this.dependencies;
    if (deletionStore.findRecord(documentId)) {
      return;
    }
    try {
      await deletionStore.putRecord({ id: documentId });
    } catch (error) {
      if (toAppError(error).code !== 'diskFull') {
        throw error;
      }
      // Deleting documents is how the user frees space, so it has to work without any.
      await fileStore.deleteEntry(files.documentsDirectoryUri + documentId);
      await deletionStore.putRecord({ id: documentId });
    }
  }

  private async deleteRowsAndDrafts(documentId: string): Promise<void> {
    const { fileStore, files, databases } = this.dependencies;
    await fileStore.deleteEntry(files.draftsDirectoryUri + documentId);
    await databases.deleteDocumentRows(documentId);
  }
}
