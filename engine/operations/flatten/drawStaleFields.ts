import type { PDFDict, PDFDocument } from '@cantoo/pdf-lib';

import { needsAppearances } from '../../pdf/acroForm';
import { lookupDict } from '../../pdf/lookups';
import { FontEmbedder } from '../../pdf/text/FontEmbedder';
import type { OperationContext } from '../../runtime/OperationContext';
import { writeAppearances } from '../forms/appearance/writeAppearances';
import { takesValue } from '../forms/Field';
import { readFields } from '../forms/readFields';

/** Draws those of `widgets` that the file leaves to the reader, whose values would be lost. */
export async function drawStaleFields(
  document: PDFDocument,
  widgets: PDFDict[],
  context: OperationContext,
): Promise<void> {
  const areAllStale = needsAppearances(document);
  const staleWidgets = new Set(
    widgets.filter((widget) => areAllStale || !lookupDict(widget, 'AP')),
  );
  const staleFields = readFields(document)
    .filter(takesValue)
    .filter((field) => field.widgets.some((widget) => staleWidgets.has(widget)));
  const fonts = new FontEmbedder(document, context);
  for (const field of staleFields) {
    await writeAppearances(field, fonts);
  }
}
