import fc from 'fast-check';

import { AppError } from '../AppError';
import { parsePageRanges } from './pageRanges';

it.each([
  ['1-3, 7', [[0, 1, 2], [6]]],
  ['1–3;7', [[0, 1, 2], [6]]],
  [' 2 - 3 ,', [[1, 2]]],
  ['1 to 3 and 7', [[0, 1, 2], [6]]],
  ['1 a 3 y 7', [[0, 1, 2], [6]]],
  ['7-', [[6, 7]]],
  ['-2', [[0, 1]]],
  ['1 4', [[0], [3]]],
  ['１－２，４', [[0, 1], [3]]],
])('parses %j', (text, expectedRanges) => {
  expect(parsePageRanges(text, 8)).toEqual(expectedRanges);
});

it.each([
  ['', 'invalidPageRange'],
  ['-', 'invalidPageRange'],
  ['3-1', 'invalidPageRange'],
  ['1.5', 'invalidPageRange'],
  ['1-2-3', 'invalidPageRange'],
  ['0', 'pageOutOfRange'],
  ['1-99999999999', 'pageOutOfRange'],
])('rejects %j with %s', (text, code) => {
  expect(() => parsePageRanges(text, 8)).toThrow(expect.objectContaining({ code }));
});

it('returns existing pages or an AppError for any text', () => {
  const typedText = fc.string({ unit: fc.constantFrom(...Array.from('0123456789-–,; .e')) });

  const failure = fc.check(
    fc.property(typedText, (text) => {
      try {
        return parsePageRanges(text, 50)
          .flat()
          .every((pageIndex) => pageIndex >= 0 && pageIndex < 50);
      } catch (error) {
        return error instanceof AppError;
      }
    }),
    { seed: 1, numRuns: 2000 },
  );

  expect(failure.counterexample).toBeNull();
});
