import { parsePageSelection } from './parsePageSelection';

it('lists overlapping ranges once, in ascending order', () => {
  expect(parsePageSelection('11, 2-3, 3', 12)).toEqual([1, 2, 10]);
});

it('returns undefined for blank text', () => {
  expect(parsePageSelection(' ', 12)).toBeUndefined();
});
