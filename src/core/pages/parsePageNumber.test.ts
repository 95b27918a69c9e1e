import { parsePageNumber } from './parsePageNumber';

it('returns the index of a page number with spaces around it', () => {
  expect(parsePageNumber(' 12 ', 12)).toBe(11);
});

it.each([undefined, '', '0', '13', '1.5', 'two'])('rejects %p in 12 pages', (text) => {
  expect(parsePageNumber(text, 12)).toBeUndefined();
});
