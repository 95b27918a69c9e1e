import type { PDFDict } from '@cantoo/pdf-lib';
import { sortBy } from 'es-toolkit';

import type { FieldLocation, FieldOption, FormField } from '../../../src/core/entities/FormField';
import { sortInReadingOrder } from '../../../src/core/forms/sortInReadingOrder';
import { uniteRects } from '../../../src/core/geometry/uniteRects';
import {
  acceptsCustomText,
  getFieldType,
  getMaxLength,
  hasFlag,
  isToggle,
  type Field,
} from './Field';
import { chooseLabel, normalizeLabel } from './labels/chooseLabel';
import { getStandaloneLabel, type PrintedText } from './labels/findPrintedTexts';
import { readFieldFormat } from './readFieldFormat';
import { listOnStates, readFieldValue, readOptions } from './readFieldValue';

interface FieldSources {
  locations: Map<PDFDict, FieldLocation>;
  printedTexts: Map<PDFDict, PrintedText>;
  tooltips: Map<Field, string>;
}

export function describeField(field: Field, sources: FieldSources): FormField {
  const type = getFieldType(field);
  const isGroup = isToggle(field) && readOptions(field).length > 1;
  const visibleWidgets = field.widgets.flatMap((widget) => {
    const location = sources.locations.get(widget);
    return location ? { widget, ...location } : [];
  });
  const first = sortBy(visibleWidgets, ['pageIndex', ({ rect }) => rect.x + rect.y]).at(0);
  const printedText = (first && sources.printedTexts.get(first.widget)) ?? {};
  const tooltip = sources.tooltips.get(field);
  const printedLabel = isGroup ? printedText.question : getStandaloneLabel(printedText);
  const { label, instructions } = chooseLabel({ name: field.name, tooltip, printedLabel });

  let location: FieldLocation | null = null;
  if (first) {
    const { pageIndex, pageSize } = first;
    const pageWidgets = visibleWidgets.filter((widget) => widget.pageIndex === pageIndex);
    const rect = isGroup ? uniteRects(pageWidgets.map((widget) => widget.rect)) : first.rect;
    location = { pageIndex, pageSize, rect };
  }
  return {
    name: field.name,
    type,
    value: readFieldValue(field),
    options: isGroup ? labelGroupOptions(field, sources) : readOptions(field),
    label,
    instructions,
    heading: printedText.heading ?? '',
    location,
    isReadOnly: hasFlag(field, 'readOnly'),
    isRequired: hasFlag(field, 'required'),
    isMultiline: type === 'text' && hasFlag(field, 'multiline'),
    isPassword: type === 'text' && hasFlag(field, 'password'),
    acceptsCustomText: acceptsCustomText(field),
    maxLength: getMaxLength(field),
    exclusiveGroup: null,
    ...readFieldFormat(field, label),
  };
}

/** Prefers the text printed beside each button to its export value. */
function labelGroupOptions(field: Field, { locations, printedTexts }: FieldSources): FieldOption[] {
  const widgetValues = listOnStates(field).map((state) => state.decodeText());
  const buttons = readOptions(field).map((option) => {
    const widget = field.widgets[widgetValues.indexOf(option.value)];
    const printedLabel = normalizeLabel(printedTexts.get(widget)?.label ?? option.label);
    return { ...option, printedLabel, location: locations.get(widget) ?? null };
  });
  const areDistinct = new Set(buttons.map((button) => button.printedLabel)).size === buttons.length;
  return sortInReadingOrder(buttons).map(({ value, label, printedLabel }) => ({
    value,
    label: areDistinct ? printedLabel : label,
  }));
}
