import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The parent of every row that belongs to a document: deleting it deletes them all. */
export const documents = sqliteTable('documents', { id: text('id').primaryKey() });

export function createDocumentIdColumn() {
  return text('document_id')
    .notNull()
    .references(() => documents.id, { onDelete: 'cascade' });
}
