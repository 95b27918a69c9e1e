import { and, eq } from 'drizzle-orm';

import type { Document } from '../core/entities/Document';
import type { PageText } from '../core/operations/extractText';
import { normalizeText } from '../core/search/normalizeText';
import { splitIntoChunks } from '../core/search/splitIntoChunks';
import type { Databases } from './database/Databases';
import { deletePageTexts } from './database/deletePageTexts';
import type { Database } from './database/openDatabase';
import { indexedRevisions, pageChunks, pageTexts } from './database/schema/pageTexts';
import type { DocumentRepository } from './DocumentRepository';

/** Page texts and their search index. A write throws once `document` is no longer current. */
export class PageTextRepository {
  private readonly databases: Databases;
  private readonly documents: DocumentRepository;

  constructor(databases: Databases, documents: DocumentRepository) {
    this.databases = databases;
    this.documents = documents;
  }

  async listIndexedRevisionIds(): Promise<string[]> {
    const rows = await this.databases.persistent.select().from(indexedRevisions);
    return rows.map((row) => row.revisionId);
  }

  /** Returns what is indexed so far. `DocumentIndexer.getPageTexts` waits for every page. */
  async listPageTexts(document: Document): Promise<PageText[]> {
    const { documentId, revisionId, pageIndex, text, fromOcr } = pageTexts;
    return this.databases
      .getDatabase(document)
      .select({ pageIndex, text, fromOcr })
      .from(pageTexts)
      .where(and(eq(documentId, document.id), eq(revisionId, document.revisionId)))
      .orderBy(pageIndex);
  }

  clearPages(document: Document): Promise<void> {
    return this.writeRows(document, (database) => deletePageTexts(database, document.id));
  }

  addPages(document: Document, pages: PageText[]): Promise<void> {
    const { id: documentId, revisionId } = document;
    const pageRows = pages.map((page) => ({ ...page, documentId, revisionId }));
    const chunkRows = pages.flatMap(({ pageIndex, text }) =>
      splitIntoChunks(text).map(({ start, end }) => ({
        documentId,
        pageIndex,
        startOffset: start,
        endOffset: end,
        searchText: normalizeText(text.slice(start, end)),
      })),
    );
    return this.writeRows(document, (database) => {
      const chunkInserts =
        chunkRows.length > 0 ? [database.insert(pageChunks).values(chunkRows)] : [];
      return database.batch([database.insert(pageTexts).values(pageRows), ...chunkInserts]);
    });
  }

  markIndexed(document: Document): Promise<void> {
    const row = { documentId: document.id, revisionId: document.revisionId };
    return this.writeRows(document, (database) => database.insert(indexedRevisions).values(row));
  }

  private async writeRows(
    { id, revisionId }: Document,
    write: (database: Database) => Promise<unknown>,
  ): Promise<void> {
    await this.documents.writeDerivedData(id, (_document, database) => write(database), revisionId);
  }
}
