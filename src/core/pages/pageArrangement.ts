import { range } from 'es-toolkit';
import * as z from 'zod';

import { normalizeRotation } from '../geometry/pageGeometry';

const arrangedPageSchema = z.object({
  /** Stays the same when the page moves. */
  id: z.string(),
  documentId: z.string(),
  pageIndex: z.int().nonnegative(),
  /** Clockwise degrees, added to the page's own rotation. */
  rotation: z.int(),
  /** A blank page has the size of the page that the other properties describe. */
  isBlank: z.boolean(),
});

/** The pages that a document will have once Organize is applied. */
export const pageArrangementSchema = z.array(arrangedPageSchema).min(1);

export type ArrangedPage = z.infer<typeof arrangedPageSchema>;

type PageIds = ReadonlySet<string>;

/** `idPrefix` has to differ between two lists of the same document that are used together. */
export function listPages(
  document: { id: string; pageCount: number },
  idPrefix = '',
): ArrangedPage[] {
  return range(document.pageCount).map((pageIndex) => ({
    id: `${idPrefix}${pageIndex}`,
    documentId: document.id,
    pageIndex,
    rotation: 0,
    isBlank: false,
  }));
}

/** Gathers the given pages, in their current order, so that the first one is at `targetIndex`. */
export function movePages(
  pages: ArrangedPage[],
  pageIds: PageIds,
  targetIndex: number,
): ArrangedPage[] {
  const otherPages = pages.filter(({ id }) => !pageIds.has(id));
  const movedPages = pages.filter(({ id }) => pageIds.has(id));
  const result = insertPages(otherPages, targetIndex, movedPages);
  return result.every((page, index) => page === pages[index]) ? pages : result;
}

/** Moves the dragged page to `toIndex`. If it is selected, the other selected pages join it. */
export function dropPage(
  pages: ArrangedPage[],
  selectedIds: PageIds,
  fromIndex: number,
  toIndex: number,
): ArrangedPage[] {
  const draggedId = pages[fromIndex].id;
  const movedIds = selectedIds.has(draggedId) ? selectedIds : new Set([draggedId]);
  const precedingPages = pages.filter(({ id }) => id !== draggedId).slice(0, toIndex);
  return movePages(pages, movedIds, precedingPages.filter(({ id }) => !movedIds.has(id)).length);
}

export function rotatePages(pages: ArrangedPage[], pageIds: PageIds): ArrangedPage[] {
  return pages.map((page) =>
    pageIds.has(page.id) ? { ...page, rotation: normalizeRotation(page.rotation + 90) } : page,
  );
}

/** A PDF needs a page, so deleting all of them changes nothing. */
export function deletePages(pages: ArrangedPage[], pageIds: PageIds): ArrangedPage[] {
  const remainingPages = pages.filter(({ id }) => !pageIds.has(id));
  return remainingPages.length > 0 ? remainingPages : pages;
}

/** New pages go after the last selected page, or to the end when none is selected. */
export function getInsertionIndex(pages: ArrangedPage[], selectedIds: PageIds): number {
  return pages.findLastIndex(({ id }) => selectedIds.has(id)) + 1 || pages.length;
}

/** The blank page takes the size of the page before it. */
export function insertBlankPage(pages: ArrangedPage[], index: number, id: string): ArrangedPage[] {
  return insertPages(pages, index, [{ ...pages[index - 1], id, isBlank: true }]);
}

export function insertPages(
  pages: ArrangedPage[],
  index: number,
  newPages: ArrangedPage[],
): ArrangedPage[] {
  return pages.slice(0, index).concat(newPages, pages.slice(index));
}
