import type { DocumentRuntime } from '../Runtime';

/** Deletes documents with their revisions, text, chats, thumbnails, drafts and shared copies. */
export async function deleteDocuments(
  { storage, passwords }: DocumentRuntime,
  documentIds: string[],
): Promise<void> {
  await storage.documents.deleteDocuments(documentIds);
  for (const documentId of documentIds) {
    passwords.deletePassword(documentId);
  }
  await storage.passwordAttempts.deleteRecords(documentIds);
}
