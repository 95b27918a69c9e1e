import type { FieldValue, FormField } from '../entities/FormField';

/** The values that differ from those in the file, by field name. */
export type FieldChanges = Record<string, FieldValue>;

/** Returns the values that are selected or typed: none for an empty field. */
export function toSelection(value: FieldValue): string[] {
  return [value].flat().filter((item) => item !== '');
}

export function getFieldValue(changes: FieldChanges, field: FormField): FieldValue {
  return Object.hasOwn(changes, field.name) ? changes[field.name] : field.value;
}

export function isFieldEmpty(changes: FieldChanges, field: FormField): boolean {
  return toSelection(getFieldValue(changes, field)).every((item) => item.trim() === '');
}

/** Whether the field is one box, as opposed to several boxes with different export values. */
export function isSingleCheckbox({ type, options }: FormField): boolean {
  return (type === 'checkbox' || type === 'radio') && options.length === 1;
}

/** Returns the value as a person reads it: the labels of the selected options, or the text. */
export function formatFieldValue({ options, isPassword }: FormField, value: FieldValue): string {
  const text = toSelection(value)
    .map((item) => options.find((option) => option.value === item)?.label ?? item)
    .join(', ');
  return isPassword ? maskPassword(text) : text;
}

export function maskPassword(text: string): string {
  return '•'.repeat(Array.from(text).length);
}
