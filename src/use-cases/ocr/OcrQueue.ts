import type { Mutex } from 'async-mutex';
import { chunk, noop } from 'es-toolkit';

import { Observable } from '../../core/async/Observable';
import { pdfSummarySchema, type Document } from '../../core/entities/Document';
import { addTextLayer, type RecognizedPage } from '../../core/operations/addTextLayer';
import {
  findPagesToRecognize,
  type PageToRecognize,
} from '../../core/operations/findPagesToRecognize';
import { toEngineInput } from '../documents/runOnDocuments';
import type { DocumentRuntime } from '../Runtime';
import { OCR_PAGES_PER_BATCH, recognizePages } from './recognizePages';

interface OcrProgress {
  documentId: string;
  fraction: number;
}

/**
 * Gives a text layer, in the background, to each document whose `ocrStatus` is `pending`. That
 * stored status is the whole queue, so a relaunch resumes it after the last committed batch.
 */
export class OcrQueue {
  /** Null while the queue is idle. */
  readonly progress = new Observable<OcrProgress | null>(null);
  private readonly runtime: DocumentRuntime;
  private readonly jobQueue: Mutex;
  private isProcessing = false;

  constructor(runtime: DocumentRuntime, jobQueue: Mutex) {
    this.runtime = runtime;
    this.jobQueue = jobQueue;
  }

  start(): void {
    // It rejects when not even a failure can be recorded. The next change tries again.
    const processQueue = (): void => void this.processQueue().catch(noop);
    this.runtime.storage.documents.records.subscribe(processQueue);
    this.runtime.passwords.passwordsByDocumentId.subscribe(processQueue);
    processQueue();
  }

  private async processQueue(): Promise<void> {
    if (this.isProcessing) {
      return;
    }
    this.isProcessing = true;
    try {
      for (let document = this.findNextDocument(); document; document = this.findNextDocument()) {
        await this.processDocument(document);
      }
    } finally {
      this.isProcessing = false;
      this.progress.setValue(null);
    }
  }

  private findNextDocument(): Document | undefined {
    const { storage, passwords } = this.runtime;
    return storage.documents
      .listDocuments()
      .find((document) => document.ocrStatus === 'pending' && !passwords.isLocked(document));
  }

  /** An edit meanwhile wins: the document stays pending, and OCR starts over on the new revision. */
  private async processDocument(initialDocument: Document): Promise<void> {
    const { runtime } = this;
    const { documents } = runtime.storage;
    const documentId = initialDocument.id;
    let document = initialDocument;
    this.progress.setValue({ documentId, fraction: 0 });
    try {
      const request = {
        inputFiles: [toEngineInput(runtime, document)],
        options: {},
        isBackground: true,
      };
      const { pages } = (await runtime.engine.run(findPagesToRecognize, request)).result;
      const onPageDone = (page: PageToRecognize): void => {
        // Throws once the document has been edited or deleted.
        documents.getDocument(documentId, document.revisionId);
        this.progress.setValue({ documentId, fraction: (pages.indexOf(page) + 1) / pages.length });
      };
      const controls = { isBackground: true, onPageDone };
      for (const batch of chunk(pages, OCR_PAGES_PER_BATCH)) {
        const file = toEngineInput(runtime, document);
        const recognizedPages = await recognizePages(runtime, file, batch, controls);
        document = await this.commitTextLayer(document, recognizedPages);
      }
      await documents.updateDocument(documentId, { ocrStatus: 'done' }, document.revisionId);
    } catch {
      if (documents.findDocument(documentId)?.revisionId === document.revisionId) {
        await documents.updateDocument(documentId, { ocrStatus: 'failed' });
      }
    }
  }

  private commitTextLayer(document: Document, pages: RecognizedPage[]): Promise<Document> {
    const { engine, storage } = this.runtime;
    return storage.files.withTempDirectory(async (outputDirectoryUri) => {
      const { result, outputFiles } = await engine.run(addTextLayer, {
        inputFiles: [toEngineInput(this.runtime, document)],
        options: { pages },
        outputDirectoryUri,
        isBackground: true,
      });
      if (result.addedWordCount === 0) {
        return document;
      }
      const pdf = { ...outputFiles[0], pdfSummary: pdfSummarySchema.parse(document) };
      // A commit in the middle of a user's job would make that job's own commit conflict.
      return this.jobQueue.runExclusive(() =>
        storage.documents.commitRevision(document.id, pdf, {
          expectedRevisionId: document.revisionId,
          historyMode: 'amend',
        }),
      );
    });
  }
}
