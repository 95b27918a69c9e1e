export const POINTS_PER_INCH = 72;
export const POINTS_PER_MILLIMETER = POINTS_PER_INCH / 25.4;

const POINTS_PER_UNIT = { mm: POINTS_PER_MILLIMETER, in: POINTS_PER_INCH };
const FRACTION_DIGITS = { mm: 1, in: 2 };
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d*)$/;

export type LengthUnit = keyof typeof POINTS_PER_UNIT;

/** Converts a typed length, with a decimal point or a decimal comma, to points. */
export function parseLength(text: string, unit: LengthUnit): number | undefined {
  const decimalText = text.normalize('NFKC').replace(unit, '').replace(',', '.').trim();
  return DECIMAL_PATTERN.test(decimalText)
    ? Number(`0${decimalText}`) * POINTS_PER_UNIT[unit]
    : undefined;
}

export function formatLength(points: number, unit: LengthUnit, locale: string): string {
  return (points / POINTS_PER_UNIT[unit]).toLocaleString(locale, {
    maximumFractionDigits: FRACTION_DIGITS[unit],
    useGrouping: false,
  });
}
