import { formatOrdinal } from './formatOrdinal';

it.each([
  [1994, 'upperRoman', 'MCMXCIV'],
  [28, 'lowerLetter', 'bb'],
  [7, 'decimalZero', '07'],
  [21, 'chineseCounting', '二十一'],
  [0, 'lowerRoman', '0'],
  [3, 'thaiCounting', '3'],
])('formats %d in %s as %s', (value, format, expectedText) => {
  expect(formatOrdinal(value, format)).toBe(expectedText);
});
