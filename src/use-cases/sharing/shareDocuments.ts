import type { Document } from '../../core/entities/Document';
import { toEngineInput } from '../documents/runOnDocuments';
import type { DocumentRuntime } from '../Runtime';
import { shareFiles } from './shareFiles';

/** Shares documents under their titles. */
export async function shareDocuments(
  runtime: DocumentRuntime,
  documents: Document[],
): Promise<void> {
  const files = documents.map(({ id }) =>
    toEngineInput(runtime, runtime.storage.documents.getDocument(id)),
  );
  await shareFiles(runtime, files, documents[0].title);
}
