import type { FormField } from '../../../src/core/entities/FormField';
import { lookupDict } from '../../pdf/lookups';
import type { Field } from './Field';
import { lookupTextOrStream } from './readFieldValue';

// What the argument of Acrobat's AFDate_Format selects.
const DATE_FORMATS_BY_INDEX = [
  'm/d',
  'm/d/yy',
  'mm/dd/yy',
  'mm/yy',
  'd-mmm',
  'd-mmm-yy',
  'dd-mmm-yy',
  'yy-mm-dd',
  'mmm-yy',
  'mmmm-yy',
  'mmm d, yyyy',
  'mmmm d, yyyy',
];
// "MM/DD/YYYY", "YYYYMMDD", or "dd-mm-aaaa" in Spanish.
const PRINTED_FORMAT_PATTERN =
  /\b(?:(?:dd|m{2,3}|yyyy|aaaa|yy|aa) ?[-/.]? ?){2}(?:dd|mm|yyyy|aaaa|yy|aa)\b/i;
const AMOUNT_LABEL_PATTERN = /\(\p{Sc}\)$/u;

/** Reads the format from the field's format script, which is never run, or else from its label. */
export function readFieldFormat(
  field: Field,
  label: string,
): Pick<FormField, 'dateFormat' | 'isNumeric'> {
  const script = [...field.dicts, ...field.widgets]
    .map((dict) => lookupTextOrStream(lookupDict(lookupDict(dict, 'AA'), 'F'), 'JS'))
    .find((text) => text !== undefined);
  const declaredFormat = script?.match(/AFDate_FormatEx\s*\(\s*["']([^"']+)/)?.[1];
  const formatIndex = script?.match(/AFDate_Format\s*\(\s*(\d+)/)?.[1];
  const indexedFormat = formatIndex ? DATE_FORMATS_BY_INDEX.at(Number(formatIndex)) : undefined;
  const printedFormat = label.match(PRINTED_FORMAT_PATTERN)?.[0].toLowerCase().replace(/a/g, 'y');
  return {
    dateFormat: declaredFormat ?? indexedFormat ?? printedFormat ?? null,
    isNumeric: /AF(Number|Percent)_Format/.test(script ?? '') || AMOUNT_LABEL_PATTERN.test(label),
  };
}
