import type { PDFDict, PDFDocument } from '@cantoo/pdf-lib';

import { deleteNeedAppearances, needsAppearances } from '../../../pdf/acroForm';
import { lookupDict } from '../../../pdf/lookups';
import { FontEmbedder } from '../../../pdf/text/FontEmbedder';
import type { OperationContext } from '../../../runtime/OperationContext';
import { takesValue } from '../Field';
import { readFields } from '../readFields';
import { writeAppearances } from './writeAppearances';

/**
 * Makes readers show a stored appearance for each of `widgets`. In a file that leaves every field
 * to the reader, that takes drawing the other fields too.
 */
export async function drawStaleFields(
  document: PDFDocument,
  widgets: PDFDict[],
  context: OperationContext,
): Promise<void> {
  if (widgets.length === 0) {
    return;
  }
  const areAllStale = needsAppearances(document);
  deleteNeedAppearances(document);
  const staleWidgets = new Set(widgets.filter((widget) => !lookupDict(widget, 'AP')));
  const staleFields = readFields(document)
    .filter(takesValue)
    .filter((field) => areAllStale || field.widgets.some((widget) => staleWidgets.has(widget)));
  const fonts = new FontEmbedder(document, context);
  for (const field of staleFields) {
    await writeAppearances(field, fonts);
  }
}
