import type { PageComparison } from '../operations/compareDocuments';

/** One change of a comparison. On a page without changes, `changeIndex` is 0. */
export interface ChangePosition {
  pageIndex: number;
  changeIndex: number;
}

type PageChanges = Pick<PageComparison, 'pageIndex' | 'changeCount'>;

export function findNextChange(
  pages: PageChanges[],
  { pageIndex, changeIndex }: ChangePosition,
): ChangePosition | undefined {
  if (changeIndex + 1 < pages[pageIndex].changeCount) {
    return { pageIndex, changeIndex: changeIndex + 1 };
  }
  const page = pages.slice(pageIndex + 1).find(({ changeCount }) => changeCount > 0);
  return page && { pageIndex: page.pageIndex, changeIndex: 0 };
}

export function findPreviousChange(
  pages: PageChanges[],
  { pageIndex, changeIndex }: ChangePosition,
): ChangePosition | undefined {
  if (changeIndex > 0) {
    return { pageIndex, changeIndex: changeIndex - 1 };
  }
  const page = pages.slice(0, pageIndex).findLast(({ changeCount }) => changeCount > 0);
  return page && { pageIndex: page.pageIndex, changeIndex: page.changeCount - 1 };
}
