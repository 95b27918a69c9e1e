import { PDFHexString, PDFName, type PDFObject } from '@cantoo/pdf-lib';

import { AppError } from '../../../src/core/AppError';
import type { FieldValue } from '../../../src/core/entities/FormField';
import { toSelection } from '../../../src/core/forms/fieldValues';
import {
  acceptsCustomText,
  getFieldType,
  getMaxLength,
  hasFlag,
  isMultiSelect,
  isToggle,
  takesValue,
  type Field,
} from './Field';
import { listOnStates, OFF_STATE, readChoices, readOptions } from './readFieldValue';

/** Throws `invalidOptions` for a value that the field cannot take. Writes no appearance stream. */
export function writeFieldValue(field: Field, value: FieldValue): void {
  const selection = toSelection(value);
  const problem = findValueProblem(field, selection);
  if (problem) {
    throw new AppError('invalidOptions', `field "${field.name}" ${problem}`);
  }
  if (isToggle(field)) {
    writeToggleValue(field, selection.at(0));
    return;
  }
  const { context } = field.dicts[0];
  const strings = selection.map((text) => PDFHexString.fromText(text));
  setEntry(
    field,
    'V',
    strings.length > 1 ? context.obj(strings) : (strings.at(0) ?? PDFHexString.of('')),
  );
  // Readers prefer the rich text of /RV and the indexes of /I to /V.
  setEntry(field, 'RV', undefined);
  const indexes = readChoices(field).flatMap((choice, index) =>
    selection.includes(choice.value) ? index : [],
  );
  setEntry(field, 'I', isMultiSelect(field) ? context.obj(indexes) : undefined);
}

function findValueProblem(field: Field, selection: string[]): string | undefined {
  if (!takesValue(field) || hasFlag(field, 'readOnly')) {
    return 'is read-only';
  }
  if (selection.length > 1 && !isMultiSelect(field)) {
    return `takes one value, not ${selection.length}`;
  }
  if (getFieldType(field) === 'text' || acceptsCustomText(field)) {
    const { length } = Array.from(selection.at(0) ?? '');
    const maxLength = getMaxLength(field) ?? Infinity;
    return length > maxLength ? `has maxLength ${maxLength}, but length is ${length}` : undefined;
  }
  const optionValues = readOptions(field).map((option) => option.value);
  return selection.every((value) => optionValues.includes(value))
    ? undefined
    : `takes only ${JSON.stringify(optionValues)}`;
}

function writeToggleValue(field: Field, value: string | undefined): void {
  const onStates = listOnStates(field);
  const state = onStates.find((onState) => onState.decodeText() === value) ?? OFF_STATE;
  setEntry(field, 'V', state);
  for (const [index, widget] of field.widgets.entries()) {
    widget.set(PDFName.of('AS'), onStates[index] === state ? state : OFF_STATE);
  }
}

/** Also removes the entry from the widgets, where a stale copy would override the field's. */
function setEntry(field: Field, key: string, value: PDFObject | undefined): void {
  for (const dict of [...field.widgets, ...field.dicts]) {
    dict.delete(PDFName.of(key));
  }
  if (value) {
    for (const dict of field.dicts) {
      dict.set(PDFName.of(key), value);
    }
  }
}
