import { UNINSPECTED_PDF, type Document, type Revision } from '../core/entities/Document';
import { createDocumentRecord } from '../core/library/createDocumentRecord';
import type { FileStore } from '../core/ports/FileStore';
import type { AppFiles } from './AppFiles';
import type { DocumentEraser } from './DocumentEraser';
import type { DocumentRepository } from './DocumentRepository';
import type { RecordStore } from './RecordStore';

interface Dependencies {
  fileStore: FileStore;
  files: AppFiles;
  documentStore: RecordStore<Document>;
  documents: DocumentRepository;
  eraser: DocumentEraser;
}

/** Repairs what the death of the process left between two storage calls. */
export class DocumentRecovery {
  private readonly dependencies: Dependencies;

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** Finishes recorded deletions and purges. Quick when there are none. */
  async finishErasures(): Promise<void> {
    const { documents, eraser } = this.dependencies;
    const purges = documents
      .listDocuments()
      .filter(({ isPurgePending }) => isPurgePending)
      .map(({ id }) =>
        documents.lockDocument(id, async () =>
          eraser.eraseObsoleteData(await this.ensureIntactFile(documents.getDocument(id))),
        ),
      );
    const erasures = [...purges, documents.deleteDocuments(eraser.listUnfinishedDeletions())];
    // A failure is reported only after the other erasures have ended.
    await Promise.allSettled(erasures);
    await Promise.all(erasures);
  }

  /**
   * Deletes each record that has no directory, lists again each directory that has no readable
   * record, and deletes uncommitted revisions.
   */
  async reconcileFiles(recoveredTitle: string): Promise<void> {
    const { files, documents, eraser } = this.dependencies;
    const directoryNames = new Set(await files.listDocumentDirectories());
    await this.finishUnrecordedDeletions(directoryNames);
    for (const documentId of directoryNames) {
      await documents.lockDocument(documentId, async () => {
        const document = documents.findDocument(documentId);
        if (document) {
          await files.deleteUnusedFiles(await this.ensureIntactFile(document));
        } else if (!eraser.listUnfinishedDeletions().includes(documentId)) {
          await this.recoverDirectory(documentId, recoveredTitle);
        }
      });
    }
  }

  /** On a full disk, a deletion removes the document's directory before it can record itself. */
  private async finishUnrecordedDeletions(directoryNames: Set<string>): Promise<void> {
    const { fileStore, files, documents } = this.dependencies;
    for (const document of documents.listDocuments().filter(({ id }) => !directoryNames.has(id))) {
      // A document can be newer than `directoryNames`.
      if ((await fileStore.getFileSize(files.getRevisionUri(document))) === null) {
        await documents.deleteDocuments([document.id]);
      }
    }
  }

  /**
   * A power cut can persist a record and lose the unflushed data of its file. The document then
   * returns to its latest other revision, which a clean-up would otherwise delete.
   */
  private async ensureIntactFile(document: Document): Promise<Document> {
    const { fileStore, files, documentStore } = this.dependencies;
    const sizeBytes = await fileStore.getFileSize(files.getRevisionUri(document));
    if (sizeBytes !== null && sizeBytes >= document.sizeBytes) {
      return document;
    }
    const revisions = await this.listRevisions(document.id);
    const revision = revisions.findLast(({ revisionId }) => revisionId !== document.revisionId);
    if (!revision) {
      return document;
    }
    const record = { ...document, ...revision, previousRevision: null, isPurgePending: false };
    await documentStore.putRecord(record);
    return record;
  }

  private async recoverDirectory(documentId: string, title: string): Promise<void> {
    const { fileStore, files, documentStore } = this.dependencies;
    const revisions = await this.listRevisions(documentId);
    const latestRevision = revisions.pop();
    if (!latestRevision) {
      await fileStore.deleteEntry(files.documentsDirectoryUri + documentId);
      return;
    }
    const fields = { id: documentId, title, source: 'import', folderId: null } as const;
    await documentStore.putRecord({
      ...createDocumentRecord(fields, latestRevision, new Date()),
      originalRevision: revisions.at(0) ?? null,
      previousRevision: revisions.at(-1) ?? null,
    });
  }

  /** Returns the revisions in a document's directory, oldest first. */
  private async listRevisions(documentId: string): Promise<Revision[]> {
    const { fileStore, files } = this.dependencies;
    const fileNames = await fileStore.listDirectory(files.documentsDirectoryUri + documentId);
    const revisions: Revision[] = [];
    for (const fileName of fileNames.sort()) {
      const revisionId = fileName.replace(/\.pdf$/, '');
      const filePath = files.getRevisionPath(documentId, revisionId);
      const sizeBytes = await fileStore.getFileSize(files.getRevisionUri({ filePath }));
      if (sizeBytes) {
        revisions.push({ ...UNINSPECTED_PDF, revisionId, filePath, sizeBytes });
      }
    }
    return revisions;
  }
}
