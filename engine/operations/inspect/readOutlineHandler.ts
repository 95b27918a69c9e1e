import { readOutline, type OutlineItem } from '../../../src/core/operations/readOutline';
import { readUtf16String } from '../../pdf/pdfium/memory';
import { openWithPdfium } from '../../pdf/pdfium/openWithPdfium';
import { implementOperation } from '../../runtime/implementOperation';

const ROOT_BOOKMARK = 0;

export const readOutlineHandler = implementOperation(readOutline, async (_options, context) => {
  const { pdfium, handle, pageCount } = await openWithPdfium(context.getInputFile(), context);
  const items: OutlineItem[] = [];
  // A damaged outline can link back to an earlier item.
  const visitedBookmarks = new Set<number>();

  function appendChildren(parent: number, depth: number): void {
    let bookmark = pdfium.FPDFBookmark_GetFirstChild(handle, parent);
    while (bookmark !== 0 && !visitedBookmarks.has(bookmark)) {
      visitedBookmarks.add(bookmark);
      items.push(readItem(bookmark, depth));
      appendChildren(bookmark, depth + 1);
      bookmark = pdfium.FPDFBookmark_GetNextSibling(handle, bookmark);
    }
  }

  function readItem(bookmark: number, depth: number): OutlineItem {
    const title = readUtf16String(pdfium, (pointer, byteCount) =>
      pdfium.FPDFBookmark_GetTitle(bookmark, pointer, byteCount),
    );
    const destination = pdfium.FPDFBookmark_GetDest(handle, bookmark);
    const pageIndex = pdfium.FPDFDest_GetDestPageIndex(handle, destination);
    const isValidPage = pageIndex >= 0 && pageIndex < pageCount;
    return { title: title.trim(), depth, pageIndex: isValidPage ? pageIndex : null };
  }

  appendChildren(ROOT_BOOKMARK, 0);
  return { items };
});
