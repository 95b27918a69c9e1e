import type { PDFDict, PDFDocument, PDFObject } from '@cantoo/pdf-lib';

import { deleteXfa, lookupForm } from '../acroForm';
import { deleteItems, keepEntries } from '../deleteEntries';
import { lookupDict, lookupDicts } from '../lookups';

/** Takes widgets out of the form, and with them each field that has no other widget. */
export function detachWidgets(
  document: PDFDocument,
  parentsByWidget: Map<PDFDict, PDFDict | undefined>,
): void {
  // XFA holds a second copy of every value.
  deleteXfa(document);
  const detachedFields = new Set<PDFObject | undefined>(parentsByWidget.keys());
  const isDetached = (field: PDFObject | undefined): boolean => detachedFields.has(field);
  const pendingParents = new Set(parentsByWidget.values());
  for (const parent of pendingParents) {
    // Deleting it lets the loop visit it again when it loses another kid.
    pendingParents.delete(parent);
    deleteItems(parent, 'Kids', isDetached);
    if (parent && !isDetached(parent) && lookupDicts(parent, 'Kids').length === 0) {
      detachedFields.add(parent);
      pendingParents.add(lookupDict(parent, 'Parent'));
      // An action can still refer to the field.
      keepEntries(parent, []);
    }
  }
  deleteItems(lookupForm(document), 'Fields', isDetached);
  deleteItems(lookupForm(document), 'CO', isDetached);
}
