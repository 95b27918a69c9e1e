import type { Document, Revision } from '../entities/Document';

export type NewDocument = Pick<Document, 'id' | 'title' | 'source' | 'folderId'> &
  Partial<Pick<Document, 'ocrStatus' | 'tags' | 'createdAt' | 'updatedAt' | 'lastPageIndex'>>;

export function createDocumentRecord(fields: NewDocument, revision: Revision, now: Date): Document {
  return {
    ...revision,
    id: fields.id,
    title: fields.title,
    source: fields.source,
    folderId: fields.folderId,
    createdAt: fields.createdAt ?? now.toISOString(),
    updatedAt: fields.updatedAt ?? now.toISOString(),
    tags: fields.tags ?? [],
    ocrStatus: fields.ocrStatus ?? 'none',
    lastPageIndex: fields.lastPageIndex ?? 0,
    originalRevision: null,
    previousRevision: null,
    isPurgePending: false,
  };
}
