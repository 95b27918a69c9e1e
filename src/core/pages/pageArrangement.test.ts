import fc from 'fast-check';

import {
  deletePages,
  dropPage,
  getInsertionIndex,
  insertBlankPage,
  listPages,
  movePages,
  rotatePages,
} from './pageArrangement';

const PAGES = listPages({ id: 'document', pageCount: 5 });

function joinIds(pages) {
  return pages.map(({ id }) => id).join('');
}

it('gathers moved pages at the target index in their current order', () => {
  expect(joinIds(movePages(PAGES, new Set(['4', '0']), 1))).toBe('10423');
});

it('makes no undo step of a page that is dropped where it was', () => {
  expect(dropPage(PAGES, new Set(), 2, 2)).toBe(PAGES);
});

it('takes the selection along with a selected page that is dropped', () => {
  expect(joinIds(dropPage(PAGES, new Set(['0', '2']), 0, 3))).toBe('13024');
});

it('leaves the selection behind when an unselected page is dropped', () => {
  expect(joinIds(dropPage(PAGES, new Set(['0', '2']), 4, 0))).toBe('40123');
});

it('never loses or repeats a page in a drop', () => {
  const selections = fc.subarray(PAGES.map(({ id }) => id));

  fc.assert(
    fc.property(selections, fc.nat(4), fc.nat(4), (selectedIds, fromIndex, toIndex) => {
      const pages = dropPage(PAGES, new Set(selectedIds), fromIndex, toIndex);

      expect(pages.map(({ id }) => id).toSorted()).toEqual(['0', '1', '2', '3', '4']);
    }),
    { seed: 1 },
  );
});

it('returns a page to its own rotation after four quarter turns', () => {
  const pages = [{ ...PAGES[0], rotation: 270 }];

  expect(rotatePages(pages, new Set(['0']))[0].rotation).toBe(0);
});

it('refuses to delete every page', () => {
  expect(deletePages(PAGES, new Set(['0', '1', '2', '3', '4']))).toBe(PAGES);
});

it.each([
  [['2', '0'], 3],
  [[], 5],
])('inserts at the index after the selection %j', (selectedIds, expectedIndex) => {
  expect(getInsertionIndex(PAGES, new Set(selectedIds))).toBe(expectedIndex);
});

it('sizes a blank page after the page before it', () => {
  expect(insertBlankPage(PAGES, 2, 'blank')[2]).toMatchObject({ pageIndex: 1, isBlank: true });
});
