import { eq } from 'drizzle-orm';

import type { ChatMessage, ChatThread } from '../core/entities/ChatThread';
import type { Databases } from './database/Databases';
import { chatMessages, chatThreads } from './database/schema/chats';
import type { DocumentRepository } from './DocumentRepository';

export class ChatRepository {
  private readonly databases: Databases;
  private readonly documents: DocumentRepository;

  constructor(databases: Databases, documents: DocumentRepository) {
    this.databases = databases;
    this.documents = documents;
  }

  /** Leaves out protected documents, whose threads are in memory only. */
  async listDocumentIdsWithStoredThread(): Promise<string[]> {
    const threads = await this.databases.persistent.select().from(chatThreads);
    return threads.map(({ documentId }) => documentId);
  }

  async findThread(documentId: string): Promise<ChatThread | null> {
    const rows = await this.databases
      .getDatabase(this.documents.getDocument(documentId))
      .select({ thread: chatThreads, message: chatMessages })
      .from(chatThreads)
      .innerJoin(chatMessages, eq(chatMessages.threadId, chatThreads.id))
      .where(eq(chatThreads.documentId, documentId))
      .orderBy(chatMessages.id);
    const messages = rows.map(({ message }) => message);
    return rows.length > 0 ? { ...rows[0].thread, messages } : null;
  }

  /** Creates the thread or updates its provider. An answer names the revision that it quotes. */
  async addMessage(
    { id, documentId, providerId }: Omit<ChatThread, 'messages'>,
    message: Omit<ChatMessage, 'id' | 'at'>,
    quotedRevisionId?: string,
  ): Promise<void> {
    const at = new Date().toISOString();
    await this.documents.writeDerivedData(documentId, ({ revisionId }, database) => {
      this.documents.assertNotErased(documentId, quotedRevisionId ?? revisionId);
      return database.batch([
        database
          .insert(chatThreads)
          .values({ id, documentId, providerId })
          .onConflictDoUpdate({ target: chatThreads.documentId, set: { providerId } }),
        database.insert(chatMessages).values({ ...message, threadId: id, at }),
      ]);
    });
  }

  /** Adds a whole thread, with the times of its messages, to a document that has none. */
  async addThread(
    thread: Omit<ChatThread, 'messages'>,
    messages: Omit<ChatMessage, 'id'>[],
  ): Promise<void> {
    await this.documents.writeDerivedData(thread.documentId, (_document, database) =>
      database.batch([
        database.insert(chatThreads).values(thread),
        ...messages.map((message) =>
          database.insert(chatMessages).values({ ...message, threadId: thread.id }),
        ),
      ]),
    );
  }

  async deleteThread(documentId: string): Promise<void> {
    await this.documents.writeDerivedData(documentId, (_document, database) =>
      database.delete(chatThreads).where(eq(chatThreads.documentId, documentId)),
    );
    await this.databases.truncateLog();
  }
}
