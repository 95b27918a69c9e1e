import { chunk, noop, range } from 'es-toolkit';

import { Observable } from '../../core/async/Observable';
import type { EngineInputFile } from '../../core/engine/protocol';
import { UNINSPECTED_PDF, type Document } from '../../core/entities/Document';
import { extractText, type PageText } from '../../core/operations/extractText';
import { loadCoverUri } from '../documents/loadCoverUri';
import { ensureUnlocked, toEngineInput } from '../documents/runOnDocuments';
import { summarizePdf } from '../documents/summarizePdf';
import type { DocumentRuntime } from '../Runtime';

// Enough for the engine to use several threads, and few enough that a user's job never waits long.
const PAGES_PER_REQUEST = 100;
// Normalizing more text at once would block the app's JS thread.
const PAGES_PER_WRITE = 20;
// A second attempt covers the death of the WebView; more would loop on a file that kills it.
const MAX_ATTEMPT_COUNT = 2;

/** Keeps the page texts of every readable document in step with its current revision. */
export class DocumentIndexer {
  /** How many documents still wait for indexing. */
  readonly pendingCount = new Observable(0);
  /** Increases whenever more text becomes searchable. */
  readonly indexVersion = new Observable(0);
  private readonly runtime: DocumentRuntime;
  private readonly indexedRevisionIds: Set<string>;
  private readonly failureCountsByRevisionId = new Map<string, number>();
  private readonly runsByDocumentId = new Map<string, Promise<void>>();
  private isProcessingQueue = false;

  constructor(runtime: DocumentRuntime, indexedRevisionIds: string[]) {
    this.runtime = runtime;
    this.indexedRevisionIds = new Set(indexedRevisionIds);
  }

  /** Indexes in the background, now and whenever a document changes or is unlocked. */
  start(): void {
    const processQueue = (): void => void this.processQueue();
    this.runtime.storage.documents.records.subscribe(processQueue);
    this.runtime.passwords.passwordsByDocumentId.subscribe(processQueue);
    processQueue();
  }

  /** Resolves with the document once its current revision is indexed. Prompts when it is locked. */
  async waitUntilIndexed(documentId: string): Promise<Document> {
    const { documents } = this.runtime.storage;
    let document = documents.getDocument(documentId);
    while (!this.indexedRevisionIds.has(document.revisionId)) {
      await ensureUnlocked(this.runtime, document);
      await this.indexOnce(document);
      document = documents.getDocument(documentId);
    }
    return document;
  }

  /** Returns the text of every page of the document's current revision. */
  async getPageTexts(documentId: string): Promise<PageText[]> {
    return this.runtime.storage.pageTexts.listPageTexts(await this.waitUntilIndexed(documentId));
  }

  private async processQueue(): Promise<void> {
    if (this.isProcessingQueue) {
      return;
    }
    this.isProcessingQueue = true;
    for (let document = this.findNextDocument(); document; document = this.findNextDocument()) {
      const { revisionId } = document;
      await this.indexOnce(document).catch(() => {
        this.failureCountsByRevisionId.set(revisionId, this.getFailureCount(revisionId) + 1);
      });
    }
    this.isProcessingQueue = false;
  }

  private findNextDocument(): Document | undefined {
    const pendingDocuments = this.runtime.storage.documents
      .listDocuments()
      .filter(({ revisionId }) => !this.indexedRevisionIds.has(revisionId))
      .filter(({ revisionId }) => this.getFailureCount(revisionId) < MAX_ATTEMPT_COUNT)
      .filter((document) => !this.runtime.passwords.isLocked(document));
    this.pendingCount.setValue(pendingDocuments.length);
    return pendingDocuments.at(-1);
  }

  private getFailureCount(revisionId: string): number {
    return this.failureCountsByRevisionId.get(revisionId) ?? 0;
  }

  /**
   * Joins the document's run if one is under way, because a second would clear the pages of the
   * first. A newer revision ends a run without error.
   */
  private indexOnce(document: Document): Promise<void> {
    const { revisionId } = document;
    const run =
      this.runsByDocumentId.get(document.id) ??
      this.indexRevision(document)
        .catch((error: unknown) => {
          const current = this.runtime.storage.documents.getDocument(document.id);
          if (current.revisionId === revisionId) {
            throw error;
          }
        })
        .finally(() => this.runsByDocumentId.delete(document.id));
    this.runsByDocumentId.set(document.id, run);
    return run;
  }

  private async indexRevision(document: Document): Promise<void> {
    const { storage } = this.runtime;
    const inputFile = toEngineInput(this.runtime, document);
    if (document.pageCount === UNINSPECTED_PDF.pageCount) {
      // The changed record queues the document again.
      const summary = await summarizePdf(this.runtime, inputFile);
      await storage.documents.updateDocument(document.id, summary, document.revisionId);
      return;
    }

    for (const revision of [document.originalRevision, document.previousRevision]) {
      this.indexedRevisionIds.delete(revision?.revisionId ?? '');
    }
    await this.storePageTexts(document, inputFile);
    this.indexedRevisionIds.add(document.revisionId);
    this.indexVersion.setValue(this.indexVersion.getValue() + 1);

    if (!document.encrypted) {
      // This Worker has the file open. If rendering fails, the Library tries again when it needs it.
      await loadCoverUri(this.runtime, document, { thread: 'job', isBackground: true }).catch(noop);
    }
  }

  /** The engine reads the next pages while the database stores the previous ones. */
  private async storePageTexts(document: Document, inputFile: EngineInputFile): Promise<void> {
    const { engine, storage } = this.runtime;
    async function writePages(pages: PageText[]): Promise<void> {
      for (const batch of chunk(pages, PAGES_PER_WRITE)) {
        await storage.pageTexts.addPages(document, batch);
      }
    }

    let pages: PageText[] = [];
    for (const pageIndexes of chunk(range(document.pageCount), PAGES_PER_REQUEST)) {
      const request = { inputFiles: [inputFile], options: { pageIndexes }, isBackground: true };
      const extraction = engine.run(extractText, request);
      // A failure is thrown below, once no write is left that could overlap the next attempt.
      extraction.catch(noop);
      await writePages(pages);
      pages = (await extraction).result.pages;
    }
    await writePages(pages);
  }
}
