/** Undefined is a blank cell, and NaN is an error value such as #N/A. */
export type FormulaValue = number | string | boolean | undefined;

// Excel sorts numbers before text, and text before logical values.
const TYPE_ORDER = ['number', 'string', 'boolean'];
const SIGNIFICANT_DIGIT_COUNT = 15;

export const COMPARISONS: Record<string, (order: number) => boolean> = {
  '=': (order) => order === 0,
  '<>': (order) => order !== 0,
  '<': (order) => order < 0,
  '<=': (order) => order <= 0,
  '>': (order) => order > 0,
  '>=': (order) => order >= 0,
};

export function isErrorValue(value: FormulaValue): boolean {
  return typeof value === 'number' && !Number.isFinite(value);
}

export function toNumber(value: FormulaValue): number {
  return typeof value === 'string' && value.trim() === '' ? NaN : Number(value ?? 0);
}

export function toText(value: FormulaValue): string {
  return typeof value === 'boolean' ? String(value).toUpperCase() : String(value ?? '');
}

export function isTrue(value: FormulaValue): boolean {
  return typeof value !== 'string' && !isErrorValue(value) && Boolean(value);
}

/** Removes the binary rounding error that Excel hides, so that 0.1 + 0.2 equals 0.3. */
export function roundToPrecision(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Returns a negative number, 0 or a positive number. Text compares without regard to case. */
export function compareValues(first: FormulaValue, second: FormulaValue): number {
  // A blank cell takes the type of the other operand.
  const firstType = typeof (first ?? second);
  const secondType = typeof (second ?? first);
  if (firstType !== secondType) {
    return TYPE_ORDER.indexOf(firstType) - TYPE_ORDER.indexOf(secondType);
  }
  if (firstType === 'string') {
    return toText(first).toLowerCase().localeCompare(toText(second).toLowerCase());
  }
  return roundToPrecision(toNumber(first)) - roundToPrecision(toNumber(second));
}
