import { PDFDict, PDFName, PDFNumber, type PDFObject, type PDFPage } from '@cantoo/pdf-lib';

import { ANNOTATION_FLAGS } from '../annotations/annotationFlags';
import { isPopup, isWidget, lookupAppearance } from '../annotations/annotationLookups';
import { deleteItems, keepEntries } from '../deleteEntries';
import { lookupDicts, lookupNumber, lookupValue } from '../lookups';
import type { RemovalLog } from './RemovalLog';

const STAMP_KEYS = ['Type', 'Rect', 'OC', 'CA', 'BM'];

/** Removes the matching annotations of a page, with their pop-ups, replies and form fields. */
export function removeAnnotations(
  page: PDFPage,
  isMatch: (annotation: PDFDict) => boolean,
  log: RemovalLog,
): void {
  const annotations = lookupDicts(page.node, 'Annots');
  const removedAnnotations = new Set(annotations.filter(isMatch));
  if (removedAnnotations.size === 0) {
    return;
  }
  const dependents = new Map<PDFObject | undefined, Set<PDFDict>>();
  for (const annotation of annotations) {
    const owner = lookupValue(annotation, isPopup(annotation) ? 'Parent' : 'IRT');
    dependents.set(owner, (dependents.get(owner) ?? new Set<PDFDict>()).add(annotation));
  }
  for (const annotation of removedAnnotations) {
    dependents.get(annotation)?.forEach((dependent) => removedAnnotations.add(dependent));
    log.addObject(annotation);
    if (isWidget(annotation)) {
      log.addWidget(annotation);
      keepEntries(annotation, []);
    }
  }
  const isRemoved = (item: PDFObject | undefined): boolean =>
    item instanceof PDFDict && removedAnnotations.has(item);
  deleteItems(page.node, 'Annots', isRemoved);
}

/** Reduces an annotation to what it shows now, without its value, target, media or geometry. */
export function convertToStamp(annotation: PDFDict, log: RemovalLog): void {
  log.addObject(annotation);
  if (isWidget(annotation)) {
    log.addWidget(annotation);
  }
  const flags = (lookupNumber(annotation, 'F') ?? 0) | ANNOTATION_FLAGS.readOnly;
  const { context } = annotation;
  // Readers draw a default picture for a stamp without an appearance.
  const appearance = lookupAppearance(annotation) ?? context.formXObject([]);
  keepEntries(annotation, STAMP_KEYS);
  annotation.set(PDFName.of('Subtype'), PDFName.of('Stamp'));
  annotation.set(PDFName.of('F'), PDFNumber.of(flags));
  annotation.set(PDFName.of('AP'), context.obj({ N: appearance }));
}
