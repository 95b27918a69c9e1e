import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import type { Observable } from '../core/async/Observable';
import {
  EMPTY_SCAN_DRAFT,
  scanDraftSchema,
  type ScanDraft,
  type ScanPage,
} from '../core/entities/ScanDraft';
import type { FileStore, LocalFile } from '../core/ports/FileStore';
import type { Services } from '../core/ports/Services';
import type { AppFiles } from './AppFiles';
import { ValueStore } from './ValueStore';

/** The unsaved scan: one record, and the photo of each of its pages in `drafts/scan/`. */
export class ScanDraftStore {
  readonly draft: Observable<ScanDraft>;
  private readonly store: ValueStore<ScanDraft>;
  private readonly fileStore: FileStore;
  private readonly files: AppFiles;
  private readonly directoryUri: string;
  /** Keeps a clean-up from deleting a photo whose page is about to be recorded. */
  private readonly photoMutex = new Mutex();

  private constructor(store: ValueStore<ScanDraft>, fileStore: FileStore, files: AppFiles) {
    this.draft = store.value;
    this.store = store;
    this.fileStore = fileStore;
    this.files = files;
    this.directoryUri = `${files.draftsDirectoryUri}scan/`;
  }

  static async open(
    { keyValueStore, fileStore }: Services,
    files: AppFiles,
  ): Promise<ScanDraftStore> {
    const store = await ValueStore.open(
      keyValueStore,
      'scanDraft',
      scanDraftSchema,
      EMPTY_SCAN_DRAFT,
    );
    return new ScanDraftStore(store, fileStore, files);
  }

  getPhoto({ id, photoSizeBytes }: ScanPage): LocalFile {
    return { uri: `${this.directoryUri}${id}.jpg`, name: 'photo.jpg', sizeBytes: photoSizeBytes };
  }

  /** Moves the photo in. The page replaces the one with `replacedPageId`, or else comes last. */
  addPage(page: ScanPage, photoUri: string, replacedPageId?: string): Promise<void> {
    return this.changePhotos(async () => {
      await this.fileStore.moveFile(photoUri, this.getPhoto(page).uri);
      await this.updatePages((pages) =>
        pages.some(({ id }) => id === replacedPageId)
          ? pages.map((existingPage) => (existingPage.id === replacedPageId ? page : existingPage))
          : [...pages, page],
      );
    });
  }

  /** Edits or reorders the pages. */
  updatePages(update: (pages: ScanPage[]) => ScanPage[]): Promise<void> {
    return this.store.updateValue((draft) => ({ ...draft, pages: update(draft.pages) }));
  }

  updateDetails(changes: Partial<Omit<ScanDraft, 'pages'>>): Promise<void> {
    return this.store.updateValue((draft) => ({ ...draft, ...changes }));
  }

  /** Deleting the last page also resets the title, the folder and the page size. */
  deletePages(pageIds: string[]): Promise<void> {
    return this.changePhotos(() =>
      this.store.updateValue((draft) => {
        const pages = draft.pages.filter(({ id }) => !pageIds.includes(id));
        return pages.length > 0 ? { ...draft, pages } : EMPTY_SCAN_DRAFT;
      }),
    );
  }

  deleteUnusedPhotos(): Promise<void> {
    return this.photoMutex.runExclusive(() => {
      const usedUris = this.draft.getValue().pages.map((page) => this.getPhoto(page).uri);
      return this.files.deleteEntriesExcept(this.directoryUri, usedUris);
    });
  }

  private async changePhotos(change: () => Promise<void>): Promise<void> {
    try {
      await this.photoMutex.runExclusive(change);
    } finally {
      // The next change or launch repeats a failed clean-up.
      await this.deleteUnusedPhotos().catch(noop);
    }
  }
}
