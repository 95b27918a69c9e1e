import { debounce, noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';

import { useRuntime } from './useRuntime';

const SAVE_DELAY_MS = 400;

export function useSaveReadingPosition(documentId: string, pageIndex: number): void {
  const { documents } = useRuntime().storage;
  const savePosition = useMemo(
    () =>
      debounce((lastPageIndex: number) => {
        // Losing the position is not worth interrupting the reader.
        documents.updateDocument(documentId, { lastPageIndex }).catch(noop);
      }, SAVE_DELAY_MS),
    [documents, documentId],
  );
  useEffect(() => savePosition(pageIndex), [savePosition, pageIndex]);
  useEffect(() => () => savePosition.flush(), [savePosition]);
}
