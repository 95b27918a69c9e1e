import { eq } from 'drizzle-orm';

import type { Database } from './openDatabase';
import { indexedRevisions, pageChunks, pageTexts } from './schema/pageTexts';

/** Deletes a document's page texts and their entries in the search index. */
export async function deletePageTexts(database: Database, documentId: string): Promise<void> {
  await database.batch([
    database.delete(indexedRevisions).where(eq(indexedRevisions.documentId, documentId)),
    database.delete(pageChunks).where(eq(pageChunks.documentId, documentId)),
    database.delete(pageTexts).where(eq(pageTexts.documentId, documentId)),
  ]);
}
