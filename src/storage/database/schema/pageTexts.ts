import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createDocumentIdColumn } from './documents';

/** The revision of each document whose every page is indexed. */
export const indexedRevisions = sqliteTable('indexed_revisions', {
  documentId: createDocumentIdColumn().primaryKey(),
  revisionId: text('revision_id').notNull(),
});

export const pageTexts = sqliteTable(
  'page_texts',
  {
    documentId: createDocumentIdColumn(),
    pageIndex: integer('page_index').notNull(),
    revisionId: text('revision_id').notNull(),
    fromOcr: integer('from_ocr', { mode: 'boolean' }).notNull(),
    text: text('text').notNull(),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.pageIndex] })],
);

/** Triggers mirror `search_text` into the FTS5 trigram table `chunk_index`, whose rowid is `id`. */
export const pageChunks = sqliteTable(
  'page_chunks',
  {
    id: integer('id').primaryKey(),
    documentId: createDocumentIdColumn(),
    pageIndex: integer('page_index').notNull(),
    /** The chunk's range in the page's text, in UTF-16 code units. */
    startOffset: integer('start_offset').notNull(),
    endOffset: integer('end_offset').notNull(),
    /** The chunk after `normalizeText`. */
    searchText: text('search_text').notNull(),
  },
  (table) => [index('page_chunks_by_document').on(table.documentId)],
);
