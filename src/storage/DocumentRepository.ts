import { noop } from 'es-toolkit';

import { AppError } from '../core/AppError';
import { mapConcurrently } from '../core/async/mapConcurrently';
import type { Document, PdfSummary, Revision } from '../core/entities/Document';
import { createDocumentRecord, type NewDocument } from '../core/library/createDocumentRecord';
import { applyRevision, type HistoryMode } from '../core/library/revisionHistory';
import type { Services } from '../core/ports/Services';
import { FILE_CALL_CONCURRENCY, type AppFiles } from './AppFiles';
import type { Databases } from './database/Databases';
import type { Database } from './database/openDatabase';
import type { DocumentEraser } from './DocumentEraser';
import { DocumentLocks } from './DocumentLocks';
import type { RecordStore } from './RecordStore';

const SCAN_SOURCES: Document['source'][] = ['scan', 'idScan'];

/** A finished PDF in a temp file, which a commit moves into the Library. */
export interface PendingPdf {
  uri: string;
  sizeBytes: number;
  pdfSummary: PdfSummary;
}

export interface PendingDocument {
  fields: NewDocument;
  pdf: PendingPdf;
}

export type DocumentChanges = Partial<
  Pick<Document, 'title' | 'folderId' | 'tags' | 'ocrStatus' | 'lastPageIndex'> & PdfSummary
>;

interface Dependencies {
  services: Pick<Services, 'fileStore' | 'createId'>;
  store: RecordStore<Document>;
  files: AppFiles;
  databases: Databases;
  eraser: DocumentEraser;
}

/**
 * Every change to a document. Changes queue per document, and the write of the record is the
 * commit point: before it the old document is whole, and after it the new one.
 */
export class DocumentRepository {
  readonly records: RecordStore<Document>['records'];
  private readonly dependencies: Dependencies;
  private readonly locks = new DocumentLocks();
  /** The revisions that were replaced since both the launch and the document's last purge. */
  private readonly replacedRevisionIdsByDocumentId = new Map<string, string[]>();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
    this.records = dependencies.store.records;
  }

  listDocuments(): readonly Document[] {
    return this.records.getValue();
  }

  findDocument(documentId: string): Document | undefined {
    return this.dependencies.store.findRecord(documentId);
  }

  /** Throws `documentNotFound`, or `revisionConflict` when another revision is the current one. */
  getDocument(documentId: string, expectedRevisionId?: string): Document {
    const document = this.findDocument(documentId);
    if (!document) {
      throw new AppError('documentNotFound', `documentId ${documentId} has no record`);
    }
    if (expectedRevisionId !== undefined && document.revisionId !== expectedRevisionId) {
      const message = `expectedRevisionId ${expectedRevisionId} is not ${document.revisionId}`;
      throw new AppError('revisionConflict', message);
    }
    return document;
  }

  /**
   * Throws like `getDocument` when a deletion or purge has erased the content of `revisionId`.
   * Slow work calls it before storing what it derived from that revision.
   */
  assertNotErased(documentId: string, revisionId: string): void {
    const isReplaced = this.replacedRevisionIdsByDocumentId.get(documentId)?.includes(revisionId);
    this.getDocument(documentId, isReplaced ? undefined : revisionId);
  }

  async createDocument(fields: NewDocument, pdf: PendingPdf): Promise<Document> {
    const [document] = await this.createDocuments([{ fields, pdf }]);
    return document;
  }

  async createDocuments(pendingDocuments: PendingDocument[]): Promise<Document[]> {
    const now = new Date();
    const commits = pendingDocuments.map(({ fields, pdf }) => ({
      document: createDocumentRecord(fields, this.createRevision(fields.id, pdf), now),
      tempUri: pdf.uri,
    }));
    const documentIds = commits.map(({ document }) => document.id);
    if (commits.length > 0) {
      await this.locks.runExclusive(documentIds, () => this.commitFiles(commits));
    }
    return commits.map(({ document }) => document);
  }

  commitRevision(
    documentId: string,
    pdf: PendingPdf,
    { expectedRevisionId, historyMode }: { expectedRevisionId: string; historyMode: HistoryMode },
  ): Promise<Document> {
    return this.lockDocument(documentId, async () => {
      const current = this.getDocument(documentId, expectedRevisionId);
      const revision = this.createRevision(documentId, pdf);
      const document = this.replaceRevision(current, revision, historyMode);
      await this.commitFiles([{ document, tempUri: pdf.uri }]);
      // OCR amends in the background, while a share or print may be reading the replaced file. The
      // next change or launch deletes it.
      return this.cleanUpAfterCommit(document, historyMode === 'amend' ? current : undefined);
    });
  }

  /** Counts as a save, so it can be reverted in turn. */
  restoreRevision(
    documentId: string,
    revisionKey: 'originalRevision' | 'previousRevision',
  ): Promise<Document> {
    return this.lockDocument(documentId, async () => {
      const current = this.getDocument(documentId);
      const revision = current[revisionKey];
      if (!revision) {
        throw new AppError('revisionConflict', `documentId ${documentId} has no ${revisionKey}`);
      }
      const document = {
        ...this.replaceRevision(current, revision, 'save'),
        // An earlier revision of a scan can predate its text layer.
        ocrStatus: SCAN_SOURCES.includes(current.source) ? 'pending' : current.ocrStatus,
      };
      await this.dependencies.store.putRecord(document);
      return this.cleanUpAfterCommit(document);
    });
  }

  deleteEarlierRevisions(documentId: string): Promise<Document> {
    return this.lockDocument(documentId, async () => {
      const history = { originalRevision: null, previousRevision: null };
      const document = { ...this.getDocument(documentId), ...history };
      await this.dependencies.store.putRecord(document);
      return this.cleanUpAfterCommit(document);
    });
  }

  updateDocument(
    documentId: string,
    changes: DocumentChanges,
    expectedRevisionId?: string,
  ): Promise<Document> {
    return this.lockDocument(documentId, async () => {
      const document = { ...this.getDocument(documentId, expectedRevisionId), ...changes };
      await this.dependencies.store.putRecord(document);
      return document;
    });
  }

  updateDocuments(documentIds: string[], changes: DocumentChanges): Promise<void> {
    return this.locks.runExclusive(documentIds, () => {
      const documents = documentIds.map((id) => ({ ...this.getDocument(id), ...changes }));
      return this.dependencies.store.putRecords(documents);
    });
  }

  async deleteDocuments(documentIds: string[]): Promise<void> {
    const { eraser } = this.dependencies;
    if (documentIds.length > 0) {
      await this.locks.runExclusive(documentIds, () => eraser.startDeletions(documentIds));
      await eraser.finishDeletions(documentIds);
    }
  }

  /**
   * Runs a write of data that derives from a document (text, chats, covers, drafts). The document
   * cannot be deleted or protected meanwhile, and `database` is the one that may hold its content.
   */
  writeDerivedData<Result>(
    documentId: string,
    write: (document: Document, database: Database) => Promise<Result>,
    expectedRevisionId?: string,
  ): Promise<Result> {
    return this.lockDocument(documentId, async () => {
      const document = this.getDocument(documentId, expectedRevisionId);
      return write(document, await this.dependencies.databases.prepareDatabase(document));
    });
  }

  /** Runs `task` while no other change to the document runs. The lock is not reentrant. */
  lockDocument<Result>(documentId: string, task: () => Promise<Result>): Promise<Result> {
    return this.locks.runExclusive([documentId], task);
  }

  private createRevision(documentId: string, { sizeBytes, pdfSummary }: PendingPdf): Revision {
    const { services, files } = this.dependencies;
    // The time prefix lets recovery find the latest revision without the record.
    const revisionId = `${Date.now()}-${services.createId()}`;
    const filePath = files.getRevisionPath(documentId, revisionId);
    return { ...pdfSummary, revisionId, filePath, sizeBytes };
  }

  private replaceRevision(current: Document, revision: Revision, mode: HistoryMode): Document {
    const document = applyRevision(current, revision, mode, new Date());
    const replacedIds = this.replacedRevisionIdsByDocumentId.get(current.id) ?? [];
    this.replacedRevisionIdsByDocumentId.set(
      current.id,
      document.isPurgePending ? [] : [...replacedIds, current.revisionId],
    );
    return document;
  }

  /** Moves each temp file to its document's current revision, then writes the records. */
  private async commitFiles(commits: { document: Document; tempUri: string }[]): Promise<void> {
    const { services, store, files } = this.dependencies;
    try {
      await mapConcurrently(commits, FILE_CALL_CONCURRENCY, ({ document, tempUri }) =>
        services.fileStore.moveFile(tempUri, files.getRevisionUri(document)),
      );
      await store.putRecords(commits.map(({ document }) => document));
    } catch (error) {
      for (const { document } of commits) {
        await services.fileStore.deleteEntry(files.getRevisionUri(document)).catch(noop);
      }
      throw error;
    }
  }

  /** The change is committed, so a failure here is not its failure. The next launch repeats it. */
  private async cleanUpAfterCommit(
    document: Document,
    retainedRevision?: Revision,
  ): Promise<Document> {
    await this.dependencies.eraser.eraseObsoleteData(document, retainedRevision).catch(noop);
    return this.getDocument(document.id);
  }
}
