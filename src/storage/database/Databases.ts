import { Mutex } from 'async-mutex';
import { inArray, sql } from 'drizzle-orm';

import type { Document } from '../../core/entities/Document';
import type { SqlExecutors } from '../../core/ports/SqlExecutor';
import { compactSearchIndex } from './compactSearchIndex';
import { openDatabase, type Database } from './openDatabase';
import { documents } from './schema/documents';

/** Two databases with one schema. A document that needs a password uses only `inMemory`. */
export class Databases {
  readonly persistent: Database;
  readonly inMemory: Database;
  /** Keeps indexing from restarting a compaction. Acquire it after a document's lock. */
  readonly searchIndexMutex = new Mutex();

  private constructor(persistent: Database, inMemory: Database) {
    this.persistent = persistent;
    this.inMemory = inMemory;
  }

  static async open(executors: SqlExecutors): Promise<Databases> {
    const [persistent, inMemory] = await Promise.all([
      openDatabase(executors.persistent),
      openDatabase(executors.inMemory),
    ]);
    return new Databases(persistent, inMemory);
  }

  /** For reading. Write through `DocumentRepository.writeDerivedData`. */
  getDatabase(document: Document): Database {
    return document.encrypted ? this.inMemory : this.persistent;
  }

  /** Returns the document's database once it holds the parent row that other tables refer to. */
  async prepareDatabase(document: Document): Promise<Database> {
    const database = this.getDatabase(document);
    await database.insert(documents).values({ id: document.id }).onConflictDoNothing();
    return database;
  }

  async deleteDocumentRows(documentIds: string[]): Promise<void> {
    const ids = sql`(SELECT value FROM json_each(${JSON.stringify(documentIds)}))`;
    for (const database of [this.persistent, this.inMemory]) {
      await database.delete(documents).where(inArray(documents.id, ids));
    }
  }

  async getSizeBytes(): Promise<number> {
    const [[sizeBytes]] = await this.persistent.values<[number]>(
      sql`SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()`,
    );
    return sizeBytes;
  }

  /** Shrinks the database file, which otherwise keeps the pages of deleted rows for reuse. */
  async releaseFreePages(): Promise<void> {
    await this.persistent.run(sql`VACUUM`);
    await this.truncateLog();
  }

  /** Deleted text stays in the FTS5 index and in the write-ahead log until this rewrites both. */
  async eraseDeletedContent(): Promise<void> {
    await this.searchIndexMutex.runExclusive(() => compactSearchIndex(this.persistent));
    await this.truncateLog();
  }

  /** The write-ahead log keeps earlier versions of rows until this empties it. */
  async truncateLog(): Promise<void> {
    await this.persistent.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
  }
}
