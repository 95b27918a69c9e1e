import { findNextChange, findPreviousChange } from './changeNavigation';

const pages = [2, 0, 1].map((changeCount, pageIndex) => ({ pageIndex, changeCount }));

it('moves to the next change on the same page', () => {
  expect(findNextChange(pages, { pageIndex: 0, changeIndex: 0 })).toEqual({
    pageIndex: 0,
    changeIndex: 1,
  });
});

it('skips a page without changes', () => {
  expect(findNextChange(pages, { pageIndex: 0, changeIndex: 1 })).toEqual({
    pageIndex: 2,
    changeIndex: 0,
  });
});

it('moves back to the last change of an earlier page', () => {
  expect(findPreviousChange(pages, { pageIndex: 2, changeIndex: 0 })).toEqual({
    pageIndex: 0,
    changeIndex: 1,
  });
});

it('finds nothing after the last change', () => {
  expect(findNextChange(pages, { pageIndex: 2, changeIndex: 0 })).toBeUndefined();
});
