import { and, eq } from 'drizzle-orm';
import type { BatchItem } from 'drizzle-orm/batch';

import type { Document } from '../core/entities/Document';
import type { PageText } from '../core/operations/extractText';
import { normalizeText } from '../core/search/normalizeText';
import { splitIntoChunks } from '../core/search/splitIntoChunks';
import type { Databases } from './database/Databases';
import type { Database } from './database/openDatabase';
import { indexedRevisions, pageChunks, pageTexts } from './database/schema/pageTexts';
import type { DocumentRepository } from './DocumentRepository';

type Statements = [BatchItem<'sqlite'>, ...BatchItem<'sqlite'>[]];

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

  /**
   * Takes a revision's pages in order, in any number of calls. The first page replaces those of the
   * earlier revision, and the last one marks the revision as indexed.
   */
  async addPages(document: Document, pages: PageText[]): Promise<void> {
    const { id: documentId, revisionId } = document;
    const { searchIndexMutex } = this.databases;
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
    const hasFirstPage = pages.some(({ pageIndex }) => pageIndex === 0);
    const hasLastPage = pages.some(({ pageIndex }) => pageIndex === document.pageCount - 1);

    function writeRows(_document: Document, database: Database): Promise<unknown> {
      const statements: Statements = [database.insert(pageTexts).values(pageRows)];
      if (hasFirstPage) {
        for (const table of [indexedRevisions, pageChunks, pageTexts]) {
          statements.unshift(database.delete(table).where(eq(table.documentId, documentId)));
        }
      }
      if (chunkRows.length > 0) {
        statements.push(database.insert(pageChunks).values(chunkRows));
      }
      if (hasLastPage) {
        statements.push(database.insert(indexedRevisions).values({ documentId, revisionId }));
      }
      return searchIndexMutex.runExclusive(() => database.batch(statements));
    }
    await this.documents.writeDerivedData(documentId, writeRows, revisionId);
  }
}
