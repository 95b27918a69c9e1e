import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { Document } from '../../core/entities/Document';
import { useDocumentsById } from '../../hooks/useDocuments';

export interface ToolSource {
  /** In the user's order. */
  documents: Document[];
  setDocumentIds: (documentIds: string[]) => void;
}

/** Holds a tool's input documents, starting with the route's `documentIds` parameter. */
export function useToolSource(): ToolSource {
  const parameters = useLocalSearchParams<{ documentIds?: string }>();
  const [documentIds, setDocumentIds] = useState(parameters.documentIds?.split(',') ?? []);
  return { documents: useDocumentsById(documentIds), setDocumentIds };
}
