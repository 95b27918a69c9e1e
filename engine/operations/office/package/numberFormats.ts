import { format, formatColor } from 'numfmt';

import { normalizeLocaleCodes, registerDeviceLocale } from './formatLocales';

// ECMA-376, 18.8.30. Excel states the currency formats 5 to 8, 42 and 44 in the file. Libraries
// that leave them out define them in dollars.
const BUILT_IN_FORMATS: Partial<Record<number, string>> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  5: '$#,##0_);($#,##0)',
  6: '$#,##0_);[Red]($#,##0)',
  7: '$#,##0.00_);($#,##0.00)',
  8: '$#,##0.00_);[Red]($#,##0.00)',
  9: '0%',
  10: '0.00%',
  11: '0.00E+00',
  12: '# ?/?',
  13: '# ??/??',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  18: 'h:mm AM/PM',
  19: 'h:mm:ss AM/PM',
  20: 'h:mm',
  21: 'h:mm:ss',
  32: 'h:mm',
  33: 'h:mm:ss',
  37: '#,##0_);(#,##0)',
  38: '#,##0_);[Red](#,##0)',
  39: '#,##0.00_);(#,##0.00)',
  40: '#,##0.00_);[Red](#,##0.00)',
  41: '#,##0_);(#,##0);"-"_)',
  42: '$#,##0_);$(#,##0);$"-"_)',
  43: '#,##0.00_);(#,##0.00);"-"??_)',
  44: '$#,##0.00_);$(#,##0.00);$"-"??_)',
  45: 'mm:ss',
  46: '[h]:mm:ss',
  47: 'mm:ss.0',
  48: '##0.0E+0',
  49: '@',
};
const SHORT_DATE_FORMAT_IDS = [
  14, 27, 28, 29, 30, 31, 34, 35, 36, 50, 51, 52, 53, 54, 55, 56, 57, 58,
];
const SHORT_DATE_TIME_FORMAT_ID = 22;
const DATE_PART_CODES: Partial<Record<string, string>> = { day: 'd', month: 'm', year: 'y' };

/** Excel shows the short date in the order of the reader's own region. */
function getShortDateFormat(): string {
  const parts = new Intl.DateTimeFormat().formatToParts(new Date(2000, 0, 2));
  return parts
    .map(({ type, value }) => DATE_PART_CODES[type]?.repeat(value.length) ?? `"${value}"`)
    .join('');
}

export function getBuiltInNumberFormat(formatId: number): string {
  if (formatId === SHORT_DATE_TIME_FORMAT_ID) {
    return `${getShortDateFormat()} h:mm`;
  }
  return SHORT_DATE_FORMAT_IDS.includes(formatId)
    ? getShortDateFormat()
    : (BUILT_IN_FORMATS[formatId] ?? 'General');
}

/** Returns the text that a cell shows, and the colour that its format asks for, as in "[Red]". */
export function formatValue(
  value: number | string,
  formatCode: string,
  epoch1904: boolean,
): { text: string; color?: string } {
  const locale = registerDeviceLocale();
  const plainText = format('General', value, { locale });
  if (formatCode === 'General') {
    return { text: plainText };
  }
  // A value that its format cannot show is printed plainly, where Excel would print "####".
  const text = format(normalizeLocaleCodes(formatCode), value, {
    locale,
    epoch1904,
    throws: false,
    invalid: plainText,
    overflow: plainText,
  });
  const color = formatCode.includes('[')
    ? formatColor(formatCode, value, { throws: false })
    : undefined;
  return { text, color: typeof color === 'string' ? color : undefined };
}
