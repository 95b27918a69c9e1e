import { memoize, once } from 'es-toolkit';
import { addLocale, getLocale } from 'numfmt';

// As in "[$€-407]". Excel takes only the symbol from it, where numfmt also takes the separators.
const CURRENCY_LOCALE_PATTERN = /(?<=\[\$[^\]-]+)-[^\]]+(?=\])/g;
// As in "[$-C0A]". A code that starts with F names a format of the system instead.
const LOCALE_CODE_PATTERN = /(?<=\[\$-)(?!F)[\dA-F]+(?=\])/g;
// [MS-LCID] 2.2.
const LANGUAGE_MASK = 0x3_ff;
const DEFAULT_REGION = 0x4_00;

/** Excel shows separators and month names as the reader's own region does. */
export const registerDeviceLocale = once((): string => {
  const numberFormat = new Intl.NumberFormat(undefined, { numberingSystem: 'latn' });
  const { language } = new Intl.Locale(numberFormat.resolvedOptions().locale);
  const parts = numberFormat.formatToParts(1_234_567.5);
  const [group, decimal] = ['group', 'decimal'].map(
    (partType) => parts.find(({ type }) => type === partType)?.value,
  );
  addLocale({ ...getLocale(language), group: group ?? ',', decimal: decimal ?? '.' }, language);
  return language;
});

/** Rewrites the locales in `formatCode` to what numfmt formats as Excel does. */
export const normalizeLocaleCodes = memoize((formatCode: string): string =>
  formatCode.replace(CURRENCY_LOCALE_PATTERN, '').replace(LOCALE_CODE_PATTERN, (hexCode) => {
    const code = Number.parseInt(hexCode, 16);
    // numfmt lacks the codes of some regions, among them Spain's.
    return getLocale(code) ? hexCode : (DEFAULT_REGION | (code & LANGUAGE_MASK)).toString(16);
  }),
);
