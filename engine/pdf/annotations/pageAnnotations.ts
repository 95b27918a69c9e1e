import { PDFDict, PDFName, PDFRef, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';
import { partition } from 'es-toolkit';

import { lookupArray, lookupDict } from '../lookups';

/** The key of the dictionary that marks an annotation as Ownleaf's and holds its further data. */
export const PRIVATE_DATA_KEY = 'Ownleaf';

export interface AnnotationEntry {
  /** The item of /Annots: a reference or, rarely, the dictionary itself. */
  item: PDFObject;
  dict: PDFDict;
}

export function listAnnotationEntries({ node }: PDFPage): AnnotationEntry[] {
  return (lookupArray(node, 'Annots')?.asArray() ?? []).flatMap((item) => {
    const dict = node.context.lookup(item);
    return dict instanceof PDFDict ? [{ item, dict }] : [];
  });
}

export function setAnnotationEntries({ node }: PDFPage, entries: AnnotationEntry[]): void {
  if (entries.length === 0) {
    node.delete(PDFName.Annots);
  } else {
    node.set(PDFName.Annots, node.context.obj(entries.map(({ item }) => item)));
  }
}

/** Deletes annotations with their pop-ups. A reply becomes an independent comment. */
export function deleteAnnotations(page: PDFPage, dicts: ReadonlySet<PDFDict | undefined>): void {
  const [deletedEntries, keptEntries] = partition(
    listAnnotationEntries(page),
    ({ dict }) => dicts.has(dict) || dicts.has(lookupDict(dict, 'Parent')),
  );
  for (const { item } of deletedEntries) {
    if (item instanceof PDFRef) {
      // The structure tree can refer to the annotation too, which would keep it in the file.
      page.node.context.delete(item);
    }
  }
  for (const { dict } of keptEntries) {
    if (!lookupDict(dict, 'IRT')) {
      dict.delete(PDFName.of('IRT'));
      dict.delete(PDFName.of('RT'));
    }
  }
  setAnnotationEntries(page, keptEntries);
}
