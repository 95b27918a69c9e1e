import { xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';

import type { ArrangedPage } from '../../../core/pages/pageArrangement';

export interface PageSelection {
  /** Holds only ids of current pages. */
  selectedIds: ReadonlySet<string>;
  togglePage: (pageId: string) => void;
  selectPages: (pages: Pick<ArrangedPage, 'id'>[]) => void;
}

export function usePageSelection(pages: ArrangedPage[]): PageSelection {
  const [pageIds, setPageIds] = useState<string[]>([]);
  // Undo and redo can remove a selected page.
  const selectedIds = useMemo(() => {
    const currentIds = new Set(pages.map(({ id }) => id));
    return new Set(pageIds.filter((pageId) => currentIds.has(pageId)));
  }, [pages, pageIds]);

  return {
    selectedIds,
    togglePage: useCallback((pageId) => setPageIds((current) => xor(current, [pageId])), []),
    selectPages: (newPages) => setPageIds(newPages.map(({ id }) => id)),
  };
}
