import { format } from 'date-fns/format';
import { isExists } from 'date-fns/isExists';

const MIN_YEAR = 1900;

/** A date as it is typed into three boxes. */
export interface DateParts {
  day: string;
  month: string;
  year: string;
}

export function toDateParts(isoDate = ''): DateParts {
  const [year = '', month = '', day = ''] = isoDate.split('-');
  return { day, month, year };
}

/** Returns "yyyy-MM-dd", '' for three empty boxes, or undefined for an impossible date of birth. */
export function parseDateOfBirth(parts: DateParts, now: Date): string | undefined {
  if (Object.values(parts).every((part) => part.trim() === '')) {
    return '';
  }
  const [year, monthIndex, day] = [Number(parts.year), Number(parts.month) - 1, Number(parts.day)];
  const date = new Date(year, monthIndex, day);
  const isPossible = isExists(year, monthIndex, day) && year >= MIN_YEAR && date <= now;
  return isPossible ? format(date, 'yyyy-MM-dd') : undefined;
}
