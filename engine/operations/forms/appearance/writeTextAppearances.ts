import { PDFName } from '@cantoo/pdf-lib';

import { maskPassword, toSelection } from '../../../../src/core/forms/fieldValues';
import { formatNumbers } from '../../../pdf/formatNumbers';
import type { FontEmbedder } from '../../../pdf/text/FontEmbedder';
import { needsShaping, normalizeLine } from '../../../pdf/text/splitIntoRuns';
import { getFieldType, getMaxLength, hasFlag, type Field } from '../Field';
import { readChoices, readFieldValue } from '../readFieldValue';
import {
  layOutComb,
  layOutList,
  layOutParagraphs,
  layOutSingleLine,
  type LayoutInput,
  type TextLayout,
} from './layOutText';
import { readTextStyle } from './readTextStyle';
import { WidgetFrame } from './WidgetFrame';

// The colour with which Acrobat marks the selected rows of a list.
const HIGHLIGHT_COLOR = '0.6 0.757 0.855 rg';
const MAX_COMB_CELL_COUNT = 500;

interface FieldContent {
  /** Every character that the layout draws. */
  text: string;
  cellCount?: number;
  layOut: (input: LayoutInput) => TextLayout;
}

/** Redraws each widget of a text field, a dropdown or a list with the field's current value. */
export async function writeTextAppearances(field: Field, fonts: FontEmbedder): Promise<void> {
  const { text, cellCount, layOut } = getContent(field);
  for (const widget of field.widgets) {
    const frame = new WidgetFrame(widget);
    let operators = '';
    if (text.trim() !== '' && frame.width > 0) {
      const style = readTextStyle(field, widget);
      const input = { frame, style, typeface: await fonts.loadTypeface(text, style.font) };
      operators = await drawLayout(layOut(input), input);
    }
    // A reader that edits the field later replaces only the content marked /Tx.
    const appearance = frame.createAppearance(`/Tx BMC\n${operators}EMC`, cellCount);
    widget.set(PDFName.of('AP'), widget.context.obj({ N: appearance }));
  }
}

function getContent(field: Field): FieldContent {
  const selection = toSelection(readFieldValue(field));
  const [value = ''] = selection;
  if (getFieldType(field) === 'text') {
    return getTextContent(field, hasFlag(field, 'password') ? maskPassword(value) : value);
  }
  const items = readChoices(field).map((choice) => ({
    label: choice.label,
    isSelected: selection.includes(choice.value),
  }));
  if (getFieldType(field) === 'list') {
    const text = items.map((item) => item.label).join(' ');
    return { text, layOut: (input) => layOutList(items, input) };
  }
  const text = items.find((item) => item.isSelected)?.label ?? value;
  return { text, layOut: (input) => layOutSingleLine(text, input) };
}

function getTextContent(field: Field, text: string): FieldContent {
  if (hasFlag(field, 'multiline')) {
    return { text, layOut: (input) => layOutParagraphs(text, input) };
  }
  const cellCount = getMaxLength(field) ?? Infinity;
  const fitsCells = text.length <= cellCount && !needsShaping(normalizeLine(text));
  if (hasFlag(field, 'comb') && cellCount <= MAX_COMB_CELL_COUNT && fitsCells) {
    return { text, cellCount, layOut: (input) => layOutComb(text, cellCount, input) };
  }
  return { text, layOut: (input) => layOutSingleLine(text, input) };
}

async function drawLayout(
  { fontSize, lines, highlights = [] }: TextLayout,
  { frame, style, typeface }: LayoutInput,
): Promise<string> {
  let operators = '';
  for (const { x, y, width, height } of highlights) {
    operators += `q ${HIGHLIGHT_COLOR} ${formatNumbers(x, y, width, height)} re f Q\n`;
  }
  for (const { text, x, y } of lines) {
    const lineStyle = { x, y, fontSize, color: style.color };
    operators += await typeface.drawLine(text, lineStyle, frame.resources);
  }
  return operators;
}
