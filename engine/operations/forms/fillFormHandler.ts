import { PDFHexString, PDFName, type PDFDocument } from '@cantoo/pdf-lib';
import { isEqual } from 'es-toolkit';

import { AppError } from '../../../src/core/AppError';
import type { FieldValue } from '../../../src/core/entities/FormField';
import { toSelection } from '../../../src/core/forms/fieldValues';
import { fillForm } from '../../../src/core/operations/fillForm';
import { deleteNeedAppearances, deleteXfa, hasXfa, needsAppearances } from '../../pdf/acroForm';
import { loadPdf } from '../../pdf/loadPdf';
import { lookupDict } from '../../pdf/lookups';
import { savePdf } from '../../pdf/savePdf';
import { FontEmbedder } from '../../pdf/text/FontEmbedder';
import { implementOperation } from '../../runtime/implementOperation';
import { writeAppearances } from './appearance/writeAppearances';
import { isToggle, takesValue, type Field } from './Field';
import { readTooltips } from './labels/readTooltips';
import { readFields } from './readFields';
import { readFieldValue, readOptions } from './readFieldValue';
import { writeFieldValue } from './writeFieldValue';

export const fillFormHandler = implementOperation(fillForm, async ({ values }, context) => {
  const file = context.getInputFile();
  const pdf = await loadPdf(file, 'fillForms');
  const fields = readFields(pdf.document);
  const changedFields = writeValues(fields, values);

  // NeedAppearances makes readers redraw every field in the form's own font, which lacks most
  // scripts. Removing it makes us responsible for the fields that did not change as well.
  const areAllStale = needsAppearances(pdf.document);
  deleteNeedAppearances(pdf.document);
  const staleFields = fields
    .filter(takesValue)
    .filter((field) => areAllStale || changedFields.has(field) || hasUndrawnValue(field));

  const fonts = new FontEmbedder(pdf.document, context);
  for (const [index, field] of staleFields.entries()) {
    await writeAppearances(field, fonts);
    context.reportProgress(index / staleFields.length);
  }
  if (fields.length > 0 && hasXfa(pdf.document)) {
    // Acrobat would show the XFA's old data.
    copyXfaCaptions(pdf.document, fields);
    deleteXfa(pdf.document);
  }
  await savePdf(pdf, file.name, context);
  return {};
});

/** Returns the fields whose value changed. */
function writeValues(fields: Field[], values: Record<string, FieldValue | boolean>): Set<Field> {
  const fieldsByName = new Map(fields.map((field) => [field.name, field]));
  const changedFields = new Set<Field>();
  for (const [name, requestedValue] of Object.entries(values)) {
    const field = fieldsByName.get(name);
    if (!field) {
      throw new AppError('invalidOptions', `the form has no field "${name}"`);
    }
    const value = toFieldValue(field, requestedValue);
    if (!isEqual(toSelection(value), toSelection(readFieldValue(field)))) {
      writeFieldValue(field, value);
      changedFields.add(field);
    }
  }
  return changedFields;
}

function toFieldValue(field: Field, value: FieldValue | boolean): FieldValue {
  if (typeof value !== 'boolean') {
    return value;
  }
  if (!isToggle(field)) {
    throw new AppError('invalidOptions', `field "${field.name}" takes no boolean`);
  }
  return value ? (readOptions(field).at(0)?.value ?? '') : '';
}

function hasUndrawnValue(field: Field): boolean {
  const lacksAppearance = field.widgets.some((widget) => !lookupDict(widget, 'AP'));
  return lacksAppearance && toSelection(readFieldValue(field)).length > 0;
}

/** Writes the captions to /TU, so that the labels outlast the XFA. */
function copyXfaCaptions(document: PDFDocument, fields: Field[]): void {
  for (const [field, tooltip] of readTooltips(document, fields)) {
    field.dicts[0].set(PDFName.of('TU'), PDFHexString.fromText(tooltip));
  }
}
