import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SentContent } from '../../../core/entities/ChatThread';
import { createDocumentIdColumn } from './documents';

export const chatThreads = sqliteTable('chat_threads', {
  id: text('id').primaryKey(),
  documentId: createDocumentIdColumn().unique(),
  providerId: text('provider_id').notNull(),
});

export const chatMessages = sqliteTable(
  'chat_messages',
  {
    id: integer('id').primaryKey({ autoIncrement: true }),
    threadId: text('thread_id')
      .notNull()
      .references(() => chatThreads.id, { onDelete: 'cascade' }),
    role: text('role', { enum: ['user', 'assistant'] }).notNull(),
    text: text('text').notNull(),
    pages: text('pages', { mode: 'json' }).$type<number[]>().notNull(),
    at: text('at').notNull(),
    isCutOff: integer('is_cut_off', { mode: 'boolean' }).notNull(),
    sentContent: text('sent_content', { mode: 'json' }).$type<SentContent>(),
  },
  (table) => [index('chat_messages_by_thread').on(table.threadId)],
);
