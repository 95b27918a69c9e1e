import { PDFArray, PDFHexString, PDFName, PDFStream, type PDFDict } from '@cantoo/pdf-lib';
import { uniqBy } from 'es-toolkit';

import type { FieldOption, FieldValue } from '../../../src/core/entities/FormField';
import { decodeStreamIfIntact } from '../../pdf/decodeStream';
import {
  decodeTextString,
  lookupDict,
  lookupItems,
  lookupName,
  lookupText,
  lookupValue,
} from '../../pdf/lookups';
import { getFieldType, isMultiSelect, isToggle, lookupInherited, type Field } from './Field';

export const OFF_STATE = PDFName.of('Off');

export function readFieldValue(field: Field): FieldValue {
  if (isToggle(field)) {
    return readToggleValue(field);
  }
  if (getFieldType(field) === 'text') {
    return (lookupInherited(field, 'V', lookupTextOrStream) ?? '').replace(/\r\n?/g, '\n');
  }
  const values = lookupInherited(field, 'V', lookupItems).flatMap(
    (item) => decodeTextString(item) || [],
  );
  return isMultiSelect(field) ? values : (values.at(0) ?? '');
}

/** Returns the entries of /Opt in their order, which /I and /TI index. */
export function readChoices(field: Field): FieldOption[] {
  return lookupInherited(field, 'Opt', lookupItems).map((item) => {
    const pair = item instanceof PDFArray ? [item.lookup(0), item.lookup(1)] : [item];
    const [value = '', label = value] = pair.map(decodeTextString);
    return { value, label };
  });
}

/** Returns the distinct values that a toggle, a dropdown or a list offers. */
export function readOptions(field: Field): FieldOption[] {
  const choices = readChoices(field);
  if (!isToggle(field)) {
    return uniqBy(choices, ({ value }) => value);
  }
  // A toggle's /Opt holds one readable export value per widget, whose states are then numbers.
  // Once Crop or Flatten has removed a widget, only those numbers still index /Opt.
  const hasAllWidgets = choices.length <= field.widgets.length;
  const options = listOnStates(field).map((state, widgetIndex) => {
    const value = state.decodeText();
    const choiceIndex = !hasAllWidgets && /^\d+$/.test(value) ? Number(value) : widgetIndex;
    return { value, label: choices.at(choiceIndex)?.label ?? value };
  });
  return uniqBy(options, ({ value }) => value);
}

/** Returns, for each widget of a toggle, the appearance state in which it is checked. */
export function listOnStates(field: Field): PDFName[] {
  return field.widgets.map((widget, index) => {
    const appearances = lookupDict(widget, 'AP');
    const states = ['N', 'D'].flatMap((key) => lookupDict(appearances, key)?.keys() ?? []);
    const defaultState = PDFName.of(getFieldType(field) === 'radio' ? String(index) : 'Yes');
    const knownStates = [...states, lookupValue(widget, 'AS'), lookupValue(widget, 'V')];
    return (
      knownStates
        .filter((state) => state instanceof PDFName)
        .find((state) => state !== OFF_STATE) ?? defaultState
    );
  });
}

/** Reads an entry that is a text string or a text stream (ISO 32000-2, 7.9.3). */
export function lookupTextOrStream(dict: PDFDict | undefined, key: string): string | undefined {
  const value = lookupValue(dict, key);
  const bytes = value instanceof PDFStream ? decodeStreamIfIntact(value) : undefined;
  return decodeTextString(bytes ? PDFHexString.fromBytes(bytes) : value);
}

/** Producers that set only /V or only /AS are common, so either one counts. */
function readToggleValue(field: Field): string {
  const onValues = new Set(listOnStates(field).map((state) => state.decodeText()));
  const candidates = [
    lookupInherited(field, 'V', lookupName) ?? lookupInherited(field, 'V', lookupText),
    ...field.widgets.map((widget) => lookupName(widget, 'AS')),
  ];
  return candidates.find((value) => value !== undefined && onValues.has(value)) ?? '';
}
