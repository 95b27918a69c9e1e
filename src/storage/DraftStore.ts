import * as z from 'zod';

import type { Document } from '../core/entities/Document';
import type { FileStore } from '../core/ports/FileStore';
import type { AppFiles } from './AppFiles';
import type { DocumentRepository } from './DocumentRepository';
import { parseStoredValue } from './storedValues';

/**
 * Unsaved editor work, in `drafts/<documentId>/<editorName>/<sequenceNumber>`. Each write takes a
 * new number, because replacing a file is not atomic.
 */
export class DraftStore {
  private readonly fileStore: FileStore;
  private readonly files: AppFiles;
  private readonly documents: DocumentRepository;

  constructor(fileStore: FileStore, files: AppFiles, documents: DocumentRepository) {
    this.fileStore = fileStore;
    this.files = files;
    this.documents = documents;
  }

  /** Returns null when there is no draft, or the document has been saved since it was written. */
  readDraft<Draft>(
    document: Document,
    editorName: string,
    schema: z.ZodType<Draft>,
  ): Promise<Draft | null> {
    const directoryUri = this.getDirectoryUri(document.id, editorName);
    return this.documents.lockDocument(document.id, async () => {
      const sequenceNumbers = await this.listSequenceNumbers(directoryUri);
      if (sequenceNumbers.length === 0) {
        return null;
      }
      const text = await this.fileStore.readText(`${directoryUri}${Math.max(...sequenceNumbers)}`);
      // OCR changes `revisionId` but neither `updatedAt` nor anything that a draft refers to.
      const fileSchema = z.object({ updatedAt: z.literal(document.updatedAt), draft: schema });
      return parseStoredValue(text, fileSchema)?.draft ?? null;
    });
  }

  /** Does nothing for a document that needs a password. */
  writeDraft(documentId: string, editorName: string, draft: unknown): Promise<void> {
    const directoryUri = this.getDirectoryUri(documentId, editorName);
    return this.documents.writeDerivedData(documentId, async ({ encrypted, updatedAt }) => {
      if (encrypted) {
        return;
      }
      const sequenceNumbers = await this.listSequenceNumbers(directoryUri);
      await this.files.withTempDirectory(async (tempDirectoryUri) => {
        const tempUri = `${tempDirectoryUri}draft`;
        await this.fileStore.writeText(tempUri, JSON.stringify({ updatedAt, draft }));
        await this.fileStore.moveFile(
          tempUri,
          `${directoryUri}${Math.max(0, ...sequenceNumbers) + 1}`,
        );
      });
      for (const sequenceNumber of sequenceNumbers) {
        await this.fileStore.deleteEntry(`${directoryUri}${sequenceNumber}`);
      }
    });
  }

  deleteDraft(documentId: string, editorName: string): Promise<void> {
    return this.documents.lockDocument(documentId, () =>
      this.fileStore.deleteEntry(this.getDirectoryUri(documentId, editorName)),
    );
  }

  private getDirectoryUri(documentId: string, editorName: string): string {
    return `${this.files.draftsDirectoryUri}${documentId}/${editorName}/`;
  }

  private async listSequenceNumbers(directoryUri: string): Promise<number[]> {
    return (await this.fileStore.listDirectory(directoryUri)).map(Number);
  }
}
