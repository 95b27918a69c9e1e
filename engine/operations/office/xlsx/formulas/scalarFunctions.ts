import { escapeRegExp, mapValues } from 'es-toolkit';

import {
  compareValues,
  COMPARISONS,
  isErrorValue,
  isTrue,
  roundToPrecision,
  toNumber,
  toText,
  type FormulaValue,
} from './formulaValues';

type ScalarFunction = (...values: FormulaValue[]) => FormulaValue;
export type ScalarFunctions = Partial<Record<string, ScalarFunction>>;

const MS_PER_DAY = 86_400_000;
const DAYS_PER_WEEK = 7;

/** Excel's wildcards are "*" and "?". */
export function toWildcardSource(text: string): string {
  return escapeRegExp(text).replaceAll('\\*', '.*').replaceAll('\\?', '.');
}

function withNumbers(calculate: (...numbers: number[]) => FormulaValue): ScalarFunction {
  return (...values) => calculate(...values.map(toNumber));
}

function createRounding(roundMagnitude: (magnitude: number) => number): ScalarFunction {
  return withNumbers((value, digitCount = 0) => {
    const scale = 10 ** digitCount;
    return (Math.sign(value) * roundMagnitude(roundToPrecision(Math.abs(value) * scale))) / scale;
  });
}

function toPosition(index: number): number {
  return index === -1 ? NaN : index + 1;
}

/** These receive error values. Every other function returns an error for one. */
export const ERROR_HANDLING_FUNCTIONS: ScalarFunctions = {
  IF: (condition, ifTrue, ifFalse = false) => {
    const result = isTrue(condition) ? ifTrue : ifFalse;
    return isErrorValue(condition) ? NaN : result;
  },
  IFERROR: (value, fallback) => (isErrorValue(value) ? fallback : value),
  ISBLANK: (value) => value === undefined,
  ISERROR: isErrorValue,
  ISNUMBER: (value) => typeof value === 'number' && !isErrorValue(value),
  ISTEXT: (value) => typeof value === 'string',
};

export const UNARY_OPERATORS: ScalarFunctions = {
  '+': (value) => value,
  '-': withNumbers((value) => -value),
  '%': withNumbers((value) => value / 100),
};

export const BINARY_OPERATORS: ScalarFunctions = {
  ...mapValues(
    COMPARISONS,
    (isSatisfied): ScalarFunction =>
      (first, second) =>
        isSatisfied(compareValues(first, second)),
  ),
  '+': withNumbers((first, second) => first + second),
  '-': withNumbers((first, second) => first - second),
  '*': withNumbers((first, second) => first * second),
  '/': withNumbers((first, second) => first / second),
  '^': withNumbers((first, second) => first ** second),
  '&': (first, second) => toText(first) + toText(second),
};

export const VALUE_FUNCTIONS: ScalarFunctions = {
  TRUE: () => true,
  FALSE: () => false,
  NOT: (value) => !isTrue(value),
  ABS: withNumbers(Math.abs),
  INT: withNumbers(Math.floor),
  MOD: withNumbers((value, divisor) => value - divisor * Math.floor(value / divisor)),
  FLOOR: withNumbers((value, step) => step * Math.floor(value / step)),
  ROUND: createRounding(Math.round),
  ROUNDDOWN: createRounding(Math.floor),
  ROUNDUP: createRounding(Math.ceil),
  ISEVEN: withNumbers((value) => Math.trunc(value) % 2 === 0),
  ISODD: withNumbers((value) => Math.abs(Math.trunc(value) % 2) === 1),
  LEN: (text) => toText(text).length,
  LOWER: (text) => toText(text).toLowerCase(),
  UPPER: (text) => toText(text).toUpperCase(),
  TRIM: (text) => toText(text).trim().replace(/ +/g, ' '),
  LEFT: (text, length = 1) => toText(text).slice(0, toNumber(length)),
  RIGHT: (text, length = 1) => (length === 0 ? '' : toText(text).slice(-toNumber(length))),
  EXACT: (first, second) => toText(first) === toText(second),
  FIND: (part, text, start = 1) =>
    toPosition(toText(text).indexOf(toText(part), toNumber(start) - 1)),
  SEARCH: (part, text, start = 1) => {
    const pattern = new RegExp(toWildcardSource(toText(part)), 'gis');
    pattern.lastIndex = toNumber(start) - 1;
    return toPosition(pattern.exec(toText(text))?.index ?? -1);
  },
};

/** A date is the number of days since the workbook's epoch. */
export function createDateFunctions(usesEpoch1904: boolean, now: Date): ScalarFunctions {
  const epochMs = usesEpoch1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  const toDate = (serial: number): Date => new Date(epochMs + Math.floor(serial) * MS_PER_DAY);
  const toSerial = (year: number, monthIndex: number, day: number): number =>
    (Date.UTC(year, monthIndex, day) - epochMs) / MS_PER_DAY;
  const getMonthEnd = (serial: number, monthCount: number): number =>
    toSerial(toDate(serial).getUTCFullYear(), toDate(serial).getUTCMonth() + monthCount + 1, 0);
  const today = toSerial(now.getFullYear(), now.getMonth(), now.getDate());
  return {
    TODAY: () => today,
    NOW: () => today + (now.getHours() + now.getMinutes() / 60) / 24,
    DATE: withNumbers((year, month, day) => toSerial(year, month - 1, day)),
    YEAR: withNumbers((serial) => toDate(serial).getUTCFullYear()),
    MONTH: withNumbers((serial) => toDate(serial).getUTCMonth() + 1),
    DAY: withNumbers((serial) => toDate(serial).getUTCDate()),
    EOMONTH: withNumbers(getMonthEnd),
    EDATE: withNumbers((serial, monthCount) =>
      Math.min(
        getMonthEnd(serial, monthCount - 1) + toDate(serial).getUTCDate(),
        getMonthEnd(serial, monthCount),
      ),
    ),
    WEEKDAY: withNumbers((serial, numbering = 1) => {
      // 1 counts from Sunday, 2 from Monday, 3 from Monday as 0, and 11 to 17 from Monday to Sunday.
      const firstDay = numbering > 10 ? numbering - 10 : Math.min(numbering - 1, 1);
      const dayIndex = (toDate(serial).getUTCDay() - firstDay + DAYS_PER_WEEK) % DAYS_PER_WEEK;
      return numbering === 3 ? dayIndex : dayIndex + 1;
    }),
  };
}
