import type { PDFDict } from '@cantoo/pdf-lib';

import type { FieldType } from '../../../src/core/entities/FormField';
import { lookupName, lookupNumber, lookupValue } from '../../pdf/lookups';

// ISO 32000-2, tables 227, 229, 231 and 233.
export const FIELD_FLAGS = {
  readOnly: 1 << 0,
  required: 1 << 1,
  multiline: 1 << 12,
  password: 1 << 13,
  radio: 1 << 15,
  pushButton: 1 << 16,
  combo: 1 << 17,
  edit: 1 << 18,
  multiSelect: 1 << 21,
  comb: 1 << 24,
};

/** A terminal field. pdf-lib's form classes throw on the malformed fields that readers accept. */
export interface Field {
  name: string;
  /** The dictionaries that hold the value: several where a producer repeated the name. */
  dicts: PDFDict[];
  /** The first of `dicts`, then its ancestors, then the AcroForm dictionary. */
  inheritanceChain: PDFDict[];
  widgets: PDFDict[];
}

/** Applies a function of lookups.ts to the nearest dictionary of the field that has `key`. */
export function lookupInherited<Value>(
  field: Field,
  key: string,
  lookup: (dict: PDFDict | undefined, key: string) => Value,
): Value {
  const owner = field.inheritanceChain.find((dict) => lookupValue(dict, key));
  return lookup(owner, key);
}

export function getFlags(field: Field): number {
  return lookupInherited(field, 'Ff', lookupNumber) ?? 0;
}

export function hasFlag(field: Field, flag: keyof typeof FIELD_FLAGS): boolean {
  return (getFlags(field) & FIELD_FLAGS[flag]) !== 0;
}

export function getFieldType(field: Field): FieldType {
  switch (lookupInherited(field, 'FT', lookupName)) {
    case 'Btn':
      if (hasFlag(field, 'pushButton')) {
        return 'button';
      }
      return hasFlag(field, 'radio') ? 'radio' : 'checkbox';
    case 'Ch':
      return hasFlag(field, 'combo') ? 'dropdown' : 'list';
    case 'Sig':
      return 'signature';
    default:
      return 'text';
  }
}

/** Whether the field is a checkbox or a radio group. */
export function isToggle(field: Field): boolean {
  return ['checkbox', 'radio'].includes(getFieldType(field));
}

export function takesValue(field: Field): boolean {
  return !['button', 'signature'].includes(getFieldType(field));
}

export function isMultiSelect(field: Field): boolean {
  return getFieldType(field) === 'list' && hasFlag(field, 'multiSelect');
}

export function acceptsCustomText(field: Field): boolean {
  return getFieldType(field) === 'dropdown' && hasFlag(field, 'edit');
}

export function getMaxLength(field: Field): number | null {
  const maxLength = lookupInherited(field, 'MaxLen', lookupNumber) ?? 0;
  return Number.isSafeInteger(maxLength) && maxLength > 0 ? maxLength : null;
}
