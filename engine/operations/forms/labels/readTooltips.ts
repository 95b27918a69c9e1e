import type { PDFDocument } from '@cantoo/pdf-lib';
import { once } from 'es-toolkit';

import { humanizeFieldName } from '../../../../src/core/forms/fieldNames';
import { lookupForm } from '../../../pdf/acroForm';
import { lookupText } from '../../../pdf/lookups';
import { isToggle, type Field } from '../Field';
import { readXfaCaptions, toXfaPath } from './readXfaCaptions';

// Editors copy the field's name into /TU, as in "f1_01[0]", "zipCode" or "Check Box 3".
const IDENTIFIER_PATTERN = /^(?=\w*(?:[\d_[]|[a-z][A-Z]))[\w.[\]]+$/;
const PLACEHOLDER_PATTERN = /^(undefined|(text|check|radio|combo) ?(box|field|button)) ?\d*$/i;

/** Returns what the author wrote about each field: its /TU, or else its text in the XFA template. */
export function readTooltips(document: PDFDocument, fields: Field[]): Map<Field, string> {
  const getXfaCaptions = once(() => readXfaCaptions(lookupForm(document)));
  const tooltips = new Map<Field, string>();
  for (const field of fields) {
    const tooltip = readOwnTooltip(field) || getXfaCaptions().get(toXfaPath(field.name));
    if (tooltip) {
      tooltips.set(field, tooltip);
    }
  }
  return tooltips;
}

function readOwnTooltip(field: Field): string {
  // The tooltip of one of several buttons describes that option, not the field.
  const dicts =
    isToggle(field) && field.widgets.length > 1 ? field.dicts : [...field.dicts, ...field.widgets];
  const tooltip = dicts.map((dict) => lookupText(dict, 'TU')?.trim()).find(Boolean) ?? '';
  const isName = IDENTIFIER_PATTERN.test(tooltip) || PLACEHOLDER_PATTERN.test(tooltip);
  return isName ? humanizeFieldName(tooltip) : tooltip;
}
