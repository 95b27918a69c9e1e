import { useSyncExternalStore } from 'react';

import type { Document } from '../core/entities/Document';
import { useObservable } from './useObservable';
import { useRuntime } from './useRuntime';

export function useDocuments(): readonly Document[] {
  return useObservable(useRuntime().storage.documents.records);
}

/** Returns the documents that still exist, in the order of `documentIds`. */
export function useDocumentsById(documentIds: string[]): Document[] {
  const { documents } = useRuntime().storage;
  useObservable(documents.records, documentIds.length > 0);
  return documentIds.flatMap((documentId) => documents.findDocument(documentId) ?? []);
}

export function useDocument(documentId: string): Document | undefined {
  const { documents } = useRuntime().storage;
  return useSyncExternalStore(documents.records.subscribe, () =>
    documents.findDocument(documentId),
  );
}

/** Whether the document needs a password that the user has not given since the launch. */
export function useIsLocked(document: Document): boolean {
  const { passwords } = useRuntime();
  return useSyncExternalStore(passwords.passwordsByDocumentId.subscribe, () =>
    passwords.isLocked(document),
  );
}
