import { PDFName, PDFStream, type PDFDict } from '@cantoo/pdf-lib';

import { formatNumbers } from '../../../pdf/formatNumbers';
import { lookupDict } from '../../../pdf/lookups';
import { getFieldType, type Field } from '../Field';
import { listOnStates, OFF_STATE, readFieldValue } from '../readFieldValue';
import { readTextStyle } from './readTextStyle';
import { WidgetFrame } from './WidgetFrame';

// In a unit square around the origin. A line of no length with round caps is a dot.
const CHECK_MARK_PATH = '0.13 w -0.28 0 m -0.08 -0.22 l 0.28 0.24 l';
const DOT_PATH = '0.5 w 0 0 m 0.001 0 l';

/** Selects each widget's appearance state, and draws the states of a widget that has none. */
export function writeToggleAppearances(field: Field): void {
  const value = readFieldValue(field);
  const onStates = listOnStates(field);
  for (const [index, widget] of field.widgets.entries()) {
    const onState = onStates[index];
    widget.set(PDFName.of('AS'), onState.decodeText() === value ? onState : OFF_STATE);
    const appearances = lookupDict(widget, 'AP');
    const states = lookupDict(appearances, 'N');
    if (appearances && states?.lookup(onState) instanceof PDFStream) {
      // Poppler draws nothing when the dictionary of states is an indirect object.
      appearances.set(PDFName.of('N'), states);
    } else {
      widget.set(PDFName.of('AP'), widget.context.obj({ N: drawStates(field, widget, onState) }));
    }
  }
}

function drawStates(field: Field, widget: PDFDict, onState: PDFName): PDFDict {
  const frame = new WidgetFrame(widget);
  const size = Math.min(frame.width, frame.height);
  const transform = formatNumbers(size, 0, 0, size, frame.width / 2, frame.height / 2);
  const color = formatNumbers(...readTextStyle(field, widget).color);
  const path = getFieldType(field) === 'radio' ? DOT_PATH : CHECK_MARK_PATH;
  const states = widget.context.obj({ Off: frame.createAppearance('') });
  states.set(onState, frame.createAppearance(`q ${transform} cm ${color} RG 1 J 1 j ${path} S Q`));
  return states;
}
