import { findCitedPages } from './findCitedPages';

const SENT_EXCERPTS = [2, 3, 4, 12].map((pageNumber) => ({ pageIndex: pageNumber - 1, text: '' }));

it.each([
  ['The rent is 950 [Page 4].', [4]],
  ['See page 12 and (p. 2).', [2, 12]],
  ['[Pages 2-4]', [2, 3, 4]],
  ['It is on pages 2, 4 and 12.', [2, 4, 12]],
  ['Son 950 euros [Página 3].', [3]],
  ['租金见第４页。', [4]],
  ['It is 950 [4].', [4]],
  ['It takes 4 weeks, see step. 3 of the homepage 2.', []],
])('reads the citations of "%s"', (answer, expectedPages) => {
  expect(findCitedPages(answer, SENT_EXCERPTS)).toEqual(expectedPages);
});

it('ignores a page that was not sent', () => {
  expect(findCitedPages('[Page 4] and [Page 9]', SENT_EXCERPTS)).toEqual([4]);
});
