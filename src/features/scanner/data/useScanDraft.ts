import type { ScanDraft, ScanPage } from '../../../core/entities/ScanDraft';
import { moveItem } from '../../../core/pages/moveItem';
import type { PageSize } from '../../../core/scan/pageLayout';
import { useAction } from '../../../hooks/useAction';
import { useDefaultPageSize } from '../../../hooks/useDefaultPageSize';
import { useObservable } from '../../../hooks/useObservable';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ScanDraftStore } from '../../../storage/ScanDraftStore';

interface EditableScanDraft extends ScanDraft {
  pageSize: PageSize;
  updateDetails: (changes: Partial<Omit<ScanDraft, 'pages'>>) => void;
  /** `getChanges` receives the latest state of each page, so that quick taps add up. */
  updatePages: (pageIds: string[], getChanges: (page: ScanPage) => Partial<ScanPage>) => void;
  movePage: (fromIndex: number, toIndex: number) => void;
  deletePages: (pageIds: string[]) => void;
}

/** The unsaved scan. Every change is stored at once, and a failure is explained in a toast. */
export function useScanDraft(): EditableScanDraft {
  const draft = useObservable(useRuntime().storage.scanDraft.draft);
  const defaultPageSize = useDefaultPageSize();
  const { mutate } = useAction(({ storage }, change: (store: ScanDraftStore) => Promise<void>) =>
    change(storage.scanDraft),
  );
  const changePages = (update: (pages: ScanPage[]) => ScanPage[]): void =>
    mutate((store) => store.updatePages(update));

  return {
    ...draft,
    pageSize: draft.pageSize ?? defaultPageSize,
    updateDetails: (changes) => mutate((store) => store.updateDetails(changes)),
    updatePages: (pageIds, getChanges) =>
      changePages((pages) =>
        pages.map((page) => (pageIds.includes(page.id) ? { ...page, ...getChanges(page) } : page)),
      ),
    movePage: (fromIndex, toIndex) => changePages((pages) => moveItem(pages, fromIndex, toIndex)),
    deletePages: (pageIds) => mutate((store) => store.deletePages(pageIds)),
  };
}
