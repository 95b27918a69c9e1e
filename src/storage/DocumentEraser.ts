import type { Document } from '../core/entities/Document';
import type { FileStore } from '../core/ports/FileStore';
import type { AppFiles } from './AppFiles';
import type { Databases } from './database/Databases';
import { deletePageTexts } from './database/deletePageTexts';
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
    const { fileStore, files, documentStore, deletionStore } = this.dependencies;
    await deletionStore.putRecord({ id: documentId });
    try {
      await documentStore.deleteRecord(documentId);
    } catch (error) {
      // The document is still listed and editable, so the next launch must not delete it.
      await deletionStore.deleteRecord(documentId);
      throw error;
    }
    await fileStore.deleteEntry(files.documentsDirectoryUri + documentId);
    await fileStore.deleteEntry(files.thumbnailsDirectoryUri + documentId);
    await fileStore.deleteEntry(files.exportsDirectoryUri);
    await this.deleteRowsAndDrafts(documentId);
  }

  async finishDeletions(documentIds: string[]): Promise<void> {
    for (const documentId of documentIds) {
      await this.dependencies.deletionStore.deleteRecord(documentId);
    }
  }

  /** Deletes unused revisions, and carries out the purge that the record asks for. */
  async eraseObsoleteData(document: Document): Promise<void> {
    const { fileStore, files, databases, documentStore } = this.dependencies;
    await files.deleteUnusedFiles(document);
    if (!document.isPurgePending) {
      return;
    }
    await fileStore.deleteEntry(files.exportsDirectoryUri);
    if (document.encrypted) {
      await this.deleteRowsAndDrafts(document.id);
    } else {
      await deletePageTexts(databases.persistent, document.id);
    }
    await databases.eraseDeletedContent();
    await documentStore.putRecord({ ...document, isPurgePending: false });
  }

  private async deleteRowsAndDrafts(documentId: string): Promise<void> {
    const { fileStore, files, databases } = this.dependencies;
    await fileStore.deleteEntry(files.draftsDirectoryUri + documentId);
    await databases.deleteDocumentRows(documentId);
  }
}
