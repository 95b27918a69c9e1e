import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import { AppError } from '../core/AppError';
import type { Document, PdfSummary, Revision } from '../core/entities/Document';
import { applyRevision, type HistoryMode } from '../core/library/revisionHistory';
import type { Services } from '../core/ports/Services';
import type { AppFiles } from './AppFiles';
import type { Databases } from './database/Databases';
import type { Database } from './database/openDatabase';
import type { DocumentEraser } from './DocumentEraser';
import type { RecordStore } from './RecordStore';

const SCAN_SOURCES: Document['source'][] = ['scan', 'idScan'];

/** A finished PDF in a temp file, which a commit moves into the Library. */
export interface PendingPdf {
  uri: string;
  sizeBytes: number;
  pdfSummary: PdfSummary;
}

export type NewDocument = Pick<Document, 'id' | 'title' | 'source' | 'folderId'> &
  Partial<Pick<Document, 'ocrStatus' | 'tags' | 'createdAt' | 'updatedAt' | 'lastPageIndex'>>;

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
  private readonly mutexesByDocumentId = new Map<string, Mutex>();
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

  createDocument(fields: NewDocument, pdf: PendingPdf): Promise<Document> {
    return this.lockDocument(fields.id, () =>
      this.commitFile(fields.id, pdf, (revision) => createDocumentRecord(fields, revision)),
    );
  }

  commitRevision(
    documentId: string,
    pdf: PendingPdf,
    { expectedRevisionId, historyMode }: { expectedRevisionId: string; historyMode: HistoryMode },
  ): Promise<Document> {
    return this.lockDocument(documentId, async () => {
      const current = this.getDocument(documentId, expectedRevisionId);
      const document = await this.commitFile(documentId, pdf, (revision) =>
        this.replaceRevision(current, revision, historyMode),
      );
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

  async deleteDocuments(documentIds: string[]): Promise<void> {
    const { eraser, databases } = this.dependencies;
    for (const documentId of documentIds) {
      await this.lockDocument(documentId, () => eraser.startDeletion(documentId));
    }
    if (documentIds.length > 0) {
      await databases.eraseDeletedContent();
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
    const mutex = this.mutexesByDocumentId.get(documentId) ?? new Mutex();
    this.mutexesByDocumentId.set(documentId, mutex);
    return mutex.runExclusive(task);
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

  private async commitFile(
    documentId: string,
    { uri, sizeBytes, pdfSummary }: PendingPdf,
    createRecord: (revision: Revision) => Document,
  ): Promise<Document> {
    const { services, store, files } = this.dependencies;
    // The time prefix lets recovery find the latest revision without the record.
    const revisionId = `${Date.now()}-${services.createId()}`;
    const filePath = files.getRevisionPath(documentId, revisionId);
    const document = createRecord({ ...pdfSummary, revisionId, filePath, sizeBytes });
    try {
      await services.fileStore.moveFile(uri, files.getRevisionUri(document));
      await store.putRecord(document);
    } catch (error) {
      await services.fileStore.deleteEntry(files.getRevisionUri(document)).catch(noop);
      throw error;
    }
    return document;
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

export function createDocumentRecord(fields: NewDocument, revision: Revision): Document {
  const now = new Date().toISOString();
  return {
    ...revision,
    id: fields.id,
    title: fields.title,
    source: fields.source,
    folderId: fields.folderId,
    createdAt: fields.createdAt ?? now,
    updatedAt: fields.updatedAt ?? now,
    tags: fields.tags ?? [],
    ocrStatus: fields.ocrStatus ?? 'none',
    lastPageIndex: fields.lastPageIndex ?? 0,
    originalRevision: null,
    previousRevision: null,
    isPurgePending: false,
  };
}
