import { PDFName, PDFNumber } from '@cantoo/pdf-lib';

import { createReadOnlyCopy } from '../../../src/core/operations/createReadOnlyCopy';
import { loadPdf } from '../../pdf/loadPdf';
import { savePdf } from '../../pdf/savePdf';
import { implementOperation } from '../../runtime/implementOperation';
import { FIELD_FLAGS, getFlags, hasFlag, takesValue } from './Field';
import { locateWidgets } from './locateWidgets';
import { readFields } from './readFields';

export const createReadOnlyCopyHandler = implementOperation(
  createReadOnlyCopy,
  async (_options, context) => {
    const file = context.getInputFile();
    const pdf = await loadPdf(file, 'read');
    const locations = locateWidgets(pdf.document);
    const fillableFields = readFields(pdf.document)
      .filter((field) => takesValue(field) && !hasFlag(field, 'readOnly'))
      .filter((field) => field.widgets.some((widget) => locations.has(widget)));
    for (const field of fillableFields) {
      const flags = PDFNumber.of(getFlags(field) | FIELD_FLAGS.readOnly);
      for (const dict of [...field.dicts, ...field.widgets]) {
        dict.set(PDFName.of('Ff'), flags);
      }
    }
    if (fillableFields.length > 0) {
      await savePdf(pdf, file.name, context);
    }
    return {};
  },
);
