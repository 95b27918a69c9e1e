import { PDFBool, type PDFDict, type PDFDocument } from '@cantoo/pdf-lib';

import { lookupDict, lookupValue } from '../../pdf/lookups';
import { FontEmbedder } from '../../pdf/text/FontEmbedder';
import type { OperationContext } from '../../runtime/OperationContext';
import { writeTextAppearances } from '../forms/appearance/writeTextAppearances';
import { writeToggleAppearances } from '../forms/appearance/writeToggleAppearances';
import { isToggle, takesValue } from '../forms/Field';
import { lookupForm, readFields } from '../forms/readFields';

/** Draws those of `widgets` that the file leaves to the reader, whose values would be lost. */
export async function drawStaleFields(
  document: PDFDocument,
  widgets: PDFDict[],
  context: OperationContext,
): Promise<void> {
  const areAllStale = lookupValue(lookupForm(document), 'NeedAppearances') === PDFBool.True;
  const staleWidgets = new Set(
    widgets.filter((widget) => areAllStale || !lookupDict(widget, 'AP')),
  );
  const staleFields = readFields(document)
    .filter(takesValue)
    .filter((field) => field.widgets.some((widget) => staleWidgets.has(widget)));
  const fonts = new FontEmbedder(document, context);
  for (const field of staleFields) {
    if (isToggle(field)) {
      writeToggleAppearances(field);
    } else {
      await writeTextAppearances(field, fonts);
    }
  }
}
