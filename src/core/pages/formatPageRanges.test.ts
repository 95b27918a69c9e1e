import { range } from 'es-toolkit';

import { formatPageRanges } from './formatPageRanges';

it('joins consecutive pages into ranges', () => {
  expect(formatPageRanges([0, 1, 2, 6])).toBe('1–3, 7');
});

it('ends with an ellipsis after 40 ranges', () => {
  expect(formatPageRanges(range(0, 1000, 2))).toMatch(/, 77, 79, …$/);
});
