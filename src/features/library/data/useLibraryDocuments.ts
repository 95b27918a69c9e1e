import { useIsFocused } from 'expo-router';

import type { Document } from '../../../core/entities/Document';
import { useObservable } from '../../../hooks/useObservable';
import { useRuntime } from '../../../hooks/useRuntime';

/** Behind another screen, the Library must not render again for each part that Split commits. */
export function useLibraryDocuments(): readonly Document[] {
  return useObservable(useRuntime().storage.documents.records, useIsFocused());
}
