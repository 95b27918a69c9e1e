import { compact, noop } from 'es-toolkit';

import { mapConcurrently } from '../core/async/mapConcurrently';
import type { Document, Revision } from '../core/entities/Document';
import { toSafeFileName } from '../core/files/fileNames';
import type { FileStore } from '../core/ports/FileStore';

/** Where the Expo modules of these names write their results, under the cache directory. */
const NATIVE_OUTPUT_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
];

/** A call to the file system spends most of its time waiting for another thread. */
export const FILE_CALL_CONCURRENCY = 8;

/** The layout of the app's files. */
export class AppFiles {
  readonly documentsDirectoryUri: string;
  readonly draftsDirectoryUri: string;
  readonly fontsDirectoryUri: string;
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
    this.fontsDirectoryUri = `${fileStore.documentDirectoryUri}fonts/`;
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

  /** Deletes what an earlier launch left. Call it before anything creates a temp file. */
  async deleteTempFiles(): Promise<void> {
    const { fileStore } = this;
    const directoryUris = [
      this.tempDirectoryUri,
      this.exportsDirectoryUri,
      ...NATIVE_OUTPUT_DIRECTORY_NAMES.map((name) => fileStore.cacheDirectoryUri + name),
    ];
    await Promise.allSettled(directoryUris.map((uri) => fileStore.deleteEntry(uri)));
  }

  /** Deletes the PDFs and covers that neither the record nor `retainedRevision` refers to. */
  async deleteUnusedFiles(document: Document, retainedRevision?: Revision): Promise<void> {
    const { id, originalRevision, previousRevision } = document;
    const revisions = compact([document, originalRevision, previousRevision, retainedRevision]);
    await this.deleteEntriesExcept(
      `${this.documentsDirectoryUri}${id}/`,
      revisions.map((revision) => this.getRevisionUri(revision)),
    );
    await this.deleteEntriesExcept(`${this.thumbnailsDirectoryUri}${id}/`, [
      this.getCoverUri(document),
    ]);
  }

  /** `directoryUri` ends with a slash. */
  async deleteEntries(directoryUri: string, names: string[]): Promise<void> {
    await mapConcurrently(names, FILE_CALL_CONCURRENCY, (name) =>
      this.fileStore.deleteEntry(directoryUri + name),
    );
  }

  /** `directoryUri` ends with a slash. */
  async deleteEntriesExcept(directoryUri: string, usedUris: string[]): Promise<void> {
    const names = await this.fileStore.listDirectory(directoryUri);
    const unusedNames = names.filter((name) => !usedUris.includes(directoryUri + name));
    await this.deleteEntries(directoryUri, unusedNames);
  }
}
