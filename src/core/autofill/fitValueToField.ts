import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { FormField } from '../entities/FormField';
import { foldCharacters } from '../search/normalizeText';

const DATE_TOKEN_PATTERN = /y{4}|y{2}|m{1,4}|d{1,4}/gi;
const DEFAULT_DATE_OPTIONS = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;

/** Returns the profile entry's value as `field` takes it, or undefined if the field cannot. */
export function fitValueToField(field: FormField, key: string, value: string): string | undefined {
  if (field.type !== 'text') {
    const matchingOption = field.options.find((option) =>
      [option.value, option.label].map(foldCharacters).includes(foldCharacters(value)),
    );
    if (matchingOption || !field.acceptsCustomText) {
      return matchingOption?.value;
    }
  }
  let text = key === 'dateOfBirth' ? formatDate(value, field.dateFormat) : value;
  if (!field.isMultiline) {
    text = text.replace(/,?\s*\n\s*/g, ', ');
  }
  // A number that is too long may fit without its separators. Nothing is ever cut off.
  const isNumber = /\d/.test(text) && !/\p{Ll}/u.test(text);
  const candidates = isNumber ? [text, text.replace(/[\s()./-]/g, '')] : [text];
  return candidates.find((candidate) => candidate.length <= (field.maxLength ?? Infinity));
}

/** `dateFormat` is in Acrobat's notation. Without one, the device's region decides. */
function formatDate(isoDate: string, dateFormat: string | null): string {
  const date = parseISO(isoDate);
  if (!isValid(date)) {
    return isoDate;
  }
  if (dateFormat === null) {
    return date.toLocaleDateString(undefined, DEFAULT_DATE_OPTIONS);
  }
  return dateFormat.replace(DATE_TOKEN_PATTERN, (token) => {
    const isWeekday = /^d{3}/i.test(token);
    return format(
      date,
      isWeekday ? 'E'.repeat(token.length) : token.toLowerCase().replace(/m/g, 'M'),
    );
  });
}
