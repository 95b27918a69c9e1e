import { formatValue, getBuiltInNumberFormat } from './numberFormats';

beforeAll(() => {
  const deviceFormat = new Intl.NumberFormat('es-US');
  jest.spyOn(Intl, 'NumberFormat').mockReturnValue(deviceFormat);
});

it("uses the device's separators whatever the region of a currency", () => {
  expect(formatValue(1234.5, '#,##0.00 [$€-407]', false).text).toBe('1,234.50 €');
});

it("names months in the device's language", () => {
  expect(formatValue(45_352, 'mmmm', false).text).toBe('marzo');
});

it.each([
  ['C0A', 'marzo'],
  ['1010C0A', 'marzo'],
  ['409', 'March'],
  ['1010407', 'März'],
])('names months in the language of locale code %s', (localeCode, expected) => {
  expect(formatValue(45_352, `[$-${localeCode}]mmmm`, false).text).toBe(expected);
});

it('knows a built-in currency format that the file does not state', () => {
  expect(formatValue(-1234.5, getBuiltInNumberFormat(7), false).text).toBe('($1,234.50)');
});
