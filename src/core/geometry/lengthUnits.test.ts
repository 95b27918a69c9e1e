import { formatLength, parseLength } from './lengthUnits';

it.each(['12,5', '12.5', ' 12.50 ', '12,5 mm', '１２．５'])('reads "%s" as 12.5 mm', (text) => {
  expect(parseLength(text, 'mm')).toBeCloseTo(35.433);
});

it.each([
  ['.5', 36],
  ['2,', 144],
  [',', 0],
])('reads the half-typed "%s" in inches', (text, expectedPoints) => {
  expect(parseLength(text, 'in')).toBe(expectedPoints);
});

it.each(['', '-3', '1e3', '1.2.3', '2 in', 'wide'])('rejects "%s" in millimetres', (text) => {
  expect(parseLength(text, 'mm')).toBeUndefined();
});

it('formats with the decimal separator of the language', () => {
  expect(formatLength(35.433, 'mm', 'es')).toBe('12,5');
});
