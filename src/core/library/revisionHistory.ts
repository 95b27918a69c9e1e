import { revisionSchema, type Document, type Revision } from '../entities/Document';

/**
 * What a new revision does to the earlier ones.
 *
 * - `save`: the current revision becomes the previous one.
 * - `amend`: the current revision is replaced, because the change (OCR) does not count as a save.
 * - `purge`: every earlier revision is erased.
 */
export type HistoryMode = 'save' | 'amend' | 'purge';

/** Returns the record of `document` with `revision` as its current one. */
export function applyRevision(
  document: Document,
  revision: Revision,
  historyMode: HistoryMode,
  now: Date,
): Document {
  const currentRevision = revisionSchema.parse(document);
  const updatedAt = now.toISOString();
  const originalRevision = document.originalRevision ?? currentRevision;

  // Nothing of a document that needs a password may stay readable without it.
  if (historyMode === 'purge' || (revision.encrypted && !document.encrypted)) {
    const history = { originalRevision: null, previousRevision: null, isPurgePending: true };
    return { ...document, ...revision, ...history, updatedAt };
  }
  if (historyMode === 'amend') {
    // An imported file keeps its exact bytes. A scan without its text layer is worth nothing.
    const history = document.source === 'import' ? { originalRevision } : {};
    return { ...document, ...revision, ...history };
  }
  const isOriginal = revision.revisionId === originalRevision.revisionId;
  return {
    ...document,
    ...revision,
    updatedAt,
    originalRevision: isOriginal ? null : originalRevision,
    previousRevision: currentRevision,
  };
}
