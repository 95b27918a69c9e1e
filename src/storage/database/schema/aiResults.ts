import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SUMMARY_LENGTHS } from '../../../core/entities/Summary';
import { createDocumentIdColumn } from './documents';

export const summaries = sqliteTable('summaries', {
  documentId: createDocumentIdColumn().primaryKey(),
  revisionId: text('revision_id').notNull(),
  length: text('length', { enum: SUMMARY_LENGTHS }).notNull(),
  languageCode: text('language_code'),
  text: text('text').notNull(),
  omittedPageIndexes: text('omitted_page_indexes', { mode: 'json' }).$type<number[]>().notNull(),
});

/** A row belongs to a page's text and not to its index, so it outlasts edits to other pages. */
export const pageTranslations = sqliteTable(
  'page_translations',
  {
    id: integer('id').primaryKey(),
    documentId: createDocumentIdColumn(),
    languageCode: text('language_code').notNull(),
    sourceText: text('source_text').notNull(),
    text: text('text').notNull(),
  },
  (table) => [index('page_translations_by_document').on(table.documentId, table.languageCode)],
);
