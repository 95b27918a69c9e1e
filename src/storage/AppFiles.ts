import { noop } from 'es-toolkit';

import type { Document, Revision } from '../core/entities/Document';
import { toSafeFileName } from '../core/fileNames';
import type { FileStore } from '../core/ports/FileStore';

/** The layout of the app's files. */
export class AppFiles {
  readonly documentsDirectoryUri: string;
  readonly draftsDirectoryUri: string;
  readonly thumbnailsDirectoryUri: string;
  /** Files that were made for other apps, which may read them after the share sheet has closed. */
  readonly exportsDirectoryUri: string;
  readonly tempDirectoryUri: string;
  private readonly fileStore: FileStore;
  private readonly createId: () => string;

  constructor(fileStore: FileStore, createId: () => string) {
    this.fileStore = fileStore;
    this.createId = createId;
    this.documentsDirectoryUri = `${fileStore.documentDirectoryUri}documents/`;
    this.draftsDirectoryUri = `${fileStore.documentDirectoryUri}drafts/`;
    this.thumbnailsDirectoryUri = `${fileStore.cacheDirectoryUri}thumbnails/`;
    this.exportsDirectoryUri = `${fileStore.cacheDirectoryUri}exports/`;
    this.tempDirectoryUri = `${fileStore.cacheDirectoryUri}temp/`;
  }

  /** Returns the ids of the documents that have a directory. */
  listDocumentDirectories(): Promise<string[]> {
    return this.fileStore.listDirectory(this.documentsDirectoryUri);
  }

  getRevisionPath(documentId: string, revisionId: string): string {
    return `documents/${documentId}/${revisionId}.pdf`;
  }

  getRevisionUri({ filePath }: Pick<Revision, 'filePath'>): string {
    return this.fileStore.documentDirectoryUri + filePath;
  }

  getCoverUri({ id, revisionId }: Document): string {
    return `${this.thumbnailsDirectoryUri}${id}/${revisionId}.jpg`;
  }

  /** Returns an unused URI that ends with the name that a recipient should see. */
  createExportUri(fileName: string): string {
    const encodedName = encodeURIComponent(toSafeFileName(fileName));
    return `${this.exportsDirectoryUri}${this.createId()}/${encodedName}`;
  }

  /** Calls `callback` with the URI of a new directory, and deletes the directory afterwards. */
  async withTempDirectory<Result>(
    callback: (directoryUri: string) => Promise<Result>,
  ): Promise<Result> {
    const directoryUri = `${this.tempDirectoryUri}${this.createId()}/`;
    try {
      return await callback(directoryUri);
    } finally {
      // A failed clean-up must not fail finished work; the next launch clears the directory.
      await this.fileStore.deleteEntry(directoryUri).catch(noop);
    }
  }

  /** Deletes the PDFs and covers of a document that its record no longer refers to. */
  async deleteUnusedFiles(document: Document): Promise<void> {
    const usedUris = [document, document.originalRevision, document.previousRevision]
      .filter((revision) => revision !== null)
      .map((revision) => this.getRevisionUri(revision))
      .concat(this.getCoverUri(document));
    for (const parentUri of [this.documentsDirectoryUri, this.thumbnailsDirectoryUri]) {
      const directoryUri = `${parentUri}${document.id}/`;
      for (const fileName of await this.fileStore.listDirectory(directoryUri)) {
        if (!usedUris.includes(directoryUri + fileName)) {
          await this.fileStore.deleteEntry(directoryUri + fileName);
        }
      }
    }
  }
}
