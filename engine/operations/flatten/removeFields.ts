import { PDFDict, PDFName, type PDFDocument } from '@cantoo/pdf-lib';

import { deleteXfa, lookupForm } from '../../pdf/acroForm';
import { lookupArray } from '../../pdf/lookups';

/** Removes from the form the fields whose widgets have all been deleted from the document. */
export function removeFields(document: PDFDocument): void {
  const form = lookupForm(document);
  if (!form) {
    return;
  }
  // An XFA reader would lay out the removed fields again.
  deleteXfa(document);
  const keptFields = new Set<PDFDict>();
  const visitedFields = new Set<PDFDict>();

  const keepField = (field: PDFDict): boolean => {
    if (!visitedFields.has(field)) {
      visitedFields.add(field);
      if (!lookupArray(field, 'Kids') || filterFields(field, 'Kids', keepField) > 0) {
        keptFields.add(field);
      }
    }
    return keptFields.has(field);
  };

  if (filterFields(form, 'Fields', keepField) === 0) {
    document.catalog.delete(PDFName.of('AcroForm'));
  } else if (lookupArray(form, 'CO')) {
    filterFields(form, 'CO', (field) => keptFields.has(field));
  }
}

/** Returns how many fields remain in the array at `key`. */
function filterFields(parent: PDFDict, key: string, isKept: (field: PDFDict) => boolean): number {
  const items = (lookupArray(parent, key)?.asArray() ?? []).filter((item) => {
    const field = parent.context.lookup(item);
    return field instanceof PDFDict && isKept(field);
  });
  parent.set(PDFName.of(key), parent.context.obj(items));
  return items.length;
}
